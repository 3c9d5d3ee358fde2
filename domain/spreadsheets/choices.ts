import type { Language } from '../language';

/** The Chinese name, the English name, then other spellings that an import accepts. */
export type Names = readonly [zh: string, en: string, ...aliases: string[]];
export type Choices<Value> = readonly (readonly [Value, Names])[];

export function getName(names: Names, language: Language): string {
  return names[language === 'zh' ? 0 : 1];
}

export const LISTING_KIND_CHOICES = [
  ['sale', ['出售', 'For sale', '售', '卖', '买卖', '二手房', 'sale', 'sell']],
  ['rent', ['出租', 'For rent', '租', '租赁', '租房', 'rent', 'rental']],
] as const;

export const CLIENT_KIND_CHOICES = [
  ['sale', ['求购', 'Buy', '买', '买房', '购房', '购买', '买卖', '二手房', 'buying', 'buyer', 'sale']],
  ['rent', ['求租', 'Rent', '租', '租房', '租赁', 'renting', 'tenant']],
] as const;

export const PROPERTY_TYPE_CHOICES = [
  ['apartment', ['住宅', 'Apartment', '普通住宅', '公寓', '商品房', 'flat']],
  ['villa', ['别墅', 'Villa', '联排', '独栋', 'house']],
  ['shop', ['商铺', 'Shop', '店面', '门面']],
  ['office', ['写字楼', 'Office', '办公', '办公楼']],
  ['plant', ['厂房', 'Plant', '仓库', 'factory']],
  ['parking', ['车位', 'Parking', '车库']],
  ['other', ['其他', 'Other', '其它']],
] as const;

export const LISTING_STATUS_CHOICES = [
  ['draft', ['草稿', 'Draft']],
  ['published', ['已发布', 'Published']],
  ['paused', ['已暂停', 'Paused']],
  ['traded', ['已成交', 'Traded']],
] as const;

export const FLOOR_BAND_CHOICES = [
  ['bottom', ['底层', 'Ground']],
  ['low', ['低层', 'Low']],
  ['middle', ['中层', 'Middle']],
  ['high', ['高层', 'High']],
  ['top', ['顶层', 'Top']],
] as const;

export const DECORATION_CHOICES = [
  ['bare', ['毛坯', 'Bare shell', '毛坯房', '清水']],
  ['basic', ['简装', 'Basic', '简装修', '简单装修', '普通装修']],
  ['standard', ['中装', 'Standard', '中装修', '中等装修']],
  ['fine', ['精装', 'Fine', '精装修']],
  ['luxury', ['豪装', 'Luxury', '豪华装修', '豪装修']],
] as const;

export const HOLDING_PERIOD_CHOICES = [
  ['underTwoYears', ['未满二', 'Under 2 years', '不满二', '未满两年', '不满两年']],
  ['twoYears', ['满二', 'Over 2 years', '满两年', '满2年']],
  ['fiveYears', ['满五', 'Over 5 years', '满五年', '满5年']],
] as const;

export const RENTAL_TYPE_CHOICES = [
  ['whole', ['整租', 'Whole home']],
  ['shared', ['合租', 'Shared']],
] as const;

export const BOOLEAN_CHOICES = [
  [true, ['是', 'Yes', '有', '有电梯', '唯一', 'y', 'true', '1']],
  [false, ['否', 'No', '无', '没有', '无电梯', '不唯一', 'n', 'false', '0']],
] as const;

export const CLIENT_STAGE_CHOICES = [
  ['new', ['新客户', 'New', '新客', '未联系']],
  ['contacted', ['已联系', 'Contacted', '跟进中']],
  ['viewing', ['带看中', 'Viewing', '带看', '已带看', '看房中']],
  ['negotiating', ['谈判中', 'Negotiating', '谈判', '议价中']],
  ['closed', ['已成交', 'Closed', '成交']],
  ['lost', ['已流失', 'Lost', '流失', '无效']],
] as const;
