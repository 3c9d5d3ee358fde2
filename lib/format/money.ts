import type { Language } from '@/domain/language';
import type { ListingKind } from '@/domain/listings/listing';
import { FEN_PER_YUAN, YUAN_PER_WAN, type PriceUnit } from '@/domain/parsing/numbers';

const YUAN_PER_YI = 100_000_000;
const YUAN_PER_MILLION = 1_000_000;
const PRICE_AFFIXES = {
  wan: { zh: { suffix: '万' }, en: { suffix: '× ¥10,000' } },
  yuan: { zh: { suffix: '元' }, en: { prefix: '¥' } },
  rent: { zh: { suffix: '元/月' }, en: { prefix: '¥', suffix: '/mo' } },
};

function groupThousands(digits: string): string {
  return digits.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

function roundTo(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** `1,206` or `89.5`: grouped, with at most `maxDecimalCount` decimals. */
export function formatNumber(value: number, maxDecimalCount = 2): string {
  return groupThousands(String(roundTo(value, maxDecimalCount)));
}

/** `¥127,600` */
export function formatYuan(yuan: number): string {
  return `¥${formatNumber(yuan, 0)}`;
}

/** `¥1,284.00` */
export function formatFen(fen: number): string {
  return `${fen < 0 ? '−' : ''}¥${groupThousands((Math.abs(fen) / FEN_PER_YUAN).toFixed(2))}`;
}

/** `¥46` or `¥46.50`: exact, without empty decimals. */
export function formatFenShort(fen: number): string {
  return formatFen(fen).replace(/\.00$/, '');
}

/** Exact, for details and forms: `928.55万` or `¥9,285,500`. */
export function formatAmount(yuan: number, language: Language): string {
  if (language === 'en') return formatYuan(yuan);
  if (yuan >= YUAN_PER_YI) return `${roundTo(yuan / YUAN_PER_YI, 8)}亿`;
  return yuan >= YUAN_PER_WAN ? `${roundTo(yuan / YUAN_PER_WAN, 4)}万` : `${formatNumber(yuan, 0)}元`;
}

/** Rounded, for lists: `928.6万` or `¥9.29M`. */
export function formatAmountShort(yuan: number, language: Language): string {
  if (language === 'en') {
    return yuan >= YUAN_PER_MILLION ? `¥${formatNumber(yuan / YUAN_PER_MILLION)}M` : formatYuan(yuan);
  }
  if (yuan < YUAN_PER_WAN) return formatAmount(yuan, language);
  const step = yuan >= YUAN_PER_YI ? YUAN_PER_YI / 100 : YUAN_PER_WAN / 10;
  return formatAmount(Math.round(yuan / step) * step, language);
}

function formatRentAmount(yuan: number, language: Language): string {
  return language === 'zh' ? `${formatNumber(yuan, 0)}元` : formatYuan(yuan);
}

/** Exact: a sale price, or `9,800元/月` and `¥9,800/month`. */
export function formatPrice(yuan: number, kind: ListingKind, language: Language): string {
  if (kind === 'sale') return formatAmount(yuan, language);
  return `${formatRentAmount(yuan, language)}/${language === 'zh' ? '月' : 'month'}`;
}

export function formatPriceShort(yuan: number, kind: ListingKind, language: Language): string {
  return kind === 'sale' ? formatAmountShort(yuan, language) : formatPrice(yuan, kind, language).replace('month', 'mo');
}

/** The text around a price input. `rent` is yuan per month. */
export function getPriceAffixes(unit: PriceUnit | 'rent', language: Language): { prefix?: string; suffix?: string } {
  return PRICE_AFFIXES[unit][language];
}

/** `78,644元/㎡` or `¥78,644/m²` */
export function formatPricePerM2(yuan: number, language: Language): string {
  return language === 'zh' ? `${formatNumber(yuan, 0)}元/㎡` : `${formatYuan(yuan)}/m²`;
}

/** `800–1000万` or `¥8M–10M`. Returns null when neither end is known. */
export function formatBudget(
  { kind, budgetMin, budgetMax }: { kind: ListingKind; budgetMin: number | null; budgetMax: number | null },
  language: Language,
): string | null {
  const formatEnd = kind === 'sale' ? formatAmountShort : formatRentAmount;
  const minimum = budgetMin ? formatEnd(budgetMin, language) : null;
  const maximum = budgetMax ? formatEnd(budgetMax, language) : null;
  if (minimum === maximum) return minimum;
  if (!minimum) return language === 'zh' ? `${maximum}以内` : `Up to ${maximum}`;
  if (!maximum) return language === 'zh' ? `${minimum}以上` : `From ${minimum}`;
  if (language === 'en') return `${minimum}–${maximum.slice(1)}`;
  return `${minimum.at(-1) === maximum.at(-1) ? minimum.slice(0, -1) : minimum}–${maximum}`;
}
