import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { enterAccount, openAccounts } from '../support/accounts';
import { restartOffline } from '../support/connection';
import { getRow, confirmDialog, pressRadio } from '../support/controls';
import { getCurve } from '../support/dashboard';
import { readMarkup, readStorage } from '../support/deviceData';
import { expect, getVisibleText, openTab, pressButton, signIn, test } from '../support/phone';

const getBanner = (page) => getVisibleText(page, 'Offline — changes will sync');

async function addPrivateAccount(page, name) {
  await enterAccount(page, 'Other', { Name: name, Balance: '41,250' });
  await pressButton(page, /^Save /);
}

test('acceptance check 10: accounts added offline sync, and only the shared one appears', async ({
  openPhone,
}) => {
  const { owner, spouse } = await seedCouple({ ...DANA, accounts: [] }, LUIS);
  const page = await openAccounts(openPhone, owner);
  const spousePage = await openAccounts(openPhone, spouse);
  await page.context().setOffline(true);

  await addPrivateAccount(page, 'Quiet savings');
  await enterAccount(page, 'Roth IRA', { Name: 'Travel Roth', Balance: '77,700' });
  await pressRadio(page, 'Full detail');
  await pressButton(page, /^Save /);
  await confirmDialog(page, 'Share');

  await expect(getBanner(page)).toBeVisible();
  await expect(getRow(page, 'Travel Roth')).toContainText('Waiting');
  await expect(getRow(page, 'Quiet savings')).toContainText('Waiting');
  await expect(spousePage.getByText('Travel Roth')).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(getBanner(page)).toBeHidden();
  await expect(getRow(spousePage, 'Travel Roth')).toContainText('$77,700');
  expect(await readMarkup(spousePage)).not.toContain('Quiet savings');
  expect(await readStorage(spousePage)).not.toContain('Quiet savings');
});

test('a restart with no connection opens the plan and keeps the queue', async ({ openPhone }) => {
  const user = await seedPlan(PRIYA);
  const page = await openAccounts(openPhone, user);
  await page.context().setOffline(true);
  await addPrivateAccount(page, 'Quiet savings');
  await expect(getRow(page, 'Quiet savings')).toContainText('Waiting');

  await restartOffline(page);
  await expect(getCurve(page)).toBeVisible();
  await expect(getVisibleText(page, '1 waiting')).toBeVisible();

  await page.context().setOffline(false);
  const secondPage = await openAccounts(openPhone, user);
  await expect(getRow(secondPage, 'Quiet savings')).toContainText('$41,250');
});

test('a second user on the phone sees nothing of the first', async ({ openPhone }) => {
  const firstUser = await seedPlan(DANA);
  const page = await openAccounts(openPhone, firstUser);
  await expect(getRow(page, 'Work 401(k)')).toBeVisible();
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();

  await signIn(page, await seedPlan(PRIYA));
  await openTab(page, 'Accounts');
  await expect(getRow(page, 'Company 401(k)')).toBeVisible();
  const firstUserData = new RegExp(`Dana|Work 401|${firstUser.uid}`);
  expect(await readMarkup(page)).not.toMatch(firstUserData);
  expect(await readStorage(page)).not.toMatch(firstUserData);
});
