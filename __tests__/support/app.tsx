import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';

import type { BackendAddress } from '@/dev/settings';
import { ServicesContext } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';

import { connectToBackend, createDevice } from './device';
import { createNativeStandIns } from './nativeStandIns';

const routes = requireContext(path.resolve(__dirname, '../../app'));
let closeRunningApp: (() => Promise<void>) | undefined;

afterEach(async () => {
  await closeRunningApp?.();
  await AsyncStorage.clear();
});

interface LaunchOptions {
  /** Leave it out to start signed out. */
  agentId?: string;
  url?: string;
  /** Pass the device of an earlier launch to restart the app on the same phone. AsyncStorage lasts for the test. */
  device?: ReturnType<typeof createDevice>;
  address?: BackendAddress;
  services?: Partial<Services>;
}

/** Renders the real routes, in English, against the emulators. It first kills the app if it is running. */
export async function launchApp({
  agentId,
  url = '/',
  device = createDevice(),
  address,
  services,
}: LaunchOptions = {}) {
  await closeRunningApp?.();
  const { closeConnection, ...connection } = await connectToBackend(agentId, address);
  const { unmount } = render(
    <ServicesContext value={{ ...device, ...connection, ...createNativeStandIns(), ...services }}>
      <ExpoRoot context={routes} location={url} />
    </ServicesContext>,
  );
  closeRunningApp = async () => {
    closeRunningApp = undefined;
    unmount();
    await closeConnection();
  };
  return { ...connection, device, setOnline: (isOnline: boolean) => act(() => device.network.setState({ isOnline })) };
}

/** Waits for an enabled control and presses it. Of several with one name it takes the last, which is on top. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}
