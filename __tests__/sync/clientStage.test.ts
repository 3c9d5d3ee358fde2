import { backend } from '../support/backend';
import { buildClient } from '../support/builders';
import { buildFollowUp } from '../support/clientBuilders';
import { createPhone } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

test('applies a queued stage change after the server has moved the client to contacted', async () => {
  const { id: agentId } = await backend.seedAgent();
  const client = await backend.seedRecord('clients', buildClient({ agentId }));
  const readStage = async () => (await backend.readDocument(`clients/${client.id}`)).stage;
  const phone = createPhone();
  const { account, listMutations } = await phone.openAccount(agentId);
  phone.setOnline(false);
  await account.writer.updateRecord('clients', client, { stage: 'viewing' });
  await backend.seedRecord('followUps', buildFollowUp({ agentId, clientId: client.id, type: 'call' }));
  await waitUntil(async () => (await readStage()) === 'contacted');

  phone.setOnline(true);

  await waitUntil(() => listMutations().every(({ failure }) => failure));
  expect(await readStage()).toBe('viewing');
});
