import { buildIndexes } from '@/scripts/buildIndexes';

import { loadDomainModules } from '../support/domainModules';

// The emulator enforces no index, so only these tests catch an override that breaks a deployment or a query.
const { fieldOverrides } = buildIndexes();

test('no field has two overrides', () => {
  const fields = fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(fields).toEqual([...new Set(fields)]);
});

test('no single-field query uses a field that is exempt from indexing', () => {
  const exemptPrefixes = fieldOverrides
    .filter(({ indexes }) => indexes.length === 0)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}.`);

  const queriedFields = loadDomainModules('queries.ts')
    .flatMap(({ QUERIES }) => Object.values(QUERIES))
    .map(({ collection, filters, orderBy = [] }) =>
      [...filters, ...orderBy].map(([field]) => `${collection}.${field}.`),
    )
    .filter((fields) => new Set(fields).size === 1)
    .flat();

  expect(queriedFields.filter((field) => exemptPrefixes.some((prefix) => field.startsWith(prefix)))).toEqual([]);
});
