import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { pressButton, pressControl } from '../../../../dev/jest/userActions';
import { seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA, ROTH_PLAN } from '../../../../dev/seed/samples';

async function openIncomeTab(user) {
  await renderApp({ user });
  fireEvent.press(await screen.findByLabelText('Income'));
}

async function openAnnualTable(sample) {
  await openIncomeTab(await seedPlan(sample));
  fireEvent.press(await screen.findByText('See the annual table'));
  await screen.findByText('Tap a figure to see why');
}

describe('Income tab', () => {
  it('asks for an account when there is none', async () => {
    await openIncomeTab(await seedPlan({ ...PRIYA, accounts: [] }));

    expect(await screen.findByText('Nothing to draw from yet')).toBeOnTheScreen();
    expect(screen.queryByText('Three ways to draw')).toBeNull();
  });

  it('sets the chosen strategy on the scenario', async () => {
    await openIncomeTab(await seedPlan(PRIYA));

    await pressControl('radio', 'Roth ladder');

    expect(await screen.findByText('“My plan” now uses Roth ladder.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Roth ladder' })).toBeChecked();
    expect(screen.getByText('Moved to Roth')).toBeOnTheScreen();
  });

  it('explains a figure of a strategy that is not chosen', async () => {
    await openIncomeTab(await seedPlan(PRIYA));
    const [column] = await screen.findAllByLabelText('Bracket fill');

    fireEvent.press(within(column).getByLabelText(/^Lifetime tax/));

    expect(await screen.findByText('Lifetime tax · Bracket fill')).toBeOnTheScreen();
  });

  it('offers the subsidy with the amount at stake, and switches it on and off', async () => {
    await openIncomeTab((await seedCouple(DANA, LUIS)).owner);
    await screen.findByLabelText(/^At stake with Bracket fill, \$\d+K/);

    await pressControl('switch', 'Keep the subsidy');
    expect(await screen.findByLabelText(/^Kept with Bracket fill/)).toBeOnTheScreen();

    await pressControl('switch', 'Keep the subsidy');
    expect(await screen.findByLabelText(/^At stake with Bracket fill/)).toBeOnTheScreen();
  });

  it('does not offer the subsidy when no strategy crosses the cliff', async () => {
    await openIncomeTab(await seedPlan(ROTH_PLAN));

    await screen.findByText('Three ways to draw');
    expect(screen.queryByText('Keep the subsidy')).toBeNull();
  });

  it('switches to the Social Security segment', async () => {
    await openIncomeTab(await seedPlan(PRIYA));

    await pressControl('radio', 'Social Security');

    expect(await screen.findByText('Lifetime benefits')).toBeOnTheScreen();
    expect(screen.queryByText('Three ways to draw')).toBeNull();
  });
});

describe('Annual table', () => {
  it('shows a balance in either dollar mode', async () => {
    await openAnnualTable(ROTH_PLAN);

    // 100,000 x 1.05^2 = 110,250, and 110,250 / 1.025 = 107,561.
    expect(screen.getByLabelText('Ending balance in 2028, $107,561')).toBeOnTheScreen();
    await pressControl('radio', 'Future $');
    expect(await screen.findByLabelText('Ending balance in 2028, $110,250')).toBeOnTheScreen();
  });

  it('explains a cell', async () => {
    await openAnnualTable(ROTH_PLAN);

    fireEvent.press(screen.getByLabelText('Ending balance in 2027, $105,000'));

    expect(await screen.findByLabelText('plus, Investment returns, $5,000')).toBeOnTheScreen();
  });

  it('says that state tax is not estimated in Oregon', async () => {
    await openAnnualTable({ ...PRIYA, household: { stateCode: 'OR' } });

    expect(screen.getByText('State tax not estimated')).toBeOnTheScreen();
    expect(screen.getByLabelText('State tax in 2027, Not estimated')).toBeOnTheScreen();
  });

  it('changes the strategy from its menu', async () => {
    await openAnnualTable(PRIYA);

    await pressButton('Withdrawal strategy: Conventional');
    await pressControl('radio', /^Bracket fill/);

    expect(await screen.findByLabelText('Withdrawal strategy: Bracket fill')).toBeOnTheScreen();
  });
});
