import { seedCouple, seedPlan } from '../../dev/seed';
import { changePerson, DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { pressRadio } from '../support/controls';
import { expect, getField, getVisibleText, pressButton, test } from '../support/phone';
import { CLAIMED_PARTNER_SAMPLE, getMatrixCells, openSocialSecurity } from '../support/toolScreens';

async function openPanel(openPhone, user) {
  const page = await openPhone({ user });
  await openSocialSecurity(page);
  return page;
}

test('acceptance check 6: the matrix has 9 cells, and 70/70 shows 124% of each benefit', async ({
  openPhone,
}) => {
  const page = await openPanel(openPhone, await seedPlan({ ...DANA, partner: LUIS.person }));
  await expect(getMatrixCells(page)).toHaveCount(9);

  const latestCell = getMatrixCells(page, /^Dana at 70, 124%, Luis at 70, 124%/);
  await expect(latestCell.getByText('124%')).toHaveCount(2);
  await latestCell.click();

  // 124% of $3,100 and of $2,400.
  await expect(page.getByRole('button', { name: /Dana claims at 70.*\$3,844/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Luis claims at 70.*\$2,976/ })).toBeVisible();
  // Each is paid for 241 months, and Luis gets the $868 difference for the 24 months after Dana.
  await pressButton(page, /^Lifetime total/);
  await expect(getVisibleText(page, '$1,664,452')).toBeVisible();
});

test('a tap syncs the ages, and on a partner’s scenario saves a copy', async ({ openPhone }) => {
  const { owner, spouse } = await seedCouple(DANA, LUIS);
  const danaPhone = await openPanel(openPhone, owner);
  const luisPhone = await openPanel(openPhone, spouse);
  const danaChoice = /^Dana at 70, 124%, Luis at 62/;
  const luisChoice = /^Dana at 67, 100%, Luis at 70/;

  await getMatrixCells(danaPhone, danaChoice).click();
  await expect(getMatrixCells(luisPhone, danaChoice)).toBeChecked();

  await getMatrixCells(luisPhone, luisChoice).click();
  await expect(getVisibleText(luisPhone, /is Dana’s, so we saved your own copy/)).toBeVisible();
  await expect(luisPhone.getByRole('button', { name: /Both at 62 \(my copy\)/ })).toBeVisible();
  await expect(getMatrixCells(luisPhone, luisChoice)).toBeChecked();

  await pressButton(danaPhone, /^Scenario:/);
  await expect(danaPhone.getByRole('radio', { name: /Both at 62 \(my copy\)/ })).toBeVisible();
  await danaPhone.reload();
  await openSocialSecurity(danaPhone);
  await expect(getMatrixCells(danaPhone, danaChoice)).toBeChecked();
});

test('a partner who has claimed leaves the other’s open ages working', async ({ openPhone }) => {
  const user = await seedPlan(CLAIMED_PARTNER_SAMPLE);
  const page = await openPanel(openPhone, user);

  await expect(getMatrixCells(page)).toHaveCount(3);
  await expect(getMatrixCells(page, /^Dana at 62/)).toBeDisabled();
  await expect(getVisibleText(page, 'Luis claimed at 64')).toBeVisible();

  await pressButton(page, /Dana claims at 67/);
  await expect(page.getByRole('radio', { name: /^At \d\d/ })).toHaveCount(7);
  await pressRadio(page, /^At 68/);

  // 108% of $3,100.
  await expect(page.getByRole('button', { name: /Dana claims at 68.*\$3,348/ })).toBeVisible();
  await expect(getVisibleText(page, 'Luis claimed at 64')).toBeVisible();
});

test('the empty state leads to entering a benefit', async ({ openPhone }) => {
  const page = await openPanel(openPhone, await seedPlan(changePerson(PRIYA, { ssPiaMonthly: 0 })));

  await pressButton(page, 'Add your benefit');
  await getField(page, 'Monthly benefit at full retirement age').fill('2,000');
  await pressButton(page, 'Save');

  await expect(getMatrixCells(page)).toHaveCount(3);
  await expect(page.getByRole('button', { name: /Priya claims at 67.*\$2,000/ })).toBeVisible();
});
