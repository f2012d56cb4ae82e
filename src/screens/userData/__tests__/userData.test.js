import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../dev/jest/renderApp';
import { fillFields, pressButton, pressControl } from '../../../../dev/jest/userActions';
import { seedPlan, seedUser } from '../../../../dev/seed';
import { PRIYA } from '../../../../dev/seed/samples';

async function openUserData({ sample = PRIYA } = {}) {
  const user = await seedPlan(sample);
  const { services } = await renderApp({ user });
  await pressControl('tab', 'More');
  await pressButton('Privacy and your data');
  return { user, services };
}

describe('Export', () => {
  it('shares private accounts only after the switch is turned on', async () => {
    const { services } = await openUserData();
    await pressButton(/^Share a scenario/);
    expect(await screen.findByRole('button', { name: 'Share PDF summary' })).toBeDisabled();

    await pressControl('switch', 'Include my private accounts');
    await pressButton('Share PDF summary');

    expect(services.share.sharedItems).toEqual([
      {
        fileName: 'twoward-my-plan-summary-private.pdf',
        html: expect.stringContaining('Company 401(k)'),
      },
    ]);
  });

  it('asks for an account when the plan has none', async () => {
    await openUserData({ sample: { ...PRIYA, accounts: [] } });

    await pressButton(/^Share a scenario/);

    expect(await screen.findByText('Nothing to share yet')).toBeOnTheScreen();
  });
});

describe('UserData', () => {
  it('reports a file that the phone cannot write', async () => {
    const { services } = await openUserData();
    services.share.shareFile = () => Promise.reject(new Error('ENOSPC'));

    await pressButton(/^Export all my data/);

    expect(await screen.findByText(/^We couldn’t create that file/)).toBeOnTheScreen();
  });

  it('offers no deletion while offline', async () => {
    const { services } = await openUserData();
    await pressButton(/^Delete my account/);

    act(() => services.network.setConnected(false));

    expect(await screen.findByText(/^You need a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  it('deletes the account after the password, and signs out', async () => {
    const { user } = await openUserData();
    await pressButton(/^Delete my account/);

    await fillFields({ 'Your password': user.password });
    await pressButton('Delete for good');

    expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('deletes a sign-in that has no plan yet', async () => {
    const user = await seedUser();
    await renderApp({ user });
    await pressButton(/^Delete my account/);

    await fillFields({ 'Your password': user.password });
    await pressButton('Delete for good');

    expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
  });
});
