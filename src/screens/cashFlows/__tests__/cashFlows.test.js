import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';

async function openCashFlows(user) {
  await renderApp({ user });
  fireEvent.press(await screen.findByRole('tab', { name: 'Accounts' }));
  fireEvent.press(await screen.findByText('Pensions, a mortgage and more'));
}

test('a pension from the template starts in the year of retirement', async () => {
  await openCashFlows(await seedPlan({ ...PRIYA, cashFlows: [] }));
  fireEvent.press(await screen.findByText('Pension'));
  fireEvent.changeText(await screen.findByLabelText('Amount a year'), '24k');
  expect(await screen.findByText('The year you turn 65.')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('From 2033, for life')).toBeOnTheScreen();
});

test('the partner’s entry opens read-only', async () => {
  const { owner } = await seedCouple(DANA, { ...LUIS, cashFlows: PRIYA.cashFlows });
  await openCashFlows(owner);
  fireEvent.press(await screen.findByText('$21,600/yr'));
  expect(await screen.findByText('Only Luis can edit this')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete this entry')).toBeNull();
});
