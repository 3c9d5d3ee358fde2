import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as ExpoNotifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { NativeDateTimePicker } from '@/components/native/NativeDateTimePicker';
import { Photo } from '@/components/ui/Photo';
import { DAY_MS } from '@/domain/time';
import { ServicesContext } from '@/lib/services/context';
import { deviceFiles } from '@/lib/services/deviceFiles';
import { createNetworkStore } from '@/lib/services/network';
import { createNotifications } from '@/lib/services/notifications';

import { KitProviders } from '../support/KitProviders';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo-file-system', () => ({
  Paths: {
    document: { name: 'Documents', uri: 'file:///Application/NEW/Documents/' },
    basename: (uri) => uri.split('/').at(-1),
  },
  File: jest.fn((directory, fileName) => ({ uri: directory.uri + fileName })),
}));

test.each([
  ['file:///Application/OLD/Documents/a.jpg', 'file:///Application/NEW/Documents/a.jpg'],
  ['file:///Application/NEW/Library/Caches/a.jpg', 'file:///Application/NEW/Library/Caches/a.jpg'],
  ['https://media.example.com/Documents/a.jpg', 'https://media.example.com/Documents/a.jpg'],
])('after iOS has moved the container, the photo %s loads from %s', (uri, expectedSource) => {
  render(
    <ServicesContext value={{ deviceFiles }}>
      <Photo uri={uri} />
    </ServicesContext>,
  );

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(expectedSource);
});

test('reads the network state again on the return to the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  createNetworkStore();
  const [, onChange] = addEventListener.mock.lastCall;

  onChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

describe('notifications', () => {
  test.each([
    ['Android 13 before the first prompt', { status: 'denied', canAskAgain: true }, 'undetermined'],
    ['iOS before the first prompt', { status: 'undetermined', canAskAgain: true }, 'undetermined'],
    ['a final refusal', { status: 'denied', canAskAgain: false }, 'denied'],
    ['a grant with notifications switched off', { status: 'denied', canAskAgain: true, granted: true }, 'denied'],
    ['a grant', { status: 'granted', canAskAgain: true, granted: true }, 'granted'],
  ])('maps the permission response of %s', async (_name, response, expectedStatus) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotifications().getPermission()).toBe(expectedStatus);
  });

  test.each([
    ['a reminder or an FCM message', { content: { data: { url: '/wallet' } }, trigger: null }],
    ['an APNs payload', { content: { data: null }, trigger: { type: 'push', payload: { aps: {}, url: '/wallet' } } }],
  ])('reports the url of %s', (_name, request) => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    const onOpen = jest.fn();

    createNotifications().watchOpenedUrl(onOpen);

    expect(onOpen).toHaveBeenCalledWith('/wallet');
  });
});

describe('date picker', () => {
  const valueMs = Date.parse('2027-01-09T00:00:00+08:00');

  function buildPicker(overrides = {}) {
    const props = { mode: 'date', title: 'End date', valueMs, onConfirm: jest.fn(), onCancel: jest.fn() };
    return <NativeDateTimePicker {...props} {...overrides} />;
  }

  test('confirms minimumMs when valueMs is earlier and the agent changes nothing', async () => {
    const onConfirm = jest.fn();
    render(buildPicker({ minimumMs: valueMs + DAY_MS, onConfirm }), { wrapper: KitProviders });

    await userEvent.press(await screen.findByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(valueMs + DAY_MS);
  });

  test('opens the Android dialog once when its callbacks change', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
