import { screen } from '@testing-library/react-native';
import { terminate } from 'firebase/firestore';

import { readBackendAddress } from '@/dev/backend/address';

import { launchApp } from './app';
import { connectToBackend } from './device';
import { connectToProject } from './phone';

/** Launches the app on the project of `setUpRules`, which has the real rules and no triggers. */
export async function launchIsolatedApp(projectId: string, options: Parameters<typeof launchApp>[0]) {
  const { agentId, address = readBackendAddress() } = options;
  const { firebase, closeConnection } = await connectToBackend(agentId, address);
  const db = connectToProject(projectId, agentId, address.ports.firestore);
  const app = await launchApp({ ...options, services: { firebase: { ...firebase, db } } });
  const { unmount } = screen;
  return {
    ...app,
    firebase: { ...firebase, db },
    async closeApp() {
      unmount();
      await Promise.all([terminate(db), closeConnection()]);
    },
  };
}
