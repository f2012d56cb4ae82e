import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { pressRadio, fillFields } from '../support/controls';
import { openTab, pressButton, test } from '../support/phone';

async function captureEditor(page, rowName, name, fullHeight) {
  await pressButton(page, rowName);
  await captureScreen(page, name, { fullHeight });
  await pressButton(page, 'Close');
}

test('settings of a couple', async ({ openPhone }) => {
  const { owner, spouse } = await seedCouple(DANA, LUIS);
  const page = await openPhone({ user: owner });
  await pressButton(page, /^Scenario:/);
  await pressRadio(page, /Head start/);
  await openTab(page, 'More');
  await captureScreen(page, 'settings-more', { fullHeight: 1200 });
  await captureEditor(page, /^Assumptions/, 'settings-assumptions', 1500);
  await captureEditor(page, /^Luis/, 'settings-profile-read-only');

  await pressButton(page, /^Dana/);
  await captureScreen(page, 'settings-profile');
  await fillFields(page, { 'Monthly benefit at full retirement age': '37,200' });
  await page.getByRole('button', { name: 'No, it’s monthly' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-profile-yearly', { fullHeight: 1600 });
  await pressButton(page, 'Close');
  await captureScreen(page, 'settings-discard');

  const spousePage = await openPhone({ user: spouse });
  await openTab(spousePage, 'More');
  await captureEditor(spousePage, /^Assumptions/, 'settings-assumptions-read-only', 1200);
});

test('settings of one person', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(PRIYA) });
  await openTab(page, 'More');
  await captureEditor(page, /^Assumptions/, 'settings-assumptions-solo', 1400);

  await page.context().setOffline(true);
  await pressButton(page, /^Add your partner/);
  await captureScreen(page, 'settings-add-partner');
  await fillFields(page, { 'Partner’s first name': 'Sam', 'Partner’s birth date': '3/2/1966' });
  await pressButton(page, 'Add partner');
  await captureScreen(page, 'settings-more-offline', { fullHeight: 1250 });
  await pressButton(page, /^Sign out/);
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('settings with a placeholder partner who has a long name', async ({ openPhone }) => {
  const partner = { ...LUIS.person, displayLabel: 'Maximiliano Alejandro de la Santa Cruz' };
  const page = await openPhone({ user: await seedPlan({ ...DANA, partner }) });
  await openTab(page, 'More');
  await captureScreen(page, 'settings-more-long-name', { fullHeight: 1200 });
  await pressButton(page, /^Maximiliano/);
  await pressButton(page, /^Remove/);
  await captureScreen(page, 'settings-remove-partner');
});
