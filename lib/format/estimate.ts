import type { Estimate } from '@/domain/calculator/estimate';
import { SMALL_HOME_MAX_AREA_M2, TAX_RULES_DAY } from '@/domain/calculator/taxes';
import type { Language } from '@/domain/language';
import { getDayStartMs } from '@/domain/time';

import { i18n } from '../i18n';
import { formatDate } from './dates';
import { formatAmount, formatFen, formatFenShort, formatNumber } from './money';
import { joinFacts } from './text';

interface CostLine {
  label: string;
  /** The rule that produced the amount. */
  rule: string;
  amountFen: number;
}

/** Lists every part of `estimate.totalCashFen`. */
export function listCostLines({ purchase, mortgage, taxes, ...amounts }: Estimate, language: Language): CostLine[] {
  const t = i18n.getFixedT(language);
  const taxBase = t(taxes.some(({ rule }) => rule === 'vatDue') ? 'calculator.bases.net' : 'calculator.bases.gross');

  function formatShare(percent: number): string {
    return t('calculator.rules.shareOfPrice', { percent: formatNumber(percent) });
  }

  return [
    {
      label: t(mortgage ? 'calculator.downPayment' : 'calculator.fullPayment'),
      rule: formatShare(mortgage ? purchase.downPaymentPercent : 100),
      amountFen: amounts.downPaymentFen,
    },
    ...taxes.map(({ kind, rule, percent, amountFen }) => ({
      label: t(`calculator.taxKinds.${kind}`),
      rule: t(`calculator.rules.${rule}`, { percent, base: taxBase, area: SMALL_HOME_MAX_AREA_M2 }),
      amountFen,
    })),
    {
      label: t('calculator.commission'),
      rule: formatShare(purchase.commissionPercent),
      amountFen: amounts.commissionFen,
    },
  ];
}

export function formatTotalCashLabel(hasTaxes: boolean, language: Language): string {
  return i18n.t(hasTaxes ? 'calculator.totalCash' : 'calculator.totalCashBeforeTaxes', { lng: language });
}

export function formatDisclaimer(language: Language): string {
  const day = formatDate(getDayStartMs(TAX_RULES_DAY), 'dayWithYear', language);
  return i18n.t('calculator.disclaimer', { day, lng: language });
}

/** Writes the estimate as plain text for the clipboard or a chat. `subject` names the property. */
export function formatEstimateText(estimate: Estimate, subject: string | undefined, language: Language): string {
  const t = i18n.getFixedT(language);
  const { purchase, loans, mortgage, totalCashFen } = estimate;

  function formatLine(label: string, value: string, note?: string): string {
    return note
      ? t('calculator.text.lineWithNote', { label, value, note })
      : t('calculator.text.line', { label, value });
  }

  const mortgageLines = mortgage && [
    ...loans.map(({ lender, amount, annualRatePercent }) =>
      formatLine(
        t(`calculator.lenders.${lender}`),
        formatAmount(amount, language),
        joinFacts([`${annualRatePercent}%`, t('calculator.yearCount', { count: purchase.yearCount })]),
      ),
    ),
    formatLine(
      t(`calculator.payment.${purchase.method}`),
      formatFen(mortgage.firstPaymentFen),
      joinFacts([
        t(`calculator.methods.${purchase.method}`),
        mortgage.monthlyDecreaseFen > 0 &&
          t('calculator.monthlyDecrease', { amount: formatFen(mortgage.monthlyDecreaseFen) }),
      ]),
    ),
    formatLine(t('calculator.totalInterest'), formatFen(mortgage.interestFen)),
  ];
  const sections = [
    [
      joinFacts([subject, t('calculator.text.heading')]),
      formatLine(t('calculator.price'), formatAmount(purchase.price, language)),
    ],
    mortgageLines,
    [
      ...listCostLines(estimate, language).map(({ label, rule, amountFen }) =>
        formatLine(label, formatFenShort(amountFen), rule),
      ),
      formatLine(formatTotalCashLabel(purchase.isStandardDwelling, language), formatFenShort(totalCashFen)),
    ],
    [formatDisclaimer(language)],
  ];
  return sections.flatMap((lines) => lines?.join('\n') ?? []).join('\n\n');
}
