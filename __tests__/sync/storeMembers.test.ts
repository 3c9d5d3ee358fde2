import { leaveStore, transferManagerRole } from '@/functions/src/stores/changeMembership';
import { StoreMembers } from '@/lib/sync/storeMembers';

import { backend } from '../support/backend';
import { buildClient } from '../support/builders';
import { createPhone } from '../support/phone';
import { seedStore } from '../support/storeBuilders';
import { waitUntil } from '../support/waitUntil';

/** Opens the manager's phone with the store filter on a member whose one client has loaded. */
async function openMemberClients() {
  const store = await seedStore(backend);
  const agentId = store.member.id;
  const client = await backend.seedRecord('clients', buildClient({ agentId }));
  const phone = createPhone();
  const { account } = await phone.openAccount(store.manager.id);
  const readMembers = account.members.store.getState;
  await waitUntil(() => readMembers().members.length === 3);
  account.members.store.setState({ scope: { kind: 'agent', agentId } });

  function readMemberClients() {
    return account.mirrors.getView('clients', [agentId]).store.getState();
  }

  await waitUntil(() => readMemberClients().records.length === 1);
  return { ...store, phone, account, client, readMembers, readMemberClients };
}

test("keeps a member's records out of device storage", async () => {
  const { phone, client } = await openMemberClients();

  expect([...phone.storedValues.values()].join()).not.toContain(client.id);
});

test('ends the filter on a member when the manager saves a record', async () => {
  const { account, manager, readMembers } = await openMemberClients();

  await account.writer.updateRecord('agents', manager, { introduction: 'Ten years in Pudong' });

  expect(readMembers().scope).toEqual({ kind: 'own' });
});

describe.each([
  ['the member leaves', ({ member }) => leaveStore(backend.dependencies, member)],
  [
    'the manager is replaced',
    ({ manager, secondMember }) => transferManagerRole(backend.dependencies, secondMember, manager),
  ],
])('when %s', (_title, changeMembership) => {
  async function endAccess() {
    const context = await openMemberClients();
    await changeMembership(context);
    await waitUntil(() => context.readMembers().members.length < 3);
    return context;
  }

  test('resets the store filter', async () => {
    expect((await endAccess()).readMembers().scope).toEqual({ kind: 'own' });
  });

  test("drops the member's records and cannot load them again", async () => {
    const { readMemberClients } = await endAccess();

    await waitUntil(() => readMemberClients().hasFailed);

    expect(readMemberClients().records).toEqual([]);
  });
});

test('keeps the filter and the records when another member leaves', async () => {
  const { member, secondMember, readMembers, readMemberClients } = await openMemberClients();

  await leaveStore(backend.dependencies, secondMember);
  await waitUntil(() => readMembers().members.length === 2);

  expect(readMembers().scope).toEqual({ kind: 'agent', agentId: member.id });
  expect(readMemberClients().records).toHaveLength(1);
});

test('drops on reconnection the records of a member who left while the phone was offline', async () => {
  const { phone, member, readMembers, readMemberClients } = await openMemberClients();
  phone.setOnline(false);
  await leaveStore(backend.dependencies, member);

  phone.setOnline(true);
  await waitUntil(() => readMembers().members.length === 2);

  expect(readMemberClients().records).toEqual([]);
});

test('gives a new manager the complete member list, never a partial one', async () => {
  const { manager, member } = await seedStore(backend);
  const { account } = await createPhone().openAccount(member.id);
  const memberCounts = [];
  account.members.store.subscribe(({ members }) => memberCounts.push(members.length));

  await transferManagerRole(backend.dependencies, { agentId: member.id }, manager);
  await waitUntil(() => memberCounts.some(Boolean));

  expect(memberCounts.find(Boolean)).toBe(3);
});

test('reopens a member listener that the server ended with an error', async () => {
  const { manager, member } = await seedStore(backend);
  const { firebase } = await createPhone().openAccount(member.id);
  const restartListener = jest.fn();
  const mirrors = { retainAgents: jest.fn(), getMirror: () => ({ restartListener }) };
  const members = new StoreMembers(firebase, mirrors, member.id, 200);
  members.setManagedStore(member.storeId);
  await waitUntil(() => restartListener.mock.lastCall);

  await transferManagerRole(backend.dependencies, { agentId: member.id }, manager);

  await waitUntil(() => members.store.getState().members.length > 0);
  expect(members.store.getState().members).toHaveLength(3);
  members.setManagedStore(null);
});
