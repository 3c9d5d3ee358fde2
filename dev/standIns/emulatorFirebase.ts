import { connectAuthEmulator, signInWithCustomToken, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebase, type Firebase } from '@/lib/api/firebase';
import { connectFirestoreEmulator } from '@/vendor/firestore';

import { getServiceUrl, PROJECT_ID, type BackendAddress } from '../settings';

export function createEmulatorFirebase(address: BackendAddress, persistence: Persistence, appName?: string): Firebase {
  const firebase = createFirebase({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence, appName);
  connectAuthEmulator(firebase.auth, getServiceUrl(address, 'auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, address.host, address.ports.firestore);
  connectFunctionsEmulator(firebase.functions, address.host, address.ports.functions);
  return firebase;
}

/** Signs in without a code. Only the Auth emulator accepts an unsigned token. */
export async function signInAs({ auth }: Firebase, agentId: string): Promise<void> {
  await signInWithCustomToken(auth, JSON.stringify({ uid: agentId }));
}
