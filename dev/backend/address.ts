import { DEFAULT_ADDRESS, type BackendAddress } from '../settings';

/** Returns the variables that point a Node process, and the Firebase SDKs in it, at the backend. */
export function buildBackendVariables(address: BackendAddress): Record<string, string> {
  return {
    MENPAI_BACKEND: JSON.stringify(address),
    FIRESTORE_EMULATOR_HOST: `${address.host}:${address.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${address.host}:${address.ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}

export function readBackendAddress(): BackendAddress {
  return process.env.MENPAI_BACKEND ? JSON.parse(process.env.MENPAI_BACKEND) : DEFAULT_ADDRESS;
}
