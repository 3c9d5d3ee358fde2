import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { createNativeServices } from '@/components/native/nativeServices';
import { AppRoot } from '@/components/shell/AppRoot';
import { createNativePersistence } from '@/lib/api/nativePersistence';
import { deviceFiles, getKeptFile } from '@/lib/services/deviceFiles';

import { DEFAULT_PORTS, LOOPBACK_HOST } from '../settings';
import { createEmulatorFirebase } from '../standIns/emulatorFirebase';
import { createFakeMediaStore } from '../standIns/fakeMediaStore';

const address = { host: process.env.EXPO_PUBLIC_BACKEND_HOST ?? LOOPBACK_HOST, ports: DEFAULT_PORTS };
const firebase = createEmulatorFirebase(address, createNativePersistence());
const mediaStore = createFakeMediaStore(address, firebase, {
  async copyFile({ uri }, fileName) {
    const copy = new File(Paths.document, fileName);
    await getKeptFile(uri).copy(copy);
    return copy.uri;
  },
  removeCopy: deviceFiles.removeFile,
  readBytes: ({ uri }) => getKeptFile(uri).bytes(),
  generateId: randomUUID,
});
const services = { ...createNativeServices(), firebase, mediaStore };

registerRootComponent(() => <AppRoot services={services} />);
