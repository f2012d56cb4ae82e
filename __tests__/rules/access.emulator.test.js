import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  buildCreateWrites,
  DOCUMENTS,
  FORMER_PARTNER,
  getCollectionPath,
  HOUSEHOLD_PATH,
  OWNER,
  PARTNER,
  STRANGER,
} from './support/documents';
import { expectAccess, setUpRulesProject, writeDocuments } from './support/environment';
import { UPDATED_AT } from './support/records';

const { getFirestore, writeAsServer } = setUpRulesProject('access');

const CALLERS = [
  ['the owner', OWNER],
  ['the partner', PARTNER],
  ['a former partner', FORMER_PARTNER],
  ['a stranger', STRANGER],
  ['a signed-out caller', null],
];
const MEMBERS = [OWNER, PARTNER];
const OWNER_WRITES = { create: [OWNER], update: [OWNER], delete: [OWNER] };

// The callers who are allowed each operation. An operation that is not listed is denied to all.
const PERMISSIONS = {
  household: { get: MEMBERS, update: [OWNER] },
  person: { get: MEMBERS, update: [OWNER] },
  privateAccount: { get: [OWNER], ...OWNER_WRITES },
  totalAccount: { get: [OWNER], ...OWNER_WRITES },
  fullAccount: { get: MEMBERS, ...OWNER_WRITES },
  summary: { get: MEMBERS },
  scenario: { get: MEMBERS, create: [OWNER], update: [OWNER] },
  cashFlow: { get: MEMBERS, ...OWNER_WRITES },
  decision: { get: MEMBERS, create: [OWNER] },
  earlierDecision: { get: [OWNER] },
  privateSnapshot: { get: [OWNER] },
  pendingInvite: { get: [OWNER] },
  acceptedInvite: { get: MEMBERS },
  earlierInvite: { get: [OWNER, FORMER_PARTNER] },
};

const OPERATIONS = {
  get: (firestore, { path }) => getDoc(doc(firestore, path)),
  create: (firestore, document) => writeDocuments(firestore, buildCreateWrites(document)),
  update: (firestore, { path }) => updateDoc(doc(firestore, path), { updatedAt: UPDATED_AT + 1 }),
  delete: (firestore, { path }) => deleteDoc(doc(firestore, path)),
};

describe.each(Object.keys(DOCUMENTS))('%s', (documentName) => {
  describe.each(Object.keys(OPERATIONS))('%s', (operation) => {
    for (const [callerName, uid] of CALLERS) {
      const isAllowed = PERMISSIONS[documentName][operation]?.includes(uid) ?? false;

      it(`is ${isAllowed ? 'allowed' : 'denied'} to ${callerName}`, () =>
        expectAccess(OPERATIONS[operation](getFirestore(uid), DOCUMENTS[documentName]), isAllowed));
    }
  });
});

const CALLER = 'the caller';
const SIGNED_IN = [...MEMBERS, FORMER_PARTNER, STRANGER];
const QUERIES = [
  ['household', [], []],
  ['household', ['memberIds', 'array-contains', CALLER], SIGNED_IN],
  ['household', ['memberIds', 'array-contains', OWNER], [OWNER]],
  ['person', [], MEMBERS],
  ['fullAccount', [], []],
  ['fullAccount', ['ownerId', '==', CALLER], MEMBERS],
  ['fullAccount', ['ownerId', '==', OWNER], [OWNER]],
  ['fullAccount', ['visibility', '==', 'full'], MEMBERS],
  ['totalAccount', ['visibility', '==', 'total'], []],
  ['privateAccount', ['visibility', '==', 'private'], []],
  ['privateAccount', ['balance', '>', 0], []],
  ['summary', [], MEMBERS],
  ['scenario', [], MEMBERS],
  ['cashFlow', [], MEMBERS],
  ['decision', [], []],
  ['decision', ['readerIds', 'array-contains', CALLER], MEMBERS],
  ['decision', ['readerIds', 'array-contains', OWNER], [OWNER]],
  ['privateSnapshot', [], []],
  ['pendingInvite', [], []],
  ['pendingInvite', ['householdId', '==', 'home'], []],
  ['pendingInvite', ['createdBy', '==', OWNER], [OWNER]],
  ['acceptedInvite', ['acceptedBy', '==', PARTNER], [PARTNER]],
  ['pendingInvite', ['acceptedBy', '==', null], []],
];

