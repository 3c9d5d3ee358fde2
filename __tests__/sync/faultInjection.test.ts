import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { buildListing, omitRecordFields } from '../support/builders';
import { createPhone } from '../support/phone';
import { setUpRules } from '../support/rules';
import { listUploadedFiles } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

const SEED = Number(process.env.FAULT_SEED ?? 20270109);
const EDIT_COUNT = 1000;
const LISTING_COUNT = 12;
/** Keeps the edits in step with the replay, so that faults hit requests in flight. */
const MAX_ONLINE_BACKLOG = 6;
const TIMEOUT_MS = 300_000;
/** Each phone is the only writer of its fields, so their final values are known. Both phones write `price`. */
const FIELDS_BY_PHONE = [
  { textField: 'description', mediaField: 'floorPlanUrl' },
  { textField: 'privateNotes', mediaField: 'videoCoverUrl' },
];

const rules = setUpRules();

function buildWeightedChoice(weights: Record<string, number>) {
  return fc.oneof(...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));
}

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(1),
  listingIndex: fc.nat(LISTING_COUNT - 1),
  edit: buildWeightedChoice({ appendText: 73, changePrice: 16, createListing: 2, writeInvalidYear: 5, attachPhoto: 4 }),
  fault: buildWeightedChoice({ none: 87, disconnect: 3, reconnect: 6, restart: 2, loseAcknowledgement: 2 }),
});

/** Each edit records its effect in `expected`, the model of one listing. */
const EDITS = {
  appendText({ run, textField }, expected, stepIndex) {
    const text = run.readView('listings').recordsById.get(expected.id)[textField];
    expected.texts[textField] += `${stepIndex};`;
    return run.editListing(expected.id, { [textField]: `${text}${stepIndex};` });
  },
  changePrice({ run, textField }, expected, stepIndex) {
    expected.lastPrices[textField] = 1_000_000 + stepIndex;
    return run.editListing(expected.id, { price: 1_000_000 + stepIndex });
  },
  createListing({ run, createdIds }) {
    createdIds.push(randomUUID());
    return run.account.writer.createRecord('listings', createdIds.at(-1), omitRecordFields(buildListing()));
  },
  writeInvalidYear: ({ run }, expected, stepIndex) => run.editListing(expected.id, { yearBuilt: 3000 + stepIndex }),
  async attachPhoto({ run, mediaField }, expected, stepIndex) {
    run.mediaStore.faults.failureCount = stepIndex % 8;
    expected.mediaFields.add(mediaField);
    await run.editListing(expected.id, { [mediaField]: await run.addPhoto() });
  },
};

const FAULTS = {
  none: () => undefined,
  disconnect: ({ phone }) => phone.setOnline(false),
  reconnect: ({ phone }) => phone.setOnline(true),
  loseAcknowledgement: ({ phone }) => phone.keyValueStorage.multiRemove.mockRejectedValueOnce(new Error('I/O error')),
  async restart(client) {
    await client.run.closeAccount();
    client.run = await client.phone.openAccount(client.run.account.agentId);
    await waitUntil(() => client.run.readView('listings').isLoaded);
  },
};

/** Acts as the agent on the Sync screen. An action that meets the injected storage error is repeated by a later call. */
function settleFailures({ run: { account, listMutations } }, failureCodes) {
  const failedMutations = listMutations().filter(({ failure }) => failure);
  return Promise.allSettled(
    failedMutations.map((mutation) => {
      const { code } = mutation.failure;
      failureCodes.add(code);
      if (code === 'conflict') return account.queue.resolveConflict(mutation.mutationId, ['price']);
      return code === 'invalidInput' ? account.queue.discardMutation(mutation) : account.retryMutation(mutation);
    }),
  );
}

