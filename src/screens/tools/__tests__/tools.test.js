import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import {
  expectText,
  fillFields,
  pressButton,
  pressControl,
} from '../../../../dev/jest/userActions';
import { runAsUser, seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';

const RETIREE = {
  ...PRIYA,
  person: { ...PRIYA.person, birthDate: '1954-09-21', isRetired: true },
  accounts: [{ name: 'IRA', type: 'tradIra', balance: 400000 }],
};

const seedCoupleOwner = () => seedPlan({ ...DANA, partner: LUIS.person });

async function renderTools(user, calculatorName) {
  await renderApp({ user });
  await pressControl('tab', 'More');
  await pressButton(/Tools/);
  if (calculatorName) await pressButton(calculatorName);
}

describe('catch-up alerts', () => {
  it('explains the higher limit at 60', async () => {
    const person = { ...PRIYA.person, birthDate: '1967-09-21' };
    await renderTools(await seedPlan({ ...PRIYA, person }));
    await expectText('$18,000 of $37,250');

    await pressButton('Explain Priya’s room left');

    await expectText('$11,750');
  });
});

describe('SEPP', () => {
  let user;

  // These tests change nothing, so they share a seed. Unlike beforeAll, beforeEach is retried.
  beforeEach(async () => {
    user ??= await seedCoupleOwner();
    await renderTools(user, /Early withdrawals/);
  });

  it('starts from the largest pre-tax account and explains a method', async () => {
    // $612,400 over a life expectancy of 32.5 years.
    await pressButton(/^RMD method, \$18,843/);

    await expectText('32.5');
  });

  it('replaces the result with a message for invalid input', async () => {
    await fillFields({ 'Account balance': 'lots' });

    await expectText('Enter a dollar amount, like 1,250 or 150k.');
    expect(screen.queryByText('You could take each year')).toBeNull();
  });

  it('notes a rate above 5%', async () => {
    await fillFields({ 'Interest rate': '5.5' });

    await expectText('Over 5% may not be allowed');
  });

  it('refuses an age from 59½', async () => {
    await fillFields({ 'Starting age': '60' });

    await expectText('SEPP is only for people under 59½');
    expect(screen.queryByText('You could take each year')).toBeNull();
  });

  it('switches to the partner’s values', async () => {
    await pressControl('radio', 'Luis');

    expect(await screen.findByDisplayValue('52')).toBeOnTheScreen();
    await expectText('No result yet');
  });
});

describe('health gap', () => {
  it('shows each year’s subsidy and the distance to the cliff', async () => {
    await renderTools(await seedCoupleOwner(), /Health coverage gap/);

    await fillFields({ 'Household income a year': '80k', 'Monthly premium per person': '1000' });

    // The household pays 10.22% of $80,000, which is $8,176, also in the year with two premiums.
    await expectText('$24,000 premium − $15,824 subsidy');
    await expectText('$6,560');
    await pressButton('Your cost until Medicare, $40,880');
    await expectText('ACA subsidy');
  });

  it.each([
    ['CA', '15k', 'You may qualify for Medicaid'],
    ['TX', '15k', 'Too little income for a subsidy'],
    ['TX', '86,561', 'No subsidy at this income'],
  ])('in %s at %s says "%s"', async (stateCode, income, expectedTitle) => {
    const { scenario, person } = DANA;
    const user = await seedPlan({
      household: { stateCode },
      scenario,
      person,
      partner: LUIS.person,
    });
    await renderTools(user, /Health coverage gap/);

    await fillFields({ 'Household income a year': income });

    await expectText(expectedTitle);
  });

  it('leads to the sliders when retirement is planned after 65', async () => {
    const person = { ...PRIYA.person, retireAge: 66 };
    await renderTools(await seedPlan({ ...PRIYA, person }), /Health coverage gap/);

    await pressButton('Try retiring earlier');

    expect(await screen.findByLabelText('Retirement age for Priya')).toBeOnTheScreen();
  });

  it('suggests no earlier retirement to a person past 65', async () => {
    await renderTools(await seedPlan(RETIREE), /Health coverage gap/);

    await expectText('No gap to cover');
    expect(screen.queryByText('Try retiring earlier')).toBeNull();
  });
});

describe('QCD', () => {
  it('counts a gift only up to the yearly limit', async () => {
    await renderTools(await seedPlan(RETIREE), /Giving from an IRA/);

    await fillFields({ 'Gift each year': '150k', 'Marginal tax rate': '22' });

    await expectText('Over the yearly limit');
    // 22% of $114,000.
    await pressButton(/^Tax saved, \$25,080/);
    await expectText('Gift that qualifies');
  });

  it('shows no savings without an IRA, and the date of 70½', async () => {
    await renderTools(await seedCoupleOwner(), /Giving from an IRA/);

    await expectText('A QCD has to come from an IRA');
    await expectText(/^Dana can give this way from July 4, 2043/);
  });
});

it('a separation clears a balance that was prefilled from the partner’s account', async () => {
  const account = {
    name: 'IRA',
    type: 'tradIra',
    balance: 987000,
    holder: 'partner',
    visibility: 'full',
  };
  const { owner, spouse, inviteId } = await seedCouple(DANA, { ...LUIS, accounts: [account] });
  await renderTools(owner, /Early withdrawals/);
  await screen.findByDisplayValue(/987,000/);

  await runAsUser(spouse, ({ callFunction }) => callFunction('revokeInvite', { inviteId }));

  expect(await screen.findByDisplayValue(/612,400/)).toBeOnTheScreen();
});
