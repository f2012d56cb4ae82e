import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { dragSlider, holdSlider } from '../support/ageSlider';
import { getCurve, getSignal, getSlider, expectSliderAge } from '../support/dashboard';
import { expect, getVisibleText, pressButton, test } from '../support/phone';

// Green when retiring at 65 and red at 60.
const SOLO_PLAN = { ...PRIYA, scenario: { name: 'My plan', annualSpending: 52000 } };

test('acceptance check 5: moving the slider from 65 to 60 redraws the curve and the signal', async ({
  openPhone,
}) => {
  const page = await openPhone({ user: await seedPlan(SOLO_PLAN) });
  await expect(getSignal(page, 'On track')).toBeVisible();

  await holdSlider(page, { fromAge: 65, toAge: 60 });

  await expectSliderAge(page, 'Priya', 60);
  await expect(getSignal(page, 'Runs short')).toBeVisible();
  const savedPath = await page.getByTestId('comparison-curve').getAttribute('d');
  await expect(getCurve(page)).not.toHaveAttribute('d', savedPath);
});

test('acceptance check 9: a plan in Oregon says that state tax is not estimated', async ({
  openPhone,
}) => {
  const user = await seedPlan({ ...PRIYA, household: { stateCode: 'OR' } });
  const page = await openPhone({ user });

  await expect(getVisibleText(page, 'State tax not estimated')).toBeInViewport();
});

test('Reset restores the saved age, and Save reaches another phone', async ({ openPhone }) => {
  const user = await seedPlan(SOLO_PLAN);
  const page = await openPhone({ user });

  await dragSlider(page, { fromAge: 65, toAge: 70 });
  await pressButton(page, 'Reset');
  await expectSliderAge(page, 'Priya', 65);

  await dragSlider(page, { fromAge: 65, toAge: 67 });
  const otherPage = await openPhone({ user });
  await expectSliderAge(otherPage, 'Priya', 65);
  await pressButton(page, 'Save');
  await expectSliderAge(otherPage, 'Priya', 67);

  await page.reload();
  await expectSliderAge(page, 'Priya', 67);
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
});

test('saving ages on a scenario of the partner creates an active copy', async ({ openPhone }) => {
  const { spouse } = await seedCouple(DANA, LUIS);
  const page = await openPhone({ user: spouse });
  await expect(getSlider(page, 'Dana')).toBeInViewport({ ratio: 1 });
  await expect(getSlider(page, 'Luis')).toBeInViewport({ ratio: 1 });

  await dragSlider(page, { role: 'spouse', fromAge: 62, toAge: 66 });
  await pressButton(page, 'Save');

  await expect(getVisibleText(page, /Dana’s, so we saved your own copy/)).toBeVisible();
  await pressButton(page, 'Scenario: Both at 62 (my copy)');
  await expect(page.getByRole('radio', { name: /my copy.*Dana 62, Luis 66/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /Dana 62, Luis 62.*Baseline/ })).toBeVisible();
});

test('scrubbing to the right edge reads out the last year', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(SOLO_PLAN) });
  const chart = page.getByRole('slider', { name: /^Net worth chart/ });
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 20 });

  await expect(page.getByRole('button', { name: /^Net worth in 2063, \$/ })).toBeVisible();
});

test('the preview matches the phone of the partner and says why the signal differs', async ({
  openPhone,
}) => {
  const privateAccounts = [{ name: 'Inheritance', type: 'taxable', balance: 3_000_000 }];
  const { owner, spouse } = await seedCouple(
    { ...DANA, scenario: { name: 'Our plan', annualSpending: 130000 }, accounts: privateAccounts },
    { ...LUIS, accounts: LUIS.accounts.slice(0, 1) },
  );
  const page = await openPhone({ user: owner });
  const partnerPage = await openPhone({ user: spouse });
  await expect(getVisibleText(partnerPage, 'Some partner assets are not shared')).toBeInViewport();
  const partnerSignal = await getSignal(partnerPage, 'Runs short').getAttribute('aria-label');
  await expect(getSignal(page, 'On track')).toBeVisible();

  await pressButton(page, 'See what Luis sees');

  await expect(page.getByRole('button', { name: partnerSignal })).toBeVisible();
  await expect(
    getVisibleText(page, 'yours says “On track”. Your accounts are all private'),
  ).toBeInViewport();
  await pressButton(page, 'Exit preview');
  await expect(getSignal(page, 'On track')).toBeVisible();
});
