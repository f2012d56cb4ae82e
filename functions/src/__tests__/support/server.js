// Admin access to the emulators, for set-up and for assertions that bypass the rules.
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../../../dev/emulatorClients';

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 45000;

const app = initializeApp({ projectId: PROJECT_ID });
export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);

afterAll(() => deleteApp(app));

export async function readStored(path) {
  return (await adminFirestore.doc(path).get()).data();
}

/** Returns the paths of all documents below a household, whether or not the household exists. */
export async function listStoredPaths(householdId) {
  const listPaths = async (documentRef) => {
    const paths = (await documentRef.get()).exists ? [documentRef.path] : [];
    for (const collectionRef of await documentRef.listCollections()) {
      for (const childRef of await collectionRef.listDocuments()) {
        paths.push(...(await listPaths(childRef)));
      }
    }
    return paths;
  };
  return listPaths(adminFirestore.doc(`households/${householdId}`));
}

export function setInviteExpiry(inviteId, expiresAt) {
  return adminFirestore.doc(`invites/${inviteId}`).update({ expiresAt });
}

/** Repeats `assert` until it passes, and rethrows its last error after the timeout. */
export async function waitUntil(assert) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  for (;;) {
    try {
      return await assert();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
}

export function waitForSummary({ householdId, uid }, expectedFields) {
  return waitUntil(async () => {
    const summary = await readStored(`households/${householdId}/shared/${uid}`);
    expect(summary).toMatchObject(expectedFields);
    return summary;
  });
}

/** The Auth emulator derives the `auth_time` of a refreshed ID token from `lastLoginAt`. */
export async function setLastSignInTime(uid, lastLoginAt) {
  const origin = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  const path = `identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
  const response = await fetch(`${origin}/${path}`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ localId: uid, lastLoginAt: String(lastLoginAt) }),
  });
  expect(response.status).toBe(200);
}
