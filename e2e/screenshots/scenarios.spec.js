import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { fillFields } from '../support/controls';
import { expect, pressButton, test } from '../support/phone';
import { chooseAction, getScenarioCard, openMenu, openScenarios } from '../support/scenarios';

test('a couple’s scenarios', async ({ openPhone }) => {
  const { owner } = await seedCouple(DANA, LUIS);
  const page = await openScenarios(openPhone, owner);
  await chooseAction(page, 'Head start', 'Make active');
  await pressButton(page, 'Compare two');
  await captureScreen(page, 'scenarios-compare', { fullHeight: 1400 });
  await pressButton(page, /^First scenario/);
  await captureScreen(page, 'scenarios-compare-picker');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'scenarios-list', { fullHeight: 1100 });

  await openMenu(page, 'Leave together');
  await captureScreen(page, 'scenarios-menu');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'scenarios-rename');
  await pressButton(page, 'Close');
  await chooseAction(page, 'Leave together', 'Delete');
  await captureScreen(page, 'scenarios-confirm-delete');
  await pressButton(page, 'Cancel');

  await chooseAction(page, 'More travel', 'View details');
  await captureScreen(page, 'scenarios-partner');
  await pressButton(page, 'Close');
  await chooseAction(page, 'Head start', 'Edit');
  await captureScreen(page, 'scenarios-editor', { fullHeight: 1200 });
});

test('one scenario and no account', async ({ openPhone }) => {
  const page = await openScenarios(openPhone, await seedPlan({ ...PRIYA, accounts: [] }));
  await captureScreen(page, 'scenarios-no-accounts');
  await pressButton(page, 'Compare two');
  await captureScreen(page, 'scenarios-compare-empty');
  await pressButton(page, 'New scenario');
  await fillFields(page, { 'Priya retires at': '50' });
  await pressButton(page, 'Save scenario');
  await captureScreen(page, 'scenarios-editor-errors');
});

test('long names, large amounts and no connection', async ({ openPhone }) => {
  const name = 'Sell the house, move to the coast and travel every winter';
  const user = await seedPlan({
    ...PRIYA,
    person: { ...PRIYA.person, displayLabel: 'Maximiliana Featherstonehaugh-Villanueva' },
    partner: { ...LUIS.person, isRetired: true, retireAge: 50 },
    accounts: [{ name: 'Trust', type: 'taxable', balance: 100_000_000 }],
    scenarios: [{ name, annualSpending: 100_000_000, returnOverridePct: 15 }],
  });
  const page = await openScenarios(openPhone, user);
  await expect(getScenarioCard(page, name)).toBeVisible();
  await page.context().setOffline(true);
  await chooseAction(page, name, 'Set as baseline');
  await captureScreen(page, 'scenarios-long-offline');
  await pressButton(page, 'Compare two');
  await captureScreen(page, 'scenarios-compare-long', { fullHeight: 1300 });
});
