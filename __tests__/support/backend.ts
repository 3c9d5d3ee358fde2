import { randomUUID } from 'node:crypto';

import { createLocalEnvironment } from '@/dev/backend/environment';
import { writeAgent, type AgentSeed } from '@/dev/seed/agents';
import { writeRecord } from '@/dev/seed/context';
import { PROJECT_ID } from '@/dev/settings';
import { createFakePushService } from '@/dev/standIns/fakePushService';
import type { CollectionName, RecordTypes } from '@/domain/collections';
import { decodeRecord } from '@/domain/record';
import { createDependencies, type Dependencies } from '@/functions/src/dependencies';

import { generatePhone, NOW_MS, omitRecordFields, PUDONG } from './builders';

function createBackend(dependencies: Dependencies) {
  const { db } = dependencies;
  return {
    dependencies,
    db,
    /** Writes an agent with a wallet. `phone` is the raw number. */
    seedAgent: (overrides: Partial<AgentSeed> = {}) =>
      writeAgent(dependencies, {
        id: randomUUID(),
        name: 'Chen Jing',
        phone: generatePhone(),
        districts: [PUDONG],
        language: 'en',
        ...overrides,
      }),
    seedRecord: <Collection extends CollectionName>(collection: Collection, record: RecordTypes[Collection]) =>
      writeRecord(dependencies, collection, record, omitRecordFields(record)),
    /** Includes tombstones. */
    async readDocument(path: string) {
      const snapshot = await db.doc(path).get();
      return snapshot.exists ? decodeRecord<Record<string, any>>(snapshot.id, snapshot.data()) : undefined;
    },
    async listRecords<Collection extends CollectionName>(collection: Collection, agentId: string) {
      const snapshot = await db.collectionGroup(collection).where('agentId', '==', agentId).get();
      return snapshot.docs.map((document) => decodeRecord<RecordTypes[Collection]>(document.id, document.data()));
    },
  };
}

/** The project that the emulated functions and the app use. Its triggers run, and every test file shares it. */
export const backend = createBackend(createDependencies(createLocalEnvironment(PROJECT_ID)));

/** An empty project without triggers, for calling handlers in-process. Set `clock.nowMs` to move the time. */
export function createIsolatedBackend({
  partnerTimeoutMs = 10_000,
  projectId = `demo-${randomUUID().slice(0, 8)}`,
} = {}) {
  const clock = { nowMs: NOW_MS };
  const pushService = createFakePushService();
  const environment = { ...createLocalEnvironment(projectId, partnerTimeoutMs), getNowMs: () => clock.nowMs };
  return { ...createBackend({ ...createDependencies(environment), pushService }), clock, pushService };
}
