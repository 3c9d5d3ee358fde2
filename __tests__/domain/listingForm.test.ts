import fc from 'fast-check';

import { listApplicableFields } from '@/domain/listings/applicableFields';
import { MAX_PRICE } from '@/domain/listings/listing';
import {
  buildListingFormValues,
  listingFormSchema,
  pickContentFields,
  readListingContent,
} from '@/domain/listings/listingForm';

import { buildListing, buildPhotoUrls } from '../support/builders';

function buildValues(overrides = {}) {
  return { ...buildListingFormValues(buildListing(), 'wan'), ...overrides };
}

function getFirstIssue(overrides) {
  const issue = listingFormSchema.safeParse(buildValues(overrides)).error?.issues[0];
  return issue && `${issue.path.join('.')}: ${issue.message}`;
}

describe('readListingContent', () => {
  test.each([
    ['areaM2', '89.5㎡', 89.5],
    ['areaM2', '８９。５平米', 89.5],
    ['price', '520', 5_200_000],
    ['price', '５２０万', 5_200_000],
    ['price', '¥6,800,000', 6_800_000],
    ['price', '2.4亿', 240_000_000],
    ['rooms', '３室', 3],
    ['halls', '0', 0],
    ['floor', 'B2', -2],
    ['floor', '负一楼', -1],
    ['floor', '地下1层', -1],
    ['floor', '−1', -1],
    ['floor', '12F', 12],
    ['totalFloors', '共18层', 18],
    ['yearBuilt', '2009.0', 2009],
    ['yearBuilt', '1998年', 1998],
    ['yearBuilt', '暂无', null],
  ])('reads %s "%s" as %s', (field, text, expected) => {
    expect(readListingContent(buildValues({ [field]: text }))[field]).toBe(expected);
  });

  test('reads a rent without a unit as yuan', () => {
    expect(readListingContent(buildValues({ kind: 'rent', price: '6500' })).price).toBe(6500);
  });

  test('clears the fields that the property type lacks', () => {
    const content = readListingContent(buildValues({ propertyType: 'parking', orientations: ['south'] }));

    expect(content).toMatchObject({ rooms: null, halls: null, totalFloors: null, orientations: [], floor: 12 });
  });

  test('returns an unedited listing unchanged, for any price and unit', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_PRICE }), fc.constantFrom('wan', 'yuan'), (price, unit) => {
        const listing = buildListing({ price });

        expect(readListingContent(buildListingFormValues(listing, unit))).toEqual(pickContentFields(listing));
      }),
    );
  });
});

describe('listingFormSchema', () => {
  test.each([
    ['photoUrls: tooFewPhotos', { photoUrls: buildPhotoUrls(2) }],
    ['photoUrls: tooManyPhotos', { photoUrls: buildPhotoUrls(31) }],
    ['district: required', { district: null }],
    ['areaM2: areaRequired', { areaM2: '0' }],
    ['areaM2: notNumber', { areaM2: '九十' }],
    ['price: priceRequired', { price: '' }],
    ['price: notNumber', { price: '500-600' }],
    ['price: outOfRange', { price: '-5' }],
    ['rooms: notWholeNumber', { rooms: '2.5' }],
    ['floor: floorZero', { floor: '0' }],
    ['floor: floorAboveTotal', { floor: '19' }],
    ['community: tooLong', { community: '园'.repeat(61) }],
    ['ownerPhone: invalidPhone', { ownerPhone: '1380013800' }],
  ])('reports %s', (expectedIssue, overrides) => {
    expect(getFirstIssue(overrides)).toBe(expectedIssue);
  });

  test.each([
    ['a draft outside the publishing limits', { status: 'draft', photoUrls: [], price: '', areaM2: '', floor: '19' }],
    ['unreadable text in a hidden field', { propertyType: 'shop', rooms: 'many' }],
    ['a floor band instead of a floor', { floor: '', floorBand: 'middle' }],
    ['the masked form of a stored phone', { ownerPhone: '138****8000' }],
  ])('accepts %s', (_description, overrides) => {
    expect(getFirstIssue(overrides)).toBeUndefined();
  });
});

describe('listApplicableFields', () => {
  test.each([
    ['sale', 'apartment', 'holdingPeriod', 'rentalType'],
    ['rent', 'apartment', 'rentalType', 'isOnlyHome'],
    ['sale', 'villa', 'totalFloors', 'floor'],
    ['rent', 'shop', 'decoration', 'rooms'],
    ['rent', 'office', 'floor', 'rentalType'],
    ['sale', 'plant', 'floor', 'halls'],
    ['sale', 'parking', 'floor', 'decoration'],
    ['sale', 'other', 'rooms', 'hasLift'],
  ] as const)('a %s %s has %s but not %s', (kind, propertyType, includedField, excludedField) => {
    const fields = listApplicableFields({ kind, propertyType });

    expect(fields).toContain(includedField);
    expect(fields).not.toContain(excludedField);
  });
});
