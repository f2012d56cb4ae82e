import { EMULATOR_PORTS } from '../../dev/emulatorClients';
import { seedPlan } from '../../dev/seed';
import { DANA, PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { corruptStoredPlan, failCallable } from '../support/connection';
import { getCurve } from '../support/dashboard';
import { expect, getVisibleText, openTab, pressButton, signIn, test } from '../support/phone';

test('loading and load error', async ({ openPhone }) => {
  const page = await openPhone();
  await page.route(`**:${EMULATOR_PORTS.firestore}/**`, () => {});
  await signIn(page, await seedPlan(PRIYA));
  await expect(getVisibleText(page, 'Opening your plan…')).toBeVisible();
  await captureScreen(page, 'sync-loading');
  await expect(getVisibleText(page, 'We couldn’t load your plan')).toBeVisible();
  await captureScreen(page, 'sync-load-error');
});

test('offline and rebuilt data', async ({ openPhone }) => {
  const user = await seedPlan(PRIYA);
  const page = await openPhone({ user });
  await expect(getCurve(page)).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'sync-offline');
  await page.context().setOffline(false);
  await corruptStoredPlan(page, user.uid);
  await page.reload();
  await expect(getVisibleText(page, 'We reloaded your plan')).toBeVisible();
  await captureScreen(page, 'sync-rebuilt');
});

test('recovery from a render error', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(PRIYA) });
  await expect(getCurve(page)).toBeVisible();
  // Currency formatting calls Math.sign, so the Dashboard throws without it.
  await page.addInitScript(() => delete Math.sign);
  await page.reload();
  await expect(getVisibleText(page, 'This screen ran into a problem')).toBeVisible();
  await captureScreen(page, 'sync-recovery');
});

test('server fault', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(DANA) });
  await failCallable(page, 'createInvite');
  await openTab(page, 'More');
  await pressButton(page, /^Partner/);
  await pressButton(page, /^Create/);
  await openTab(page, 'Accounts');
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await captureScreen(page, 'sync-fault');
});
