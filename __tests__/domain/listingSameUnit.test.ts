import { findSameUnit } from '@/domain/listings/sameUnit';

import { buildListing } from '../support/builders';

const UNIT = buildListing({ building: '3号楼', unitNumber: '2单元0501室' });

test.each([
  ['the same unit written differently', { building: '３栋', unitNumber: '2-501', areaM2: 120 }, 'unitNumber'],
  ['the same address under another community name', { community: 'Riverside' }, 'unitNumber'],
  ['the same layout without a unit number', { unitNumber: '' }, 'layout'],
  ['another floor without a unit number', { unitNumber: '', floor: 3 }, undefined],
  ['another unit with the same layout', { unitNumber: '2-502' }, undefined],
  ['another building', { building: '13号楼' }, undefined],
  ['another community', { community: 'Park Mansion', address: '1 Park Road' }, undefined],
  ['the same unit for rent', { kind: 'rent' }, undefined],
  ['the same unit, already traded', { status: 'traded' }, undefined],
])('compares with %s', (_description, overrides, expectedBasis) => {
  expect(findSameUnit(UNIT, [{ ...UNIT, ...overrides }])?.basis).toBe(expectedBasis);
});

test('does not match on an empty community and address', () => {
  const unit = { ...UNIT, community: '', address: '' };

  expect(findSameUnit(unit, [unit])).toBeUndefined();
});
