import type { AgendaItem } from '@/domain/agenda/agenda';
import type { Needs } from '@/domain/clients/matching';
import type { Language } from '@/domain/language';
import { getRegionName } from '@/domain/regions';

import { i18n } from '../i18n';
import { formatArea, formatLayout } from './listing';
import { formatBudget, formatNumber } from './money';
import { joinFacts } from './text';

export function joinNames(names: string[], language: Language): string {
  return names.join(language === 'zh' ? '、' : ', ');
}

export function formatDistricts(districts: string[], language: Language): string {
  const names = districts.map((district) => getRegionName(district, language));
  return joinNames(names, language);
}

/** `90–120 m²`. Returns null when neither end is known. */
export function formatAreaRange({ areaMinM2, areaMaxM2 }: Needs, language: Language): string | null {
  const t = i18n.getFixedT(language);
  if (areaMinM2 && areaMaxM2) return `${formatNumber(areaMinM2)}–${formatArea(areaMaxM2, language)}`;
  if (areaMinM2) return t('clients.areaFrom', { area: formatArea(areaMinM2, language) });
  return areaMaxM2 ? t('clients.areaUpTo', { area: formatArea(areaMaxM2, language) }) : null;
}

/** `Buying · ¥8M–10M · 3 rooms · Pudong` */
export function formatNeeds(needs: Needs, language: Language): string {
  return joinFacts([
    i18n.t(`clients.kinds.${needs.kind}`, { lng: language }),
    formatBudget(needs, language),
    formatLayout(needs, language),
    formatDistricts(needs.districts, language),
  ]);
}

export function formatAgendaTitle(item: AgendaItem, language: Language): string {
  const t = i18n.getFixedT(language);
  if (item.kind === 'deal') return joinFacts([t(`deals.dates.${item.date.kind}`), item.client?.name]);
  return t(`agenda.${item.kind}With`, { name: item.client.name });
}
