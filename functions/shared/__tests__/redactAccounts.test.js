import * as fc from 'fast-check';
import { redactAccounts } from '../redactAccounts';
import { VISIBILITY_LEVELS } from '../visibility';

const PEOPLE = [{ id: 'person' }];
const EMPTY_SUMMARY = {
  fullAccountIds: [],
  totalOnlyAccounts: [],
  otherAssetsBalance: null,
  hasHiddenAssets: false,
};

function buildAccount(id, visibility, balance = 100) {
  return { id, visibility, balance, type: 'k401', holderId: 'person', name: 'Name', returnPct: 5 };
}

it('returns an empty summary for no accounts', () => {
  expect(redactAccounts([], PEOPLE)).toEqual(EMPTY_SUMMARY);
});

it('reveals no amount when every account is private', () => {
  expect(redactAccounts([buildAccount('a', 'private')], PEOPLE)).toEqual({
    ...EMPTY_SUMMARY,
    hasHiddenAssets: true,
  });
});

it('lists a full account by id, with no sum when none is private', () => {
  expect(redactAccounts([buildAccount('a', 'full')], PEOPLE)).toEqual({
    ...EMPTY_SUMMARY,
    fullAccountIds: ['a'],
  });
});

it('keeps only the id, type, balance and holder of a total-only account', () => {
  expect(redactAccounts([buildAccount('a', 'total', 250)], PEOPLE).totalOnlyAccounts).toEqual([
    { id: 'a', type: 'k401', balance: 250, holderId: 'person' },
  ]);
});

it.each(['total', 'full'])('sums the private accounts, in cents, once one is %s', (visibility) => {
  const accounts = [
    buildAccount('a', visibility),
    buildAccount('b', 'private', 0.1),
    buildAccount('c', 'private', 0.2),
  ];

  expect(redactAccounts(accounts, PEOPLE)).toMatchObject({
    otherAssetsBalance: 0.3,
    hasHiddenAssets: false,
  });
});

it('does not sum a private account whose holder has left', () => {
  const accounts = [
    buildAccount('a', 'full'),
    buildAccount('b', 'private', 40),
    { ...buildAccount('c', 'private', 900), holderId: 'former' },
  ];

  expect(redactAccounts(accounts, PEOPLE).otherAssetsBalance).toBe(40);
});

it('does not depend on the order of the accounts', () => {
  const accountArbitrary = fc.record({
    id: fc.uuid(),
    visibility: fc.constantFrom(...VISIBILITY_LEVELS),
    balance: fc.double({ min: 0, max: 1e8, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.uniqueArray(accountArbitrary, { selector: ({ id }) => id }), (accounts) => {
      expect(redactAccounts([...accounts].reverse(), PEOPLE)).toEqual(
        redactAccounts(accounts, PEOPLE),
      );
    }),
    { seed: 1 },
  );
});
