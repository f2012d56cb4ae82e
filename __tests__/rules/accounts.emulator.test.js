import { doc, getDoc, runTransaction, updateDoc } from 'firebase/firestore';
import { ACCOUNT_TYPES, JOINT_ACCOUNT_TYPES } from '../../functions/shared/limits';
import { isVisibilityLowered, VISIBILITY_LEVELS } from '../../functions/shared/visibility';
import { buildCreateWrites, DOCUMENTS, OWNER, PARTNER } from './support/documents';
import { expectAccess, setUpRulesProject, writeDocuments } from './support/environment';
import { UPDATED_AT } from './support/records';

const { getFirestore } = setUpRulesProject('accounts');

function getAccountRef(uid, visibility) {
  return doc(getFirestore(uid), DOCUMENTS[`${visibility}Account`].path);
}

describe.each(VISIBILITY_LEVELS)('visibility from %s', (from) => {
  for (const to of VISIBILITY_LEVELS) {
    const isAllowed = !isVisibilityLowered(from, to);
    const outcome = isAllowed ? 'allowed' : 'denied';

    it(`to ${to}, alone, is ${outcome}`, () =>
      expectAccess(updateDoc(getAccountRef(OWNER, from), { visibility: to }), isAllowed));

    it(`to ${to}, within a newer edit, is ${outcome}`, () => {
      const changes = { visibility: to, balance: 5, updatedAt: UPDATED_AT + 1 };
      return expectAccess(updateDoc(getAccountRef(OWNER, from), changes), isAllowed);
    });

    it(`to ${to} is denied to the partner`, () =>
      expectAccess(updateDoc(getAccountRef(PARTNER, from), { visibility: to }), false));
  }
});

it('denies an edit that is not newer, even together with a raise', () =>
  expectAccess(
    updateDoc(getAccountRef(OWNER, 'private'), { visibility: 'full', balance: 5 }),
    false,
  ));

it('keeps both a raise and an edit that was queued before it', async () => {
  const accountRef = getAccountRef(OWNER, 'private');

  await updateDoc(accountRef, { visibility: 'total' });
  await updateDoc(accountRef, { balance: 5, updatedAt: UPDATED_AT + 1 });

  expect((await getDoc(accountRef)).data()).toMatchObject({ visibility: 'total', balance: 5 });
});

it('lets a transaction read a missing account and create it', async () => {
  const firestore = getFirestore(OWNER);
  const [{ path, data }] = buildCreateWrites(DOCUMENTS.privateAccount);

  await runTransaction(firestore, async (transaction) => {
    await transaction.get(doc(firestore, path));
    transaction.set(doc(firestore, path), data);
  });

  expect((await getDoc(doc(firestore, path))).data()).toEqual(data);
});

it.each(ACCOUNT_TYPES)('accepts type %s without a holder only if it can be joint', (type) => {
  const writes = buildCreateWrites(DOCUMENTS.privateAccount, { type, holderId: null });
  return expectAccess(
    writeDocuments(getFirestore(OWNER), writes),
    JOINT_ACCOUNT_TYPES.includes(type),
  );
});
