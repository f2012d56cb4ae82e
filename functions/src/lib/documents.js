import { firestore } from './admin.js';

export const householdsRef = firestore.collection('households');
export const invitesRef = firestore.collection('invites');

export function getHouseholdCollection(householdId, collectionName) {
  return householdsRef.doc(householdId).collection(collectionName);
}

/** Returns the document's data, or undefined if it does not exist. */
export async function readRecord(transaction, documentRef) {
  return (await transaction.get(documentRef)).data();
}

export async function readRecords(transaction, query) {
  return (await transaction.get(query)).docs.map((document) => document.data());
}
