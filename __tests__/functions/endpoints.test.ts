import { readBackendAddress } from '@/dev/backend/address';
import { getSandboxSecret } from '@/dev/backend/environment';
import { getFunctionUrl } from '@/dev/settings';
import { buildTombstone } from '@/functions/src/core/records';
import { buildSignedHeaders } from '@/functions/src/partners/signature';
import { callFunctionByName } from '@/lib/api/callables';

import { backend } from '../support/backend';
import { buildPortalMessage } from '../support/chatBuilders';
import { listFunctionNames } from '../support/cloudFunctions';
import { connectToBackend } from '../support/device';
import { postWebhook } from '../support/sandbox';

const connections = {};

beforeAll(async () => {
  const [agent, deletedAgent] = [await backend.seedAgent(), await backend.seedAgent()];
  await backend.db.doc(`agents/${deletedAgent.id}`).set(buildTombstone(deletedAgent.id));
  connections.agent = await connectToBackend(agent.id);
  connections.deletedAgent = await connectToBackend(deletedAgent.id);
  connections.signedOut = await connectToBackend();
});

afterAll(() => Promise.all(Object.values(connections).map(({ closeConnection }) => closeConnection())));

test.each(listFunctionNames('callableTrigger'))('%s rejects input of the wrong type', async (name) => {
  await expect(callFunctionByName(connections.agent.firebase, name, 'text')).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

test.each([
  ['signedOut', 'unauthenticated'],
  ['deletedAgent', 'notAllowed'],
])('a callable rejects the caller %s with %s', async (caller, expectedCode) => {
  await expect(callFunctionByName(connections[caller].firebase, 'retryCardSync', {})).rejects.toMatchObject({
    code: expectedCode,
  });
});

describe.each(listFunctionNames('httpsTrigger'))('%s', (name) => {
  test("replies 401 to another partner's signature", async () => {
    const headers = buildSignedHeaders(getSandboxSecret('sms'), '{}');

    const response = await fetch(getFunctionUrl(readBackendAddress(), name), { method: 'POST', headers, body: '{}' });

    expect(response.status).toBe(401);
  });

  test('replies 400 and names a missing field', async () => {
    expect(await postWebhook(name, {})).toEqual({ status: 400, body: { error: expect.stringMatching(/^\w+: /) } });
  });

  test('replies 413 above 1 MB', async () => {
    expect((await postWebhook(name, { padding: 'x'.repeat(1024 * 1024) })).status).toBe(413);
  });
});

test('a webhook stores text that the partner truncated inside an emoji', async () => {
  const { id: agentId } = await backend.seedAgent();
  const message = buildPortalMessage(agentId, '🏠🏠'.slice(0, 3), { sentAt: new Date() });

  await postWebhook('portalMessageWebhook', message);

  expect(await backend.listRecords('chats', agentId)).toMatchObject([{ lastMessage: { text: '🏠\ufffd' } }]);
});
