import { screen } from '@testing-library/react-native';

import { readBackendAddress } from '@/dev/backend/address';
import { findFreePort } from '@/dev/backend/freePorts';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { generatePhone } from '../support/builders';
import { listPartnerRequests, readSignInCode } from '../support/sandbox';

async function submitPhone(phone) {
  await fillField('Mobile number', phone);
  await pressControl(/I have read and agree/, 'checkbox');
  await pressControl('Get code');
}

async function signInWithPhone(phone) {
  await submitPhone(phone);
  await fillField('Six-digit code', await readSignInCode(phone));
}

async function submitWrongCode(phone) {
  const code = await readSignInCode(phone);
  await fillField('Six-digit code', code === '000000' ? '111111' : '000000');
}

test('sends no code before the consent box is ticked', async () => {
  const phone = generatePhone();
  await launchApp();

  await fillField('Mobile number', phone);
  await pressControl('Get code');

  expect(await screen.findByText('Agree to the terms and the privacy policy first')).toBeVisible();
  expect(await listPartnerRequests(phone)).toEqual([]);
});

test('creates the profile and the store of a new number', async () => {
  const { firebase } = await launchApp();
  await signInWithPhone(generatePhone());

  await fillField('Name', ' Chen Jing ');
  await pressControl('City');
  await pressControl('Hangzhou');
  await pressControl('Xihu');
  await pressControl('Create', 'tab');
  await fillField('Store name', 'West Lake Store');
  await pressControl('Start working');

  expect(await screen.findByRole('button', { name: 'Home' })).toBeSelected();
  expect(await backend.readDocument(`agents/${firebase.auth.currentUser.uid}`)).toMatchObject({
    name: 'Chen Jing',
    city: '330100',
    districts: ['330106'],
    role: 'manager',
    storeName: 'West Lake Store',
  });
});

test('opens a deep link after the sign-in', async () => {
  const phone = generatePhone();
  await backend.seedAgent({ phone });
  await launchApp({ url: '/listings' });

  await signInWithPhone(phone);

  expect(await screen.findByRole('button', { name: 'Listings', selected: true })).toBeVisible();
});

test('shows the remaining attempts after a wrong code', async () => {
  const phone = generatePhone();
  await launchApp();
  await submitPhone(phone);

  await submitWrongCode(phone);

  expect(await screen.findByText('That code is wrong. Attempts left: 4.')).toBeVisible();
});

test('shows the lock after five wrong codes', async () => {
  const phone = generatePhone();
  await launchApp();
  await submitPhone(phone);
  for (const attemptsLeft of [4, 3, 2, 1]) {
    await submitWrongCode(phone);
    await screen.findByText(`That code is wrong. Attempts left: ${attemptsLeft}.`);
  }

  await submitWrongCode(phone);

  expect(await screen.findByText('Too many wrong codes. Try again in 10 min.')).toBeVisible();
});

test('shows the retry banner when the server is unreachable', async () => {
  const address = readBackendAddress();
  await launchApp({ address: { ...address, ports: { ...address.ports, functions: await findFreePort() } } });

  await submitPhone(generatePhone());

  expect(await screen.findByText('Can’t reach the server. Check your connection.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('opens the workspace after a restart without a network', async () => {
  const agent = await backend.seedAgent();
  const { device, setOnline } = await launchApp({ agentId: agent.id });
  await screen.findByRole('button', { name: 'Home' });
  setOnline(false);

  await launchApp({ agentId: agent.id, device });

  expect(await screen.findByRole('button', { name: 'Home' })).toBeSelected();
  expect(screen.getByText(/You’re offline/)).toBeVisible();
});

test('shows the privacy policy before sign-in', async () => {
  await launchApp();

  await pressControl('Privacy policy');

  expect(await screen.findByText('What we collect')).toBeVisible();
});

test('shows the not-found screen for an unknown link', async () => {
  await launchApp({ url: '/no-such-page' });

  expect(await screen.findByText('This page doesn’t exist')).toBeVisible();
});
