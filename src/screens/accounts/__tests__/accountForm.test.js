import { JOINT_HOLDER } from '../../../utils/holderField';
import { createAccountSchema, createDraftAccount, getAccountValues } from '../accountForm';
import { groupOwnAccounts } from '../accountGroups';

const PEOPLE = [{ id: 'dana' }, { id: 'luis' }];
const VALUES = {
  ...getAccountValues(null, { personId: 'dana', defaultReturnPct: 6 }),
  name: 'Savings',
  type: 'other',
  balance: 1000,
};

function parseValues(changes) {
  const values = { ...VALUES, ...changes };
  return createAccountSchema(values, { people: PEOPLE, defaultReturnPct: 6 }).safeParse(values);
}

const getMessages = (changes) => parseValues(changes).error.issues.map(({ message }) => message);

test('blank optional fields take their defaults, and the account starts private', () => {
  expect(parseValues({ type: 'taxable', returnPct: null }).data).toMatchObject({
    annualContribution: 0,
    returnPct: 6,
    costBasis: null,
    visibility: 'private',
  });
});

test('fields that the type hides are reset, even if they hold invalid text', () => {
  const { data } = parseValues({ matchPct: 'four', costBasis: 500, contributionBasis: 200 });
  expect(data).toMatchObject({ matchPct: 0, costBasis: null, contributionBasis: 0 });
});

test('a joint taxable account has a null holderId', () => {
  expect(parseValues({ type: 'taxable', holderId: JOINT_HOLDER }).data.holderId).toBeNull();
});

test.each([
  [{ type: 'k401', holderId: JOINT_HOLDER }, 'This type is always in one person’s name.'],
  [{ holderId: 'formerPartner' }, 'Choose whose name it’s in.'],
  [{ balance: 100_000_001 }, 'Must be between $0 and $100,000,000.'],
  [{ returnPct: -5.1 }, 'Must be between −5% and 15%.'],
  [{ name: 'x'.repeat(41) }, 'Use 40 characters or fewer.'],
])('%j is rejected', (changes, expectedMessage) => {
  expect(getMessages(changes)).toEqual([expectedMessage]);
});

test('the draft’s visibility is never below the stored one', () => {
  const account = { id: 'savings', visibility: 'full' };
  const draft = createDraftAccount({ ...VALUES, visibility: 'total' }, { account });
  expect(draft.visibility).toBe('full');
});

test('accounts are grouped by holder, with joint ones among the user’s own', () => {
  const [own, joint, partners, former] = ['dana', null, 'luis', 'formerPartner'].map(
    (holderId) => ({ holderId }),
  );
  expect(
    groupOwnAccounts([own, joint, partners, former], { people: PEOPLE, partner: PEOPLE[1] }),
  ).toEqual({ own: [own, joint], inPartnerName: [partners], withoutHolder: [former] });
});
