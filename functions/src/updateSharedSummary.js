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

  const storedSummary = await readRecord(transaction, getSummaryRef(householdId, uid));
  const accounts = await readRecords(transaction, accountsQuery);
  const people = await readHolders(transaction, householdId, accounts);
  const summary = buildSummary(householdId, uid, { accounts, people });
  return isDeepStrictEqual(summary, storedSummary) ? null : summary;
}

/** Reads the people whom `accounts` name as holders, less those who have left the household. */
async function readHolders(transaction, householdId, accounts) {
  const peopleRef = getHouseholdCollection(householdId, 'people');
  const holderIds = new Set(accounts.map((account) => account.holderId).filter(Boolean));
  const holders = await Promise.all(
    [...holderIds].map((holderId) => readRecord(transaction, peopleRef.doc(holderId))),
  );
  return holders.filter(Boolean);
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
