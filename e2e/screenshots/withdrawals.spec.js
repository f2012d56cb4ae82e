import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/phone';
import { EARLY_RETIREES, moveToState } from '../support/withdrawalSamples';

async function openIncomeTab(openPhone, user) {
  const page = await openPhone({ user });
  await openTab(page, 'Income');
  return page;
}

async function captureSheet(page, buttonName, name) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, `explanation-${name}`, { fullHeight: 1500 });
  await pressButton(page, 'Done');
}

test('withdrawals of a couple', async ({ openPhone }) => {
  const { owner } = await seedCouple(DANA, LUIS);
  const page = await openIncomeTab(openPhone, owner);
  await expect(getVisibleText(page, 'Three ways to draw')).toBeVisible();
  await captureScreen(page, 'withdrawals-home', { fullHeight: 2200 });
  await captureSheet(page, /^Left at 95/, 'ending-balance');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1700);
  await captureScreen(page, 'withdrawals-scrolled');

  await pressButton(page, 'See the annual table');
  await expect(getVisibleText(page, 'Tap a figure to see why')).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 340);
  await captureScreen(page, 'withdrawals-table');
  await pressButton(page, 'Swipe for taxes and balance');
  await captureScreen(page, 'withdrawals-table-taxes');
  await pressButton(page, /^Withdrawal strategy/);
  await captureScreen(page, 'withdrawals-strategy-menu');
});

test('the subsidy option and the explanations of cells', async ({ openPhone }) => {
  const page = await openIncomeTab(openPhone, await seedPlan(EARLY_RETIREES));
  await page.getByRole('radio', { name: 'Roth ladder' }).click();
  await page.getByRole('switch', { name: 'Keep the subsidy' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'withdrawals-subsidy', { fullHeight: 1800 });
  await captureSheet(page, /^At stake with Roth ladder/, 'subsidy');

  await page.getByRole('switch', { name: 'Keep the subsidy' }).click();
  await pressButton(page, 'See the annual table');
  await captureSheet(page, /^State tax in 2029/, 'state-tax');
  await captureSheet(page, /^Health cost in 2029/, 'health');
  await captureSheet(page, /^Taxable account in 2029/, 'withdrawal');
  await captureSheet(page, /^Moved to Roth in 2029/, 'conversion');
  await captureSheet(page, 'Explain Federal tax', 'column');
});

test('a plan that runs short, in a state without an estimate', async ({ openPhone }) => {
  const sample = {
    ...moveToState(PRIYA, 'OR'),
    scenario: { name: 'Spend more', annualSpending: 140000 },
  };
  const page = await openIncomeTab(openPhone, await seedPlan(sample));
  await expect(getVisibleText(page, 'Three ways to draw')).toBeVisible();
  await captureScreen(page, 'withdrawals-short', { fullHeight: 2200 });
  await pressButton(page, 'See the annual table');
  await pressButton(page, 'Swipe for taxes and balance');
  await captureScreen(page, 'withdrawals-not-estimated');
});

test('the longest name and the largest amounts', async ({ openPhone }) => {
  const sample = {
    ...EARLY_RETIREES,
    partner: {
      ...EARLY_RETIREES.partner,
      displayLabel: 'Maximiliana Wolfeschlegelsteinhausen-Roe',
    },
    accounts: EARLY_RETIREES.accounts.map((account) => ({ ...account, balance: 100000000 })),
  };
  const page = await openIncomeTab(openPhone, await seedPlan(sample));
  await expect(getVisibleText(page, 'Three ways to draw')).toBeVisible();
  await captureScreen(page, 'withdrawals-limits');
  await pressButton(page, 'See the annual table');
  await pressButton(page, 'Swipe for taxes and balance');
  await captureScreen(page, 'withdrawals-table-limits');
});

test('withdrawals without an account', async ({ openPhone }) => {
  const page = await openIncomeTab(openPhone, await seedPlan({ ...PRIYA, accounts: [] }));
  await expect(getVisibleText(page, 'Nothing to draw from yet')).toBeVisible();
  await captureScreen(page, 'withdrawals-empty');
});
