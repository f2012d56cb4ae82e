import { isDeepStrictEqual } from 'node:util';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { firestore } from './lib/admin.js';
import { getHouseholdCollection, householdsRef, readRecord, readRecords } from './lib/documents.js';
import { buildSummary } from './plan/accounts.js';

/**
 * Returns the summary to store, or null if `uid` is not a member or the stored one is current.
 * Writing an unchanged summary could reveal to the partner when a private account was edited.
 * Reads the current accounts instead of the event's data, so event order does not matter.
 */
async function findChangedSummary(transaction, householdId, uid) {
  const accountsQuery = getHouseholdCollection(householdId, 'accounts').where('ownerId', '==', uid);
  const household = await readRecord(transaction, householdsRef.doc(householdId));
  if (!household?.memberIds.includes(uid)) return null;

  const people = await readPeople(householdId);
  const storedSummary = await readRecord(transaction, getSummaryRef(householdId, uid));
  const accounts = await readRecords(transaction, accountsQuery);
  const summary = buildSummary(householdId, uid, { accounts, people });
  return isDeepStrictEqual(summary, storedSummary) ? null : summary;
}

// Needs no lock: the people of a shared plan change only together with the household document,
// which the transaction has read, and a join rebuilds both summaries.
async function readPeople(householdId) {
  const { docs } = await getHouseholdCollection(householdId, 'people').get();
  return docs.map((document) => document.data());
}

function getSummaryRef(householdId, uid) {
  return getHouseholdCollection(householdId, 'shared').doc(uid);
}

export const updateSharedSummary = onDocumentWritten(
  { document: 'households/{householdId}/accounts/{accountId}', retry: true },
  async ({ data, params: { householdId } }) => {
    const ownerId = data.after.get('ownerId') ?? data.before.get('ownerId');
    // Deleting an account that is already gone can emit an event with neither version.
    if (!ownerId) return;

    const findChange = (transaction) => findChangedSummary(transaction, householdId, ownerId);

    // A join or a replayed queue emits many events, most of which change nothing. A read-only
    // transaction detects that without locking the user's accounts.
    if (!(await firestore.runTransaction(findChange, { readOnly: true }))) return;

    await firestore.runTransaction(async (transaction) => {
      const summary = await findChange(transaction);
      if (summary) transaction.set(getSummaryRef(householdId, ownerId), summary);
    });
  },
);
