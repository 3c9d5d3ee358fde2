import { backend } from '../support/backend';
import { buildClient } from '../support/builders';
import { createPhone } from '../support/phone';

test('a mirror requested after the account has closed does not use the terminated Firestore client', async () => {
  const { id: agentId } = await backend.seedAgent();
  const { account, closeAccount } = await createPhone().openAccount(agentId);
  await closeAccount();

  const mirror = account.mirrors.getMirror('clients');

  await expect(mirror.putRecord(buildClient({ agentId }))).resolves.toBeUndefined();
});
