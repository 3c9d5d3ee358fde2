import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/callable';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache, type Firestore } from '@/vendor/firestore';

export interface Firebase {
  app: FirebaseApp;
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export function createFirebase(options: FirebaseOptions, persistence: Persistence, appName?: string): Firebase {
  const app = initializeApp(options, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    // The default cache would keep a former colleague's or a signed-out account's documents for the next listener.
    db: initializeFirestore(app, { localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }) }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
