// The fixtures are what release 1.0 stored. Never edit them: make the app read them, and add new ones for a new format.
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { usePreferences } from '@/lib/stores/preferences';

import storedValues from '../fixtures/deviceStorageV1.json';
import documentsByPath from '../fixtures/firestoreV1.json';
import { getDemoAsset } from '../support/demoMedia';
import { createDevice } from '../support/device';
import { launchIsolatedApp } from '../support/isolatedApp';
import { setUpRules } from '../support/rules';
import { listUploadedFiles } from '../support/sandbox';

const AGENT_ID = 'agent-1';
const SAMPLE_TIME = new Date('2026-01-09T02:00:00Z');
const REAL_TIMER_APIS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'hrtime',
  'performance',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

const EXPECTED_TEXTS_BY_URL = {
  '/me': ['Chen Jing'],
  '/clients?tab=leads': [/Pudong/],
  '/listings/listing-1': ['¥9,280,000', '37'],
  '/clients/client-1': [/139\*{4}4821/, 'Wants a high floor', /Liked the river view/],
  '/chats/0c04b252e52c88ea97d6d1a84d7757fe034453cf': ['Mr Zhou', /这套还在吗/],
  '/calls/call-1': [/1:35/],
  '/deals/deal-1': ['¥180,000', 'Run the title search'],
  '/promotions': [/¥2.00 per click/],
  '/wallet': ['¥98.00', '−¥2.00'],
  '/wallet/payment?topUpId=top-up-1': ['PAY-1'],
  '/statistics/alerts': [/No views for Riverside Garden/],
  '/studio': ['2 rooms', /peak 86/],
};

const backend = setUpRules();
const emptyBackend = setUpRules();
let app;

// Only the date is fake, because the screens hide old leads and statistics.
beforeAll(() => jest.useFakeTimers({ now: SAMPLE_TIME, advanceTimers: true, doNotFake: REAL_TIMER_APIS }));
afterAll(() => jest.useRealTimers());

beforeEach(async () => {
  for (const [documentPath, fields] of Object.entries(documentsByPath)) {
    await backend.db.doc(documentPath).set({ ...fields, updatedAt: new Date(fields.updatedAt) });
  }
});
afterEach(() => app.closeApp());

/** The demo media stand for the files in the app's document directory. */
function restoreDeviceStorage() {
  const directoryUri = path.dirname(getDemoAsset('kitchen-1.jpg').uri);
  const entries = Object.entries(storedValues).map(([key, value]) =>
    [key, JSON.stringify(value)].map((text) => text.replaceAll('file:///documents', directoryUri)),
  );
  return AsyncStorage.multiSet(entries);
}

async function startApp({ db }, { isOnline = true } = {}) {
  const device = createDevice();
  device.network.setState({ isOnline });
  app = await launchIsolatedApp(db.projectId, { agentId: AGENT_ID, device });
  await screen.findByText(/Chen Jing/);
}

async function expectScreens(expectedTextsByUrl) {
  for (const [url, expectedTexts] of Object.entries(expectedTextsByUrl)) {
    act(() => router.navigate(url));
    for (const expectedText of expectedTexts) expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  }
}

test('shows the Firestore documents on a new phone', async () => {
  await startApp(backend);

  await expectScreens({ ...EXPECTED_TEXTS_BY_URL, '/statistics?tab=results': ['37'] });
});

test('shows the mirrors, thread, queries and preferences of the device storage while offline', async () => {
  await restoreDeviceStorage();

  await startApp(emptyBackend, { isOnline: false });

  await expectScreens({ ...EXPECTED_TEXTS_BY_URL, '/sync': ['Riverside Garden East', '4 photos'] });
  expect(usePreferences.getState()).toMatchObject({ language: 'en', theme: 'dark' });
});

test('restores the autosaved form', async () => {
  await restoreDeviceStorage();
  await startApp(emptyBackend, { isOnline: false });

  act(() => router.navigate('/listings/edit'));

  expect(await screen.findByLabelText('Community')).toHaveDisplayValue('Plane Tree Court');
});

test('uploads the stored photo and replays the queued draft', async () => {
  await restoreDeviceStorage();

  await startApp(backend);

  const mutationKey = Object.keys(storedValues).find((key) => key.includes('/mutation/'));
  await waitFor(async () => expect(await AsyncStorage.getItem(mutationKey)).toBeNull());
  const { community, photoUrls } = await backend.readDocument('listings/listing-1');
  expect(community).toBe('Riverside Garden East');
  expect(await listUploadedFiles(AGENT_ID)).toContain(path.basename(photoUrls[3]));
});
