import { replacePhonesInText } from '../phonesInText';
import type { Deal } from './deal';

/** A single character is more often part of another word than a name. */
const MIN_NAME_LENGTH = 2;
/** No longer than the shortest name, so that a text stays within its length limit. */
const REDACTION = '**';

interface ClientIdentity {
  name: string;
  /** Normalized. */
  phone: string | undefined;
}

/** A name in Latin letters matches only as a whole word, so that `Li` leaves `Listing` unchanged. */
function buildNamePattern(name: string): RegExp {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`${/^\w/.test(name) ? '\\b' : ''}${escapedName}${/\w$/.test(name) ? '\\b' : ''}`, 'gi');
}

function redactText(rawText: string, { name, phone }: ClientIdentity): string {
  const text = replacePhonesInText(rawText, (foundPhone, match) => (foundPhone === phone ? REDACTION : match));
  return name.length < MIN_NAME_LENGTH ? text : text.replace(buildNamePattern(name), REDACTION);
}

/** Returns the deal's typed texts without the client's name and phone number. */
export function redactDealTexts(
  deal: Deal,
  client: ClientIdentity,
): Pick<Deal, 'notes' | 'cancelReason' | 'checklist'> {
  return {
    notes: redactText(deal.notes, client),
    cancelReason: redactText(deal.cancelReason, client),
    checklist: deal.checklist.map((entry) =>
      entry.isCustom ? { ...entry, item: redactText(entry.item, client) } : entry,
    ),
  };
}
