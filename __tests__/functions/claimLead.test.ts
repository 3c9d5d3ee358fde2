import { prospectSchema } from '@/domain/leads/contracts';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { readPhone } from '@/functions/src/contacts/phones';
import { setContactPhone } from '@/functions/src/contacts/setContactPhone';
import { claimLead } from '@/functions/src/leads/claimLead';
import { getLeadClaimPath, getLeadId } from '@/functions/src/leads/leadClaims';
import { expireLeads, remindUnclaimedLeads } from '@/functions/src/leads/leadJobs';
import { receiveProspect } from '@/functions/src/leads/receiveProspect';

import { createIsolatedBackend } from '../support/backend';
import { buildClient, PUDONG } from '../support/builders';
import { buildLead, buildProspect } from '../support/clientBuilders';

const PROSPECT = buildProspect({ portalLeadId: 'L-1', portalUserRef: 'U-1', phone: '+86 139 0000 4821' });

async function setUpLead(agentCount = 1) {
  const backend = createIsolatedBackend();
  const agents = await Promise.all(Array.from({ length: agentCount }, () => backend.seedAgent()));
  await receiveProspect(backend.dependencies, prospectSchema.parse(PROSPECT));
  const [agent] = agents;
  return {
    ...backend,
    agent,
    agents,
    claimAs: (claimant) => claimLead(backend.dependencies, { leadId: getLeadId('L-1', claimant.id) }, claimant),
    getLeadRef: ({ id }) => backend.db.doc(`leads/${getLeadId('L-1', id)}`),
    readLead: ({ id }) => backend.readDocument(`leads/${getLeadId('L-1', id)}`),
    listClients: () => backend.listRecords('clients', agent.id),
    seedClient: (overrides) => backend.seedRecord('clients', buildClient({ agentId: agent.id, ...overrides })),
    listReminders: () => backend.pushService.messages.filter(({ title }) => title.includes('still waiting')),
  };
}

test('creates a client who keeps the intent and has a masked phone', async () => {
  const { claimAs, agent, listClients } = await setUpLead();

  const { clientId } = await claimAs(agent);

  expect(await listClients()).toMatchObject([
    {
      id: clientId,
      source: 'lead',
      stage: 'new',
      districts: [PUDONG],
      budgetMax: 10_000_000,
      rooms: 3,
      phoneMasked: '139****4821',
      portalUserRef: 'U-1',
    },
  ]);
});

test('moves the raw phone from the claim document to the client', async () => {
  const { claimAs, agent, db, readDocument } = await setUpLead();

  const { clientId } = await claimAs(agent);

  expect(await readPhone({ db }, 'clients', clientId)).toBe('13900004821');
  expect(await readDocument(getLeadClaimPath('L-1'))).toMatchObject({ phone: null, displayName: null });
});

test("returns the same client for the winner's repeated claim", async () => {
  const { claimAs, agent } = await setUpLead();

  expect(await claimAs(agent)).toEqual(await claimAs(agent));
});

test('lets exactly one of three concurrent claims win', async () => {
  const { claimAs, agents } = await setUpLead(3);

  const outcomes = await Promise.allSettled(agents.map(claimAs));

  expect(outcomes.map(({ reason }) => reason?.message ?? 'won').sort()).toEqual([
    'already claimed',
    'already claimed',
    'won',
  ]);
});

test('marks the other copies claimed without a client', async () => {
  const { claimAs, agents, readLead } = await setUpLead(2);

  await claimAs(agents[0]);

  expect(await readLead(agents[1])).toMatchObject({ status: 'claimed', clientId: null, claimedAt: null });
});

test("claims a lead after another agent's copy was deleted", async () => {
  const { claimAs, agents, getLeadRef } = await setUpLead(2);
  await getLeadRef(agents[1]).delete();

  await expect(claimAs(agents[0])).resolves.toHaveProperty('clientId');
});

