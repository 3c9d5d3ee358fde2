import type { Client, ClientContent } from '../clients/client';
import { parseArea } from '../parsing/numbers';
import { parseLayout } from '../parsing/property';
import { parseRange } from '../parsing/ranges';
import { parseDistrict } from '../parsing/regions';
import { getRegionName } from '../regions';
import { CLIENT_KIND_CHOICES, CLIENT_STAGE_CHOICES } from './choices';
import {
  buildChoiceColumn,
  buildFreeTextColumn,
  buildNumberColumn,
  buildTextColumn,
  isMonthlyAmount,
  keepText,
  parseAmountCell,
  readPhoneCell,
  type CellContext,
  type Column,
} from './column';

function parseBudget(text: string, context: CellContext<ClientContent>): number | null {
  return parseAmountCell(text, context.content.kind, context);
}

function parseWholeArea(text: string): number | null {
  const areaM2 = parseArea(text);
  return areaM2 && Math.round(areaM2);
}

/** Columns are read in this order, so a later one refines an earlier one. Only these fields can come from a file. */
export const CLIENT_COLUMNS: Record<string, Column<ClientContent, ClientContent & Pick<Client, 'phoneMasked'>>> = {
  name: buildTextColumn('name', [
    '姓名',
    'Name',
    '客户',
    '客户姓名',
    '客户名称',
    '客户名',
    '称呼',
    '联系人',
    'client',
    'client name',
    'customer',
    'full name',
  ]),
  phone: {
    headers: [
      '电话',
      'Phone',
      '手机',
      '手机号',
      '手机号码',
      '电话号码',
      '联系电话',
      '联系方式',
      '客户电话',
      'mobile',
      'tel',
      'telephone',
      'phone number',
      'mobile number',
    ],
    readCell: readPhoneCell,
    writeCell: ({ phoneMasked }) => phoneMasked ?? null,
  },
  kind: buildChoiceColumn(
    'kind',
    ['需求类型', 'Buy or rent', '需求', '租购', '租售', '客户类型', '类型', 'kind', 'type'],
    CLIENT_KIND_CHOICES,
  ),
  stage: buildChoiceColumn('stage', ['阶段', 'Stage', '状态', '跟进状态', '客户状态', 'status'], CLIENT_STAGE_CHOICES),
  districts: {
    headers: ['意向区域', 'Districts', '区域', '区', '需求区域', '目标区域', 'district'],
    readCell(text, { agentCity }) {
      const names = text.split(/[,，、/;；|和或]+|(?<![a-z])\s+/i).filter((name) => name.trim() !== '');
      const districts = names
        .map((name) => parseDistrict(name, agentCity))
        .filter((district) => district !== undefined);
      return { districts: [...new Set(districts)], ...(districts.length < names.length && { keepsText: true }) };
    },
    writeCell: ({ districts }, language) =>
      districts.map((district) => getRegionName(district, language)).join(language === 'zh' ? '、' : ', '),
  },
  budget: {
    headers: ['预算', 'Budget', '购房预算', '总价预算', '预算范围', '意向价格', '价格', '总价', 'price range'],
    readCell(text, context) {
      const kind = isMonthlyAmount(text, context.header) ? 'rent' : context.content.kind;
      const range = parseRange(text, (amountText) => parseAmountCell(amountText, kind, context));
      return range ? { kind, budgetMin: range.minimum, budgetMax: range.maximum } : 'unreadableValue';
    },
  },
  budgetMin: buildNumberColumn(
    'budgetMin',
    ['最低预算(元)', 'Minimum budget (yuan)', '预算下限', 'budget min', 'min budget'],
    parseBudget,
  ),
  budgetMax: buildNumberColumn(
    'budgetMax',
    ['最高预算(元)', 'Maximum budget (yuan)', '预算上限', 'budget max', 'max budget'],
    parseBudget,
  ),
  rooms: {
    headers: ['户型', 'Rooms', '意向户型', '需求户型', '房型', '居室', '室', 'bedrooms', 'layout'],
    readCell(text) {
      const rooms = parseLayout(text)?.rooms;
      // In a client's needs, `2-3` is a range of rooms and not a layout.
      return rooms === undefined || /^\d[-/]\d$/.test(text) ? keepText() : { rooms };
    },
    writeCell: ({ rooms }) => rooms,
  },
  area: {
    headers: ['意向面积', 'Area', '面积', '需求面积', 'size'],
    readCell(text) {
      const range = parseRange(text, parseWholeArea);
      if (!range) return keepText();
      const isExact = !Number.isNaN(parseArea(text));
      return isExact ? { areaMinM2: range.maximum } : { areaMinM2: range.minimum, areaMaxM2: range.maximum };
    },
  },
  areaMinM2: buildNumberColumn('areaMinM2', ['最小面积(㎡)', 'Minimum area (m²)', '面积下限'], parseWholeArea),
  areaMaxM2: buildNumberColumn('areaMaxM2', ['最大面积(㎡)', 'Maximum area (m²)', '面积上限'], parseWholeArea),
  lostReason: buildTextColumn('lostReason', ['流失原因', 'Reason lost']),
  notes: buildFreeTextColumn('notes', ['备注', 'Notes', '说明', '客户备注', 'note', 'remarks', 'comments']),
};