/** Collects the id of every committed mutation. A document keeps only its latest ids, so each version adds its new ones. */
function watchAppliedMutationIds(agentId) {
  const idsByListing = new Map();
  const query = rules.db.collection('listings').where('agentId', '==', agentId);
  const stopListener = query.onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) {
      const knownIds = idsByListing.get(doc.id) ?? [];
      const latestIds = doc.get('mutationIds') ?? [];
      idsByListing.set(doc.id, [...knownIds, ...latestIds.slice(latestIds.indexOf(knownIds.at(-1)) + 1)]);
    }
  });
  return function collectIds() {
    stopListener();
    return [...idsByListing.values()].flat();
  };
}

async function seedListingModel(agentId) {
  const texts = { description: '', privateNotes: '' };
  const { id } = await rules.seedRecord('listings', buildListing({ agentId, ...texts }));
  return { id, texts, lastPrices: {}, mediaFields: new Set() };
}

async function startClient(agentId, fields) {
  const phone = createPhone({ projectId: rules.db.projectId });
  const run = await phone.openAccount(agentId);
  await waitUntil(() => run.readView('listings').isLive && run.readView('agents').isLive);
  return { ...fields, phone, run, createdIds: [] };
}

function sortById(records) {
  return [...records].sort((left, right) => left.id.localeCompare(right.id));
}

test(
  `loses and repeats none of ${EDIT_COUNT} edits on two phones with injected faults (seed ${SEED})`,
  async () => {
    const { id: agentId } = await rules.seedAgent();
    const models = await Promise.all(Array.from({ length: LISTING_COUNT }, () => seedListingModel(agentId)));
    const clients = [await startClient(agentId, FIELDS_BY_PHONE[0]), await startClient(agentId, FIELDS_BY_PHONE[1])];
    const collectAppliedIds = watchAppliedMutationIds(agentId);
    const failureCodes = new Set();

    function settleUntil(isDone) {
      return waitUntil(async () => {
        await Promise.all(clients.map((client) => settleFailures(client, failureCodes)));
        return isDone();
      }, TIMEOUT_MS);
    }

    for (const [stepIndex, step] of fc
      .sample(stepArbitrary, { seed: SEED, numRuns: EDIT_COUNT, unbiased: true })
      .entries()) {
      const client = clients[step.phoneIndex];
      await EDITS[step.edit](client, models[step.listingIndex], stepIndex);
      await FAULTS[step.fault](client);
      await settleUntil(
        () => !client.phone.network.getState().isOnline || client.run.listMutations().length <= MAX_ONLINE_BACKLOG,
      );
    }
    clients.forEach(FAULTS.reconnect);
    await settleUntil(() => clients.every(({ run }) => run.listMutations().length === 0));
    // A listener delivers writes in commit order, so a mirror that has the sentinel has every earlier write.
    const sentinel = await seedListingModel(agentId);
    await settleUntil(() => clients.every(({ run }) => run.readView('listings').recordsById.has(sentinel.id)));

    const listings = sortById(await rules.listRecords('listings', agentId));
    const uploadedFiles = await listUploadedFiles(agentId);
    for (const { id, texts, lastPrices, mediaFields } of models) {
      const listing = listings.find((candidate) => candidate.id === id);
      expect(listing).toMatchObject({ ...texts, yearBuilt: null });
      expect(Object.values(lastPrices)).toContain(listing.price);
      for (const field of mediaFields) expect(uploadedFiles).toContain(listing[field].split('/').at(-1));
    }
    const expectedIds = [
      ...[...models, sentinel].map(({ id }) => id),
      ...clients.flatMap(({ createdIds }) => createdIds),
    ];
    expect(new Set(listings.map(({ id }) => id))).toEqual(new Set(expectedIds));
    const appliedIds = collectAppliedIds();
    expect(appliedIds).toHaveLength(new Set(appliedIds).size);
    for (const { run } of clients) expect(sortById(run.readView('listings').records)).toEqual(listings);
    expect(failureCodes).toEqual(new Set(['conflict', 'invalidInput', 'uploadFailed']));
  },
  TIMEOUT_MS,
);
