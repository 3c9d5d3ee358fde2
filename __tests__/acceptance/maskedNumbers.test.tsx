import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { readBackendAddress } from '@/dev/backend/address';
import { getServiceUrl } from '@/dev/settings';
import { maskPhone } from '@/domain/phone';
import { fetchDocument } from '@/lib/api/mutations';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { generatePhone } from '../support/builders';
import { buildIncomingCall, buildPortalMessage } from '../support/chatBuilders';
import { seedAgentWithLead } from '../support/leadJourney';
import { listPartnerRequests, postWebhook } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

function recordCallableResults() {
  const results = [];
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (String(url).startsWith(getServiceUrl(readBackendAddress(), 'functions'))) {
      results.push(await response.clone().text());
    }
    return response;
  });
  return results;
}

/** Searches the whole database, so that a new collection is covered without a change here. */
async function listReadableDocuments(firebase, lastDigits) {
  const groups = ['followUps', 'messages'].map((name) => backend.db.collectionGroup(name));
  const snapshots = await Promise.all([...(await backend.db.listCollections()), ...groups].map((query) => query.get()));
  const paths = snapshots
    .flatMap(({ docs }) => docs)
    .filter((document) => lastDigits.some((digits) => JSON.stringify(document.data()).includes(digits)))
    .map(({ ref }) => ref.path);
  return Promise.all(paths.map((path) => fetchDocument(firebase, path).catch(({ code }) => code)));
}

/** Claims a lead, chats, calls, misses a call and books a viewing. Each source of a number uses its own. */
async function runJourney() {
  const { agent, agentPhone, prospect } = await seedAgentWithLead();
  const [writtenPhone, callerPhone] = [generatePhone(), generatePhone()];
  const { portalUserRef } = prospect;
  const { firebase } = await launchApp({ agentId: agent.id, url: '/clients?tab=leads' });

  await pressControl('Claim and chat');
  await fillField('Message', `My number is ${agentPhone}`);
  await pressControl('Send');
  await screen.findByText('Delivered');
  const spacedPhone = writtenPhone.replace(/(\d{3})(\d{4})/, '$1 $2 ');
  await postWebhook('portalMessageWebhook', buildPortalMessage(agent.id, `Use ${spacedPhone}`, { portalUserRef }));
  await screen.findByRole('button', { name: 'Save as client’s number' });

  await pressControl('Call');
  await screen.findByText(/^Connected/);
  await pressControl('End call');
  await pressControl('Save');
  const incomingCall = buildIncomingCall(agent.id, { portalUserRef, phone: callerPhone });
  const { callId } = (await postWebhook('callIncomingWebhook', incomingCall)).body;
  await postWebhook('callStatusWebhook', { callId, status: 'noAnswer', durationSec: 0 });

  await pressControl('Book a viewing');
  await pressControl('Riverside Garden', 'checkbox');
  await pressControl('Book viewing');
  await waitUntil(async () => (await backend.listRecords('viewings', agent.id)).length === 1);
  return { agent, firebase, phones: [agentPhone, prospect.phone, writtenPhone, callerPhone] };
}

test("leaves none of a journey's numbers unmasked in a readable document, callable result, push or stored value", async () => {
  const callableResults = recordCallableResults();

  const { agent, firebase, phones } = await runJourney();

  const exposedData = {
    callableResults,
    documents: await listReadableDocuments(
      firebase,
      phones.map((phone) => phone.slice(-4)),
    ),
    pushes: (await listPartnerRequests(agent.id)).filter(({ path }) => path === '/push/messages'),
    // Every write counts, also of a value that has since been removed.
    storedValues: AsyncStorage.multiSet.mock.calls,
  };
  const leaks = Object.entries(exposedData).flatMap(([source, data]) => {
    const compactText = JSON.stringify(data).replace(/[\s-]/g, '');
    return phones.filter((phone) => compactText.includes(phone)).map((phone) => `${phone} in ${source}`);
  });
  expect(leaks).toEqual([]);

  // The search above is meaningful only if it saw the journey's data.
  expect(callableResults).toEqual(expect.arrayContaining([expect.stringContaining('clientId')]));
  for (const phoneMasked of phones.map(maskPhone)) {
    expect(JSON.stringify(exposedData.documents)).toContain(phoneMasked);
    expect(JSON.stringify(exposedData.storedValues)).toContain(phoneMasked);
  }
});
