import * as z from '@/vendor/zod';

import { contactPhoneSchema } from '../contacts/contracts';
import { formatPriceInput, parseArea, parseCount, parsePrice, type PriceUnit } from '../parsing/numbers';
import { parseFloor } from '../parsing/property';
import { pickFields } from '../sync/mutation';
import { listInapplicableFields } from './applicableFields';
import {
  buildEmptyListingContent,
  listingContentSchema,
  type Listing,
  type ListingContent,
  type ListingStatus,
} from './listing';
import { listPublishingIssues } from './publishing';

const NUMBER_FIELDS = ['price', 'areaM2', 'rooms', 'halls', 'bathrooms', 'floor', 'totalFloors', 'yearBuilt'] as const;
const CONTENT_FIELDS = Object.keys(listingContentSchema.shape);

export type NumberField = (typeof NUMBER_FIELDS)[number];

/** The editor's state. Numbers are held as they were typed. */
export interface ListingFormValues extends Omit<ListingContent, NumberField>, Record<NumberField, string> {
  /** The status to save with. Any but `draft` applies the publishing limits. */
  status: ListingStatus;
  /** The unit of a sale price that is typed without one. */
  salePriceUnit: PriceUnit;
  /** The masked number while the stored one is kept, and otherwise the typed text. */
  ownerPhone: string;
}

function getPriceUnit({ kind, salePriceUnit }: Pick<ListingFormValues, 'kind' | 'salePriceUnit'>): PriceUnit {
  return kind === 'sale' ? salePriceUnit : 'yuan';
}

export function isMaskedPhone(text: string): boolean {
  return /^[+\d]{0,3}\*{4}\d{4}$/.test(text);
}

function parseNumberField(values: ListingFormValues, field: NumberField): number | null {
  if (field === 'price') return parsePrice(values.price, getPriceUnit(values));
  if (field === 'floor') return parseFloor(values.floor)?.floor ?? parseCount(values.floor);
  return field === 'areaM2' ? parseArea(values.areaM2) : parseCount(values[field]);
}

function mapNumberFields<Value>(getValue: (field: NumberField) => Value): Record<NumberField, Value> {
  return Object.fromEntries(NUMBER_FIELDS.map((field) => [field, getValue(field)])) as Record<NumberField, Value>;
}

/** Drops every field that is not listing content, such as the server's fields and the form's own. */
export function pickContentFields<Source extends Record<keyof ListingContent, unknown>>(
  source: Source,
): Pick<Source, keyof ListingContent> {
  return pickFields(source, CONTENT_FIELDS) as Pick<Source, keyof ListingContent>;
}

export function buildListingFormValues(
  listing: ListingContent & Partial<Listing>,
  salePriceUnit: PriceUnit,
): ListingFormValues {
  return {
    ...pickContentFields(listing),
    ...mapNumberFields((field) => String(listing[field] ?? '')),
    price: formatPriceInput(listing.price, getPriceUnit({ kind: listing.kind, salePriceUnit })),
    status: listing.status ?? 'draft',
    salePriceUnit,
    ownerPhone: listing.propertyOwnerPhoneMasked ?? '',
  };
}

/** Reads the form without validating it. An unreadable number is null, and so is a field that the property lacks. */
export function readListingContent(values: ListingFormValues): ListingContent {
  const numbers = mapNumberFields((field) => {
    const value = parseNumberField(values, field);
    return Number.isNaN(value) ? null : value;
  });
  const emptyValues = pickFields(buildEmptyListingContent(values.city), listInapplicableFields(values));
  return { ...pickContentFields(values), ...numbers, ...emptyValues };
}

/** The form shows the first issue of each field, so the more specific causes come first. */
function listFormIssues(values: ListingFormValues): { field: string; code: string }[] {
  const content = readListingContent(values);
  const hiddenFields: string[] = listInapplicableFields(values);
  const unreadableFields = NUMBER_FIELDS.filter(
    (field) => !hiddenFields.includes(field) && Number.isNaN(parseNumberField(values, field)),
  );
  const contentIssues = listingContentSchema.safeParse(content).error?.issues ?? [];
  const isPhoneValid = isMaskedPhone(values.ownerPhone) || contactPhoneSchema.safeParse(values.ownerPhone).success;
  return [
    ...unreadableFields.map((field) => ({ field, code: 'notNumber' })),
    ...contentIssues.map(({ path, message }) => ({ field: String(path[0]), code: message })),
    ...(values.status === 'draft' ? [] : listPublishingIssues(content)),
    ...(isPhoneValid ? [] : [{ field: 'ownerPhone', code: 'invalidPhone' }]),
  ];
}

/** Reports unreadable text and the publishing limits together, which a pipe of schemas would report in turn. */
export const listingFormSchema = z.custom<ListingFormValues>().check(
  z.superRefine((values, context) => {
    for (const { field, code } of listFormIssues(values))
      context.addIssue({ code: 'custom', path: [field], message: code });
  }),
);
