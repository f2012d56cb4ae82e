import { seedCouple, seedPlan } from '../../dev/seed';
import { changePerson, DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, pressButton, test } from '../support/phone';
import { CLAIMED_PARTNER_SAMPLE, getMatrixCells, openSocialSecurity } from '../support/toolScreens';

async function captureSheet(page, buttonName, name, closeName = 'Done') {
  await pressButton(page, buttonName);
  await captureScreen(page, `socialSecurity-${name}`);
  await page.getByRole('button', { name: closeName, exact: true }).last().click();
}

async function capturePanel(page, name) {
  await openSocialSecurity(page);
  await expect(getMatrixCells(page).first()).toBeVisible();
  await captureScreen(page, `socialSecurity-${name}`, { fullHeight: 1750 });
}

test('a couple', async ({ openPhone }) => {
  const { owner } = await seedCouple(DANA, LUIS);
  const page = await openPhone({ user: owner });
  await capturePanel(page, 'couple');
  await captureSheet(page, 'Explain Lifetime benefits', 'lifetime-sheet');
  await captureSheet(page, 'Edit benefits', 'edit-sheet', 'Close');
  await captureSheet(page, /Dana claims at/, 'age-sheet', 'Close');
  await captureSheet(page, 'Explain Break-even', 'break-even-sheet');
  await captureSheet(page, /^Survivor benefit/, 'survivor-sheet');
  await pressButton(page, /Increase age at death/i);
  await captureScreen(page, 'socialSecurity-survivor');
});

test('a top-up, the earnings test and long names', async ({ openPhone }) => {
  const user = await seedPlan({
    ...changePerson(DANA, {
      displayLabel: 'Maximiliana Featherstonehaugh-Cholmondel',
      retireAge: 66,
      ssClaimAge: 62,
    }),
    partner: { ...LUIS.person, displayLabel: 'Christopher', ssPiaMonthly: 0 },
  });
  const page = await openPhone({ user });
  await capturePanel(page, 'top-up');
  await page.context().setOffline(true);
  await getMatrixCells(page).last().click();
  await captureScreen(page, 'socialSecurity-offline', { fullHeight: 1100 });
});

test('a partner who has claimed', async ({ openPhone }) => {
  const user = await seedPlan(CLAIMED_PARTNER_SAMPLE);
  await capturePanel(await openPhone({ user }), 'claimed');
});

test('one person', async ({ openPhone }) => {
  await capturePanel(await openPhone({ user: await seedPlan(PRIYA) }), 'single');
});

test('no benefit entered', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(changePerson(PRIYA, { ssPiaMonthly: 0 })) });
  await openSocialSecurity(page);
  await expect(getVisibleText(page, 'See when to claim')).toBeVisible();
  await captureScreen(page, 'socialSecurity-empty');
});
