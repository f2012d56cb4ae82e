import { seedPlan } from '../../dev/seed';
import { PRIYA } from '../../dev/seed/samples';
import { pressRadio } from '../support/controls';
import { readStorage } from '../support/deviceData';
import { expect, getField, getVisibleText, openTab, pressButton, test } from '../support/phone';

test('a form is filled from the keyboard and asks before discarding', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(PRIYA) });
  await openTab(page, 'More');
  await pressButton(page, /^Assumptions/);

  await getField(page, 'Inflation').fill('');
  await page.keyboard.type('3.');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Default return')).toBeFocused();
  await expect(getField(page, 'Inflation')).toHaveValue('3%');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await getField(page, 'Plan until age').fill('100');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'NY · to age 100')).toBeVisible();
});

test('the theme survives a restart', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(PRIYA) });
  await openTab(page, 'More');
  await pressRadio(page, 'Dark');

  await expect.poll(() => readStorage(page)).toMatch(/themeMode\W+dark/);

  await page.reload();
  await openTab(page, 'More');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
