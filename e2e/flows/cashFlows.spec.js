import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { openAccounts } from '../support/accounts';
import { getRow, confirmDialog, fillFields } from '../support/controls';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/phone';

async function openCashFlows(openPhone, user) {
  const page = await openAccounts(openPhone, user);
  await pressButton(page, 'Income and expenses');
  return page;
}

async function expectSignal(page, signalText) {
  await openTab(page, 'Plan');
  await expect(getVisibleText(page, signalText).first()).toBeVisible();
  await openTab(page, 'Accounts');
}

test('a purchase beyond the accounts turns the signal red until it is deleted', async ({
  openPhone,
}) => {
  const accounts = [{ name: 'Savings', type: 'other', balance: 3_000_000 }];
  const page = await openCashFlows(
    openPhone,
    await seedPlan({ ...PRIYA, accounts, cashFlows: [] }),
  );

  await pressButton(page, 'Big purchase');
  await fillFields(page, { Amount: '9m', Year: '2030' });
  await pressButton(page, /^Save$/);
  await expect(getRow(page, 'Once, in 2030')).toContainText('$9,000,000');
  await expectSignal(page, 'Runs short');

  await pressButton(page, 'Once, in 2030');
  await pressButton(page, 'Delete this entry');
  await confirmDialog(page, 'Delete');
  await expectSignal(page, 'On track');
});

test('a mortgage reaches the partner’s phone read-only', async ({ openPhone }) => {
  const { owner, spouse } = await seedCouple(DANA, LUIS);
  const page = await openCashFlows(openPhone, owner);
  const spousePage = await openCashFlows(openPhone, spouse);

  await pressButton(page, 'Mortgage');
  await expect(getVisibleText(page, 'Luis can see this')).toBeVisible();
  await fillFields(page, { 'Amount a year': '$24,000', 'Last year': '2026' });
  await pressButton(page, /^Save$/);
  await expect(getVisibleText(page, 'The last year can’t be before the first')).toBeVisible();
  await fillFields(page, { 'Last year': '2032' });
  await expect(getVisibleText(page, 'The year you turn 59 and Luis turns 57.')).toBeVisible();
  await pressButton(page, /^Save$/);

  await expect(getRow(spousePage, '2027 to 2032')).toContainText('Added by Dana');
  // Six fixed payments deflated at 2.5% a year: 24,000 × 5.6458.
  await expect(getVisibleText(spousePage, '$135K')).toBeVisible();
  await pressButton(spousePage, '2027 to 2032');
  await expect(getVisibleText(spousePage, 'Only Dana can edit this')).toBeVisible();
});
