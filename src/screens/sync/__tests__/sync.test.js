import { act, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { fillFields, pressButton, pressControl } from '../../../../dev/jest/userActions';
import { createMemoryStorage } from '../../../../dev/memoryServices';
import { seedPlan } from '../../../../dev/seed';
import { PRIYA } from '../../../../dev/seed/samples';

const BANNER = 'Offline — changes will sync';

async function saveBalance(balance) {
  await pressControl('tab', 'Accounts');
  await pressButton(/Brokerage/);
  await fillFields({ Balance: balance });
  await pressButton('Save account');
}

async function renderLoadedApp(options) {
  const { services } = await renderApp({ user: await seedPlan(PRIYA), ...options });
  await screen.findByRole('tab', { name: 'Accounts' });
  return services;
}

test('a first launch with no connection offers a retry that loads the plan', async () => {
  const { services } = await renderApp({ user: await seedPlan(PRIYA), isConnected: false });
  expect(await screen.findByText('We couldn’t load your plan')).toBeOnTheScreen();

  await pressButton('Try again');
  await act(async () => services.network.setConnected(true));
  expect(await screen.findByRole('tab', { name: 'Accounts' })).toBeOnTheScreen();
});

test('the banner counts offline edits until they have synced', async () => {
  const services = await renderLoadedApp();
  await act(async () => services.network.setConnected(false));
  await saveBalance('95k');
  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();

  await act(async () => services.network.setConnected(true));
  await waitFor(() => expect(screen.queryByText(BANNER)).toBeNull());
});

test('a refused edit is undone and reported until the notice is dismissed', async () => {
  const services = await renderLoadedApp();
  const { commitRecord } = services.plan;
  // The real rules deny the write, because the record gains an unknown key.
  services.plan.commitRecord = (request) =>
    commitRecord({
      ...request,
      resolveWrite(serverState) {
        const write = request.resolveWrite(serverState);
        return { ...write, record: { ...write.record, unknownKey: true } };
      },
    });
  await saveBalance('95k');

  expect(await screen.findByText('Couldn’t save your change to “Brokerage”')).toBeOnTheScreen();
  expect(screen.getByText('$92,000')).toBeOnTheScreen();
  await pressButton('Dismiss');
  expect(screen.queryByText(/Couldn’t save/)).toBeNull();
});

test('a server fault offers Retry, which sends the edit', async () => {
  const services = await renderLoadedApp();
  const { commitRecord } = services.plan;
  services.plan.commitRecord = () => Promise.reject(new Error('Injected server fault'));
  await saveBalance('95k');
  await screen.findByRole('button', { name: 'Discard' });

  services.plan.commitRecord = commitRecord;
  await pressButton('Retry');
  await waitFor(() => expect(screen.queryByText('Waiting')).toBeNull());
  expect(screen.getByText('$95,000')).toBeOnTheScreen();
});

test('a failed write to storage is reported', async () => {
  // redux-persist logs the failure, which renderApp would otherwise report.
  console.error.mockImplementation(() => {});
  const setItem = () => Promise.reject(new Error('Storage is full'));
  await renderLoadedApp({ storage: { ...createMemoryStorage(), setItem } });
  expect(await screen.findByText('Couldn’t save on this phone')).toBeOnTheScreen();
});

test('a render error shows the recovery screen, which returns to the plan', async () => {
  const DatePicker = () => {
    throw new Error('Injected render error');
  };
  await renderLoadedApp({ overrides: { DatePicker } });
  // React logs the caught error, which renderApp would otherwise report.
  console.error.mockImplementation(() => {});
  await pressControl('tab', 'More');
  await pressButton(/^Priya/);
  expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();

  await pressButton('Back to your plan');
  expect(await screen.findByRole('tab', { name: 'Accounts' })).toBeOnTheScreen();
});
