import { randomUUID } from 'node:crypto';

import { MAX_STORE_MEMBERS } from '@/domain/agents/agent';
import { SHANGHAI } from '@/domain/regions';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { createAgent } from '@/functions/src/auth/createAgent';
import { requestCode, verifyCode } from '@/functions/src/auth/signIn';

import { createIsolatedBackend } from '../support/backend';
import { generatePhone, NOW_MS, PUDONG } from '../support/builders';
import { readSignInCode, setFault } from '../support/sandbox';

const PROFILE = { name: 'Chen Jing', city: SHANGHAI, districts: [PUDONG], language: 'zh' };

function setUpSignIn(backend = createIsolatedBackend()) {
  const phone = generatePhone();

  async function sendCode() {
    await requestCode(backend.dependencies, { phone }, { uid: null, ipAddress: '192.0.2.1' });
    return readSignInCode(phone);
  }

  async function submitCode(code) {
    const { token } = await verifyCode(backend.dependencies, { phone, code });
    return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
  }

  async function submitWrongCodes(attemptCount) {
    for (let index = 0; index < attemptCount; index++) await submitCode('wrong').catch(() => undefined);
  }

  return { ...backend, phone, sendCode, submitCode, submitWrongCodes };
}

describe('codes', () => {
  test('gives a number the same uid at every sign-in', async () => {
    const { sendCode, submitCode, clock } = setUpSignIn();
    const firstUid = await submitCode(await sendCode());
    clock.nowMs += MINUTE_MS;

    expect(await submitCode(await sendCode())).toBe(firstUid);
  });

  test('stores neither the code nor the number with the code state', async () => {
    const { sendCode, db, phone } = setUpSignIn();
    const code = await sendCode();

    const [document] = (await db.collection('signInCodes').get()).docs;

    expect(JSON.stringify([document.id, document.data()])).not.toMatch(new RegExp(`"${code}"|${phone}`));
  });

  test('accepts a code only once', async () => {
    const { sendCode, submitCode } = setUpSignIn();
    const code = await sendCode();
    await submitCode(code);

    await expect(submitCode(code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  test('rejects a code after 5 minutes', async () => {
    const { sendCode, submitCode, clock } = setUpSignIn();
    const code = await sendCode();
    clock.nowMs += 5 * MINUTE_MS;

    await expect(submitCode(code)).rejects.toMatchObject({ code: 'codeExpired' });
  });

  test('rejects the right code after five failures', async () => {
    const { sendCode, submitCode, submitWrongCodes } = setUpSignIn();
    const code = await sendCode();
    await submitWrongCodes(5);

    await expect(submitCode(code)).rejects.toMatchObject({ code: 'phoneLocked', parameters: { minutes: 10 } });
  });

  test('keeps the failure count when a new code is sent', async () => {
    const { sendCode, submitCode, submitWrongCodes, clock } = setUpSignIn();
    await sendCode();
    await submitWrongCodes(4);
    clock.nowMs += MINUTE_MS;
    await sendCode();

    await expect(submitCode('wrong')).rejects.toMatchObject({ code: 'phoneLocked' });
  });

  test('ends the lock after 10 minutes', async () => {
    const { sendCode, submitCode, submitWrongCodes, clock } = setUpSignIn();
    await sendCode();
    await submitWrongCodes(5);
    clock.nowMs += 10 * MINUTE_MS;

    expect(await submitCode(await sendCode())).toEqual(expect.any(String));
  });

  test('refuses a second code within 60 seconds', async () => {
    const { sendCode, clock } = setUpSignIn();
    await sendCode();
    clock.nowMs += 59_000;

    await expect(sendCode()).rejects.toMatchObject({ code: 'resendTooSoon', parameters: { seconds: 1 } });
  });

  test('refuses the eleventh code of a day', async () => {
    const { sendCode, clock } = setUpSignIn();
    for (let index = 0; index < 10; index++) {
      await sendCode();
      clock.nowMs += MINUTE_MS;
    }

    await expect(sendCode()).rejects.toMatchObject({ code: 'dailyCodeLimit' });
  });

  test('allows an immediate retry after the SMS relay failed', async () => {
    const { sendCode, phone } = setUpSignIn();
    await setFault({ partner: 'sms', mode: 'unreachable', match: phone });
    await sendCode().catch(() => undefined);
    await setFault({ partner: 'sms', mode: 'none', match: phone });

    expect(await sendCode()).toMatch(/^\d{6}$/);
  });
});

describe('createAgent', () => {
  async function setUpNewUser({ invitationExpiresAt = NOW_MS + DAY_MS } = {}) {
    const context = setUpSignIn();
    const uid = await context.submitCode(await context.sendCode());
    await context.db.doc('stores/store-1').set({ name: 'Century Park Store' });
    await context.db.doc('invitations/ABCD2345').set({ storeId: 'store-1', expiresAt: invitationExpiresAt });
    return {
      ...context,
      uid,
      submitProfile: (input = {}) => createAgent(context.dependencies, { ...PROFILE, ...input }, { uid }),
      readAgent: () => context.readDocument(`agents/${uid}`),
    };
  }

  test('creates an agent without a store and with a masked number', async () => {
    const { submitProfile, readAgent, phone } = await setUpNewUser();

    await submitProfile();

    expect(await readAgent()).toMatchObject({ role: 'agent', storeId: null, phone: `139****${phone.slice(-4)}` });
  });

  test('keeps the balance when it is called again', async () => {
    const { submitProfile, db, uid, readDocument } = await setUpNewUser();
    await submitProfile();
    await db.doc(`wallets/${uid}`).update({ balanceFen: 500 });

    await submitProfile();

    expect(await readDocument(`wallets/${uid}`)).toMatchObject({ balanceFen: 500 });
  });

  test('joins the store of an invitation code as an agent', async () => {
    const { submitProfile, readAgent } = await setUpNewUser();

    await submitProfile({ invitationCode: 'ABCD2345' });

    expect(await readAgent()).toMatchObject({ role: 'agent', storeId: 'store-1', storeName: 'Century Park Store' });
  });

  test('rejects an expired invitation code', async () => {
    const { submitProfile } = await setUpNewUser({ invitationExpiresAt: NOW_MS });

    await expect(submitProfile({ invitationCode: 'ABCD2345' })).rejects.toMatchObject({ code: 'invalidInvitation' });
  });

  test('rejects a valid invitation code after ten wrong ones', async () => {
    const { submitProfile } = await setUpNewUser();
    for (let index = 0; index < 10; index++) await submitProfile({ invitationCode: 'WRONG234' }).catch(() => undefined);

    await expect(submitProfile({ invitationCode: 'ABCD2345' })).rejects.toMatchObject({ code: 'rateLimited' });
  });

  test('rejects the 51st member of a store', async () => {
    const { submitProfile, db } = await setUpNewUser();
    await Promise.all(
      Array.from({ length: MAX_STORE_MEMBERS }, () => db.doc(`agents/${randomUUID()}`).set({ storeId: 'store-1' })),
    );

    await expect(submitProfile({ invitationCode: 'ABCD2345' })).rejects.toMatchObject({ code: 'storeFull' });
  });
});
