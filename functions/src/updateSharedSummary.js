import { isDeepStrictEqual } from 'node:util';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { firestore } from './lib/admin.js';
import { getHouseholdCollection, householdsRef, readRecord } from './lib/documents.js';
import { buildSummary } from './plan/accounts.js';

function getSummaryRef(householdId, uid) {
  return getHouseholdCollection(householdId, 'shared').doc(uid);
}

async function readWithoutLock(query) {
  return (await query.get()).docs.map((document) => document.data());
}

/**
 * Returns the summary to store, or null if `uid` is not a member or the stored one is current.
 * Writing an unchanged summary could reveal to the partner when a private account was edited.
 * Reads the current accounts instead of the event's data, so event order does not matter.
 * Locks only the household, against a join or a separation, and the summary, so that the user's
 * next account write does not wait.
 */
async function findChangedSummary(transaction, householdId, uid) {
  const household = await readRecord(transaction, householdsRef.doc(householdId));
  if (!household?.memberIds.includes(uid)) return null;

  const storedSummary = await readRecord(transaction, getSummaryRef(householdId, uid));
  const [accounts, people] = await Promise.all([
    readWithoutLock(getHouseholdCollection(householdId, 'accounts').where('ownerId', '==', uid)),
    readWithoutLock(getHouseholdCollection(householdId, 'people')),
  ]);
  const summary = buildSummary(householdId, uid, { accounts, people });
  return isDeepStrictEqual(summary, storedSummary) ? null : summary;
}

export const updateSharedSummary = onDocumentWritten(
  { document: 'households/{householdId}/accounts/{accountId}', retry: true },
  async ({ data, params: { householdId } }) => {
    const ownerId = data.after.get('ownerId') ?? data.before.get('ownerId');
    // Deleting an account that is already gone can emit an event with neither version.
    if (!ownerId) return;

    const findChange = (transaction) => findChangedSummary(transaction, householdId, ownerId);

    // Most events of a join or a replayed queue change nothing, and end at the first check. The
    // check repeats after a write, since an account can have changed between its read and commit.
    while (await firestore.runTransaction(findChange, { readOnly: true })) {
      await firestore.runTransaction(async (transaction) => {
        const summary = await findChange(transaction);
        if (summary) transaction.set(getSummaryRef(householdId, ownerId), summary);
      });
    }
  },
);
