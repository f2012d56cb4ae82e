import { seedCouple, seedPlan } from '../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { dragSlider } from '../support/ageSlider';
import { captureScreen } from '../support/captureScreen';
import { fillFields } from '../support/controls';
import { openTab, pressButton, test } from '../support/phone';
import {
  chooseAction,
  logDecision,
  openDecision,
  openScenarios,
  restartDaysLater,
} from '../support/scenarios';

const EARLY_RETIREMENT = {
  title: 'Dana will retire at 60',
  reason: 'We want to travel while we’re both fit. Luis is happy to work to 62.',
};

test('a couple’s decisions', async ({ openPhone }) => {
  const { owner, spouse } = await seedCouple({ ...DANA, cashFlows: PRIYA.cashFlows }, LUIS);
  const page = await openScenarios(openPhone, owner);
  await logDecision(page, 'Both at 62', { title: 'Stay in California', reason: 'Family is here.' });
  const partnerPage = await openScenarios(openPhone, spouse);
  await logDecision(partnerPage, 'More travel', {
    title: 'One long trip a year',
    reason: 'We’d rather go now than leave more behind.',
  });
  await logDecision(page, 'Head start', EARLY_RETIREMENT);
  await chooseAction(page, 'Head start', 'Delete');
  await captureScreen(page, 'decisions-blocked-delete');
  await pressButton(page, 'Open the decision log');
  await page.getByRole('button', { name: 'One long trip a year' }).waitFor();
  await captureScreen(page, 'decisions-timeline');
  await pressButton(page, 'Back');

  await chooseAction(page, 'Head start', 'Edit');
  await fillFields(page, { 'Dana retires at': '59', 'Yearly spending in retirement': '104k' });
  await pressButton(page, 'Save scenario');
  await openDecision(page, EARLY_RETIREMENT.title);
  await captureScreen(page, 'decisions-detail', { fullHeight: 3300 });
  await openDecision(partnerPage, EARLY_RETIREMENT.title);
  await captureScreen(partnerPage, 'decisions-detail-shared', { fullHeight: 3300 });
});

test('one person’s first decision', async ({ openPhone }) => {
  const page = await openPhone({ user: await seedPlan(PRIYA) });
  await dragSlider(page, { role: 'owner', fromAge: 65, toAge: 63 });
  await openTab(page, 'Scenarios');
  await pressButton(page, 'Decision log');
  await captureScreen(page, 'decisions-empty');
  await pressButton(page, 'Log decision');
  await fillFields(page, { 'What did you decide?': 'Work to 65', 'Why?': 'Medicare starts then.' });
  await captureScreen(page, 'decisions-log', { fullHeight: 1400 });
  await pressButton(page, 'Freeze and log');
  await page.getByRole('button', { name: 'Work to 65' }).waitFor();

  await restartDaysLater(page, 800);
  await openDecision(page, 'Work to 65');
  await captureScreen(page, 'decisions-detail-later', { fullHeight: 1400 });
});
