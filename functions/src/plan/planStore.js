// A plan is a household with all of its documents in memory:
// { household, people, accounts, scenarios, cashFlows, decisions, shared }.
// Each decision holds its `private/{loggedBy}` document as `privateRecord`.
import { isDeepStrictEqual } from 'node:util';
import { firestore } from '../lib/admin.js';
import { getHouseholdCollection, householdsRef, readRecords } from '../lib/documents.js';

const COLLECTION_NAMES = ['people', 'accounts', 'scenarios', 'cashFlows', 'decisions', 'shared'];

function getPrivateRef(householdId, decision) {
  return getHouseholdCollection(householdId, 'decisions')
    .doc(decision.id)
    .collection('private')
    .doc(decision.loggedBy);
}

async function attachPrivateRecords(transaction, householdId, decisions) {
  if (decisions.length === 0) return [];
  const privateRefs = decisions.map((decision) => getPrivateRef(householdId, decision));
  const documents = await transaction.getAll(...privateRefs);
  return decisions.map((decision, index) => ({
    ...decision,
    privateRecord: documents[index].data(),
  }));
}

export async function readPlan(transaction, household) {
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async (name) => [
      name,
      await readRecords(transaction, getHouseholdCollection(household.id, name)),
    ]),
  );
  const records = Object.fromEntries(entries);
  const decisions = await attachPrivateRecords(transaction, household.id, records.decisions);
  return { household, ...records, decisions };
}

function mapDocumentsByPath(plans) {
  const documents = new Map();
  for (const plan of plans) {
    const householdId = plan.household.id;
    const addRecord = (ref, record) => documents.set(ref.path, { ...record, householdId });

    documents.set(householdsRef.doc(householdId).path, plan.household);
    for (const name of COLLECTION_NAMES) {
      for (const { privateRecord, ...record } of plan[name]) {
        addRecord(getHouseholdCollection(householdId, name).doc(record.id), record);
        if (privateRecord) addRecord(getPrivateRef(householdId, record), privateRecord);
      }
    }
  }
  return documents;
}

/**
 * Replaces `previousPlans`, as read in this transaction, with `nextPlans`. Sets each record's
 * `householdId` and writes only the documents that differ.
 */
export function replacePlans(transaction, previousPlans, nextPlans) {
  const previousDocuments = mapDocumentsByPath(previousPlans);
  const nextDocuments = mapDocumentsByPath(nextPlans);

  for (const path of previousDocuments.keys()) {
    if (!nextDocuments.has(path)) transaction.delete(firestore.doc(path));
  }
  for (const [path, data] of nextDocuments) {
    if (!isDeepStrictEqual(data, previousDocuments.get(path))) {
      transaction.set(firestore.doc(path), data);
    }
  }
}
