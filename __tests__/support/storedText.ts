import AsyncStorage from '@react-native-async-storage/async-storage';

import { waitUntil } from './waitUntil';

/**
 * Waits until the account's device storage contains `expectedText`, and returns its whole content. It ignores other
 * accounts, because the previous test's throttled write can arrive during this one.
 */
export function waitForStoredText(agentId: string, expectedText: string) {
  return waitUntil(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(agentId));
    const storedText = String(await AsyncStorage.multiGet(keys));
    return storedText.includes(expectedText) && storedText;
  });
}
