import { DANA, LUIS } from '../../dev/seed/samples';
import { expectText, fillFields } from './controls';
import { acceptDisclaimer } from './onboarding';
import { getField, openTab, pressButton } from './phone';

const PENSION = { type: 'pension', annualAmount: 18000, startYear: 2037, holder: 'partner' };

/** Dana's plan before Luis joins, with two records that she entered in his name. */
export const DANA_WITH_PLACEHOLDER = {
  ...DANA,
  partner: LUIS.person,
  accounts: [
    ...DANA.accounts,
    { name: 'His 401(k)', type: 'k401', balance: 380000, holder: 'partner' },
  ],
  cashFlows: [{ name: 'Hospital pension', ...PENSION }],
};

/** Luis's own plan, with one record that he entered in Dana's name. */
export const LUIS_SOLO = {
  ...LUIS,
  household: { stateCode: 'NV' },
  scenario: { name: 'First guess', annualSpending: 80000 },
  partner: DANA.person,
  cashFlows: [{ name: 'Her pension', ...PENSION }],
};

export async function openPartnerScreen(page) {
  await openTab(page, 'More');
  await pressButton(page, /^Partner/);
}

export async function submitCode(page, text) {
  await getField(page, 'Invitation code').fill(text);
  await pressButton(page, 'Continue');
}

/** Goes from the invitation's first step to its last, and fills that in. */
export async function fillJoinSteps(page) {
  await expectText(page, 'Join Dana’s plan');
  await pressButton(page, 'Continue');
  await acceptDisclaimer(page);
  await fillFields(page, {
    'First name': 'Luis',
    'Birth date': '1/8/1975',
    'Yearly salary': '96k',
  });
}
