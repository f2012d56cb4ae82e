import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { DOCUMENTS } from './documents';

/**
 * Loads firestore.rules into a project of its own, and restores DOCUMENTS before each test.
 * Returns `getFirestore(uid)`, where null is a signed-out caller, and `writeAsServer(documents)`.
 */
export function setUpRulesProject(projectSuffix) {
  let environment;
  const clientsByUid = new Map();

  function getFirestore(uid) {
    if (!clientsByUid.has(uid)) {
      const context = uid
        ? environment.authenticatedContext(uid)
        : environment.unauthenticatedContext();
      clientsByUid.set(uid, context.firestore());
    }
    return clientsByUid.get(uid);
  }

  function writeAsServer(documents) {
    return environment.withSecurityRulesDisabled((context) =>
      writeDocuments(context.firestore(), documents),
    );
  }

  beforeAll(async () => {
    // The SDK logs each denied request as a warning.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `demo-twoward-rules-${projectSuffix}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await writeAsServer(Object.values(DOCUMENTS));
  });
  afterAll(() => environment.cleanup());

  return { getFirestore, writeAsServer };
}

export function writeDocuments(firestore, documents) {
  const batch = writeBatch(firestore);
  for (const { path, data } of documents) batch.set(doc(firestore, path), data);
  return batch.commit();
}

export function expectAccess(request, isAllowed) {
  return isAllowed ? assertSucceeds(request) : assertFails(request);
}
