import { isDeepStrictEqual } from 'node:util';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { firestore } from './lib/admin.js';
import { getHouseholdCollection, householdsRef, readRecord, readRecords } from './lib/documents.js';
import { buildSummary } from './plan/accounts.js';

// Reads the current accounts instead of the event's data, so event order does not matter.
async function rebuildSummary(transaction, householdId, uid) {
  const household = await readRecord(transaction, householdsRef.doc(householdId));
  if (!household?.memberIds.includes(uid)) return;

  const summaryRef = getHouseholdCollection(householdId, 'shared').doc(uid);
  const storedSummary = await readRecord(transaction, summaryRef);
  const accountsQuery = getHouseholdCollection(householdId, 'accounts').where('ownerId', '==', uid);
  const summary = buildSummary(householdId, uid, await readRecords(transaction, accountsQuery));

  // Writing an unchanged summary could reveal to the partner when a private account was edited.
  if (!isDeepStrictEqual(summary, storedSummary)) transaction.set(summaryRef, summary);
}

export const updateSharedSummary = onDocumentWritten(
  { document: 'households/{householdId}/accounts/{accountId}', retry: true },
  ({ data, params }) => {
    const { ownerId } = data.after.data() ?? data.before.data();
    return firestore.runTransaction((transaction) =>
      rebuildSummary(transaction, params.householdId, ownerId),
    );
  },
);
