import { getQualityPoints, getQualityScore, listIncompleteFields, listQualityGains } from '@/domain/listings/quality';

import { buildListing, buildPhotoUrls } from '../support/builders';

test.each([
  [0, 0],
  [3, 4],
  [19, 28],
  [20, 30],
  [30, 30],
])('%i photos give %i points', (photoCount, expectedPoints) => {
  expect(getQualityPoints(buildListing({ photoUrls: buildPhotoUrls(photoCount) })).photos).toBe(expectedPoints);
});

test.each([
  ['100 characters', '好'.repeat(100), 15],
  ['99 characters and padding', ` ${'好'.repeat(99)}\n`, 0],
  ['50 surrogate pairs', '𠮷'.repeat(50), 0],
])('scores a description of %s', (_description, description, expectedPoints) => {
  expect(getQualityPoints(buildListing({ description })).description).toBe(expectedPoints);
});

test('a full listing scores 100', () => {
  const listing = buildListing({
    photoUrls: buildPhotoUrls(20),
    description: '好'.repeat(100),
    videoUrl: 'video.mp4',
    vrTourId: 'tour-1',
  });

  expect(getQualityScore(listing)).toBe(100);
});

test.each([
  ['a floor band for the floor', { floor: null, floorBand: 'high' }, []],
  ['0 halls', { halls: 0 }, []],
  ['a parking space without rooms', { propertyType: 'parking', rooms: null, halls: null, totalFloors: null }, []],
  ['a blank address and no rooms', { address: ' ', rooms: null }, ['address', 'rooms']],
])('lists the incomplete fields with %s', (_description, overrides, expectedFields) => {
  expect(listIncompleteFields(buildListing(overrides))).toEqual(expectedFields);
});

test('lists the possible gains, largest first', () => {
  expect(listQualityGains(buildListing({ videoUrl: 'video.mp4' }))).toEqual([
    { part: 'photos', points: 26 },
    { part: 'vr', points: 20 },
    { part: 'description', points: 15 },
  ]);
});
