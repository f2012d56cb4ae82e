import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { pressButton, pressControl } from '../../../../dev/jest/userActions';
import { seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';

const RETIREE = { ...PRIYA.person, isRetired: true, retireAge: 58 };

async function renderPlan(sample) {
  await renderApp({ user: await seedPlan(sample) });
}

async function openAgeMap() {
  await pressControl('tab', 'Scenarios');
  await pressButton('Age map');
}

describe('answers', () => {
  it('explains the earliest year against the year before', async () => {
    await renderApp({ user: (await seedCouple(DANA, LUIS)).owner });
    const name = /^Earliest you could both retire, (\d+), Dana/;
    const row = await screen.findByLabelText(name);
    const year = Number(row.props.accessibilityLabel.match(name)[1]);

    await pressButton(name);

    expect(await screen.findByText(`Retire in ${year - 1}`)).toBeOnTheScreen();
    expect(screen.getByText('Trying it saves a scenario that Luis can see.')).toBeOnTheScreen();
  });

  it('removes a tried scenario on undo', async () => {
    await renderPlan(PRIYA);

    await pressButton('Try “Lower returns” as a scenario');
    expect(await screen.findByLabelText('Scenario: Lower returns')).toBeOnTheScreen();
    await pressButton('Undo');
    await pressButton('Scenario: My plan');

    expect(await screen.findAllByRole('radio', { name: /My plan|Lower returns/ })).toHaveLength(1);
  });

  it('activates an equal scenario instead of creating another', async () => {
    const scenarios = [{ name: 'Cautious', annualSpending: 62000, returnOverridePct: 4 }];
    await renderPlan({ ...PRIYA, scenarios });

    await pressButton('Try “Lower returns” as a scenario');

    expect(await screen.findByLabelText('Scenario: Cautious')).toBeOnTheScreen();
  });

  it('leads from a what-if that no scenario can express to its assumption', async () => {
    await renderPlan(PRIYA);

    await pressButton(/^Inflation is 1 point higher, (?!Working)/);
    expect(await screen.findByText(/with inflation at 3\.5%/)).toBeOnTheScreen();
    expect(screen.queryByText('Try this')).toBeNull();
    await pressButton('See assumptions');

    expect(await screen.findByText('They apply to every scenario')).toBeOnTheScreen();
  });

  it('says so where there is no answer', async () => {
    const accounts = [{ name: 'Savings', type: 'other', balance: 20000 }];
    await renderPlan({ ...PRIYA, person: RETIREE, accounts });

    expect(await screen.findByText('No amount is on track')).toBeOnTheScreen();
    expect(screen.getByText('Already retired')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spend less, Not enough on its own')).toBeOnTheScreen();
  });
});

describe('AgeMap', () => {
  it('shows one row for one person, and saves a tapped age', async () => {
    await renderPlan(PRIYA);
    await openAgeMap();
    expect(await screen.findAllByLabelText(/^Priya \d+: /)).toHaveLength(7);

    await pressButton(/^Priya 67: /);
    await pressButton('Save');

    expect(await screen.findByText('Saved to “My plan”')).toBeOnTheScreen();
    expect(screen.getByText('Priya 67')).toBeOnTheScreen();
  });

  it('has no grid once everyone has retired', async () => {
    await renderPlan({ ...PRIYA, person: RETIREE });
    await openAgeMap();

    expect(await screen.findByText('No ages left to choose')).toBeOnTheScreen();
  });
});
