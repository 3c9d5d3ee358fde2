import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { readSheet } from 'read-excel-file/node';

import { Sheet } from '@/components/ui/Sheet';
import { buildWorkbook } from '@/domain/spreadsheets/workbook';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildClient, buildListing, generatePhone } from '../support/builders';
import { getDemoAsset, getFilePath } from '../support/demoMedia';
import { createDevice } from '../support/device';
import { listPartnerRequests, readSignInCode } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function launchAsNewAgent(url, overrides = {}) {
  const agent = await backend.seedAgent(overrides);
  return { agent, ...(await launchApp({ agentId: agent.id, url })) };
}

async function toggleSwitch(name) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange');
}

async function listStoredKeys(agentId) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(agentId));
}

describe('Home', () => {
  test('shows first steps instead of figures to a new agent', async () => {
    await launchAsNewAgent('/');

    expect(await screen.findByText('First steps')).toBeVisible();
    expect(screen.queryByText('Spent today')).toBeNull();
  });

  test('shows the balance', async () => {
    await launchAsNewAgent('/', { balanceFen: 128_400 });

    expect(await screen.findByText('¥1,284.00')).toBeVisible();
  });

  test('finds listings and clients with one search', async () => {
    const { agent } = await launchAsNewAgent('/search');
    await backend.seedRecord('listings', buildListing({ agentId: agent.id, status: 'draft' }));
    await backend.seedRecord('clients', buildClient({ agentId: agent.id, notes: 'Likes Riverside' }));

    await fillField('Community, name or phone', 'ｒｉｖｅｒ');

    expect(await screen.findByText('Riverside Garden')).toBeVisible();
    expect(await screen.findByText('Mr Zhou')).toBeVisible();
  });
});

