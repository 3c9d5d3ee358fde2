import type { HoldingPeriod } from '../listings/listing';
import type { Day } from '../time';

/** The day on which the latest of these rules took effect. Update it with any rate below. */
export const TAX_RULES_DAY: Day = '2026-01-01';

export const SMALL_HOME_MAX_AREA_M2 = 140;
const VAT_PERCENT = 3;
const SURCHARGE_PERCENT_OF_VAT = 6;
const INCOME_TAX_PERCENT = 1;

/** Which of the buyer's homes this one will be. `third` includes every later one. */
export const HOME_ORDINALS = ['first', 'second', 'third'] as const;
type HomeOrdinal = (typeof HOME_ORDINALS)[number];

const DEED_TAX_PERCENT = { firstSmall: 1, firstLarge: 1.5, secondSmall: 1, secondLarge: 2, third: 3 };
type DeedTaxRule = keyof typeof DEED_TAX_PERCENT;

export interface TaxFacts {
  /** An unknown area counts as a small home. */
  areaM2: number | null;
  homeOrdinal: HomeOrdinal;
  holdingPeriod: HoldingPeriod;
  /** True when it is the seller's only home. */
  isOnlyHome: boolean;
}

export interface Tax {
  kind: 'deedTax' | 'vat' | 'surcharges' | 'incomeTax';
  rule: DeedTaxRule | 'vatDue' | 'vatExempt' | 'surcharges' | 'incomeTaxDue' | 'incomeTaxExempt';
  percent: number;
  amountFen: number;
}

/** Counts whole years from `acquiredDay`. A period is reached on its anniversary. */
export function getHoldingPeriod(acquiredDay: Day, today: Day): HoldingPeriod {
  const isBeforeAnniversary = today.slice(5) < acquiredDay.slice(5);
  const yearCount = Number(today.slice(0, 4)) - Number(acquiredDay.slice(0, 4)) - (isBeforeAnniversary ? 1 : 0);
  if (yearCount >= 5) return 'fiveYears';
  return yearCount >= 2 ? 'twoYears' : 'underTwoYears';
}

function getDeedTaxRule({ homeOrdinal, areaM2 }: TaxFacts): DeedTaxRule {
  if (homeOrdinal === 'third') return 'third';
  return (areaM2 ?? 0) <= SMALL_HOME_MAX_AREA_M2 ? `${homeOrdinal}Small` : `${homeOrdinal}Large`;
}

/** One percent of a yuan is one fen, so the product needs no conversion. */
function buildTax(kind: Tax['kind'], rule: Tax['rule'], percent: number, baseYuan: number): Tax {
  return { kind, rule, percent, amountFen: Math.round(baseYuan * percent) };
}

/** Lists the taxes on a resale dwelling. An exempt tax is listed with a zero amount and the rule that exempts it. */
export function listTaxes(price: number, facts: TaxFacts): Tax[] {
  const isVatDue = facts.holdingPeriod === 'underTwoYears';
  const isIncomeTaxExempt = facts.holdingPeriod === 'fiveYears' && facts.isOnlyHome;
  const netPrice = isVatDue ? price / (1 + VAT_PERCENT / 100) : price;
  const deedTaxRule = getDeedTaxRule(facts);
  const vatTaxes = isVatDue
    ? [
        buildTax('vat', 'vatDue', VAT_PERCENT, netPrice),
        buildTax('surcharges', 'surcharges', SURCHARGE_PERCENT_OF_VAT, price - netPrice),
      ]
    : [buildTax('vat', 'vatExempt', 0, netPrice)];

  return [
    buildTax('deedTax', deedTaxRule, DEED_TAX_PERCENT[deedTaxRule], netPrice),
    ...vatTaxes,
    isIncomeTaxExempt
      ? buildTax('incomeTax', 'incomeTaxExempt', 0, netPrice)
      : buildTax('incomeTax', 'incomeTaxDue', INCOME_TAX_PERCENT, netPrice),
  ];
}
