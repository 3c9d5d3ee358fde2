import { MAX_STORE_MEMBERS } from '@/domain/agents/agent';
import { SHANGHAI } from '@/domain/regions';
import { DAY_MS } from '@/domain/time';
import {
  joinStore,
  leaveStore,
  openStore,
  removeStoreMember,
  transferManagerRole,
} from '@/functions/src/stores/changeMembership';
import { issueInvitation } from '@/functions/src/stores/invitations';

import { createIsolatedBackend } from '../support/backend';
import { seedStore } from '../support/storeBuilders';

const NO_MEMBERSHIP = { role: 'agent', storeId: null, storeName: null };

async function setUpStore() {
  const backend = createIsolatedBackend();
  const store = await seedStore(backend);
  const applicant = await backend.seedAgent();
  return {
    ...backend,
    ...store,
    applicant,
    readAgent: ({ id }) => backend.readDocument(`agents/${id}`),
    submitCode: (invitationCode = store.invitationCode) =>
      joinStore(backend.dependencies, { invitationCode }, applicant),
    async listManagerIds() {
      const snapshot = await backend.db.collection('agents').where('role', '==', 'manager').get();
      return snapshot.docs.map(({ id }) => id);
    },
  };
}

describe('joinStore', () => {
  test('makes the caller a member, also when repeated', async () => {
    const { submitCode, readAgent, applicant, storeId } = await setUpStore();

    await submitCode();
    await submitCode();

    expect(await readAgent(applicant)).toMatchObject({ role: 'agent', storeId, storeName: 'Century Park Store' });
  });

  test('keeps the role of a manager who enters the code of their own store', async () => {
    const { dependencies, invitationCode, manager, listManagerIds } = await setUpStore();

    await joinStore(dependencies, { invitationCode }, manager);

    expect(await listManagerIds()).toEqual([manager.id]);
  });

  test('rejects an expired code', async () => {
    const { submitCode, clock } = await setUpStore();
    clock.nowMs += DAY_MS;

    await expect(submitCode()).rejects.toMatchObject({ code: 'invalidInvitation' });
  });

  test('rejects a member of another store', async () => {
    const { dependencies, submitCode, applicant } = await setUpStore();
    await openStore(dependencies, { storeName: 'West Store' }, applicant);

    await expect(submitCode()).rejects.toMatchObject({ code: 'alreadyInStore' });
  });

  test('rejects the 51st member', async () => {
    const { submitCode, seedAgent, storeId } = await setUpStore();
    await Promise.all(Array.from({ length: MAX_STORE_MEMBERS - 3 }, () => seedAgent({ storeId })));

    await expect(submitCode()).rejects.toMatchObject({ code: 'storeFull' });
  });

  test('rejects the valid code after ten wrong ones', async () => {
    const { submitCode } = await setUpStore();
    for (let index = 0; index < 10; index++) await submitCode('WRONG234').catch(() => undefined);

    await expect(submitCode()).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

test('openStore creates one store when repeated', async () => {
  const { db, dependencies, applicant, readAgent } = await setUpStore();

  await openStore(dependencies, { storeName: 'West Store' }, applicant);
  await openStore(dependencies, { storeName: 'West Store' }, applicant);

  const { docs } = await db.collection('stores').where('name', '==', 'West Store').get();
  expect(docs.map((document) => document.get('city'))).toEqual([SHANGHAI]);
  expect(await readAgent(applicant)).toMatchObject({ role: 'manager', storeId: docs[0].id });
});

describe('leaveStore', () => {
  test('clears the membership, also when repeated', async () => {
    const { dependencies, member, readAgent } = await setUpStore();

    await leaveStore(dependencies, member);
    await leaveStore(dependencies, member);

    expect(await readAgent(member)).toMatchObject(NO_MEMBERSHIP);
  });

  test('rejects a manager whose store has other members', async () => {
    const { dependencies, manager } = await setUpStore();

    await expect(leaveStore(dependencies, manager)).rejects.toMatchObject({ code: 'storeNeedsManager' });
  });

  test('deletes the store and its code with the last member', async () => {
    const { dependencies, manager, member, secondMember, readDocument, storeId, invitationCode } = await setUpStore();

    for (const agent of [member, secondMember, manager]) await leaveStore(dependencies, agent);

    expect(await readDocument(`stores/${storeId}`)).toBeUndefined();
    expect(await readDocument(`invitations/${invitationCode}`)).toBeUndefined();
  });
});

describe('removeStoreMember', () => {
  test('revokes the code that the removed agent knows', async () => {
    const { dependencies, manager, member, invitationCode } = await setUpStore();

    await removeStoreMember(dependencies, { agentId: member.id }, manager);

    await expect(joinStore(dependencies, { invitationCode }, member)).rejects.toMatchObject({
      code: 'invalidInvitation',
    });
  });

  test('does not change a member of another store', async () => {
    const backend = await setUpStore();
    const otherStore = await seedStore(backend);

    await removeStoreMember(backend.dependencies, { agentId: otherStore.member.id }, backend.manager);

    expect(await backend.readAgent(otherStore.member)).toMatchObject({ storeId: otherStore.storeId });
  });

  test('rejects the removal of the manager', async () => {
    const { dependencies, manager } = await setUpStore();

    const request = removeStoreMember(dependencies, { agentId: manager.id }, manager);

    await expect(request).rejects.toMatchObject({ code: 'storeNeedsManager' });
  });
});

describe('transferManagerRole', () => {
  test('moves the role, also when repeated', async () => {
    const { dependencies, manager, member, listManagerIds } = await setUpStore();

    await transferManagerRole(dependencies, { agentId: member.id }, manager);
    await transferManagerRole(dependencies, { agentId: member.id }, manager);

    expect(await listManagerIds()).toEqual([member.id]);
  });

  test('leaves one manager after two concurrent transfers', async () => {
    const { dependencies, manager, member, secondMember, listManagerIds } = await setUpStore();

    await Promise.allSettled(
      [member, secondMember].map(({ id }) => transferManagerRole(dependencies, { agentId: id }, manager)),
    );

    expect(await listManagerIds()).toEqual([expect.not.stringMatching(manager.id)]);
  });

  test('rejects an agent outside the store', async () => {
    const { dependencies, manager, applicant } = await setUpStore();

    const request = transferManagerRole(dependencies, { agentId: applicant.id }, manager);

    await expect(request).rejects.toMatchObject({ code: 'notStoreMember' });
  });
});

describe('issueInvitation', () => {
  test('replaces an expired code with one that admits an agent', async () => {
    const { dependencies, manager, clock, submitCode, readAgent, applicant, storeId } = await setUpStore();
    clock.nowMs += DAY_MS;

    await submitCode((await issueInvitation(dependencies, {}, manager)).code);

    expect(await readAgent(applicant)).toMatchObject({ storeId });
  });

  test('invalidates revokedCode', async () => {
    const { dependencies, manager, invitationCode, submitCode } = await setUpStore();

    await issueInvitation(dependencies, { revokedCode: invitationCode }, manager);

    await expect(submitCode()).rejects.toMatchObject({ code: 'invalidInvitation' });
  });

  test('returns the same replacement when repeated', async () => {
    const { dependencies, manager, invitationCode: revokedCode } = await setUpStore();

    const replacement = await issueInvitation(dependencies, { revokedCode }, manager);

    expect(await issueInvitation(dependencies, { revokedCode }, manager)).toEqual(replacement);
  });
});

test.each([removeStoreMember, transferManagerRole, issueInvitation])(
  '%p rejects a replaced manager',
  async (handler) => {
    const { dependencies, manager, member, secondMember } = await setUpStore();
    await transferManagerRole(dependencies, { agentId: member.id }, manager);

    const request = handler(dependencies, { agentId: secondMember.id }, manager);

    await expect(request).rejects.toMatchObject({ code: 'managerOnly' });
  },
);
