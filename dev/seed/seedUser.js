import { randomUUID } from 'node:crypto';

import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { createEmulatorClients, disposeClients } from '../emulatorClients';
import { TEST_PASSWORD } from '../testLogins';

/** Creates an Auth user with no plan. Returns `{ email, password, uid }`. */
export async function seedUser(email = `${randomUUID()}@example.com`) {
  const clients = createEmulatorClients();
  try {
    const { user } = await createUserWithEmailAndPassword(clients.auth, email, TEST_PASSWORD);
    return { email, password: TEST_PASSWORD, uid: user.uid };
  } finally {
    await disposeClients(clients);
  }
}

/** Runs `action({ firestore, callFunction })` signed in as `user`, so that the rules apply. */
export async function runAsUser(user, action) {
  const clients = createEmulatorClients();
  const callFunction = async (name, input = {}) =>
    (await httpsCallable(clients.functions, name)(input)).data;
  try {
    await signInWithEmailAndPassword(clients.auth, user.email, user.password);
    return await action({ firestore: clients.firestore, callFunction });
  } finally {
    await disposeClients(clients);
  }
}

/** Calls the callable `name` with `input`, signed in as `user`. */
export function callAsUser(user, name, input) {
  return runAsUser(user, ({ callFunction }) => callFunction(name, input));
}
