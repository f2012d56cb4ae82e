import { weakMapMemoize } from '@reduxjs/toolkit';
import { collection, doc, limit, onSnapshot, query, where } from 'firebase/firestore';

// Without metadata changes, a listener is not told when the server confirms a cached result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createHouseholdQuery(firestore, uid, maxCount) {
  const memberFilter = where('memberIds', 'array-contains', uid);
  return query(collection(firestore, 'households'), memberFilter, limit(maxCount));
}

export function readHousehold(snapshot) {
  return snapshot.docs[0]?.data() ?? null;
}

/** Reports the user's household, or null, through `onData`. A cached snapshot calls `onStale`. */
export function subscribeToHousehold(firestore, uid, { onData, onStale, onError }) {
  return onSnapshot(
    createHouseholdQuery(firestore, uid, 1),
    LISTEN_OPTIONS,
    (snapshot) => (snapshot.metadata.fromCache ? onStale() : onData(readHousehold(snapshot))),
    onError,
  );
}

// Rules are not filters, so each query repeats the condition of its read rule.
function createRecordSources(firestore, { householdId, uid, partnerId }) {
  const getCollection = (name) => collection(firestore, 'households', householdId, name);
  const invites = collection(firestore, 'invites');
  return {
    people: getCollection('people'),
    scenarios: getCollection('scenarios'),
    cashFlows: getCollection('cashFlows'),
    decisions: query(getCollection('decisions'), where('readerIds', 'array-contains', uid)),
    ownAccounts: query(getCollection('accounts'), where('ownerId', '==', uid)),
    createdInvites: query(invites, where('createdBy', '==', uid)),
    acceptedInvites: query(invites, where('acceptedBy', '==', uid)),
    ...(partnerId && {
      partnerAccounts: query(
        getCollection('accounts'),
        where('ownerId', '==', partnerId),
        where('visibility', '==', 'full'),
      ),
      partnerSummary: doc(getCollection('shared'), partnerId),
    }),
  };
}

// Decoding is memoized by snapshot, so that a change in one collection decodes no other.
const decodeEntries = weakMapMemoize((querySnapshot) =>
  querySnapshot ? querySnapshot.docs.map((document) => [document.id, document.data()]) : [],
);

function indexById(...querySnapshots) {
  return Object.fromEntries(querySnapshots.flatMap((snapshot) => decodeEntries(snapshot)));
}

function readRecords(snapshots) {
  return {
    people: indexById(snapshots.people),
    scenarios: indexById(snapshots.scenarios),
    cashFlows: indexById(snapshots.cashFlows),
    decisions: indexById(snapshots.decisions),
    accounts: indexById(snapshots.ownAccounts, snapshots.partnerAccounts),
    invites: indexById(snapshots.createdInvites, snapshots.acceptedInvites),
    partnerSummary: snapshots.partnerSummary?.data() ?? null,
  };
}

/**
 * Reports every record that `membership.uid` may read, each collection keyed by id. `onData` runs
 * only while all listeners have a server snapshot; otherwise `onStale` does.
 */
export function subscribeToRecords(firestore, membership, { onData, onStale, onError }) {
  const sources = Object.entries(createRecordSources(firestore, membership));
  const snapshots = {};
  const isCurrent = ([name]) => snapshots[name]?.metadata.fromCache === false;

  const unsubscribes = sources.map(([name, source]) =>
    onSnapshot(
      source,
      LISTEN_OPTIONS,
      (snapshot) => {
        snapshots[name] = snapshot;
        if (sources.every(isCurrent)) onData(readRecords(snapshots));
        else onStale();
      },
      onError,
    ),
  );
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
