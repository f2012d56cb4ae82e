import { seedCouple, seedPlan } from '../../dev/seed';
import { changePerson, DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { expect, getField, getVisibleText, pressButton, test } from '../support/phone';
import { openTools } from '../support/toolScreens';

test('acceptance check 11: SEPP at 55 shows three methods and the lock warning', async ({
  openPhone,
}) => {
  const user = await seedPlan(changePerson(PRIYA, { birthDate: '1972-01-05' }));
  const page = await openTools(openPhone, user);
  await pressButton(page, /Early withdrawals/);
  await expect(getField(page, 'Starting age')).toHaveValue('55');

  await getField(page, 'Account balance').fill('$500,000');
  await getField(page, 'Interest rate').fill('5');

  for (const name of ['RMD method, $15,823', 'Amortization, $31,807', 'Annuitization, $33,537']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(getVisibleText(page, 'Locked until Jan 10, 2032')).toBeVisible();
  await expect(getVisibleText(page, /5 years or until 59½, whichever is later/)).toBeVisible();
});

test('acceptance check 12: a 52-year-old below the limit has a catch-up alert', async ({
  openPhone,
}) => {
  const user = await seedPlan(changePerson(PRIYA, { birthDate: '1975-01-05' }));
  const page = await openTools(openPhone, user);

  await expect(getVisibleText(page, 'You can catch up')).toBeVisible();
  await expect(getVisibleText(page, 'Priya', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, '$16,000 of room left')).toBeVisible();

  await pressButton(page, 'Update my contribution');
  await getField(page, 'Added each year').fill('34k');
  await pressButton(page, /^Save/);
  await expect(getVisibleText(page, 'No catch-up alerts')).toBeVisible();
});

for (const visibility of ['private', 'total']) {
  test(`a partner’s ${visibility} 401(k) gives an alert only to its owner`, async ({
    openPhone,
  }) => {
    const { owner, spouse } = await seedCouple(DANA, {
      ...LUIS,
      accounts: [{ ...LUIS.accounts[0], visibility }],
    });

    const luisPhone = await openTools(openPhone, spouse);
    await expect(getVisibleText(luisPhone, '$14,000 of $34,000')).toBeVisible();

    const danaPhone = await openTools(openPhone, owner);
    await expect(getVisibleText(danaPhone, /We can’t check for Luis/)).toBeVisible();
    await expect(getVisibleText(danaPhone, /of \$34,000/)).toHaveText(['$24,500 of $34,000']);
  });
}

test('an explanation opens its FAQ article, and going back keeps the typed values', async ({
  openPhone,
}) => {
  const page = await openTools(openPhone, await seedPlan(PRIYA));
  await pressButton(page, /Giving from an IRA/);
  await getField(page, 'Traditional IRA balance').fill('80k');
  await getField(page, 'Marginal tax rate').fill('24');

  await pressButton(page, 'Tax saved from 2039, $1,200');
  await pressButton(page, 'How does giving from an IRA save tax?');
  await expect(getVisibleText(page, /up to \$114,000 in 2027/)).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getField(page, 'Traditional IRA balance')).toHaveValue('$80,000');
});
