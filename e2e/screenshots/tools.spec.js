import { seedCouple, seedPlan } from '../../dev/seed';
import { changePerson, DANA, LUIS, PRIYA } from '../../dev/seed/samples';
import { captureScreen } from '../support/captureScreen';
import { fillFields } from '../support/controls';
import { pressButton, test } from '../support/phone';
import { openTools } from '../support/toolScreens';

async function captureValues(page, name, values, options) {
  await fillFields(page, values);
  await captureScreen(page, `tools-${name}`, options);
}

async function captureSheet(page, buttonName, name) {
  await pressButton(page, buttonName);
  await captureScreen(page, `tools-${name}-sheet`);
  await pressButton(page, 'Done');
}

test('alerts and SEPP', async ({ openPhone }) => {
  const page = await openTools(openPhone, (await seedCouple(DANA, LUIS)).owner);
  await captureScreen(page, 'tools-alerts', { fullHeight: 1000 });
  await captureSheet(page, 'Explain Dana’s room left', 'catch-up');
  await pressButton(page, /Early withdrawals/);
  await captureScreen(page, 'tools-sepp', { fullHeight: 1000 });
  await captureSheet(page, /^Amortization/, 'sepp');
  const largest = { 'Account balance': '100M', 'Interest rate': '15' };
  await captureValues(page, 'sepp-high-rate', largest, { fullHeight: 1100 });
  await captureValues(page, 'sepp-refused', { 'Starting age': '60' });
  await captureValues(page, 'sepp-invalid', { 'Account balance': 'lots' });
});

test('health gap', async ({ openPhone }) => {
  const page = await openTools(openPhone, await seedPlan({ ...DANA, partner: LUIS.person }));
  await pressButton(page, /Health coverage gap/);
  const incomes = { subsidy: '70k', cliff: '90k', medicaid: '20k' };
  await captureScreen(page, 'tools-health', { fullHeight: 1400 });
  await captureSheet(page, /^Your cost until Medicare/, 'health');
  for (const [name, income] of Object.entries(incomes)) {
    const values = { 'Household income a year': income };
    await captureValues(page, `health-${name}`, values, { fullHeight: 1400 });
  }
});

test('QCD and a partner’s hidden accounts', async ({ openPhone }) => {
  const luis = { ...LUIS, accounts: [{ ...LUIS.accounts[0], visibility: 'private' }] };
  const dana = changePerson(
    { ...DANA, scenarios: [] },
    { birthDate: '1966-01-04', salary: 190000 },
  );
  const page = await openTools(openPhone, (await seedCouple(dana, luis)).owner);
  await captureScreen(page, 'tools-hidden');
  await pressButton(page, /Giving from an IRA/);
  await captureScreen(page, 'tools-qcd-no-ira');
  const values = { 'Traditional IRA balance': '300k' };
  await captureValues(page, 'qcd', values, { fullHeight: 1000 });
  await captureSheet(page, /^Tax saved/, 'qcd');
  await captureValues(page, 'qcd-limit', { 'Gift each year': '150k' }, { fullHeight: 1000 });
});

test('no alert and no gap', async ({ openPhone }) => {
  const retiree = changePerson(PRIYA, { birthDate: '1954-09-21', isRetired: true });
  const page = await openTools(openPhone, await seedPlan(retiree));
  await captureScreen(page, 'tools-no-alerts');
  await pressButton(page, /Health coverage gap/);
  await captureScreen(page, 'tools-health-no-gap');
});
