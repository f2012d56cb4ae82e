import { randomUUID } from 'node:crypto';

import { callAsUser, seedCouple, seedInvite, seedPlan, seedUser } from '../../dev/seed';
import { expireInvite } from '../../dev/seed/expireInvite';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { stallCallable } from '../support/connection';
import { expectText, getRow, confirmDialog, fillFields } from '../support/controls';
import { getCurve } from '../support/dashboard';
import { readStorage } from '../support/deviceData';
import {
  DANA_WITH_PLACEHOLDER,
  fillJoinSteps,
  LUIS_SOLO,
  openPartnerScreen,
  submitCode,
} from '../support/partner';
import {
  expect,
  getField,
  getVisibleText,
  openLink,
  openTab,
  pressButton,
  readSharedItems,
  test,
} from '../support/phone';

const SUCCESS_TEXT = 'You and Dana share one plan';

test('a shared link opened while signed out survives creating an account', async ({
  openPhone,
}) => {
  const ownerPage = await openPhone({ user: await seedPlan({ ...DANA, partner: LUIS.person }) });
  await openPartnerScreen(ownerPage);
  await expectText(ownerPage, 'What Luis will see of your accounts');
  await pressButton(ownerPage, 'Create invitation');
  await expectText(ownerPage, 'Pending');
  await pressButton(ownerPage, 'Share invitation');
  const [message] = await readSharedItems(ownerPage);

  const [path, code] = message.match(/\/join\/(\w+)/);
  const spousePage = await openPhone({ path });
  await expectText(spousePage, 'You have an invitation');
  await expect.poll(() => readStorage(spousePage)).toContain(code);
  await spousePage.reload();
  await expectText(spousePage, 'You have an invitation');
  await pressButton(spousePage, 'Create account');
  await fillFields(spousePage, { Email: `${randomUUID()}@example.com`, Password: 'long enough' });
  await getField(spousePage, 'Password').press('Enter');
  await fillJoinSteps(spousePage);
  await pressButton(spousePage, 'Join the plan');

  await expectText(spousePage, SUCCESS_TEXT);
  await expectText(ownerPage, 'Accepted');
  await expectText(ownerPage, 'You and Luis now share this plan');
  await pressButton(spousePage, /^Add your Social Security/);
  await pressButton(spousePage, /^(Back|Close)$/);
  await expectText(spousePage, SUCCESS_TEXT);
  await pressButton(spousePage, 'See your plan');
  await expect(getCurve(spousePage)).toBeVisible();
  await spousePage.reload();
  await expect(getCurve(spousePage)).toBeVisible();
});

test('a solo plan moves in, and each reviews records in the other’s name', async ({
  openPhone,
}) => {
  const owner = await seedPlan(DANA_WITH_PLACEHOLDER);
  const code = await seedInvite(owner);
  const ownerPage = await openPhone({ user: owner });
  const spousePage = await openPhone({ user: await seedPlan(LUIS_SOLO) });
  await openTab(spousePage, 'Accounts');

  await openLink(spousePage, `twoward://join/${code}`);
  await expectText(spousePage, 'Yours (such as Nevada');
  await pressButton(spousePage, 'Join the plan');
  await expectText(spousePage, SUCCESS_TEXT);
  await pressButton(spousePage, 'Review your entries');
  await pressButton(spousePage, 'Keep Her pension');
  await pressButton(spousePage, 'Done');

  await openTab(spousePage, 'Accounts');
  for (const { name } of LUIS.accounts) {
    await expect(getRow(spousePage, name)).toContainText('Private');
  }
  await openTab(spousePage, 'Scenarios');
  for (const name of ['First guess', 'More travel', 'Head start']) {
    await expectText(spousePage, name);
  }

  await pressButton(ownerPage, 'Review your entries');
  await expectText(ownerPage, '2 entries are in Luis’s name');
  await pressButton(ownerPage, 'Delete His 401(k)');
  await confirmDialog(ownerPage, 'Delete');
  await pressButton(ownerPage, 'Keep Hospital pension');
  await expectText(ownerPage, 'Nothing left to review');

  await callAsUser(owner, 'revokeInvite', { inviteId: code });
  await openTab(ownerPage, 'More');
  await expectText(ownerPage, 'Sharing has ended');
  await pressButton(ownerPage, 'Review your entries');
  await expectText(ownerPage, '1 entry is left out of your plan');
  await pressButton(ownerPage, 'Reassign Hospital pension');
  await pressButton(ownerPage, 'Dana (you)');
  await expectText(ownerPage, 'Nothing left to review');
});

