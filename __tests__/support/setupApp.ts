import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-camera', () => jest.requireActual('./mocks/camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./mocks/imageManipulator'));
jest.mock('expo-image-picker', () => jest.requireActual('./mocks/imagePicker'));
jest.mock('expo-video', () => jest.requireActual('./mocks/video'));

// Nothing is laid out under Jest, so FlashList is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

configure({ asyncUtilTimeout: 30_000 });

// Emulator listeners update the screens outside act(), and a sheet finds no native scroll view under Jest.
const EXPECTED_MESSAGE_PATTERN = /not wrapped in act|not configured to support act|scrollable node handle/;

for (const level of ['warn', 'error'] as const) {
  const printMessage = console[level];
  console[level] = (message, ...details) => {
    if (!EXPECTED_MESSAGE_PATTERN.test(String(message))) printMessage(message, ...details);
  };
}
