import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { dragSlider, holdSlider } from '../support/ageSlider';
import { captureScreen } from '../support/captureScreen';
import { pressRadio } from '../support/controls';
import { getCurve } from '../support/dashboard';
import { expect, getVisibleText, pressButton, test } from '../support/phone';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen III';

function waitForCurve(page) {
  return expect(getCurve(page)).toBeVisible();
}

test('a couple', async ({ openPhone }) => {
  const { owner } = await seedCouple(DANA, LUIS);
  const page = await openPhone({ user: owner });
  await pressButton(page, /^Scenario:/);
  await captureScreen(page, 'dashboard-picker');
  await pressRadio(page, /Head start/);
  await captureScreen(page, 'dashboard', { fullHeight: 2000 });
  await pressButton(page, 'Some partner details are assumed');
  await captureScreen(page, 'dashboard-notices');
  await pressButton(page, 'Close');
  await dragSlider(page, { fromAge: 60, toAge: 54 });
  await captureScreen(page, 'dashboard-unsaved');
  await pressButton(page, 'Reset');
  await holdSlider(page, { fromAge: 60, toAge: 70 });
  await captureScreen(page, 'dashboard-dragging');
  await page.mouse.up();
  await pressButton(page, 'Reset');
  await getVisibleText(page, 'Explore your plan').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-scrolled');
  await pressButton(page, 'See what Luis sees');
  await captureScreen(page, 'dashboard-preview', { fullHeight: 1700 });
});

test('a preview whose signal differs', async ({ openPhone }) => {
  const accounts = [{ name: 'Inheritance', type: 'taxable', balance: 2_000_000 }];
  const scenario = { name: 'Our plan', annualSpending: 130000 };
  const { owner } = await seedCouple({ ...DANA, scenario, accounts }, LUIS);
  const page = await openPhone({ user: owner });
  await pressButton(page, 'See what Luis sees');
  await captureScreen(page, 'dashboard-preview-different');
});

test('an empty plan', async ({ openPhone }) => {
  const person = { ...DANA.person, ssPiaMonthly: 0 };
  const page = await openPhone({ user: await seedPlan({ ...DANA, person, accounts: [] }) });
  await expect(getVisibleText(page, 'Add your first account')).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
});

test('one person in a state without an estimate, offline', async ({ openPhone }) => {
  const user = await seedPlan({ ...PRIYA, household: { stateCode: 'OR' } });
  const page = await openPhone({ user });
  await waitForCurve(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'dashboard-single');
});

test('the longest names and the largest balance, with a retired partner', async ({ openPhone }) => {
  const user = await seedPlan({
    ...PRIYA,
    person: { ...PRIYA.person, displayLabel: LONG_NAME },
    partner: { ...LUIS.person, displayLabel: LONG_NAME, retireAge: 50, isRetired: true },
    scenario: { name: `${LONG_NAME} plans ahead`, annualSpending: 62000 },
    accounts: [{ name: 'Trust', type: 'taxable', balance: 100_000_000, returnPct: 15 }],
  });
  const page = await openPhone({ user });
  await waitForCurve(page);
  await captureScreen(page, 'dashboard-limits', { fullHeight: 2000 });
  await pressButton(page, /^See what/);
  await captureScreen(page, 'dashboard-preview-empty');
});
