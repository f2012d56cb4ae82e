import { seedCouple, seedInvite, seedPlan, seedUser } from '../../dev/seed';
import { expireInvite } from '../../dev/seed/expireInvite';
import { DANA, LUIS } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { stallCallable } from '../support/connection';
import { expectText, confirmDialog, fillFields } from '../support/controls';
import {
  DANA_WITH_PLACEHOLDER,
  LUIS_SOLO,
  openPartnerScreen,
  submitCode,
} from '../support/partner';
import { pressButton, test } from '../support/phone';

async function captureState(page, text, state, options) {
  await expectText(page, text);
  await captureScreen(page, `partner-${state}`, options);
}

test('inviting', async ({ openPhone }) => {
  const owner = await seedPlan({ ...DANA, partner: LUIS.person });
  const page = await openPhone({ user: owner });
  await openPartnerScreen(page);
  await captureState(page, 'Create invitation', 'none');

  await page.route('**/createInvite', (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Create invitation');
  await captureState(page, 'isn’t ready', 'faulted');
  await pressButton(page, 'Discard');
  await page.unrouteAll();

  const resumeCallable = await stallCallable(page, 'createInvite');
  await pressButton(page, 'Create invitation');
  await captureState(page, 'Still creating', 'slow');
  await page.context().setOffline(true);
  await captureState(page, 'is queued', 'queued');
  resumeCallable();
  await page.context().setOffline(false);
  await captureState(page, 'Share invitation', 'pending', { fullHeight: 1400 });

  await pressButton(page, 'Revoke invitation');
  await captureState(page, 'Revoke this invitation?', 'revoke');
  await confirmDialog(page, 'Revoke');
  await expectText(page, 'no longer works');
  await page.getByRole('button', { name: 'Create a new invitation' }).scrollIntoViewIfNeeded();
  await captureState(page, 'no longer works', 'revoked');
  await expireInvite(await seedInvite(owner));
  await captureState(page, 'That code expired', 'expired');
});

test('joining as a new user', async ({ openPhone }) => {
  const code = await seedInvite(await seedPlan(DANA));
  const page = await openPhone({ user: await seedUser() });
  await pressButton(page, /^Have an invitation/);
  await captureState(page, 'Join your partner', 'join-code');
  await submitCode(page, '2222-3333-4444');
  await captureState(page, 'We can’t find that invitation', 'join-refused');
  await submitCode(page, code);
  await captureState(page, 'Join Dana’s plan', 'join-invitation');
  await pressButton(page, 'Continue');
  await captureState(page, 'Before you start', 'join-disclaimer');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Continue');
  await fillFields(page, { 'First name': 'Luis', 'Birth date': '1/8/1975' });
  await captureState(page, 'About you', 'join-basics');

  await page.context().setOffline(true);
  await pressButton(page, 'Join the plan');
  await captureState(page, 'Joining is queued', 'join-queued');
  await page.context().setOffline(false);
  await captureState(page, 'Dana share one plan', 'join-success');
});

test('joining with a plan, reviewing and separating', async ({ openPhone }) => {
  const owner = await seedPlan(DANA_WITH_PLACEHOLDER);
  const path = `/join/${await seedInvite(owner)}`;
  const page = await openPhone({ user: owner });
  const spousePage = await openPhone({ user: await seedPlan(LUIS_SOLO), path });
  await captureState(spousePage, 'Join Dana’s plan', 'join-solo', { fullHeight: 1300 });
  await pressButton(spousePage, 'Join the plan');
  await captureState(spousePage, 'Dana share one plan', 'join-solo-success');

  await captureState(page, 'now share this plan', 'notice-started');
  await pressButton(page, 'Review your entries');
  await captureState(page, 'entries are in', 'review-joined');
  await pressButton(page, 'Delete His 401(k)');
  await captureState(page, 'It’s removed from every scenario', 'review-delete');
  await confirmDialog(page, 'Cancel');
  await openPartnerScreen(page);
  await captureState(page, 'Sharing with Luis', 'accepted', { fullHeight: 1500 });
  await pressButton(page, 'End sharing');
  await captureState(page, 'End sharing with Luis?', 'end');
  await confirmDialog(page, 'End sharing');
  await captureState(page, 'You no longer share', 'ended');

  await pressButton(page, 'Review your entries');
  await captureState(page, 'left out of your plan', 'review-separated');
  await pressButton(page, 'Reassign His 401(k)');
  await captureState(page, 'Whose is', 'review-reassign');
  await pressButton(page, 'Dana (you)');
  await pressButton(page, 'Delete Hospital pension');
  await confirmDialog(page, 'Delete');
  await captureState(page, 'Nothing left to review', 'review-empty');
});

test('the longest name and the largest amount', async ({ openPhone }) => {
  const displayLabel = 'Maximiliana-Wilhelmina Featherstonehaugh';
  const account = { name: displayLabel, type: 'taxable', balance: 100000000, holder: 'partner' };
  const { owner } = await seedCouple(
    { ...DANA, accounts: [{ ...account, visibility: 'full' }] },
    { person: { ...LUIS.person, displayLabel } },
  );
  const page = await openPhone({ user: owner });
  await openPartnerScreen(page);
  await captureState(page, 'Accepted', 'long-accepted');
  await pressButton(page, 'Review now');
  await captureState(page, '$100,000,000', 'long-review');
});
