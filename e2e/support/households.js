// Steps that enter a whole household through the screens. `fields` map a label to the text to type.
import { seedUser } from '../../dev/seed';
import { enterAccount } from './accounts';
import {
  expectText,
  getRow,
  confirmDialog,
  pressRadio,
  selectOption,
  fillFields,
  toggleSwitch,
} from './controls';
import { acceptDisclaimer, fillAboutYou } from './onboarding';
import { openPartnerScreen } from './partner';
import { expect, openTab, pressButton, readSharedItems } from './phone';
import { getCell, openAnnualTable } from './withdrawals';

/** Opens the phone of a user without a plan, and fills in the first fields of "About you". */
export async function startOnboarding(openPhone, aboutYou) {
  const page = await openPhone({ user: await seedUser() });
  await acceptDisclaimer(page);
  await fillAboutYou(page, aboutYou);
  return page;
}

export async function stepRetireAge(page, retireAge) {
  const slider = page.getByRole('slider', { name: 'Retirement age' });
  const stepCount = retireAge - Number(await slider.getAttribute('aria-valuenow'));
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    await pressButton(page, `${stepCount > 0 ? 'Increase' : 'Decrease'} Retirement age`);
  }
}

/** Turns on `switches`, which reveal some of the `fields`, and fills those in. */
export async function fillForm(page, { switches = [], fields }) {
  for (const name of switches) await toggleSwitch(page, name);
  await fillFields(page, fields);
}

/** Edits the form behind the More tab's row that starts with `rowTitle`. */
export async function editSettings(page, rowTitle, form) {
  await openTab(page, 'More');
  await pressButton(page, new RegExp(`^${rowTitle}`));
  await fillForm(page, form);
  await pressButton(page, /^Save$/);
}

/** Invites the partner from `ownerPage`, and returns the partner's phone after joining. */
export async function joinPlan(openPhone, ownerPage, { fields, retireAge }) {
  await openPartnerScreen(ownerPage);
  await pressButton(ownerPage, 'Create invitation');
  await pressButton(ownerPage, 'Share invitation');
  const [message] = await readSharedItems(ownerPage);

  const page = await openPhone({ user: await seedUser(), path: message.match(/\/join\/\w+/)[0] });
  await expectText(page, /^Join .+’s plan$/);
  await pressButton(page, 'Continue');
  await acceptDisclaimer(page);
  await fillFields(page, fields);
  await stepRetireAge(page, retireAge);
  await pressButton(page, 'Join the plan');
  await pressButton(page, 'See your plan');
  await pressButton(ownerPage, 'Back');
  return page;
}

export async function addAccount(page, { type, holder, isShared, fields }) {
  await openTab(page, 'Accounts');
  await enterAccount(page, type, fields);
  if (holder) await selectOption(page, 'In whose name', holder);
  if (isShared) {
    await pressRadio(page, 'Full detail');
    await pressButton(page, 'Save and share full detail');
    await confirmDialog(page, 'Share');
  } else {
    await pressButton(page, 'Save account');
  }
  await expect(getRow(page, fields.Name)).toBeVisible();
}

/** Waits until the server has accepted every entry, and opens the table under `strategy`. */
export async function openTableInFutureDollars(page, strategy) {
  await openTab(page, 'More');
  await expectText(page, 'Synced just now');
  await openTab(page, 'Income');
  await pressRadio(page, strategy);
  await openAnnualTable(page);
  await pressRadio(page, 'Future $');
}

/** `expectedByColumn` maps a column heading of the annual table to whole dollars. */
export async function expectTableRow(page, year, expectedByColumn) {
  for (const [column, dollars] of Object.entries(expectedByColumn)) {
    await expect(getCell(page, column, year)).toHaveAccessibleName(
      `${column} in ${year}, $${dollars.toLocaleString('en-US')}`,
    );
  }
}