describe.each(QUERIES)(
  'list of the %s collection where %j',
  (documentName, filter, allowedUids) => {
    for (const [callerName, uid] of CALLERS) {
      const isAllowed = allowedUids.includes(uid);

      it(`is ${isAllowed ? 'allowed' : 'denied'} to ${callerName}`, () => {
        const collectionRef = collection(
          getFirestore(uid),
          getCollectionPath(DOCUMENTS[documentName]),
        );
        const filterArguments = filter.map((value) => (value === CALLER ? uid : value));
        const constraints = filter.length > 0 ? [where(...filterArguments)] : [];
        return expectAccess(getDocs(query(collectionRef, ...constraints)), isAllowed);
      });
    }
  },
);

it.each(['people', 'accounts', 'shared', 'scenarios', 'cashFlows', 'decisions', 'private'])(
  'denies a collection group query of %s',
  (name) => expectAccess(getDocs(collectionGroup(getFirestore(OWNER), name)), false),
);

describe.each(['accounts', 'scenarios', 'cashFlows', 'decisions'])('a missing id in %s', (name) => {
  it.each(CALLERS)('can be read by %s only if a member', (_callerName, uid) =>
    expectAccess(
      getDoc(doc(getFirestore(uid), HOUSEHOLD_PATH, name, 'missing')),
      MEMBERS.includes(uid),
    ),
  );
});

describe.each(['accounts', 'cashFlows'])('a missing id in %s', (name) => {
  it.each(CALLERS)('can be deleted by %s only if a member', (_callerName, uid) =>
    expectAccess(
      deleteDoc(doc(getFirestore(uid), HOUSEHOLD_PATH, name, 'missing')),
      MEMBERS.includes(uid),
    ),
  );
});

it.each(['households/missing', 'invites/missing', 'unknown/missing'])(
  'denies reading %s, as it denies an existing document',
  (path) => expectAccess(getDoc(doc(getFirestore(STRANGER), path)), false),
);

describe.each([
  ['person', 'ownerId'],
  ['fullAccount', 'ownerId'],
  ['scenario', 'createdBy'],
  ['cashFlow', 'ownerId'],
])('a %s that the plan owner does not own', (documentName, ownerKey) => {
  const { path, data } = DOCUMENTS[documentName];
  const storeWithOwner = (uid) => writeAsServer([{ path, data: { ...data, [ownerKey]: uid } }]);

  it.each([
    ['can be updated by the spouse who owns it', PARTNER, PARTNER, true],
    ['cannot be updated by the plan owner', PARTNER, OWNER, false],
    ['cannot be updated by a former partner who owns it', FORMER_PARTNER, FORMER_PARTNER, false],
  ])('%s', async (_description, ownerUid, callerUid, isAllowed) => {
    await storeWithOwner(ownerUid);

    await expectAccess(OPERATIONS.update(getFirestore(callerUid), { path }), isAllowed);
  });

  it('cannot be taken over by the plan owner', async () => {
    await storeWithOwner(PARTNER);

    const write = { path, data: { ...data, updatedAt: UPDATED_AT + 1 } };
    await expectAccess(writeDocuments(getFirestore(OWNER), [write]), false);
  });
});

describe.each([
  ['privateAccount', 'ownerId'],
  ['scenario', 'createdBy'],
  ['cashFlow', 'ownerId'],
  ['decision', 'loggedBy'],
])('a %s with the caller as %s', (documentName, ownerKey) => {
  it.each([
    [PARTNER, true],
    [FORMER_PARTNER, false],
    [STRANGER, false],
  ])('can be created by %s: %s', (uid, isAllowed) => {
    const writes = buildCreateWrites(DOCUMENTS[documentName], { [ownerKey]: uid });
    return expectAccess(writeDocuments(getFirestore(uid), writes), isAllowed);
  });
});
