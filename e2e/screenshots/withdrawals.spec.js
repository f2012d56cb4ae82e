import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, moveToState, PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { pressRadio } from '../support/controls';
import { expect, getVisibleText, pressButton, test } from '../support/phone';
import { EARLY_RETIREES, openAnnualTable, openIncomeTab } from '../support/withdrawals';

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

  await getVisibleText(page, 'Three ways to draw').hover();
  await page.mouse.wheel(0, 1900);
  await captureScreen(page, 'withdrawals-scrolled');

  await openAnnualTable(page);
  await page.getByRole('button', { name: /^2030,/ }).hover();
  await page.mouse.wheel(0, 340);
  await captureScreen(page, 'withdrawals-table');
  await pressButton(page, 'Swipe for taxes and balance');
  await captureScreen(page, 'withdrawals-table-taxes');
  await pressButton(page, /^Withdrawal strategy/);
  await captureScreen(page, 'withdrawals-strategy-menu');
});

test('the subsidy option and the explanations of cells', async ({ openPhone }) => {
  const page = await openIncomeTab(openPhone, await seedPlan(EARLY_RETIREES));
  await pressRadio(page, 'Roth ladder');
  await page.getByRole('switch', { name: 'Keep the subsidy' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'withdrawals-subsidy', { fullHeight: 1800 });
  await captureSheet(page, /^At stake with Roth ladder/, 'subsidy');

  await page.getByRole('switch', { name: 'Keep the subsidy' }).click();
  await openAnnualTable(page);
  await captureSheet(page, /^State tax in 2029/, 'state-tax');
  await captureSheet(page, /^Health cost in 2029/, 'health');
  await captureSheet(page, /^Taxable account in 2029/, 'withdrawal');
  await captureSheet(page, /^Moved to Roth in 2029/, 'conversion');
  await captureSheet(page, /^Federal tax in 2034/, 'federal-tax');
  await captureSheet(page, /^Ending balance in 2034/, 'balance');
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
  await captureSheet(page, /^Lasts to/, 'depletion');
  await captureSheet(page, /^Lifetime tax/, 'lifetime-tax');
  await openAnnualTable(page);
  await pressButton(page, 'Swipe for taxes and balance');
  await captureScreen(page, 'withdrawals-not-estimated');
});

test('the longest name and the largest amounts, offline', async ({ openPhone }) => {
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
  await page.context().setOffline(true);
  await pressRadio(page, 'Bracket fill');
  await expect(getVisibleText(page, 'Waiting', { exact: true })).toBeVisible();
  await captureScreen(page, 'withdrawals-offline');
  await openAnnualTable(page);
  await pressButton(page, 'Swipe for taxes and balance');
  await captureScreen(page, 'withdrawals-table-limits');
});

test('withdrawals without an account', async ({ openPhone }) => {
  const page = await openIncomeTab(openPhone, await seedPlan({ ...PRIYA, accounts: [] }));
  await expect(getVisibleText(page, 'Nothing to draw from yet')).toBeVisible();
  await captureScreen(page, 'withdrawals-empty');
});