test('each refused code gives its own reason', async ({ openPhone }) => {
  const inviter = await seedPlan(PRIYA);
  const revokedCode = await seedInvite(inviter);
  await callAsUser(inviter, 'revokeInvite', { inviteId: revokedCode });
  const expiredCode = await seedInvite(inviter);
  await expireInvite(expiredCode);
  const pendingCode = await seedInvite(inviter);
  const couple = await seedCouple(DANA, LUIS);
  const user = await seedPlan(PRIYA);
  const page = await openPhone({ user });
  await openPartnerScreen(page);
  await pressButton(page, /^Have an invitation code/);

  for (const [text, reason] of [
    ['hello', 'A code has 12 letters and numbers'],
    ['2222 3333 4444', 'We can’t find that invitation.'],
    [expiredCode.toLowerCase(), 'That invitation has expired.'],
    [revokedCode, 'That invitation was revoked.'],
    [couple.inviteId, 'That invitation has already been used.'],
    [await seedInvite(user), 'That’s your own invitation.'],
  ]) {
    await submitCode(page, text);
    await expectText(page, reason);
  }

  const sharingPage = await openPhone({ user: couple.spouse, path: `/join/${pendingCode}` });
  await expectText(sharingPage, 'You already share a plan.');
  await pressButton(sharingPage, 'Close');
  await sharingPage.reload();
  await expect(getCurve(sharingPage)).toBeVisible();
});

test('a code revoked during the steps is refused, and the typed basics stay', async ({
  openPhone,
}) => {
  const owner = await seedPlan(DANA);
  const code = await seedInvite(owner);
  const ownerPage = await openPhone({ user: owner });
  await openPartnerScreen(ownerPage);
  const page = await openPhone({ user: await seedUser() });
  await pressButton(page, /^Have an invitation/);
  await submitCode(page, code);
  await fillJoinSteps(page);

  await pressButton(ownerPage, 'Revoke invitation');
  await confirmDialog(ownerPage, 'Revoke');
  await expectText(ownerPage, 'That code no longer works.');
  await pressButton(page, 'Join the plan');
  await expect(getVisibleText(page, 'That invitation was revoked.')).toHaveCount(1);

  await pressButton(ownerPage, 'Create a new invitation');
  await pressButton(ownerPage, 'Share invitation');
  await submitCode(page, (await readSharedItems(ownerPage))[0]);
  await expectText(page, 'Join Dana’s plan');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await expect(getField(page, 'First name')).toHaveValue('Luis');
  await pressButton(page, 'Join the plan');
  await expectText(page, SUCCESS_TEXT);
});

test('an invitation created offline is queued, then becomes pending and expires', async ({
  openPhone,
}) => {
  const page = await openPhone({ user: await seedPlan(DANA) });
  await openPartnerScreen(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Create invitation');
  await expectText(page, 'Your invitation is queued');

  await page.context().setOffline(false);
  await expireInvite(
    (await getVisibleText(page, /^\w{4}-\w{4}-\w{4}$/).innerText()).replaceAll('-', ''),
  );
  await expectText(page, 'That code expired on Dec 31, 2026');
});

test('a slow join reopens after a restart and finishes on a retry', async ({ openPhone }) => {
  const code = await seedInvite(await seedPlan(DANA));
  const page = await openPhone({ user: await seedUser(), path: `/join/${code}` });
  const resumeCallable = await stallCallable(page, 'acceptInvite');
  await fillJoinSteps(page);
  await pressButton(page, 'Join the plan');
  await expectText(page, 'Still joining');

  await page.reload();
  await expectText(page, 'Still joining');
  resumeCallable();
  await pressButton(page, 'Try again');
  await expectText(page, SUCCESS_TEXT);
});
