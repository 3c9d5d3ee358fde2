import { MAX_CLIENT_DISTRICTS, MAX_CLIENT_NAME_LENGTH, type Client, type ClientContent } from '../clients/client';
import type { Needs } from '../clients/matching';
import { isClientActive } from '../clients/stage';
import type { Language } from '../language';
import { maskPhonesInText } from '../phonesInText';

const DEFAULT_NAMES: Record<Language, string> = { zh: '平台用户', en: 'Portal user' };
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Masks numbers, because many portal users keep their phone number as their display name. */
export function buildClientName(displayName: string | null, language: Language): string {
  const { text } = maskPhonesInText(displayName?.trim() || DEFAULT_NAMES[language]);
  return text.slice(0, MAX_CLIENT_NAME_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}

/** Returns the changes that a claimed lead with `needs` makes to an existing client. */
export function mergeNeeds(client: Client, needs: Needs): Partial<ClientContent> {
  if (!isClientActive(client)) return { ...needs, stage: 'new', lostReason: '' };
  if (client.kind !== needs.kind) return needs;
  return {
    districts: [...new Set([...needs.districts, ...client.districts])].slice(0, MAX_CLIENT_DISTRICTS),
    budgetMin: needs.budgetMin,
    budgetMax: needs.budgetMax,
    rooms: needs.rooms ?? client.rooms,
  };
}
