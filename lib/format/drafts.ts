import type { CollectionName } from '@/domain/collections';
import type { Language } from '@/domain/language';
import { buildEmptyListingContent, type Listing } from '@/domain/listings/listing';
import type { FieldValues } from '@/domain/record';
import { getRegionName } from '@/domain/regions';
import { listStrings } from '@/domain/sync/mutation';

import { i18n } from '../i18n';
import { property } from '../i18n/locales/en/property';
import { formatDate } from './dates';
import { formatListingField, type ListingField } from './listingFields';
import { formatAmount, formatNumber } from './money';
import { joinFacts } from './text';

const TIME_FIELDS = ['at', 'startAt', 'scheduledAt', 'nextFollowUpAt'];
const AMOUNT_FIELDS = ['price', 'deposit', 'commission', 'budgetMin', 'budgetMax'];
const REGION_FIELDS = ['city', 'districts'];
const TEXT_LIST_FIELDS = ['quickReplies', 'dates'];
const ENUM_FIELDS = ['kind', 'stage', 'status'];

function isListingField(collection: CollectionName, field: string): field is ListingField {
  return collection === 'listings' && Object.hasOwn(property.fields, field);
}

/** Looks up a key that is built from stored data, and that the locale can therefore lack. */
function findTranslation(key: string, language: Language): string | null {
  const text: unknown = i18n.getResource(language, 'translation', key);
  return typeof text === 'string' ? text : null;
}

export function formatRecordType(collection: CollectionName, language: Language): string {
  return findTranslation(`sync.records.${collection}`, language) ?? i18n.t('sync.otherRecord', { lng: language });
}

/** Returns null for a field that the agent never sees, such as an id. */
export function formatFieldLabel(collection: CollectionName, field: string, language: Language): string | null {
  return findTranslation(`${collection === 'listings' ? 'property' : 'sync'}.fields.${field}`, language);
}

function formatNumberValue(field: string, value: number, language: Language): string {
  if (TIME_FIELDS.includes(field))
    return `${formatDate(value, 'day', language)} ${formatDate(value, 'time', language)}`;
  return AMOUNT_FIELDS.includes(field) ? formatAmount(value, language) : formatNumber(value);
}

function formatEnumValue(collection: CollectionName, field: string, value: string, language: Language): string | null {
  if (field === 'stage') return findTranslation(`${collection}.stages.${value}`, language);
  return findTranslation(field === 'kind' ? `property.kinds.${value}` : `sync.statuses.${value}`, language);
}

function formatListValue(field: string, items: { done?: boolean }[], language: Language): string {
  const t = i18n.getFixedT(language);
  if (field !== 'checklist') return t('sync.itemCount', { count: items.length });
  return t('sync.checklistProgress', { doneCount: items.filter(({ done }) => done).length, itemCount: items.length });
}

/** Returns `record[field]` as the agent reads it, or null when it is empty. */
export function formatDraftValue(
  collection: CollectionName,
  record: FieldValues,
  field: string,
  language: Language,
): string | null {
  if (isListingField(collection, field)) {
    // The defaults cover a draft whose listing is no longer in the mirror.
    return formatListingField({ ...buildEmptyListingContent(''), ...record } as Listing, field, language);
  }
  const value = record[field];
  if (value === null || value === undefined) return null;
  if (REGION_FIELDS.includes(field))
    return joinFacts(listStrings(value).map((code) => getRegionName(code, language))) || null;
  if (TEXT_LIST_FIELDS.includes(field)) return joinFacts(listStrings(value)) || null;
  if (ENUM_FIELDS.includes(field)) return formatEnumValue(collection, field, String(value), language);
  if (field === 'photoUrl') return i18n.t('listings.fileAdded', { lng: language });
  if (typeof value === 'boolean') return i18n.t(value ? 'listings.yes' : 'listings.no', { lng: language });
  if (typeof value === 'number') return formatNumberValue(field, value, language);
  if (Array.isArray(value)) return formatListValue(field, value, language);
  if (typeof value !== 'object') return String(value) || null;
  // The only other object that an agent writes is the content of a message.
  const { type, text }: FieldValues = { ...value };
  return typeof text === 'string' ? text : findTranslation(`sync.messageTypes.${String(type)}`, language);
}
