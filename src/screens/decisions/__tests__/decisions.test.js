import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { fillFields, pressButton, pressControl } from '../../../../dev/jest/userActions';
import { seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';

async function renderLogForm(user) {
  await renderApp({ user });
  await pressControl('tab', 'Scenarios');
  await pressButton('Decision log');
  await pressButton('Log decision');
}

async function logAndOpenDecision() {
  await fillFields({ 'What did you decide?': 'Stay the course', 'Why?': 'It works.' });
  await pressButton('Freeze and log');
  await pressButton(/Stay the course/);
}

it('requires a title and a reason', async () => {
  await renderLogForm(await seedPlan(PRIYA));

  await pressButton('Freeze and log');

  expect(await screen.findByText('Give this decision a title.')).toBeOnTheScreen();
  expect(screen.getByText(/Add your reason/)).toBeOnTheScreen();
});

it('shows the frozen accounts, income and expenses of one person', async () => {
  await renderLogForm(await seedPlan(PRIYA));

  await logAndOpenDecision();

  expect(await screen.findByText('$455,000')).toBeOnTheScreen();
  expect(screen.getByText('$21,600/yr')).toBeOnTheScreen();
  expect(screen.queryByText('Shared copy')).toBeNull();
});

it('lets the author read the shared copy, which names no private account', async () => {
  const { owner } = await seedCouple(DANA, LUIS);
  await renderLogForm(owner);
  await screen.findByText('Luis’s copy');
  await logAndOpenDecision();
  expect(await screen.findByText('Health savings')).toBeOnTheScreen();

  await pressControl('radio', 'Shared copy');

  expect(screen.queryByText('Health savings')).toBeNull();
  expect(screen.getByText('Dana · Combined, no detail')).toBeOnTheScreen();
});
