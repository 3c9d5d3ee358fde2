import type { ListingContent, PropertyType } from './listing';

const ROOM_FIELDS = ['rooms', 'halls', 'bathrooms'] as const;
const FLOOR_FIELDS = ['floor', 'floorBand', 'totalFloors'] as const;
const TAX_FIELDS = ['holdingPeriod', 'isOnlyHome'] as const;
const DWELLING_FIELDS = ['orientations', 'decoration', 'yearBuilt', 'rentalType', ...TAX_FIELDS] as const;
const CONDITIONAL_FIELDS = [...ROOM_FIELDS, ...FLOOR_FIELDS, ...DWELLING_FIELDS, 'hasLift'] as const;

/** A field that only some property types, or only sales or rentals, have. */
export type ConditionalField = (typeof CONDITIONAL_FIELDS)[number];
type ListingCategory = Pick<ListingContent, 'kind' | 'propertyType'>;

const FIELDS_BY_TYPE: Record<PropertyType, readonly ConditionalField[]> = {
  apartment: CONDITIONAL_FIELDS,
  villa: [...ROOM_FIELDS, 'totalFloors', ...DWELLING_FIELDS],
  shop: [...FLOOR_FIELDS, 'decoration'],
  office: [...FLOOR_FIELDS, 'decoration'],
  plant: ['floor', 'totalFloors'],
  parking: ['floor'],
  other: [...ROOM_FIELDS, ...FLOOR_FIELDS],
};

export function listApplicableFields({ kind, propertyType }: ListingCategory): ConditionalField[] {
  const excludedFields: readonly ConditionalField[] = kind === 'sale' ? ['rentalType'] : TAX_FIELDS;
  return FIELDS_BY_TYPE[propertyType].filter((field) => !excludedFields.includes(field));
}

export function listInapplicableFields(category: ListingCategory): ConditionalField[] {
  const applicableFields = listApplicableFields(category);
  return CONDITIONAL_FIELDS.filter((field) => !applicableFields.includes(field));
}
