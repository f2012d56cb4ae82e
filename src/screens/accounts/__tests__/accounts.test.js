import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { seedCouple, seedPlan } from '../../../../dev/seed';
import { DANA, LUIS, PRIYA } from '../../../../dev/seed/samples';
import { MAX_COUNTS } from '../../../../functions/shared/limits';

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function openAccounts(user) {
  await renderApp({ user });
  fireEvent.press(await screen.findByRole('tab', { name: 'Accounts' }));
}

describe('a couple', () => {
  let owner;

  // These tests change nothing, so they share a seed. Unlike beforeAll, beforeEach is retried.
  beforeEach(async () => {
    owner ??= (await seedCouple(DANA, LUIS)).owner;
  });

  test('the household total includes the partner’s redacted accounts', async () => {
    await openAccounts(owner);
    expect(await screen.findByText('$58,000')).toBeOnTheScreen();
    expect(await screen.findByText('$569,400')).toBeOnTheScreen();
    expect(screen.queryByText('Index funds')).toBeNull();
  });

  test('the partner’s full account opens read-only', async () => {
    await openAccounts(owner);
    await pressText('Hospital 401(k)');
    expect(await screen.findByText('Only Luis can edit this')).toBeOnTheScreen();
    expect(screen.getByText('$14,000')).toBeOnTheScreen();
  });

  test('the preview omits the names of accounts below full detail', async () => {
    await openAccounts(owner);
    await pressText('See what Luis sees');
    expect(await screen.findByText('Dana’s accounts')).toBeOnTheScreen();
    expect(screen.getByText('Work 401(k)')).toBeOnTheScreen();
    expect(screen.queryByText(/Long-term Roth|Health savings/)).toBeNull();
  });

  test('a lower visibility step is refused', async () => {
    await openAccounts(owner);
    await pressText('Long-term Roth');
    await pressLabel('Private, Unavailable');
    expect(await screen.findByText('Visibility can only be increased')).toBeOnTheScreen();
  });
});

test('a first account is saved from the empty state', async () => {
  await openAccounts(await seedPlan({ ...PRIYA, accounts: [] }));
  await pressText('Add account');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Savings');
  fireEvent.changeText(screen.getByLabelText('Balance'), '150k');
  await pressLabel('Type');
  await pressText('Other');
  await pressText('Save account');
  expect(await screen.findByText('Saved “Savings”')).toBeOnTheScreen();
  expect(await screen.findByText('Your accounts')).toBeOnTheScreen();
});

test('at the count limit, the add button reports the limit', async () => {
  const accounts = Array.from({ length: MAX_COUNTS.accounts }, (_, index) => ({
    name: `Account ${index}`,
    type: 'other',
    balance: 1000,
  }));
  await openAccounts(await seedPlan({ ...PRIYA, accounts }));
  await screen.findByText('Account 99');
  await pressLabel('Add account');
  expect(await screen.findByText(/reached the limit of 100/)).toBeOnTheScreen();
});
