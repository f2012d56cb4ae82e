import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  runTransaction,
} from 'firebase/firestore';

import {
  createHouseholdQuery,
  readHousehold,
  subscribeToHousehold,
  subscribeToRecords,
} from './planListeners';

/**
 * Reads the household and one record in a transaction, and commits the write that
 * `resolveWrite({ household, record })` returns for them. Resolves with that write.
 * Once `signal` is aborted nothing is committed, so an abandoned attempt cannot land out of order.
 */
function commitRecord(firestore, { householdId, collectionName, recordId, resolveWrite, signal }) {
  const householdRef = doc(firestore, 'households', householdId);
  const isHousehold = collectionName === 'household';
  const recordRef = isHousehold ? householdRef : doc(householdRef, collectionName, recordId);

  async function updateRecord(transaction) {
    const refs = isHousehold ? [householdRef] : [householdRef, recordRef];
    const snapshots = await Promise.all(refs.map((ref) => transaction.get(ref)));
    if (signal.aborted) throw new Error(`The write of ${recordRef.path} was aborted.`);

    const write = resolveWrite({ household: snapshots[0].data(), record: snapshots.at(-1).data() });
    if (write.type === 'delete') transaction.delete(recordRef);
    if (write.type === 'set') transaction.set(recordRef, write.record);
    if (write.privateRecord) {
      transaction.set(doc(recordRef, 'private', write.privateRecord.id), write.privateRecord);
    }
    return write;
  }

  // The write queue retries, so the SDK must not.
  return runTransaction(firestore, updateRecord, { maxAttempts: 1 });
}

export function createPlanService(firestore) {
  return {
    subscribeToHousehold: (uid, observer) => subscribeToHousehold(firestore, uid, observer),
    subscribeToRecords: (membership, observer) =>
      subscribeToRecords(firestore, membership, observer),
    commitRecord: (request) => commitRecord(firestore, request),

    /** Reads the user's household, or null, from the server. */
    async fetchHousehold(uid) {
      // The SDK answers a query that equals an active listener's from that listener's last
      // snapshot. A limit other than the listener's forces a new read.
      return readHousehold(await getDocsFromServer(createHouseholdQuery(firestore, uid, 2)));
    },

    async fetchPrivateSnapshot({ householdId, decisionId, uid }) {
      const path = ['households', householdId, 'decisions', decisionId, 'private', uid];
      const snapshot = await getDocFromServer(doc(firestore, ...path));
      return snapshot.data()?.scenarioSnapshot ?? null;
    },

    /**
     * Reopens the listeners' connection now. The SDK cannot observe a phone's network state, and
     * would otherwise reconnect only after a backoff of up to a minute.
     */
    async resetConnection() {
      await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    },
  };
}
