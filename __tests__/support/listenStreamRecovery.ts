import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork, setLogLevel, type Firestore } from 'firebase/firestore';

const openDatabases = new Set<Firestore>();

async function reconnectDatabase(db: Firestore) {
  await disableNetwork(db);
  if (openDatabases.has(db)) await enableNetwork(db);
}

// The emulator writes to a gRPC listen stream from several threads, which can corrupt a frame's length. The SDK reports
// RESOURCE_EXHAUSTED and waits for a minute, unless its network is restarted. Its log does not name the instance.
setLogLevel('error');
onLog(({ message }) => {
  if (message.includes('Using maximum backoff delay')) openDatabases.forEach(reconnectDatabase);
});

/** Reopens the listen stream of `db` when the emulator corrupts it. Call the result before terminating `db`. */
export function recoverListenStream(db: Firestore) {
  openDatabases.add(db);
  return () => openDatabases.delete(db);
}
