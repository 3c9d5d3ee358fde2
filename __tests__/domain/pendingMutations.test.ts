import { applyConflictChoice, isUpdateRedundant, listConflictingFields } from '@/domain/sync/conflicts';
import { mergeCorrection } from '@/domain/sync/corrections';
import { mustWaitFor } from '@/domain/sync/ordering';

const FAILURE = { code: 'invalidInput' };
const CALL = { name: 'setListingStatus', input: {}, hasSecretInput: false };

function buildMutation(overrides = {}) {
  const defaults = { collection: 'listings', recordId: 'a', path: 'listings/a', operation: 'update' };
  return { ...defaults, changes: {}, baseValues: {}, call: null, failure: null, ...overrides };
}

function buildMessage(recordId, overrides = {}) {
  const path = `chats/c/messages/${recordId}`;
  return buildMutation({
    collection: 'messages',
    recordId,
    path,
    operation: 'create',
    changes: { chatId: 'c' },
    ...overrides,
  });
}

describe('mustWaitFor', () => {
  test.each([
    ['a queued edit of its record', buildMutation(), buildMutation()],
    [
      'the failed creation of a record that it refers to',
      buildMutation({ path: 'deals/d', changes: { listingId: 'a' } }),
      buildMutation({ operation: 'create', failure: FAILURE }),
    ],
    ['a failed edit when it is a call', buildMutation({ call: CALL }), buildMutation({ failure: FAILURE })],
    ['a queued message of its chat', buildMessage('second'), buildMessage('first')],
  ])('a mutation waits for %s', (_name, mutation, earlierMutation) => {
    expect(mustWaitFor(mutation, earlierMutation)).toBe(true);
  });

  test.each([
    ['an edit of another record', buildMutation({ path: 'listings/b' }), buildMutation()],
    ['a failed call', buildMutation(), buildMutation({ call: CALL, failure: FAILURE })],
    ['a failed message', buildMessage('second'), buildMessage('first', { failure: FAILURE })],
  ])('a mutation does not wait for %s', (_name, mutation, earlierMutation) => {
    expect(mustWaitFor(mutation, earlierMutation)).toBe(false);
  });
});

describe('mergeCorrection', () => {
  const failedEdit = buildMutation({ changes: { floor: 30 }, baseValues: { floor: 12 }, failure: FAILURE });
  const priceEdit = buildMutation({ changes: { price: 2 }, baseValues: { price: 1 } });

  test('leaves an unrelated edit as a separate draft', () => {
    const correction = buildMutation({ changes: { floor: 18 }, baseValues: { floor: 30 } });

    expect(mergeCorrection(failedEdit, [priceEdit, correction]).absorbedMutations).toEqual([correction]);
  });

  test('takes the newest value and the oldest base value of each field', () => {
    const correction = buildMutation({ changes: { floor: 18, price: 3 }, baseValues: { floor: 30, price: 2 } });

    expect(mergeCorrection(failedEdit, [priceEdit, correction]).mergedMutation).toMatchObject({
      changes: { floor: 18, price: 3 },
      baseValues: { floor: 12, price: 1 },
    });
  });
});

test("choosing the server's photos drops this phone's thumbnails too", () => {
  const mutation = buildMutation({
    changes: { photoUrls: ['a'], thumbnailUrls: ['a-small'], price: 2 },
    failure: { code: 'conflict', serverValues: { photoUrls: ['b'], thumbnailUrls: ['b-small'] } },
  });

  expect(applyConflictChoice(mutation, []).changes).toEqual({ price: 2 });
});

test('a read marker that moved on both phones is not a conflict', () => {
  const mutation = buildMutation({ collection: 'chats', changes: { readCount: 5 }, baseValues: { readCount: 2 } });

  expect(listConflictingFields(mutation, { readCount: 4 })).toEqual([]);
});

test.each([
  [4, false],
  [5, true],
  [6, true],
])('a read marker of 5 against the stored marker %i is redundant: %s', (readCount, expected) => {
  const mutation = buildMutation({ collection: 'chats', changes: { readCount: 5 }, baseValues: { readCount: 2 } });

  expect(isUpdateRedundant(mutation, { readCount })).toBe(expected);
});
