// Each parser returns null for an unknown value (empty, 暂无) and NaN for text that it cannot read.

const UNKNOWN_PATTERN = /^(|-+|—+|\/|暂无(数据)?|未知|不详|待定|面议|#?n\/a|nan|null|unknown)$/;
const DECIMAL_PATTERN = /^[-+]?((\d{1,3}(,\d{3})+|\d+)(\.\d*)?|\.\d+)$/;
const AREA_UNIT_PATTERN = /(平方米|平方|平米|平|m2|sqm)$/;
const PRICE_PATTERN = /^(¥|rmb|cny)?([-\d.,]+)(亿|万|w|千|k|m)?(元|块|yuan|rmb)?(\/月|每月|\/mo|\/month)?$/;
const YUAN_PER_UNIT: Record<string, number> = { 亿: 1e8, 万: 1e4, w: 1e4, 千: 1e3, k: 1e3, m: 1e6 };

export const YUAN_PER_WAN = 10_000;
export const FEN_PER_YUAN = 100;

/** The unit of a price that is typed without one. */
export type PriceUnit = 'yuan' | 'wan';

/** Folds full-width characters and case, and removes whitespace. A Chinese keyboard types 。 for the decimal point. */
export function normalizeValueText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/。/g, '.').replace(/−/g, '-');
}

export function isUnknownValue(text: string): boolean {
  return UNKNOWN_PATTERN.test(normalizeValueText(text));
}

function readDecimal(normalizedText: string): number {
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText.replace(/,/g, '')) : NaN;
}

export function parseNumber(text: string): number | null {
  return isUnknownValue(text) ? null : readDecimal(normalizeValueText(text));
}

/** Parses `3`, `3室`, `共18层` or `2009年`. */
export function parseCount(text: string): number | null {
  return parseNumber(normalizeValueText(text).replace(/^共?(-?[\d.]+)([室房厅卫层楼间个f]|年建?)?$/, '$1'));
}

/** Parses `89.5`, `89.5㎡` or `89.5平米` into square metres. */
export function parseArea(text: string): number | null {
  return isUnknownValue(text) ? null : readDecimal(normalizeValueText(text).replace(AREA_UNIT_PATTERN, ''));
}

function readYuan(text: string, defaultUnit: PriceUnit): number {
  const [, currency, digits = '', magnitude = '', yuanUnit, period] =
    PRICE_PATTERN.exec(normalizeValueText(text)) ?? [];
  const isYuan = defaultUnit === 'yuan' || Boolean(currency ?? yuanUnit ?? period);
  return readDecimal(digits) * (YUAN_PER_UNIT[magnitude] ?? (isYuan ? 1 : YUAN_PER_WAN));
}

/** Parses `520万`, `1.2亿`, `¥6,800,000` or `6500元/月` into whole yuan. A unit in `text` overrides `defaultUnit`. */
export function parsePrice(text: string, defaultUnit: PriceUnit): number | null {
  return isUnknownValue(text) ? null : Math.round(readYuan(text, defaultUnit));
}

/** Parses an amount in yuan into fen. A fraction of a fen is unreadable, never rounded. */
export function parseFen(text: string): number | null {
  if (isUnknownValue(text)) return null;
  const fen = Number((readYuan(text, 'yuan') * FEN_PER_YUAN).toFixed(4));
  return Number.isInteger(fen) ? fen : NaN;
}

/** Writes `price` as the text that `parsePrice` reads back exactly. */
export function formatPriceInput(price: number | null, unit: PriceUnit): string {
  if (price === null) return '';
  return String(unit === 'wan' ? price / YUAN_PER_WAN : price);
}
