import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import {
  expectText,
  fillFields,
  pressButton,
  pressControl,
} from '../../../../dev/jest/userActions';
import { seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';

async function renderScenarios(user) {
  await renderApp({ user });
  await pressControl('tab', 'Scenarios');
}

describe('for a couple', () => {
  let owner;

  // These tests change nothing, so they share a seed. Unlike beforeAll, beforeEach is retried.
  beforeEach(async () => {
    owner ??= (await seedCouple(DANA, LUIS)).owner;
    await renderScenarios(owner);
  });

  it('shows a partner’s scenario without fields', async () => {
    await pressButton('Options for More travel');
    await pressButton(/View details/);

    await expectText('Only Luis can change it');
    expect(screen.queryByLabelText('Scenario name')).toBeNull();
  });

  it('explains why the baseline cannot be deleted', async () => {
    await pressButton('Options for Both at 62');
    await pressButton('Delete');

    await expectText(/Make another scenario the baseline first/);
  });

  it('swaps the sides when a picker selects the other side’s scenario', async () => {
    await pressButton('Compare two');
    await pressButton('First scenario: Both at 62');
    await pressControl('radio', /Head start/);

    expect(await screen.findByLabelText('Second scenario: Both at 62')).toBeOnTheScreen();
    await expectText(/With “Head start”, Dana retires 2 years sooner/);
  });

  it('explains a compared figure', async () => {
    await pressButton('Compare two');
    await pressButton(/^Lifetime tax, Head start/);

    expect(await screen.findByRole('heading', { name: /Lifetime tax.*Head start/ })).toBeVisible();
  });
});

describe('for one person', () => {
  it('previews an edit before it is saved', async () => {
    await renderScenarios(await seedPlan(PRIYA));
    await pressButton('New scenario');

    await fillFields({ 'Yearly spending in retirement': '400k' });

    await expectText('Priya 65 · $400K/yr');
    await expectText('Runs short');
  });

  it('has no field for a retirement or a claim that has happened', async () => {
    const person = {
      ...PRIYA.person,
      birthDate: '1958-09-21',
      isRetired: true,
      hasClaimedSocialSecurity: true,
    };
    await renderScenarios(await seedPlan({ ...PRIYA, person }));
    await pressButton('New scenario');

    await expectText('Priya claimed Social Security at 67.');
    expect(screen.queryByLabelText(/Priya (retires|claims) at/)).toBeNull();
  });

  it('shows no signal and no comparison before the first account', async () => {
    await renderScenarios(await seedPlan({ ...PRIYA, accounts: [] }));
    await expectText('No figures yet');
    expect(screen.queryByText('Runs short')).toBeNull();

    await pressButton('Compare two');

    await expectText('It takes two to compare');
  });
});
