import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { fillFields } from '../support/controls';
import { expect, getField, getVisibleText, openTab, pressButton, test } from '../support/phone';
import { chooseAction, getScenarioCard, openMenu, openScenarios } from '../support/scenarios';

test('a scenario is created, duplicated, renamed, made the baseline and deleted', async ({
  openPhone,
}) => {
  const user = await seedPlan(PRIYA);
  const page = await openScenarios(openPhone, user);

  await pressButton(page, 'New scenario');
  await fillFields(page, { 'Scenario name': 'Sooner', 'Priya retires at': '57' });
  await pressButton(page, 'Save scenario');
  await expect(getVisibleText(page, 'can’t be below the current age, 58')).toBeVisible();
  await fillFields(page, { 'Priya retires at': '62', 'Yearly spending in retirement': '55k' });
  await pressButton(page, 'Save scenario');
  await expect(getScenarioCard(page, 'Sooner')).toContainText('Priya 62 · $55K/yr');

  await chooseAction(page, 'Sooner', 'Duplicate');
  await chooseAction(page, 'Sooner (my copy)', 'Rename');
  await fillFields(page, { 'Scenario name': 'Lean' });
  await pressButton(page, 'Save');
  await chooseAction(page, 'Lean', 'Set as baseline');
  await chooseAction(page, 'Sooner', 'Delete');
  await pressButton(page, 'Delete');

  const secondPhone = await openScenarios(openPhone, user);
  await expect(getScenarioCard(secondPhone, 'Lean')).toContainText(/Baseline.*Priya 62 · \$55K/);
  await expect(secondPhone.getByTestId('scenario-card')).toHaveCount(2);

  await chooseAction(page, 'My plan', 'Make active');
  await openTab(page, 'Plan');
  await expect(page.getByRole('button', { name: 'Scenario: My plan' })).toBeVisible();
});

test('a partner’s scenario is read-only, and its copy is editable', async ({ openPhone }) => {
  const { spouse } = await seedCouple(DANA, LUIS);
  const page = await openScenarios(openPhone, spouse);
  await expect(getScenarioCard(page, 'Head start')).toContainText('By Dana');

  await openMenu(page, 'Head start');
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit|Rename|Delete/ })).toHaveCount(0);
  await pressButton(page, 'View details');
  await expect(getVisibleText(page, 'Dana’s scenario')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await pressButton(page, 'Make my own copy');
  await expect(getField(page, 'Dana retires at')).toHaveValue('60');
  await fillFields(page, { 'Dana retires at': '61' });
  await pressButton(page, 'Save scenario');
  await expect(getScenarioCard(page, 'Head start (my copy)')).toContainText('Dana 61, Luis 62');
  await expect(getScenarioCard(page, 'Head start')).toContainText('Dana 60, Luis 62');
});

test('Compare states the trade-off, and a swap reverses it', async ({ openPhone }) => {
  const scenarios = [{ name: 'Longer', retireAges: { self: 67 }, annualSpending: 40000 }];
  const scenario = { name: 'My plan', annualSpending: 40000 };
  const page = await openScenarios(openPhone, await seedPlan({ ...PRIYA, scenario, scenarios }));
  await chooseAction(page, 'Longer', 'Compare');

  const sentence = getVisibleText(page, /^With “/);
  await expect(sentence).toContainText('With “Longer”, Priya retires 2 years later');
  const [, gap] = (await sentence.innerText()).match(/end with (\S+) more/);
  await expect(page.getByLabel(`At plan end, Difference: +${gap}`)).toBeVisible();
  await expect(page.getByLabel('Priya retires at, Longer: 67')).toBeVisible();

  await pressButton(page, 'Swap the two scenarios');
  await expect(sentence).toContainText(`2 years sooner, so you end with ${gap} less`);
  await expect(page.getByLabel(`At plan end, Difference: −${gap}`)).toBeVisible();
});

test('a full list renders only its first rows, and refuses another scenario', async ({
  openPhone,
}) => {
  const scenarios = Array.from({ length: 99 }, (_, index) => ({
    name: `Option ${index + 1}`,
    annualSpending: 40000 + index * 500,
  }));
  const page = await openScenarios(openPhone, await seedPlan({ ...PRIYA, scenarios }));
  await expect(getScenarioCard(page, 'Option 5')).toBeVisible();

  await pressButton(page, 'New scenario');

  await expect(getVisibleText(page, 'You’ve reached the limit of 100')).toBeVisible();
  expect(await page.getByTestId('scenario-card').count()).toBeLessThan(25);
});
