import { previewDelete, previewSave } from '../sharingChange';

const createAccount = (id, visibility, balance) => ({
  id,
  name: `Account ${id}`,
  type: 'other',
  holderId: null,
  visibility,
  balance,
});

const PEOPLE = [{ id: 'person' }];
const OPEN = createAccount('open', 'total', 5000);
const FIRST = createAccount('first', 'private', 100);
const SECOND = createAccount('second', 'private', 20);

describe('previewSave', () => {
  test('the first raise starts the sum of the remaining private accounts', () => {
    const accounts = [FIRST, SECOND, { ...OPEN, visibility: 'private' }];
    expect(previewSave(accounts, OPEN, PEOPLE).otherAssets).toEqual({
      type: 'starts',
      balance: 120,
      previousBalance: null,
      revealedAccount: null,
    });
  });

  test('a new private account changes the sum', () => {
    expect(previewSave([OPEN, FIRST], SECOND, PEOPLE).otherAssets).toMatchObject({
      type: 'changes',
      balance: 120,
      previousBalance: 100,
    });
  });

  test('a raise that leaves one private account reveals its balance', () => {
    const { otherAssets } = previewSave(
      [OPEN, FIRST, SECOND],
      { ...SECOND, visibility: 'full' },
      PEOPLE,
    );
    expect(otherAssets).toMatchObject({ type: 'changes', balance: 100, revealedAccount: FIRST });
  });

  test('an empty private account does not conceal the other one’s balance', () => {
    const { otherAssets } = previewSave([OPEN, FIRST], { ...SECOND, balance: 0 }, PEOPLE);
    expect(otherAssets.revealedAccount).toBe(FIRST);
  });

  test('raising the last private account ends the sum', () => {
    const { otherAssets } = previewSave([OPEN, FIRST], { ...FIRST, visibility: 'total' }, PEOPLE);
    expect(otherAssets).toMatchObject({ type: 'ends', balance: null, revealedAccount: null });
  });

  test('editing a private balance does not change the set of summed accounts', () => {
    const { otherAssets } = previewSave([OPEN, FIRST, SECOND], { ...FIRST, balance: 300 }, PEOPLE);
    expect(otherAssets).toMatchObject({ type: null, balance: 320 });
  });

  test('reassigning an account whose holder has left adds it to the sum', () => {
    const accounts = [OPEN, FIRST, { ...SECOND, holderId: 'former' }];
    const { otherAssets } = previewSave(accounts, { ...SECOND, holderId: 'person' }, PEOPLE);
    expect(otherAssets).toMatchObject({ type: 'changes', previousBalance: 100, balance: 120 });
  });

  test('while every account is private, no amount is shown', () => {
    const { otherAssets, sharedAccounts } = previewSave([FIRST], SECOND, PEOPLE);
    expect(otherAssets.type).toBeNull();
    expect(sharedAccounts).toEqual({
      fullAccounts: [],
      totalOnlyAccounts: [],
      otherAssetsBalance: null,
      hasHiddenAssets: true,
    });
  });

  test('a total-only preview has no name', () => {
    expect(previewSave([OPEN], OPEN, PEOPLE).sharedAccounts.totalOnlyAccounts).toEqual([
      { id: 'open', type: 'other', balance: 5000, holderId: null },
    ]);
  });
});

describe('previewDelete', () => {
  test('deleting one of two private accounts reveals the other one’s balance', () => {
    expect(previewDelete([OPEN, FIRST, SECOND], FIRST.id, PEOPLE)).toMatchObject({
      type: 'changes',
      revealedAccount: SECOND,
    });
  });

  test('deleting the only open account ends the sum', () => {
    expect(previewDelete([OPEN, FIRST], OPEN.id, PEOPLE).type).toBe('ends');
  });
});
