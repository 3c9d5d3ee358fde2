import { screen } from '@testing-library/react-native';

import { createNativeServices } from '@/components/native/nativeServices';

import { launchApp } from '../support/app';
import { backend } from '../support/backend';
import { seedCounters } from '../support/statisticsBuilders';
import { seedActivity } from '../support/storeBuilders';

/** Each deferred library, and a module of the app that imports it. */
const LIBRARY_IMPORTERS = [
  ['react-native-maps', '@/components/native/NativePinMap'],
  ['react-native-webrtc', '@/components/native/nativeLiveCamera'],
  ['react-native-webview', '@/components/native/NativeTourWebView'],
  ['pannellum', '@/lib/studio/tourPage'],
  ['d3', '@/components/charts/LinePlot'],
  ['d3', '@/components/calculator/DonutChart'],
];

// Jest runs a factory when its module is first required, which is when Metro would evaluate the module.
jest.mock('react-native-maps', () => mockRejectEvaluation('react-native-maps'));
jest.mock('react-native-webrtc', () => mockRejectEvaluation('react-native-webrtc'));
jest.mock('react-native-webview', () => mockRejectEvaluation('react-native-webview'));
jest.mock('@/lib/generated/pannellum', () => mockRejectEvaluation('pannellum'));
jest.mock('@/vendor/d3', () => mockRejectEvaluation('d3'));

// The preset's stub of the native module returns malformed responses.
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

function mockRejectEvaluation(libraryName: string) {
  throw new Error(`${libraryName} was evaluated`);
}

test('starts on Home without evaluating maps, WebRTC, the tour viewer or charts', async () => {
  const { id: agentId } = await backend.seedAgent({ contactVisible: false });
  await seedCounters(backend, await seedActivity(backend, agentId), { views: 42 });
  const { notifications, ...services } = createNativeServices();

  await launchApp({ agentId, services });

  expect(await screen.findByRole('button', { name: /^Views, last 7 days 42/ })).toBeOnTheScreen();
});

test.each(LIBRARY_IMPORTERS)('detects the evaluation of %s by %s', (libraryName, importerPath) => {
  expect(() => jest.requireActual(importerPath)).toThrow(`${libraryName} was evaluated`);
});
