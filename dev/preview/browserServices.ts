import { randomUUID } from 'expo-crypto';

import type { Firebase } from '@/lib/api/firebase';
import { createNetworkStore } from '@/lib/services/network';
import type { DeviceFiles, Services } from '@/lib/services/types';

import { getSandboxMediaUrl, type BackendAddress } from '../settings';
import { DateTimePickerStandIn } from '../standIns/DateTimePickerStandIn';
import { createFakeMediaStore } from '../standIns/fakeMediaStore';
import { createFakeNotifications } from '../standIns/fakeNotifications';
import { MapStandIn } from '../standIns/MapStandIn';
import { openBrowserLiveCamera } from './browserLiveCamera';
import { BrowserTourWebView } from './BrowserTourWebView';
import { sampleBrowserVideo } from './sampleBrowserVideo';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Files are object URLs, which last until the page reloads. */
const browserFiles: DeviceFiles = {
  async keepFile(temporaryUri) {
    const blob = await readBlob(temporaryUri);
    return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
  },
  resolveUri: (uri) => uri,
  removeFile: async (uri) => URL.revokeObjectURL(uri),
  async readBase64(uri) {
    const reader = new FileReader();
    reader.readAsDataURL(await readBlob(uri));
    await new Promise((resolve) => reader.addEventListener('loadend', resolve));
    return String(reader.result).replace(/^.*?,/, '');
  },
  writeTemporaryFile: async (fileName, content) => `${URL.createObjectURL(new Blob([content]))}#${fileName}`,
};

async function downloadFile(uri: string): Promise<void> {
  const [href, fileName = 'menpai'] = uri.split('#');
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function createBrowserServices(address: BackendAddress, firebase: Firebase): Services {
  return {
    firebase,
    mediaStore: createFakeMediaStore(address, firebase, {
      copyFile: async (_file, fileName) => getSandboxMediaUrl(address, fileName),
      removeCopy: async () => undefined,
      readBytes: async ({ uri }) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
      generateId: randomUUID,
    }),
    network: createNetworkStore(),
    secureStore: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
    deviceFiles: browserFiles,
    notifications: createFakeNotifications(`preview-${randomUUID()}`),
    shareFile: downloadFile,
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
    },
    PinMap: MapStandIn,
    DateTimePicker: DateTimePickerStandIn,
    TourWebView: BrowserTourWebView,
    sampleVideo: sampleBrowserVideo,
    openLiveCamera: openBrowserLiveCamera,
  };
}
