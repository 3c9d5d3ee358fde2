import { HOUR_MS } from '@/domain/time';
import * as queries from '@/lib/api/queries';

import { backend } from '../support/backend';
import { buildClient } from '../support/builders';
import { createPhone } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

test('a mirror requested after the account has closed does not use the terminated Firestore client', async () => {
  const { id: agentId } = await backend.seedAgent();
  const { account, closeAccount } = await createPhone().openAccount(agentId);
  await closeAccount();

  const mirror = account.mirrors.getMirror('clients');

  await expect(mirror.putRecord(buildClient({ agentId }))).resolves.toBeUndefined();
});

test('a restart does not read the newest record again when it is older than the ID token', async () => {
  const { id: agentId } = await backend.seedAgent();
  const client = buildClient({ agentId });
  await backend.db.doc(`clients/${client.id}`).set({ ...client, updatedAt: new Date(Date.now() - HOUR_MS) });
  const phone = createPhone();
  const firstRun = await phone.openAccount(agentId);
  await waitUntil(() => phone.findStoredKey('mirror/clients/checkpoint'));
  await firstRun.closeAccount();
  const watchDocuments = jest.spyOn(queries, 'watchDocuments');

  const { firebase } = await phone.openAccount(agentId);

  const [, request] = await waitUntil(() =>
    watchDocuments.mock.calls.find(([, { definition }]) => definition.collection === 'clients'),
  );
  expect(await queries.fetchDocuments(firebase, request)).toEqual([]);
});
