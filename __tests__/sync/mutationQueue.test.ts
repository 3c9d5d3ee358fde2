import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { createPhone } from '../support/phone';
import { waitUntil } from '../support/waitUntil';

test('sends an offline edit after a restart and a reconnection', async () => {
  const agent = await backend.seedAgent();
  const { id } = await backend.seedRecord('listings', buildListing({ agentId: agent.id }));
  const phone = createPhone();
  const firstRun = await phone.openAccount(agent.id);
  const listing = await waitUntil(() => firstRun.readView('listings').recordsById.get(id));
  phone.setOnline(false);
  await firstRun.account.writer.updateRecord('listings', listing, { price: 9_000_000 });
  await firstRun.closeAccount();

  const secondRun = await phone.openAccount(agent.id);
  phone.setOnline(true);
  await waitUntil(() => secondRun.listMutations().length === 0);

  expect(await backend.readDocument(`listings/${id}`)).toMatchObject({ price: 9_000_000 });
});
