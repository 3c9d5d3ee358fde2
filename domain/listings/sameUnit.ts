import { normalizeValueText } from '../parsing/numbers';
import { isListingClosed, type Listing, type ListingContent } from './listing';

export type Unit = Pick<
  ListingContent,
  'kind' | 'district' | 'community' | 'address' | 'building' | 'unitNumber' | 'areaM2' | 'rooms' | 'floor'
>;

export interface SameUnitMatch {
  listing: Listing;
  /** `layout`: one of the two has no unit number, but their area, rooms and floor are equal. */
  basis: 'unitNumber' | 'layout';
}

/** Makes `3号楼`, `3栋` and `3#` equal, and also `2单元0501室` and `2-501`. */
function normalizeUnitText(text: string): string {
  const parts = normalizeValueText(text).split(/号楼|单元|[号栋幢座室#-]/);
  return parts
    .filter(Boolean)
    .map((part) => part.replace(/^0+(?=\d)/, ''))
    .join('-');
}

function isSameText(left: string, right: string): boolean {
  return left.trim() !== '' && normalizeValueText(left) === normalizeValueText(right);
}

function getMatchBasis(unit: Unit, other: Listing): SameUnitMatch['basis'] | null {
  if (unit.kind !== other.kind || unit.district !== other.district || isListingClosed(other)) return null;
  if (!isSameText(unit.community, other.community) && !isSameText(unit.address, other.address)) return null;

  const isSameBuilding = normalizeUnitText(unit.building) === normalizeUnitText(other.building);
  if (unit.building && other.building && !isSameBuilding) return null;
  if (unit.unitNumber && other.unitNumber) {
    return normalizeUnitText(unit.unitNumber) === normalizeUnitText(other.unitNumber) ? 'unitNumber' : null;
  }
  const isSameLayout = unit.areaM2 === other.areaM2 && unit.rooms === other.rooms && unit.floor === other.floor;
  return isSameLayout && unit.areaM2 && unit.rooms && unit.floor ? 'layout' : null;
}

/** Finds an open listing of the same unit. One unit may be for sale and for rent at once. */
export function findSameUnit(unit: Unit, otherListings: Listing[]): SameUnitMatch | undefined {
  const matches = otherListings.flatMap((listing) => {
    const basis = getMatchBasis(unit, listing);
    return basis ? [{ listing, basis }] : [];
  });
  return matches.find(({ basis }) => basis === 'unitNumber') ?? matches[0];
}
