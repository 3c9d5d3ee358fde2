import type { Language } from '../language';
import type { RecordType } from './contracts';

/** Each header shows an example in brackets. An example row would be imported by whoever forgets to delete it. */
export const TEMPLATE_HEADERS: Record<RecordType, Record<Language, string[]>> = {
  clients: {
    zh: [
      '姓名',
      '电话',
      '需求类型(求购/求租)',
      '意向区域',
      '预算(如300-400万)',
      '户型(如3室)',
      '意向面积(如80-100)',
      '备注',
    ],
    en: ['Name', 'Phone', 'Buy or rent', 'Districts', 'Budget (like 3M-4M)', 'Rooms', 'Area (like 80-100)', 'Notes'],
  },
  listings: {
    zh: [
      '小区',
      '区域',
      '地址',
      '物业类型',
      '总价(万)',
      '月租金(元)',
      '建筑面积(㎡)',
      '户型(如3室2厅1卫)',
      '楼层',
      '总楼层',
      '朝向',
      '装修',
      '楼栋',
      '房号',
      '业主姓名',
      '业主电话',
      '备注',
    ],
    en: [
      'Community',
      'District',
      'Address',
      'Property type',
      'Price (yuan)',
      'Monthly rent (yuan)',
      'Area (m²)',
      'Rooms',
      'Halls',
      'Floor',
      'Total floors',
      'Building',
      'Unit number',
      'Owner’s name',
      'Owner’s phone',
      'Notes',
    ],
  },
};
