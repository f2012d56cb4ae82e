import { seedUser } from '../../dev/seed';
import { captureScreen } from '../support/captureScreen';
import { fillFields, toggleSwitch } from '../support/controls';
import { acceptDisclaimer, fillAboutYou } from '../support/onboarding';
import { expect, getField, getVisibleText, openLink, pressButton, test } from '../support/phone';

const FAULT_TIMEOUT_MS = 60000;

test('signed-out screens', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(getVisibleText(page, 'Twoward')).toBeVisible();
  await captureScreen(page, 'auth-welcome');
  await openLink(page, 'twoward://join/ABCDEFGHJKMN');
  await captureScreen(page, 'auth-welcome-invitation');

  await pressButton(page, 'Create account');
  await fillFields(page, { Email: 'dana@example', Password: 'short' });
  await pressButton(page, 'Create account');
  await captureScreen(page, 'auth-create-account');

  await pressButton(page, 'I already have an account');
  await fillFields(page, { Email: 'nobody@example.com', Password: 'incorrect' });
  await pressButton(page, 'Sign in');
  await expect(getVisibleText(page, 'don’t match')).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'auth-reset');
  await pressButton(page, 'Send reset link');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'auth-reset-sent');
});

test('onboarding', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedUser() });
  await expect(getVisibleText(page, 'Before you start')).toBeVisible();
  await captureScreen(page, 'onboarding-disclaimer');

  await acceptDisclaimer(page);
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-errors');
  await pressButton(page, 'State you live in');
  await captureScreen(page, 'onboarding-states');
  await getField(page, 'Search by name or code').fill('new');
  await captureScreen(page, 'onboarding-states-search');
  await pressButton(page, 'Close');
  await fillAboutYou(page, { name: 'Dana', birthDate: '1/4/1973', state: 'CA' });
  await captureScreen(page, 'onboarding-about-you');

  await pressButton(page, 'Continue');
  await fillFields(page, { 'Yearly salary': '148k', 'Yearly spending in retirement': '96000' });
  await toggleSwitch(page, 'Plan for a partner too');
  await fillFields(page, { 'Partner’s first name': 'Luis', 'Partner’s birth date': '1/8/1975' });
  await captureScreen(page, 'onboarding-household', { fullHeight: 1250 });

  await page.context().setOffline(true);
  await pressButton(page, 'Create my plan');
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'onboarding-queued');

  await page.route('**/createHousehold', (route) => route.fulfill({ status: 500 }));
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'We couldn’t create your plan')).toBeVisible({
    timeout: FAULT_TIMEOUT_MS,
  });
  await captureScreen(page, 'onboarding-failed');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await pressButton(page, /Add Social Security/);
  await toggleSwitch(page, 'Already receiving');
  await captureScreen(page, 'settings-benefits');
});
