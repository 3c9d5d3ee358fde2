import { createFunctions } from '@/functions/src/createFunctions';
import type { Dependencies } from '@/functions/src/dependencies';
import { buildSignedHeaders } from '@/functions/src/partners/signature';

const UNBOUND_FUNCTIONS = createFunctions(jest.fn());
/** A refused request still counts as an attempt in these. */
const ATTEMPT_COLLECTIONS = ['rateLimits', 'signInCodes'];

export function listFunctionNames(type: 'callableTrigger' | 'eventTrigger' | 'httpsTrigger' | 'scheduleTrigger') {
  return Object.keys(UNBOUND_FUNCTIONS).filter((name) => type in UNBOUND_FUNCTIONS[name].__endpoint);
}

function listTriggerNames(collection: string) {
  return listFunctionNames('eventTrigger').filter((name) => {
    const { document } = UNBOUND_FUNCTIONS[name].__endpoint.eventTrigger.eventFilterPathPatterns;
    return document.split('/').at(-2) === collection;
  });
}

/** Runs the deployed functions by name in this process, so that the test decides every delivery. */
export function bindFunctions(dependencies: Dependencies) {
  const { db } = dependencies;
  const cloudFunctions = createFunctions(() => dependencies);
  let collectedSnapshots = new Map();

  async function listDocuments() {
    const queries = [...(await db.listCollections()), db.collectionGroup('followUps'), db.collectionGroup('messages')];
    return (await Promise.all(queries.map((query) => query.get()))).flatMap(({ docs }) => docs);
  }

  /** Returns one change per document that was written or deleted since the previous call. */
  async function collectChanges() {
    const previousSnapshots = collectedSnapshots;
    collectedSnapshots = new Map((await listDocuments()).map((snapshot) => [snapshot.ref.path, snapshot]));
    return [...new Set([...previousSnapshots.keys(), ...collectedSnapshots.keys()])]
      .map((path) => {
        const missing = { ref: db.doc(path), data: () => undefined };
        return { before: previousSnapshots.get(path) ?? missing, after: collectedSnapshots.get(path) ?? missing };
      })
      .filter(({ before, after }) => before.updateTime?.valueOf() !== after.updateTime?.valueOf());
  }

  async function deliverChanges(changes) {
    for (const change of changes) {
      for (const name of listTriggerNames(change.after.ref.parent.id)) await cloudFunctions[name].run({ data: change });
    }
  }

  /** Delivers the pending changes and those that they cause, and returns them all. Throws when triggers loop. */
  async function drainTriggers(remainingRoundCount = 8) {
    const changes = await collectChanges();
    if (changes.length === 0) return [];
    if (remainingRoundCount === 0) throw new Error(`Triggers keep writing ${changes[0].after.ref.path}`);
    await deliverChanges(changes);
    return [...changes, ...(await drainTriggers(remainingRoundCount - 1))];
  }

  return {
    listDocuments,
    collectChanges,
    deliverChanges,
    drainTriggers,
    /** Returns every document by path. */
    async readDatabase() {
      const documents = (await listDocuments()).filter(({ ref }) => !ATTEMPT_COLLECTIONS.includes(ref.parent.id));
      return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
    },
    runJob: (name: string) => cloudFunctions[name].run({}),
    runCallable(name: string, uid: string, input: object) {
      const rawRequest = { get: () => '192.0.2.1', rawBody: Buffer.from(JSON.stringify(input)) };
      return cloudFunctions[name].run({ data: input, auth: { uid }, rawRequest });
    },
    /** Returns the status of the reply. */
    async runWebhook(name: string, body: object): Promise<number> {
      const partner = { portal: 'portal', call: 'calls', payment: 'payments' }[/^[a-z]+/.exec(name)[0]];
      const text = JSON.stringify(body);
      const headers = buildSignedHeaders(dependencies.getPartnerSettings(partner).secret, text);
      const response = { status: jest.fn(() => ({ json: jest.fn() })) };
      await cloudFunctions[name](
        { method: 'POST', headers, rawBody: Buffer.from(text), body: JSON.parse(text) },
        response,
      );
      return response.status.mock.calls[0][0];
    },
  };
}
