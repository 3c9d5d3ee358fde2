import type * as z from '@/vendor/zod';

import { clientContentSchema, EMPTY_CLIENT_CONTENT, type ClientContent } from '../clients/client';
import { buildEmptyListingContent, listingContentSchema, type ListingContent } from '../listings/listing';
import { normalizeValueText } from '../parsing/numbers';
import { maskPhonesInText } from '../phonesInText';
import { CLIENT_COLUMNS } from './clientColumns';
import type { Column } from './column';
import { LISTING_COLUMNS } from './listingColumns';

/** How the rows of a file become records of one type. */
export interface RecordFormat<Content> {
  columns: Record<string, Column<Content, never>>;
  schema: z.ZodMiniType<Content>;
  notesField: keyof Content;
  buildEmptyContent: (agentCity: string) => Content;
  getName: (content: Content) => string;
  /** Two records with the same key are duplicates. */
  getContentKey: (content: Content) => string;
}

function joinKey(parts: unknown[]): string {
  return normalizeValueText(parts.join('|'));
}

export const CLIENT_FORMAT: RecordFormat<ClientContent> = {
  columns: CLIENT_COLUMNS,
  schema: clientContentSchema,
  notesField: 'notes',
  buildEmptyContent: () => EMPTY_CLIENT_CONTENT,
  getName: ({ name }) => name,
  // For clients without a phone. Many are called 王先生, so the name alone identifies nobody.
  getContentKey: ({ name, kind, districts, budgetMin, budgetMax, rooms, notes }) =>
    joinKey([name, kind, districts, budgetMin, budgetMax, rooms, maskPhonesInText(notes).text]),
};

export const LISTING_FORMAT: RecordFormat<ListingContent> = {
  columns: LISTING_COLUMNS,
  schema: listingContentSchema,
  notesField: 'privateNotes',
  buildEmptyContent: buildEmptyListingContent,
  getName: ({ community, address, title }) => community || address || title,
  getContentKey(listing) {
    const { kind, district, building, unitNumber, areaM2, rooms, halls, floor, floorBand, totalFloors, price } =
      listing;
    const unit = [kind, district, LISTING_FORMAT.getName(listing), building, unitNumber];
    // A community has many flats of one layout, so without a unit number only the same facts and price make a duplicate.
    return joinKey(
      building && unitNumber ? unit : [...unit, areaM2, rooms, halls, floor, floorBand, totalFloors, price],
    );
  },
};

export const COLUMNS_BY_RECORD_TYPE = { clients: CLIENT_COLUMNS, listings: LISTING_COLUMNS };
