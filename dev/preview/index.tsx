import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import { AppRoot } from '@/components/shell/AppRoot';

import { DEFAULT_PORTS, type BackendAddress } from '../settings';
import { createEmulatorFirebase, signInAs } from '../standIns/emulatorFirebase';
import { createBrowserServices } from './browserServices';

declare global {
  interface Window {
    /** Browser tests set it before the page loads. */
    previewSettings?: { address: BackendAddress; agentId?: string };
  }
}

// The bottom sheet's input calls this React Native function, which react-native-web has under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

async function startPreview(): Promise<void> {
  const { address, agentId } = window.previewSettings ?? { address: { host: location.hostname, ports: DEFAULT_PORTS } };
  const firebase = createEmulatorFirebase(address, browserLocalPersistence);
  const services = createBrowserServices(address, firebase);
  if (agentId) await signInAs(firebase, agentId);
  registerRootComponent(() => <AppRoot services={services} />);
}

void startPreview();