describe('profile card', () => {
  test('sends an edited introduction to the portal with its phone number masked', async () => {
    const { agent } = await launchAsNewAgent('/profile/edit');

    await fillField('Introduction', 'Call 13900004821');
    await pressControl('Save');

    const request = await waitUntil(async () =>
      (await listPartnerRequests(agent.id)).find(({ body }) => body.introduction),
    );
    expect(request.body.introduction).toBe('Call 139****4821');
  });

  test('asks before leaving with unsaved changes', async () => {
    await launchAsNewAgent('/profile/edit');
    await fillField('Introduction', 'Nine years in Pudong');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('says that switching contact off stops new leads', async () => {
    await launchAsNewAgent('/me');

    await toggleSwitch('Buyers can contact me');

    expect(await screen.findByText(/you get no new leads/)).toBeVisible();
  });
});

describe('settings', () => {
  test('stores a muted notification kind on the server', async () => {
    const { agent } = await launchAsNewAgent('/settings/notifications');

    await toggleSwitch('Missed calls');

    const mutedKind = await waitUntil(
      async () => (await backend.readDocument(`agents/${agent.id}`)).mutedNotifications[0],
    );
    expect(mutedKind).toBe('calls');
  });

  test('links to the system settings when notifications are denied', async () => {
    const device = createDevice();
    device.notifications.state.permission = 'denied';

    await launchApp({ agentId: (await backend.seedAgent()).id, url: '/settings/notifications', device });

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('switches the language', async () => {
    await launchAsNewAgent('/settings');

    await pressControl('Language');
    await pressControl('简体中文');

    expect(await screen.findByText('注销账号')).toBeVisible();
  });

  test("removes the account's data from the phone at sign-out", async () => {
    const { agent } = await launchAsNewAgent('/settings');

    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    await screen.findByText('Sign in with your phone');
    expect(await listStoredKeys(agent.id)).toEqual([]);
  });

  test('revokes the device token on the reconnection after an offline sign-out and a restart', async () => {
    const { device, setOnline } = await launchAsNewAgent('/settings');
    await screen.findByText('Sign out');
    const revokeDeviceToken = jest.spyOn(device.notifications, 'revokeDeviceToken');
    revokeDeviceToken.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    const { deviceToken } = device.notifications.state;
    setOnline(false);
    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');
    await screen.findByText('Sign in with your phone');
    await launchApp({ device });
    await screen.findByText('Sign in with your phone');
    revokeDeviceToken.mockRestore();

    await setOnline(true);

    await waitFor(() => expect(device.notifications.state.deviceToken).not.toBe(deviceToken));
  });

  test('warns of unsent drafts before sign-out', async () => {
    const { setOnline } = await launchAsNewAgent('/me');
    await screen.findByText('Up to date');
    setOnline(false);
    await toggleSwitch('Buyers can contact me');

    await pressControl('Settings');
    await pressControl('Sign out');

    expect(await screen.findByText(/1 change hasn’t reached the server/)).toBeOnTheScreen();
  });

  test('deletes the account after a new code and clears the phone', async () => {
    const phone = generatePhone();
    const { agent } = await launchAsNewAgent('/settings/delete-account', { phone });

    await pressControl('Get a code to confirm');
    await fillField('Six-digit code', await readSignInCode(phone));
    await pressControl('Delete my account');

    await screen.findByText('Sign in with your phone');
    expect(await listStoredKeys(agent.id)).toEqual([]);
  });
});

describe('spreadsheets', () => {
  test('imports a picked workbook', async () => {
    const { agent, device } = await launchAsNewAgent('/spreadsheets/import?recordType=clients');
    const workbook = buildWorkbook([
      ['姓名', '电话'],
      ['周先生', 13_900_004_821],
    ]);
    const uri = await device.deviceFiles.writeTemporaryFile('clients.xlsx', workbook);
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name: 'clients.xlsx' }] });

    await pressControl('Choose a file');
    await pressControl('Import 1 client');

    await screen.findByText('Import finished');
    expect(await backend.listRecords('clients', agent.id)).toMatchObject([
      { name: '周先生', phoneMasked: '139****4821' },
    ]);
  });

  test('applies a corrected mapping to pasted rows', async () => {
    await launchAsNewAgent('/spreadsheets/import?recordType=clients');
    await fillField('Or paste rows', '贵姓\t电话\n周先生\t13900004821');
    await pressControl('Preview pasted rows');

    await pressControl('Columns');
    await pressControl('Keep in notes');
    await pressControl('Name');
    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Import 1 client' })).toBeEnabled();
  });

  test('names a picked picture as the cause of the error', async () => {
    await launchAsNewAgent('/spreadsheets/import?recordType=listings');
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ ...getDemoAsset('shop-1.jpg'), name: 'shop-1.jpg' }] });

    await pressControl('Choose a file');

    expect(await screen.findByText(/This is a picture/)).toBeVisible();
  });

  test('exports a formula as text and masks phone numbers', async () => {
    const { agent, device } = await launchAsNewAgent('/spreadsheets');
    await backend.seedRecord('clients', buildClient({ agentId: agent.id, name: '=1+1', notes: 'Wife 13900004822' }));
    await screen.findByText('1 row');

    await pressControl('Clients');

    const [uri] = await waitUntil(() => device.shareFile.mock.lastCall);
    const [, cells] = await readSheet(readFileSync(getFilePath(uri)));
    expect(cells).toEqual(expect.arrayContaining(['=1+1', 'Wife 139****4822']));
  });
});

test('passes the chosen theme to the system', async () => {
  const { device } = await launchAsNewAgent('/settings');

  await pressControl('Theme');
  await pressControl('Dark');

  expect(device.setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

test('closes a sheet when a deep link covers its screen', async () => {
  await launchAsNewAgent('/settings');
  await pressControl('Theme');
  await screen.findByText('Dark');

  act(() => router.push('/wallet'));
  await screen.findByText('No charges yet');

  expect(screen.UNSAFE_getAllByType(Sheet).map(({ props }) => props.isOpen)).not.toContain(true);
});
