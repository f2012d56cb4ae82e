import { randomUUID } from 'node:crypto';

import { seedPlan, seedUser } from '../../dev/seed';
import { PRIYA } from '../../dev/seed/samples';
import { PHONE_SIZES, setPhoneSize } from '../support/browser';
import { confirmDialog, fillFields, toggleSwitch } from '../support/controls';
import { getCurve } from '../support/dashboard';
import { acceptDisclaimer, fillAboutYou } from '../support/onboarding';
import { expect, getField, getVisibleText, openTab, pressButton, test } from '../support/phone';

const EMPTY_DASHBOARD_TEXT = 'Add your first account';

async function fillSoloOnboarding(page) {
  await acceptDisclaimer(page);
  await fillAboutYou(page, { name: 'Dana', birthDate: '01041973', state: 'ca' });
  await pressButton(page, 'Continue');
  await fillFields(page, { 'Yearly salary': '148k', 'Yearly spending in retirement': '$96,000' });
}

async function expectFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await expect(getField(page, label)).toHaveValue(text);
  }
}

test('acceptance check 1: onboarding ends on an empty Dashboard', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(
    getVisibleText(page, 'Sign in to your device cloud account to save your plan'),
  ).toBeVisible();
  await pressButton(page, 'Create account');
  await fillFields(page, { Email: `${randomUUID()}@example.com`, Password: 'long enough' });
  await getField(page, 'Password').press('Enter');

  await fillSoloOnboarding(page);
  await pressButton(page, 'Create my plan');

  await expect(getVisibleText(page, EMPTY_DASHBOARD_TEXT)).toBeVisible();
  await expect(getCurve(page)).toHaveCount(0);
});

test('the sign-in survives a restart, and signing out does too', async ({ openPhone }) => {
  const { email, password } = await seedPlan(PRIYA);
  const page = await openPhone();
  await pressButton(page, 'Sign in');
  await fillFields(page, { Email: ` ${email.toUpperCase()} `, Password: password });
  await pressButton(page, 'Sign in');
  await expect(getCurve(page)).toBeVisible();

  await page.reload();
  await expect(getCurve(page)).toBeVisible();

  await openTab(page, 'More');
  await pressButton(page, /^Sign out/);
  await confirmDialog(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
});

test('a 61-year-old enters a retired 68-year-old partner in full', async ({ openPhone }) => {
  const user = await seedUser();
  const page = await openPhone({ user });
  await acceptDisclaimer(page);
  await fillAboutYou(page, { name: 'Ruth', birthDate: 'March 9, 1965', state: 'Penn' });
  await pressButton(page, 'Decrease Retirement age');
  await pressButton(page, 'Continue');
  await fillFields(page, { 'Yearly salary': '88000', 'Yearly spending in retirement': '70k' });
  await toggleSwitch(page, 'Plan for a partner too');
  await toggleSwitch(page, 'They’re already retired');
  await fillFields(page, {
    'Partner’s first name': 'Walt',
    'Partner’s birth date': '1958-06-15',
    'Age they retired': '63',
  });
  await pressButton(page, 'Create my plan');

  await openTab(page, 'More');
  await pressButton(page, /^Walt/);
  await toggleSwitch(page, 'Already receiving');
  await fillFields(page, { 'Monthly benefit today': '27,600', 'Age benefits started': '64' });
  await pressButton(page, 'Yes, use $2,300 a month');
  await pressButton(page, 'Save');
  await pressButton(page, /^Ruth/);
  await fillFields(page, { 'Monthly benefit at full retirement age': '2,650' });
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Synced just now')).toBeVisible();

  const secondPage = await openPhone({ user });
  await openTab(secondPage, 'More');
  await pressButton(secondPage, /^Walt/);
  await expectFields(secondPage, {
    'Partner’s birth date': 'June 15, 1958',
    'Age they retired': '63',
    'Monthly benefit today': '$2,300',
    'Age benefits started': '64',
  });
  await pressButton(secondPage, 'Close');
  await pressButton(secondPage, /^Ruth/);
  await expectFields(secondPage, {
    'Retirement age': '64',
    'Yearly salary': '$88,000',
    'Monthly benefit at full retirement age': '$2,650',
  });
});

test('a plan submitted offline is created after reconnecting', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedUser() });
  await fillSoloOnboarding(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Create my plan');
  await expect(getVisibleText(page, 'Waiting for a connection')).toBeVisible();

  await page.context().setOffline(false);
  await expect(getVisibleText(page, EMPTY_DASHBOARD_TEXT)).toBeVisible();
});

test('an invalid step brings its first error into view on a small phone', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedUser() });
  await setPhoneSize(page, PHONE_SIZES.small);
  await pressButton(page, 'Continue');
  await expect(getVisibleText(page, 'Check the box to continue.')).toBeInViewport();

  await acceptDisclaimer(page);
  await getField(page, 'First name').fill('Dana');
  await pressButton(page, 'Continue');
  await expect(getField(page, 'Birth date')).toBeFocused();
});