test("refuses a claim of another agent's copy", async () => {
  const { dependencies, agents, getLeadRef } = await setUpLead(2);

  await expect(claimLead(dependencies, { leadId: getLeadRef(agents[0]).id }, agents[1])).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('refuses a dismissed lead', async () => {
  const { claimAs, agent, getLeadRef } = await setUpLead();
  await getLeadRef(agent).update({ status: 'dismissed' });

  await expect(claimAs(agent)).rejects.toMatchObject({ code: 'leadDismissed' });
});

test('refuses a lead after 72 hours, before the expiry job has run', async () => {
  const { claimAs, agent, clock } = await setUpLead();
  clock.nowMs += 72 * HOUR_MS;

  await expect(claimAs(agent)).rejects.toMatchObject({ code: 'leadExpired' });
});

test('updates the needs of the client who is the same portal user', async () => {
  const { claimAs, agent, seedClient, listClients } = await setUpLead();
  const keptFields = { portalUserRef: 'U-1', name: '周建国', stage: 'viewing', notes: 'Cash buyer' };
  await seedClient({ ...keptFields, districts: ['310104'], budgetMax: 9_000_000 });

  await claimAs(agent);

  expect(await listClients()).toMatchObject([{ ...keptFields, districts: [PUDONG, '310104'], budgetMax: 10_000_000 }]);
});

test('links the portal user to the client who has the same phone', async () => {
  const { claimAs, agent, seedClient, listClients, dependencies } = await setUpLead();
  const { id } = await seedClient({});
  await setContactPhone(dependencies, { collection: 'clients', recordId: id, phone: '13900004821' }, agent);

  await claimAs(agent);

  expect(await listClients()).toMatchObject([{ id, portalUserRef: 'U-1' }]);
});

test('reopens a lost client', async () => {
  const { claimAs, agent, seedClient, listClients } = await setUpLead();
  await seedClient({ portalUserRef: 'U-1', stage: 'lost', lostReason: 'Postponed' });

  await claimAs(agent);

  expect(await listClients()).toMatchObject([{ stage: 'new', lostReason: '' }]);
});

test.each([
  [71, 'new'],
  [72, 'expired'],
])('leaves a lead of %i hours %s after the expiry job', async (ageHours, expectedStatus) => {
  const { dependencies, clock, agent, readLead } = await setUpLead();
  clock.nowMs += ageHours * HOUR_MS;

  await expireLeads(dependencies);

  expect((await readLead(agent)).status).toBe(expectedStatus);
});

test('expires more than one page of leads, and no claimed one', async () => {
  const { dependencies, clock, seedRecord, listRecords } = createIsolatedBackend();
  await Promise.all(
    Array.from({ length: 105 }, (_, index) =>
      seedRecord('leads', buildLead({ status: index === 0 ? 'claimed' : 'new' })),
    ),
  );
  clock.nowMs += 73 * HOUR_MS;

  await expireLeads(dependencies);

  expect((await listRecords('leads', 'agent-1')).filter(({ status }) => status !== 'expired')).toMatchObject([
    { status: 'claimed' },
  ]);
});

test.each([
  [29, 0],
  [30, 1],
])('after %i unclaimed minutes, two runs of the job send %i reminders', async (ageMinutes, expectedCount) => {
  const { dependencies, clock, listReminders } = await setUpLead();
  clock.nowMs += ageMinutes * MINUTE_MS;

  await remindUnclaimedLeads(dependencies);
  await remindUnclaimedLeads(dependencies);

  expect(listReminders()).toHaveLength(expectedCount);
});

test('reminds nobody of a claimed lead', async () => {
  const { dependencies, clock, claimAs, agent, listReminders } = await setUpLead(2);
  await claimAs(agent);
  clock.nowMs += HOUR_MS;

  await remindUnclaimedLeads(dependencies);

  expect(listReminders()).toEqual([]);
});
