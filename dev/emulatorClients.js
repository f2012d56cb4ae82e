import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import firebaseConfig from '../firebase.json';
import { createFirebaseClients } from '../src/config/firebase';

export const PROJECT_ID = 'demo-twoward';

const { emulators } = firebaseConfig;

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};

let appCount = 0;

/**
 * Creates Firebase SDK instances that talk to the local emulators. A stored sign-in is keyed by
 * `appName`, so a restart passes the same one.
 */
export function createEmulatorClients({
  persistence = inMemoryPersistence,
  appName = `emulator-${(appCount += 1)}`,
  host = '127.0.0.1',
  ports,
} = {}) {
  const port = { ...EMULATOR_PORTS, ...ports };
  const options = { apiKey: 'emulator', projectId: PROJECT_ID };
  const clients = createFirebaseClients({ options, persistence, appName });
  connectAuthEmulator(clients.auth, `http://${host}:${port.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, port.firestore);
  connectFunctionsEmulator(clients.functions, host, port.functions);
  return clients;
}

export async function disposeClients({ app, firestore }) {
  await terminate(firestore);
  await deleteApp(app);
}
