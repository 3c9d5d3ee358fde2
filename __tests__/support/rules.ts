import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import { createIsolatedBackend } from './backend';
import { omitRecordFields } from './builders';

/** Loads the real rules into a project of this test file's own. Its seeding functions bypass the rules. */
export function setUpRules() {
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  return {
    ...createIsolatedBackend({ projectId }),
    /** Returns a client of the user with `agentId`, or of a signed-out user for null. */
    connectAs: (agentId: string | null) =>
      (agentId ? environment.authenticatedContext(agentId) : environment.unauthenticatedContext()).firestore(),
  };
}

export function buildClientCreate(record) {
  return { ...omitRecordFields(record), agentId: record.agentId, updatedAt: serverTimestamp() };
}

export function buildClientUpdate(changes: object) {
  return { updatedAt: serverTimestamp(), ...changes };
}
