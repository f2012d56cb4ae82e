import { callAsUser, seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { enterAccount, openAccounts } from '../support/accounts';
import {
  getRow,
  getDialog,
  confirmDialog,
  pressRadio,
  selectOption,
  fillFields,
} from '../support/controls';
import { expect, getField, getVisibleText, pressButton, test } from '../support/phone';

const PRIVATE_SAVINGS = { name: 'Quiet savings', type: 'other', balance: 41250 };
const PRIVATE_ROTH = { name: 'Side Roth', type: 'rothIra', balance: 77700 };

const seedOwnerAccounts = (accounts) =>
  seedCouple({ ...DANA, accounts }, { ...LUIS, accounts: [] });

test('acceptance check 3: a total-only account cannot be made private', async ({ openPhone }) => {
  const { owner } = await seedOwnerAccounts([{ ...PRIVATE_ROTH, visibility: 'total' }]);
  const page = await openAccounts(openPhone, owner);
  await pressButton(page, 'Side Roth');
  await pressRadio(page, 'Full detail');
  await pressRadio(page, 'Total only');
  await pressRadio(page, 'Private');

  await expect(getVisibleText(page, 'Visibility can only be increased')).toBeInViewport();
  await expect(page.getByRole('radio', { name: 'Total only' })).toBeChecked();
  await pressButton(page, 'Save account');
  await expect(getRow(page, 'Side Roth')).toContainText('Total only');
});

test('acceptance check 4: the spouse sees a full account and not a private one', async ({
  openPhone,
}) => {
  const { owner, spouse } = await seedOwnerAccounts([
    PRIVATE_SAVINGS,
    PRIVATE_ROTH,
    DANA.accounts[0],
  ]);
  const ownerPage = await openAccounts(openPhone, owner);
  const spousePage = await openAccounts(openPhone, spouse);

  await expect(getRow(ownerPage, 'Quiet savings')).toContainText('$41,250');
  await expect(getRow(spousePage, 'Other assets')).toContainText('$118,950');
  await expect(spousePage.getByText(/Quiet savings|41,250|Side Roth|77,700/)).toHaveCount(0);
  await pressButton(spousePage, 'Work 401(k)');
  await expect(getVisibleText(spousePage, '$24,500', { exact: true })).toBeVisible();
  await expect(spousePage.getByRole('textbox')).toHaveCount(0);
});

test('each visibility level, and a delete, arrives on the partner’s phone', async ({
  openPhone,
}) => {
  const { owner, spouse } = await seedOwnerAccounts([PRIVATE_SAVINGS, PRIVATE_ROTH]);
  const page = await openAccounts(openPhone, owner);
  const spousePage = await openAccounts(openPhone, spouse);
  await expect(getVisibleText(spousePage, 'Some partner assets are not shared')).toBeVisible();

  await pressButton(page, 'Side Roth');
  await pressRadio(page, 'Total only');
  await pressButton(page, 'Save and share the total');
  await expect(getDialog(page)).toContainText('$41,250');
  await expect(getDialog(page)).toContainText('The sum equals the balance of “Quiet savings”');
  await confirmDialog(page, 'Share');
  await expect(getVisibleText(spousePage, '$77,700', { exact: true })).toBeVisible();
  await expect(getRow(spousePage, 'Other assets')).toContainText('$41,250');
  await expect(spousePage.getByText('Side Roth')).toHaveCount(0);

  await pressButton(page, 'Side Roth');
  await pressRadio(page, 'Full detail');
  await pressButton(page, 'Save and share full detail');
  await confirmDialog(page, 'Share');
  await pressButton(spousePage, 'Side Roth');

  await pressButton(page, 'Side Roth');
  await pressButton(page, 'Delete account');
  await expect(getDialog(page)).toContainText('Luis will no longer see an “Other assets” sum');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(spousePage, 'This account is gone')).toBeVisible();
});

