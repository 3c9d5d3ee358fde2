import type { Listing, ListingContent, ListingKind } from '../listings/listing';
import { parseArea, parseCount } from '../parsing/numbers';
import { getChineseOrientation, parseFloor, parseLayout, parseOrientations } from '../parsing/property';
import { parseCity, parseDistrict } from '../parsing/regions';
import { getCityOfDistrict, getRegionName } from '../regions';
import * as choices from './choices';
import {
  buildChoiceColumn,
  buildFreeTextColumn,
  buildNumberColumn,
  buildTextColumn,
  formatChoice,
  isMonthlyAmount,
  keepText,
  parseAmountCell,
  readPhoneCell,
  type CellContext,
  type CellResult,
  type Column,
} from './column';

function readPrice(text: string, kind: ListingKind, context: CellContext<ListingContent>): CellResult<ListingContent> {
  const price = parseAmountCell(text, kind, context);
  return Number.isNaN(price) ? 'unreadableValue' : { kind, price };
}

/** Columns are read in this order, so a later one refines an earlier one. Only these fields can come from a file. */
export const LISTING_COLUMNS: Record<string, Column<ListingContent, ListingContent & Partial<Listing>>> = {
  kind: buildChoiceColumn(
    'kind',
    ['租售类型', 'Sale or rent', '租售', '交易类型', '委托类型', 'kind'],
    choices.LISTING_KIND_CHOICES,
  ),
  propertyType: buildChoiceColumn(
    'propertyType',
    ['物业类型', 'Property type', '房屋类型', '用途', '房屋用途', '类型', 'type'],
    choices.PROPERTY_TYPE_CHOICES,
  ),
  city: {
    headers: ['城市', 'City'],
    readCell(text, { content }) {
      const city = parseCity(text, content.city);
      return city ? { city } : 'unknownRegion';
    },
    writeCell: ({ city }, language) => getRegionName(city, language),
  },
  district: {
    headers: ['区域', 'District', '区', '行政区', '城区', '区县', '所在区域', '所属区域'],
    readCell(text, { content }) {
      const [name = '', ...neighbourhoods] = parseDistrict(text, content.city) ? [text] : text.split(/[\s\-/·]+/);
      const district = parseDistrict(name, content.city);
      if (!district) return 'unknownRegion';
      return { district, city: getCityOfDistrict(district), ...(neighbourhoods.length > 0 && { keepsText: true }) };
    },
    writeCell: ({ district }, language) => district && getRegionName(district, language),
  },
  community: buildTextColumn('community', [
    '小区',
    'Community',
    '小区名称',
    '小区名',
    '楼盘',
    '楼盘名称',
    '物业名称',
    'estate',
    'compound',
  ]),
  address: buildTextColumn('address', ['地址', 'Address', '详细地址', '房屋地址', '房源地址', '坐落']),
  title: buildTextColumn('title', ['标题', 'Title', '房源标题', '房源名称']),
  price: {
    headers: [
      '价格(元)',
      'Price (yuan)',
      '总价',
      '售价',
      '报价',
      '挂牌价',
      '挂牌总价',
      'total price',
      'asking price',
      'sale price',
    ],
    readCell: (text, context) =>
      readPrice(text, isMonthlyAmount(text, context.header) ? 'rent' : context.content.kind, context),
    writeCell: ({ price }) => price,
  },
  rent: {
    headers: ['月租金', 'Monthly rent', '租金', '月租', '租价', 'rent'],
    readCell: (text, context) =>
      context.content.price && context.content.kind === 'sale' ? keepText() : readPrice(text, 'rent', context),
  },
  areaM2: buildNumberColumn(
    'areaM2',
    ['建筑面积(㎡)', 'Area (m²)', '面积', '建面', '产证面积', 'size', 'floor area'],
    parseArea,
  ),
  layout: {
    headers: ['户型', 'Layout', '房型', '房屋户型', '格局'],
    readCell: (text) => parseLayout(text) ?? keepText(),
  },
  rooms: buildNumberColumn('rooms', ['室', 'Rooms', '卧室', '房间数', '居室', 'bedrooms', 'beds'], parseCount),
  halls: buildNumberColumn('halls', ['厅', 'Halls', '客厅', 'living rooms'], parseCount),
  bathrooms: buildNumberColumn('bathrooms', ['卫', 'Bathrooms', '卫生间', 'baths'], parseCount),
  floor: {
    headers: ['楼层', 'Floor', '所在楼层', '楼层/总楼层'],
    readCell: (text) => parseFloor(text) ?? 'unreadableValue',
    writeCell: ({ floor }) => floor,
  },
  floorBand: {
    headers: ['楼层位置', 'Floor band', '楼层区间'],
    readCell: (text) => parseFloor(text) ?? keepText(),
    writeCell: ({ floorBand }, language) => formatChoice(choices.FLOOR_BAND_CHOICES, floorBand, language),
  },
  totalFloors: buildNumberColumn('totalFloors', ['总楼层', 'Total floors', '总层数', '总层', '总高'], parseCount),
  orientations: {
    headers: ['朝向', 'Orientation', '房屋朝向', 'facing'],
    readCell(text) {
      const orientations = parseOrientations(text);
      return orientations ? { orientations } : keepText();
    },
    writeCell: ({ orientations }, language) =>
      language === 'zh' ? orientations.map(getChineseOrientation).join('、') : orientations.join(', '),
  },
  decoration: buildChoiceColumn(
    'decoration',
    ['装修', 'Decoration', '装修情况', '装修程度'],
    choices.DECORATION_CHOICES,
  ),
  yearBuilt: {
    headers: ['建成年份', 'Year built', '年代', '建筑年代', '建成年代', '建造年份', '竣工年份'],
    readCell(text) {
      const digits = /^((?:18|19|20)\d\d)(\.0+|年建?成?)?$/.exec(text.normalize('NFKC'))?.[1];
      return digits ? { yearBuilt: Number(digits) } : keepText();
    },
    writeCell: ({ yearBuilt }) => yearBuilt,
  },
  hasLift: buildChoiceColumn('hasLift', ['电梯', 'Lift', '有无电梯', '配备电梯', 'elevator'], choices.BOOLEAN_CHOICES),
  holdingPeriod: buildChoiceColumn(
    'holdingPeriod',
    ['房本年限', 'Held for', '房屋年限', '产证年限'],
    choices.HOLDING_PERIOD_CHOICES,
  ),
  isOnlyHome: buildChoiceColumn('isOnlyHome', ['唯一住房', 'Only home', '是否唯一'], choices.BOOLEAN_CHOICES),
  rentalType: buildChoiceColumn('rentalType', ['出租方式', 'Rental type', '租赁方式'], choices.RENTAL_TYPE_CHOICES),
  // Not masked, because a verification number can look like a phone number.
  listingVerificationNumber: {
    headers: ['房源核验码', 'Verification number', '核验码', '核验编号'],
    readCell: (text) => (/^\d\.\d+e\+\d+$/i.test(text) ? keepText() : { listingVerificationNumber: text }),
    writeCell: ({ listingVerificationNumber }) => listingVerificationNumber,
  },
  description: buildFreeTextColumn('description', ['房源描述', 'Description', '描述', '房源介绍', '卖点', '核心卖点']),
  building: buildTextColumn('building', ['楼栋', 'Building', '楼号', '栋号', '栋座']),
  unitNumber: buildTextColumn('unitNumber', ['房号', 'Unit number', '门牌号', '室号', 'unit']),
  propertyOwnerName: buildTextColumn('propertyOwnerName', [
    '业主姓名',
    'Owner’s name',
    '业主',
    '房东',
    '房东姓名',
    '联系人',
    'owner',
    'owner name',
  ]),
  phone: {
    headers: [
      '业主电话',
      'Owner’s phone',
      '房东电话',
      '业主手机',
      '联系电话',
      '联系方式',
      '电话',
      '手机',
      '手机号',
      'owner phone',
      'phone',
    ],
    readCell: readPhoneCell,
    writeCell: ({ propertyOwnerPhoneMasked }) => propertyOwnerPhoneMasked ?? null,
  },
  keyNotes: buildFreeTextColumn('keyNotes', ['钥匙', 'Keys', '钥匙情况']),
  viewingHours: buildFreeTextColumn('viewingHours', ['看房时间', 'Viewing hours', '看房方式']),
  privateNotes: buildFreeTextColumn('privateNotes', ['内部备注', 'Private notes', '备注', 'notes', 'remarks']),
  // Recognised so that an exported status does not end up in the notes. Every listing arrives as a draft.
  status: {
    headers: ['发布状态', 'Publishing status'],
    readCell: () => ({}),
    writeCell: ({ status }, language) => formatChoice(choices.LISTING_STATUS_CHOICES, status, language),
  },
};
