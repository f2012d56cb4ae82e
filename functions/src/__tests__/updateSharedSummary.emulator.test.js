import { deleteDoc, updateDoc } from 'firebase/firestore';
import { buildAccount } from '../../../__tests__/rules/support/records';
import { adminFirestore, readStored, waitForSummary } from './support/server';
import { addAccount, createCouple, getRecordRef } from './support/users';

// Events are not ordered, but one that started earlier has normally finished once a later one has.
// The absence of a write is therefore asserted after the trigger has handled another account.
async function waitForEarlierEvents(member) {
  const account = await addAccount(member, { visibility: 'full' });
  await waitForSummary(member, { fullAccountIds: [account.id] });
}

describe('updateSharedSummary', () => {
  it('stores no amount while every account is private', async () => {
    const { owner } = await createCouple();

    await addAccount(owner, { balance: 777 });

    expect(await waitForSummary(owner, { hasHiddenAssets: true })).toEqual({
      id: owner.uid,
      householdId: owner.householdId,
      fullAccountIds: [],
      totalOnlyAccounts: [],
      otherAssetsBalance: null,
      hasHiddenAssets: true,
    });
  });

  it('follows an account through each visibility level', async () => {
    const { spouse } = await createCouple();
    await addAccount(spouse, { balance: 300 });
    const { id } = await addAccount(spouse, { balance: 500 });
    const accountRef = getRecordRef(spouse, 'accounts', id);

    await updateDoc(accountRef, { visibility: 'total' });
    const summary = await waitForSummary(spouse, { otherAssetsBalance: 300 });
    expect(summary.totalOnlyAccounts).toEqual([
      { id, type: 'k401', balance: 500, holderId: spouse.personId },
    ]);

    await updateDoc(accountRef, { visibility: 'full' });
    await waitForSummary(spouse, { fullAccountIds: [id], totalOnlyAccounts: [] });
  });

  it('withdraws the sum when the last open account is deleted and recreated as private', async () => {
    const { owner } = await createCouple();
    await addAccount(owner, { balance: 300 });
    const { id } = await addAccount(owner, { visibility: 'full' });
    await waitForSummary(owner, { fullAccountIds: [id], otherAssetsBalance: 300 });

    await deleteDoc(getRecordRef(owner, 'accounts', id));
    await addAccount(owner, { id, visibility: 'private' });

    await waitForSummary(owner, { fullAccountIds: [], otherAssetsBalance: null });
  });

  it('sums every account after concurrent writes', async () => {
    const { owner } = await createCouple();

    await Promise.all([
      addAccount(owner, { visibility: 'total' }),
      ...[1, 20, 300].map((balance) => addAccount(owner, { balance })),
    ]);

    await waitForSummary(owner, { otherAssetsBalance: 321 });
  });

  it('leaves updateTime unchanged when a hidden account is edited', async () => {
    const { owner, spouse } = await createCouple();
    const { id, updatedAt } = await addAccount(owner);
    await waitForSummary(owner, { hasHiddenAssets: true });
    const summaryRef = adminFirestore.doc(`households/${owner.householdId}/shared/${owner.uid}`);
    const { updateTime } = await summaryRef.get();

    await updateDoc(getRecordRef(owner, 'accounts', id), { balance: 9, updatedAt: updatedAt + 1 });
    await waitForEarlierEvents(spouse);

    expect((await summaryRef.get()).updateTime).toEqual(updateTime);
  });

  it('writes nothing for a non-member', async () => {
    const { owner } = await createCouple();
    const householdPath = `households/${owner.householdId}`;

    const account = buildAccount({ id: 'stray', ownerId: 'non-member', visibility: 'total' });
    await adminFirestore.doc(`${householdPath}/accounts/stray`).set(account);
    await waitForEarlierEvents(owner);

    expect(await readStored(`${householdPath}/shared/non-member`)).toBeUndefined();
  });
});
