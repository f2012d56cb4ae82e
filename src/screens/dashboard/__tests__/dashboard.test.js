import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { pressButton } from '../../../../dev/jest/userActions';
import { seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA, ROTH_PLAN } from '../../../../dev/seed/samples';

async function renderPlan(sample) {
  return renderApp({ user: await seedPlan(sample) });
}

function findSlider(name) {
  return screen.findByLabelText(`Retirement age for ${name}`);
}

async function stepSlider(name, actionName) {
  fireEvent(await findSlider(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('Dashboard', () => {
  it('shows the set-up steps and no curve without an account', async () => {
    await renderPlan({ ...PRIYA, accounts: [] });

    expect(await screen.findByText('Add your first account')).toBeOnTheScreen();
    expect(screen.getByText('2 of 4 done')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Net worth chart/)).toBeNull();
  });

  it('shows a key figure in either dollar mode', async () => {
    await renderPlan(ROTH_PLAN);

    // 100,000 x 1.05^6 = 134,010, and 134,010 / 1.025^6 = 115,556.
    expect(await screen.findByLabelText('At retirement, $116K, in 2033')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('radio', { name: 'Future $' }));
    expect(await screen.findByLabelText('At retirement, $134K, in 2033')).toBeOnTheScreen();
  });

  it('explains a key figure down to the dollar', async () => {
    await renderPlan(ROTH_PLAN);

    await pressButton(/^At retirement/);

    expect(await screen.findByText('$115,556')).toBeOnTheScreen();
  });

  it('compares a moved slider with the baseline until Reset', async () => {
    await renderPlan(PRIYA);

    await stepSlider('Priya', 'increment');
    expect(await screen.findByLabelText(/^At retirement, .*in 2034$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Baseline, \$/ })).toBeOnTheScreen();

    await pressButton('Reset');
    expect(await findSlider('Priya')).toHaveAccessibilityValue({ now: 65 });
    expect(screen.queryByRole('button', { name: /^Baseline, \$/ })).toBeNull();
  });

  it('saves a moved slider to the active scenario', async () => {
    await renderPlan(PRIYA);

    await stepSlider('Priya', 'decrement');
    await pressButton('Save');

    expect(await screen.findByText('Saved to “My plan”')).toBeOnTheScreen();
    expect(await findSlider('Priya')).toHaveAccessibilityValue({ now: 64 });
    expect(screen.queryByText('Not saved yet')).toBeNull();
  });

  it('offers one person to add a partner', async () => {
    await renderPlan(PRIYA);

    expect(await screen.findByRole('button', { name: /Add your partner/ })).toBeOnTheScreen();
  });

  it('has no slider for a retired partner', async () => {
    await renderPlan({ ...PRIYA, partner: { ...LUIS.person, retireAge: 50, isRetired: true } });

    expect(await screen.findByText('Luis is retired')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Retirement age for Luis')).toBeNull();
  });

  it('has no curve in the preview while every account is private', async () => {
    await renderPlan({ ...PRIYA, partner: LUIS.person });

    await pressButton(/See what Luis would see/);

    expect(await screen.findByText('Nothing is shared yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Net worth chart/)).toBeNull();
  });
});

describe('Dashboard of a couple', () => {
  let couple;

  beforeEach(async () => {
    const accountOfLuis = { name: 'Old IRA', type: 'tradIra', balance: 9000, holder: 'partner' };
    couple = await seedCouple({ ...DANA, accounts: [...DANA.accounts, accountOfLuis] }, LUIS);
  });

  it('moves the sliders to the ages of a picked scenario', async () => {
    await renderApp({ user: couple.owner });

    await pressButton('Scenario: Both at 62');
    fireEvent.press(await screen.findByRole('radio', { name: /Leave together/ }));

    expect(await findSlider('Dana')).toHaveAccessibilityValue({ now: 57 });
    expect(await findSlider('Luis')).toHaveAccessibilityValue({ now: 55 });
  });

  it('says what is assumed about redacted accounts and what awaits review', async () => {
    await renderApp({ user: couple.owner });

    await pressButton(/Some partner details are assumed/);

    expect(await screen.findByText(/a 5% return.*“Other assets” count as cash/)).toBeOnTheScreen();
    expect(screen.getByText(/You entered it in Luis’s name/)).toBeOnTheScreen();
  });
});
