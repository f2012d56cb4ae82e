import { callAsUser, seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { enterAccount, openAccounts } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getRow, getDialog, confirmDialog, pressRadio, fillFields } from '../support/controls';
import { expect, getVisibleText, pressButton, test } from '../support/phone';

const LONG_NAME = 'Metropolitan Transit Deferred Comp Plan';

test('a couple’s list', async ({ openPhone }) => {
  const { owner } = await seedCouple(DANA, LUIS);
  const page = await openAccounts(openPhone, owner);
  await expect(getRow(page, 'Other assets')).toBeVisible();
  await captureScreen(page, 'accounts-list', { fullHeight: 1050 });

  await pressButton(page, 'Other assets');
  await captureScreen(page, 'accounts-other-assets');
  await pressButton(page, 'Done');

  await pressButton(page, 'Hospital 401(k)');
  await captureScreen(page, 'accounts-partner-account');
  await pressButton(page, 'Back');

  await pressButton(page, 'See what Luis sees');
  await captureScreen(page, 'accounts-preview');
  await pressButton(page, 'Exit preview');

  await page.context().setOffline(true);
  await pressButton(page, 'Health savings');
  await fillFields(page, { Balance: '32k' });
  await pressButton(page, 'Save account');
  await expect(getVisibleText(page, 'Waiting', { exact: true })).toBeVisible();
  await captureScreen(page, 'accounts-offline');
});

test('the editor and its dialogs', async ({ openPhone }) => {
  const { owner } = await seedCouple(DANA, LUIS);
  const page = await openAccounts(openPhone, owner);
  await pressButton(page, 'Long-term Roth');
  await pressRadio(page, 'Full detail');
  await captureScreen(page, 'accounts-editor-raise', { fullHeight: 1080 });
  await pressButton(page, 'Save and share full detail');
  await captureScreen(page, 'accounts-confirm-raise');
  await confirmDialog(page, 'Cancel');
  await pressRadio(page, 'Total only');
  await pressRadio(page, 'Private');
  await captureScreen(page, 'accounts-editor-lowered');
  await pressButton(page, 'Close');

  await pressButton(page, 'Health savings');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'accounts-confirm-delete');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'Close');

  await enterAccount(page, 'Taxable brokerage', { Name: 'Vacation fund', Balance: '12,500' });
  await pressButton(page, 'Save account');
  await expect(getDialog(page)).toBeVisible();
  await captureScreen(page, 'accounts-confirm-other-assets');
});

test('a first account', async ({ openPhone }) => {
  const page = await openAccounts(openPhone, await seedPlan({ ...PRIYA, accounts: [] }));
  await expect(getVisibleText(page, 'Add your first account')).toBeVisible();
  await captureScreen(page, 'accounts-empty');
  await pressButton(page, 'Add account');
  await captureScreen(page, 'accounts-editor-new', { fullHeight: 950 });
  await page.getByRole('button', { name: 'Type', exact: true }).click();
  await captureScreen(page, 'accounts-editor-type');
  await pressRadio(page, /^401/);
  await fillFields(page, { Balance: '1.250,50', 'Expected return': '20' });
  await pressButton(page, 'Save account');
  await captureScreen(page, 'accounts-editor-errors');
});

test('long names, large amounts and hidden partner assets', async ({ openPhone }) => {
  const accounts = [
    { name: LONG_NAME, type: 'k401', balance: 100_000_000, visibility: 'full' },
    { name: 'Family brokerage', type: 'taxable', balance: 210000, holder: 'joint' },
    { name: 'Old IRA', type: 'tradIra', balance: 48000, holder: 'partner' },
  ];
  const { owner } = await seedCouple(
    { ...DANA, accounts },
    { ...LUIS, accounts: LUIS.accounts.slice(2) },
  );
  const page = await openAccounts(openPhone, owner);
  await expect(getVisibleText(page, 'Some partner assets are not shared')).toBeVisible();
  await captureScreen(page, 'accounts-extremes', { fullHeight: 1150 });
});

test('after sharing ends', async ({ openPhone }) => {
  const accounts = [
    ...DANA.accounts,
    { name: 'Old IRA', type: 'tradIra', balance: 48000, holder: 'partner' },
  ];
  const { owner, inviteId } = await seedCouple({ ...DANA, accounts }, LUIS);
  const page = await openAccounts(openPhone, owner);
  await pressButton(page, 'Hospital 401(k)');
  await callAsUser(owner, 'revokeInvite', { inviteId });
  await expect(getVisibleText(page, 'This account is gone')).toBeVisible();
  await captureScreen(page, 'accounts-missing');
  await pressButton(page, 'Done');
  await captureScreen(page, 'accounts-left-out');
});

test('a first raise before the partner has joined', async ({ openPhone }) => {
  const page = await openAccounts(openPhone, await seedPlan({ ...PRIYA, partner: LUIS.person }));
  await pressButton(page, 'Company 401(k)');
  await pressRadio(page, 'Total only');
  await pressButton(page, 'Save and share the total');
  await captureScreen(page, 'accounts-confirm-not-joined');
  await confirmDialog(page, 'Cancel');
  await getVisibleText(page, 'You can’t hide this detail later.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'accounts-editor-not-joined', { fullHeight: 1250 });
});