test('a new account is shared at its first save, and a private one shows the new sum first', async ({
  openPhone,
}) => {
  const { owner, spouse } = await seedOwnerAccounts([]);
  const page = await openAccounts(openPhone, owner);
  const spousePage = await openAccounts(openPhone, spouse);

  await enterAccount(page, 'Taxable brokerage', { Name: 'Family funds', Balance: '90k' });
  await selectOption(page, 'In whose name', 'Joint');
  await pressRadio(page, 'Full detail');
  await pressButton(page, 'Save and share full detail');
  await confirmDialog(page, 'Share');
  await expect(getRow(spousePage, 'Family funds')).toContainText('Joint');

  await enterAccount(page, 'HSA', { Name: 'Health', Balance: '8,300' });
  await pressButton(page, 'Save account');
  await expect(getDialog(page)).toContainText('The sum equals the balance of “Health”');
  await expect(getRow(spousePage, 'Other assets')).toHaveCount(0);
  await confirmDialog(page, 'Save');
  await expect(getRow(spousePage, 'Other assets')).toContainText('$8,300');
});

test('an account is added, edited and deleted with input as people type it', async ({
  openPhone,
}) => {
  const page = await openAccounts(openPhone, await seedPlan({ ...PRIYA, accounts: [] }));
  await enterAccount(page, /^401/, {
    Name: '  Old job  ',
    Balance: '1.250,50',
    'Added each year': ' 12 500 ',
    'Expected return': '6.',
    'Employer match': '4%',
  });
  await pressButton(page, 'Save account');
  await expect(getVisibleText(page, 'That comma could be read two ways')).toBeVisible();
  await expect(getField(page, 'Balance')).toHaveValue('1.250,50');
  await fillFields(page, { Balance: '$1.2M' });
  await pressButton(page, 'Save account');
  await expect(getRow(page, 'Old job')).toContainText('$1,200,000');

  await pressButton(page, 'Old job');
  await expect(getField(page, 'Added each year')).toHaveValue('$12,500');
  await expect(getField(page, 'Expected return')).toHaveValue('6%');
  await expect(getField(page, 'Employer match')).toHaveValue('4%');
  await fillFields(page, { Balance: '150k' });
  await pressButton(page, 'Save account');
  await expect(getRow(page, 'Old job')).toContainText('$150,000');

  await pressButton(page, 'Old job');
  await pressButton(page, 'Delete account');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'Add your first account')).toBeVisible();
});

test('an open editor follows edits from another device, and asks before discarding its own', async ({
  openPhone,
}) => {
  const user = await seedPlan(PRIYA);
  const page = await openAccounts(openPhone, user);
  const otherPage = await openAccounts(openPhone, user);
  await pressButton(page, 'Brokerage');
  await fillFields(page, { Name: 'Index funds' });
  await pressRadio(page, 'Total only');

  await pressButton(otherPage, 'Brokerage');
  await fillFields(otherPage, { Balance: '99,000' });
  await pressRadio(otherPage, 'Full detail');
  await pressButton(otherPage, 'Save and share full detail');
  await confirmDialog(otherPage, 'Share');

  await expect(getField(page, 'Balance')).toHaveValue('$99,000');
  await expect(page.getByRole('radio', { name: 'Full detail' })).toBeChecked();
  await pressButton(page, 'Close');
  await confirmDialog(page, 'Keep editing');
  await pressButton(page, 'Save account');
  await expect(getRow(otherPage, 'Index funds')).toContainText(/Full detail.*\$99,000/);

  await pressButton(page, 'Index funds');
  await fillFields(page, { Balance: '1' });
  await pressButton(page, 'Close');
  await confirmDialog(page, 'Discard');
  await expect(getRow(page, 'Index funds')).toContainText('$99,000');
});

test('an account in a former partner’s name is left out until it is reassigned', async ({
  openPhone,
}) => {
  const { owner, inviteId } = await seedOwnerAccounts([{ ...PRIVATE_ROTH, holder: 'partner' }]);
  const page = await openAccounts(openPhone, owner);
  await expect(getVisibleText(page, 'In Luis’s name')).toBeVisible();

  await callAsUser(owner, 'revokeInvite', { inviteId });
  await expect(getVisibleText(page, 'Left out of your plan')).toBeVisible();
  await pressButton(page, 'Side Roth');
  await selectOption(page, 'In whose name', 'You');
  await pressButton(page, 'Save account');
  await expect(page.getByRole('heading', { name: 'Your accounts' })).toBeVisible();
  await expect(getVisibleText(page, 'Left out of your plan')).toBeHidden();
});
