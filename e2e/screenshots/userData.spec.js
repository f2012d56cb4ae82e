import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, pressButton, test } from '../support/phone';
import {
  openDocument,
  openExport,
  openUserData,
  shareFile,
  togglePrivateAccounts,
} from '../support/userData';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen III';

async function printSummary(page, name) {
  const { content } = await shareFile(page, 'Share PDF summary');
  const documentPage = await openDocument(page, content);
  await documentPage.pdf({ path: `build/screenshots/${name}.pdf`, preferCSSPageSize: true });
  await documentPage.close();
}

test('a couple', async ({ openPhone }) => {
  const { owner } = await seedCouple({ ...DANA, cashFlows: PRIYA.cashFlows }, LUIS);
  const page = await openPhone({ user: owner });
  await openUserData(page);
  await captureScreen(page, 'user-data', { fullHeight: 1000 });
  await pressButton(page, /^Share a scenario/);
  await captureScreen(page, 'export');
  await printSummary(page, 'export-summary');
  await togglePrivateAccounts(page);
  await captureScreen(page, 'export-private');
  await pressButton(page, 'Back');
  await pressButton(page, /^Delete my account/);
  await page.getByLabel('Your password', { exact: true }).fill('not my password');
  await pressButton(page, 'Delete for good');
  await expect(getVisibleText(page, 'That password isn’t right')).toBeVisible();
  await captureScreen(page, 'user-data-delete');
  await page.context().setOffline(true);
  await captureScreen(page, 'user-data-delete-offline');
});

test('an export without accounts', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan({ ...PRIYA, accounts: [] }) });
  await openExport(page);
  await expect(page.getByRole('button', { name: 'Add your first account' })).toBeVisible();
  await captureScreen(page, 'export-empty');
});

test('one person with private accounts at the limits', async ({ openPhone }) => {
  const accounts = ['k401', 'rothIra', 'taxable', 'hsa', 'other'].map((type) => ({
    name: LONG_NAME,
    type,
    balance: 100_000_000,
  }));
  const user = await seedPlan({
    ...PRIYA,
    household: { stateCode: 'OR' },
    person: { ...PRIYA.person, displayLabel: LONG_NAME },
    scenario: { name: `${LONG_NAME} retires in style`, annualSpending: 40_000_000 },
    accounts,
  });
  const page = await openPhone({ user });
  await openExport(page);
  await captureScreen(page, 'export-unshared');
  await togglePrivateAccounts(page);
  await printSummary(page, 'export-summary-limits');
});
