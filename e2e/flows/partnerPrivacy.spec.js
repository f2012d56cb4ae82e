import { seedCouple, seedInvite, seedPlan, seedUser } from '../../dev/seed';
import { DANA, LUIS } from '../../dev/seed/samples';
import { openAccounts } from '../support/accounts';
import { expectText, getRow, confirmDialog, pressRadio } from '../support/controls';
import { getCurve } from '../support/dashboard';
import {
  readMarkup,
  readResponses,
  readStorage,
  startRecordingResponses,
} from '../support/deviceData';
import { fillJoinSteps, openPartnerScreen } from '../support/partner';
import { expect, getVisibleText, openTab, pressButton, signIn, test } from '../support/phone';
import { logDecision } from '../support/scenarios';

// With one private account, "Other assets" would equal its balance.
const PRIVATE_ACCOUNTS = [
  { name: 'Inheritance', type: 'taxable', balance: 731457 },
  { name: 'Just in case', type: 'other', balance: 42319 },
];
const RAISED_ACCOUNT = {
  name: 'Consulting plan',
  type: 'k401',
  balance: 158263,
  annualContribution: 16813,
  returnPct: 6.37,
};
const PRIVATE_VALUES = PRIVATE_ACCOUNTS.flatMap(({ name, balance }) => [name, balance]);
const DETAIL_VALUES = [
  RAISED_ACCOUNT.name,
  RAISED_ACCOUNT.annualContribution,
  RAISED_ACCOUNT.returnPct,
];
const OTHER_ASSETS_BALANCE = 731457 + 42319;

/** Returns the `values` that occur in `text`, not counting those inside an id or a timestamp. */
function findValues(text, values) {
  const escapeValue = (value) => String(value).replace(/[.()]/g, '\\$&');
  return values.filter((value) => new RegExp(`(?<![\\w.])${escapeValue(value)}(?!\\w)`).test(text));
}

/** Waits until `sharedValues` have arrived, which proves that the capture sees the stream. */
async function expectReceived(page, { sharedValues, hiddenValues }) {
  for (const readText of [() => readResponses(page, '/Listen/channel'), () => readStorage(page)]) {
    await expect.poll(async () => findValues(await readText(), sharedValues)).toEqual(sharedValues);
  }
  expect(findValues(await readResponses(page), hiddenValues)).toEqual([]);
  expect(findValues(await readStorage(page), hiddenValues)).toEqual([]);
}

async function raiseVisibility(page, level) {
  await getRow(page, RAISED_ACCOUNT.name).click();
  await pressRadio(page, level);
  await pressButton(page, /^Save/);
  await confirmDialog(page, 'Share');
}

/** A decision carries a snapshot of the accounts, so it could reveal them too. */
async function logOwnDecision(page, title) {
  await openTab(page, 'Scenarios');
  await logDecision(page, DANA.scenario.name, { title, reason: 'It works.' });
  await openTab(page, 'Accounts');
}

async function expectNoTrace(page, values) {
  await expect.poll(async () => findValues(await readStorage(page), values)).toEqual([]);
  await expect.poll(async () => findValues(await readMarkup(page), values)).toEqual([]);
}

function listPersonalValues({ person, accounts, scenarios }) {
  const sharedAccounts = accounts.filter(({ visibility }) => visibility);
  return [
    person.displayLabel,
    person.birthDate,
    person.ssPiaMonthly,
    ...accounts.map(({ name }) => name),
    ...sharedAccounts.flatMap(({ balance }) => [balance, balance.toLocaleString('en-US')]),
    ...scenarios.map(({ name }) => name),
  ];
}

test('the partner’s phone receives only what each visibility level allows', async ({
  openPhone,
}) => {
  test.slow();
  const owner = await seedPlan({
    ...DANA,
    scenarios: [],
    accounts: [...PRIVATE_ACCOUNTS, RAISED_ACCOUNT],
  });
  const code = await seedInvite(owner);
  const ownerPage = await openAccounts(openPhone, owner);
  const spousePage = await openPhone();
  await startRecordingResponses(spousePage, `/join/${code}`);
  await signIn(spousePage, await seedUser());
  await fillJoinSteps(spousePage);
  await pressButton(spousePage, 'Join the plan');
  await pressButton(spousePage, /^Add your accounts/);

  await test.step('private', async () => {
    await expectText(spousePage, 'Some partner assets are not shared');
    await logOwnDecision(ownerPage, 'First decision');
    const totalBalance = OTHER_ASSETS_BALANCE + RAISED_ACCOUNT.balance;
    await expectReceived(spousePage, {
      sharedValues: [DANA.person.birthDate, 'First decision'],
      hiddenValues: [...PRIVATE_VALUES, ...DETAIL_VALUES, RAISED_ACCOUNT.balance, totalBalance],
    });
  });

  await test.step('total only', async () => {
    await raiseVisibility(ownerPage, /^Total only/);
    await expectText(spousePage, '$158,263');
    await expectText(spousePage, '$773,776');
    await logOwnDecision(ownerPage, 'Second decision');
    await expectReceived(spousePage, {
      sharedValues: [RAISED_ACCOUNT.balance, OTHER_ASSETS_BALANCE, 'Second decision'],
      hiddenValues: [...PRIVATE_VALUES, ...DETAIL_VALUES],
    });
  });

  await test.step('full detail', async () => {
    await raiseVisibility(ownerPage, /^Full detail/);
    await expectText(spousePage, RAISED_ACCOUNT.name);
    await expectReceived(spousePage, { sharedValues: DETAIL_VALUES, hiddenValues: PRIVATE_VALUES });
  });

  await test.step('revoked', async () => {
    await openPartnerScreen(ownerPage);
    await pressButton(ownerPage, 'End sharing');
    await confirmDialog(ownerPage, 'End sharing');
    await expectText(spousePage, 'Sharing has ended');
    await expectNoTrace(spousePage, [
      'Dana',
      'First decision',
      ...DETAIL_VALUES,
      '158,263',
      OTHER_ASSETS_BALANCE,
    ]);
    expect(findValues(await readResponses(spousePage), PRIVATE_VALUES)).toEqual([]);
  });
});

test('when the spouse ends sharing, each keeps a plan with nothing of the other', async ({
  openPhone,
}) => {
  const { owner, spouse } = await seedCouple(DANA, LUIS);
  const ownerPage = await openAccounts(openPhone, owner);
  await getRow(ownerPage, 'Hospital 401(k)').click();
  await expectText(ownerPage, '$384,900');
  const spousePage = await openAccounts(openPhone, spouse);
  await expectText(spousePage, 'Work 401(k)');
  expect(await readStorage(spousePage)).toContain('Work 401(k)');

  await openPartnerScreen(spousePage);
  await pressButton(spousePage, 'End sharing');
  await expectText(spousePage, 'End sharing with Dana?');
  await confirmDialog(spousePage, 'End sharing');

  for (const [page, ownSample, otherSample] of [
    [ownerPage, DANA, LUIS],
    [spousePage, LUIS, DANA],
  ]) {
    await expectText(page, 'Sharing has ended');
    await expectNoTrace(page, listPersonalValues(otherSample));
    await page.reload();
    await expect(getCurve(page)).toBeVisible();
    await expectText(page, 'Sharing has ended');
    await pressButton(page, 'Dismiss');
    await expect(getVisibleText(page, 'Sharing has ended')).toBeHidden();
    await openTab(page, 'Accounts');
    for (const { name } of ownSample.accounts) {
      await expect(getRow(page, name)).toContainText('Private');
    }
  }
});
