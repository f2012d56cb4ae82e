import Papa from 'papaparse';

import { runAsUser, seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { getAnswer } from '../support/answers';
import { readStorage } from '../support/deviceData';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/phone';
import { logDecision } from '../support/scenarios';
import {
  openDocument,
  openExport,
  openUserData,
  shareFile,
  togglePrivateAccounts,
} from '../support/userData';

const PDF_BUTTON = 'Share PDF summary';
const CSV_BUTTON = 'Share annual table (CSV)';

async function shareBothFiles(page) {
  return { pdf: await shareFile(page, PDF_BUTTON), csv: await shareFile(page, CSV_BUTTON) };
}

async function openExportAs(openPhone, user) {
  const page = await openPhone({ user });
  await openExport(page);
  return page;
}

async function submitPassword(page, password) {
  await page.getByLabel('Your password', { exact: true }).fill(password);
  await pressButton(page, 'Delete for good');
}

test('both partners export identical files until one includes private accounts', async ({
  openPhone,
}) => {
  const { owner, spouse } = await seedCouple(DANA, LUIS);
  const page = await openExportAs(openPhone, owner);

  const sharedFiles = await shareBothFiles(page);
  expect(await shareBothFiles(await openExportAs(openPhone, spouse))).toEqual(sharedFiles);
  expect(sharedFiles.pdf.content).toContain('Work 401(k)');
  expect(sharedFiles.pdf.content).not.toMatch(/Health savings|Long-term Roth|HSA|Rainy day/);

  await togglePrivateAccounts(page);
  const privateFiles = await shareBothFiles(page);
  expect(privateFiles.pdf.content).toContain('Health savings');
  expect(privateFiles.pdf.content).not.toMatch(/Rainy day|Rollover|Index funds/);
  expect(privateFiles.csv.fileName).toBe('twoward-both-at-62-annual-table-private.csv');

  await pressButton(page, 'Back');
  await pressButton(page, /^Share a scenario/);
  expect(await shareBothFiles(page)).toEqual(sharedFiles);
});

test('names stay text in both files, and amounts stay numbers', async ({ openPhone }) => {
  const user = await seedPlan({
    household: { stateCode: 'OR' },
    person: { ...PRIYA.person, displayLabel: '=1+1' },
    scenario: { name: '@SUM(A1), "../<b>x</b>"', annualSpending: 40_000 },
    accounts: [{ name: '<img src=x>', type: 'rothIra', balance: 100_000, visibility: 'full' }],
    cashFlows: [{ ...PRIYA.cashFlows[0], name: '<b>Pension</b> & co' }],
  });
  const page = await openExportAs(openPhone, user);

  const { pdf, csv } = await shareBothFiles(page);

  const { data } = Papa.parse(csv.content, { header: true, dynamicTyping: true });
  expect(data[0]).toMatchObject({
    Year: 2027,
    "'=1+1’s age": 59,
    'State tax': 'Not estimated',
    'Ending balance': 105_000,
    Scenario: `'@SUM(A1), "../<b>x</b>"`,
  });
  expect(csv.fileName).toBe('twoward-sum-a1-b-x-b-annual-table.csv');
  const summary = await openDocument(page, pdf.content);
  await expect(summary.locator('h1')).toHaveText('@SUM(A1), "../<b>x</b>"');
  await expect(summary.getByRole('cell', { name: '<img src=x>' })).toBeVisible();
  await expect(summary.getByRole('cell', { name: '<b>Pension</b> & co' })).toBeVisible();
  await expect(summary.locator('b, img')).toHaveCount(0);
});

test('the JSON export holds own records, and the partner’s only inside own decisions', async ({
  openPhone,
}) => {
  const { owner, spouse } = await seedCouple(DANA, { ...LUIS, cashFlows: PRIYA.cashFlows });
  const page = await openPhone({ user: owner });
  await openTab(page, 'Scenarios');
  await logDecision(page, 'Head start', { title: 'Retire at 60', reason: 'More time' });
  await openUserData(page);

  const { fileName, content } = await shareFile(page, /^Export all my data/);

  const { decisions, ...records } = JSON.parse(content);
  const listNames = (items) => items.map(({ name }) => name).sort();
  expect(fileName).toBe('twoward-my-data-2027-01-10.json');
  expect(records.accounts).toEqual(expect.arrayContaining(owner.accounts));
  expect(listNames(records.scenarios)).toEqual(['Both at 62', 'Head start', 'Leave together']);
  expect(JSON.stringify(records)).not.toMatch(new RegExp(`Luis|Hospital|Mortgage|${spouse.uid}`));
  expect(decisions).toMatchObject([{ title: 'Retire at 60', reason: 'More time' }]);
  expect(listNames(decisions[0].privateSnapshot.accounts)).toContain('Health savings');
  expect(content).not.toMatch(/Rainy day|Rollover|Index funds/);
});

test('deleting an account leaves the partner a working plan', async ({ openPhone }) => {
  const { owner, spouse } = await seedCouple(DANA, LUIS);
  const page = await openPhone({ user: owner });
  const partnerPage = await openPhone({ user: spouse });
  await expect(getAnswer(partnerPage, 'Earliest you could both retire')).toBeVisible();
  await openUserData(page);
  await pressButton(page, /^Delete my account/);
  await expect(getVisibleText(page, 'Luis keeps a plan of their own')).toBeVisible();

  await submitPassword(page, 'not my password');
  await expect(getVisibleText(page, 'That password isn’t right')).toBeVisible();
  await submitPassword(page, owner.password);

  await expect(getVisibleText(page, 'Your account and your data have been deleted.')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toMatch(/Health savings|Luis/);
  await expect(runAsUser(owner, () => {})).rejects.toMatchObject({ code: 'auth/user-not-found' });

  await expect(getAnswer(partnerPage, 'Earliest you could retire')).toBeVisible();
  await openTab(partnerPage, 'Accounts');
  await expect(getVisibleText(partnerPage, 'Rainy day fund')).toBeVisible();
  await expect(getVisibleText(partnerPage, 'Work 401(k)')).toBeHidden();
});
