import { callAsUser, seedCouple } from '../../dev/seed';
import { DANA, LUIS } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openTab, pressButton, test } from '../support/phone';
import { chooseAction } from '../support/scenarios';

const PENSION = { name: 'Hospital pension', type: 'pension', annualAmount: 18000, startYear: 2037 };

const PARTNER_RECORDS = [
  {
    name: 'scenarios-missing',
    expectedTitle: 'This scenario is gone',
    async openRecord(page) {
      await openTab(page, 'Scenarios');
      await chooseAction(page, 'More travel', 'View details');
    },
  },
  {
    name: 'cashFlows-missing',
    expectedTitle: 'This entry is gone',
    async openRecord(page) {
      await openTab(page, 'More');
      await pressButton(page, /^Income and expenses/);
      await pressButton(page, PENSION.name);
    },
  },
  {
    name: 'settings-profile-missing',
    expectedTitle: 'This person is no longer in your plan',
    async openRecord(page) {
      await openTab(page, 'More');
      await pressButton(page, /^Luis/);
    },
  },
];

for (const { name, expectedTitle, openRecord } of PARTNER_RECORDS) {
  test(`${name}: sharing ends while the partner’s record is open`, async ({ openPhone }) => {
    const { owner, inviteId } = await seedCouple(DANA, { ...LUIS, cashFlows: [PENSION] });
    const page = await openPhone({ user: owner });
    await openRecord(page);
    await callAsUser(owner, 'revokeInvite', { inviteId });
    await expect(getVisibleText(page, expectedTitle)).toBeVisible();
    await captureScreen(page, name);
  });
}
