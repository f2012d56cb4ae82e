import { disableNetwork } from 'firebase/firestore';

import * as api from '..';
import {
  addAccount,
  createDevice,
  createOwner,
  createSecondDevice,
  disposeDevices,
  fetchAccounts,
  onboard,
  recordValues,
  signUp,
} from './support/devices';

afterEach(disposeDevices);

const listUserKeys = (device) =>
  [...device.services.storage.items.keys()].filter((key) => key.includes('/user/'));

test('a new user passes through each status once', async () => {
  const device = createDevice();
  const statuses = recordValues(device, api.selectAppStatus);

  await onboard(await signUp(device));

  expect(statuses).toEqual(['starting', 'signedOut', 'loadingPlan', 'needsOnboarding', 'ready']);
});

test('a failed sign-in rejects with the Auth error code', async () => {
  const { credentials } = await signUp(createDevice());

  const attempt = createDevice().dispatch(api.signIn({ ...credentials, password: 'incorrect' }));

  await expect(attempt).rejects.toMatchObject({ code: 'auth/wrong-password' });
});

test('a cold start opens the last plan while Auth has not answered', async () => {
  const device = await createOwner();
  addAccount(device, { name: 'Savings' });
  await device.waitUntilSynced();
  await device.flushStorage();
  device.setConnected(false);

  device.restart(({ auth }) => ({ auth: { ...auth, subscribe: () => () => {} } }));
  await device.waitForStatus('ready');

  expect(device.select(api.selectOwnAccounts)).toMatchObject([{ name: 'Savings' }]);
});

test('an empty SDK cache neither replaces the stored plan nor asks for onboarding', async () => {
  const device = await createOwner({ timing: { listenerTimeoutMs: 500 } });
  await device.flushStorage();
  device.kill();
  await disableNetwork(device.services.clients.firestore);

  device.restart(({ plan }) => ({ plan: { ...plan, resetConnection: () => {} } }));
  const statuses = recordValues(device, api.selectAppStatus);
  await device.waitUntil((state) => api.selectSyncStatus(state).isOffline);

  expect(statuses).toEqual(['starting', 'loadingPlan', 'ready']);
});

test('with no stored plan and no connection the status is an error that reconnecting clears', async () => {
  const device = await createOwner();
  await device.flushStorage();
  device.setConnected(false);
  device.kill();
  await device.services.storage.multiRemove(listUserKeys(device));

  device.restart();
  await device.waitForStatus('planError');
  const statuses = recordValues(device, api.selectAppStatus);
  device.setConnected(true);
  await device.waitForStatus('ready');

  expect(statuses).not.toContain('needsOnboarding');
});

test('an unreadable stored plan is rebuilt from the server and the queue is still sent', async () => {
  const device = await createOwner();
  device.setConnected(false);
  addAccount(device, { name: 'Unsent' });
  await device.flushStorage();
  device.kill();
  device.services.storage.items.set(
    listUserKeys(device).find((key) => key.endsWith('/plan')),
    '{"version":1,"val',
  );

  device.setConnected(true);
  device.restart();
  await device.waitUntilSynced();

  expect(await fetchAccounts(device)).toMatchObject([{ name: 'Unsent' }]);
  expect(device.select(api.selectNotices)).toMatchObject([
    { type: 'dataRebuilt', lostChangeCount: 0 },
  ]);
});

test('a failed storage write is reported and the edit is still sent', async () => {
  const device = await createOwner();
  device.services.storage.setItem = () => Promise.reject(new Error('The disk is full.'));

  addAccount(device);
  await device.waitUntilSynced();

  expect(device.select(api.selectNotices)).toMatchObject([{ type: 'storageFailed' }]);
  expect(await fetchAccounts(device)).toHaveLength(1);
});

test('a second user on the same phone sees nothing of the first', async () => {
  const device = await createOwner({ name: 'Firstuser' });
  const { email } = device.credentials;
  device.setConnected(false);
  addAccount(device, { name: 'Unsent' });

  await device.dispatch(api.signOut());
  device.setConnected(true);
  await onboard(await signUp(device), { name: 'Seconduser' });

  const deviceText = device.getStoredText() + JSON.stringify(device.store.getState());
  expect(deviceText).not.toMatch(new RegExp(`Firstuser|Unsent|${email}`));
  expect(await fetchAccounts(device)).toEqual([]);
});

test('a sign-in that ends without the user asking keeps the queue for their return', async () => {
  const device = await createOwner({ name: 'Firstuser' });
  device.setConnected(false);
  addAccount(device, { name: 'Unsent' });
  await device.flushStorage();

  await device.services.auth.signOut();
  await device.waitForStatus('signedOut');
  await device.flushStorage();
  expect(device.getStoredText()).not.toContain('Firstuser');
  device.setConnected(true);
  await device.dispatch(api.signIn(device.credentials));
  await device.waitUntilSynced();

  expect(await fetchAccounts(device)).toMatchObject([{ name: 'Unsent' }]);
});

test('an invitation code from a link survives a restart and creating an account', async () => {
  const device = createDevice();
  await device.waitForStatus('signedOut');
  device.services.links.open('twoward://join/ABCD2345EFGH');
  await device.flushStorage();

  device.restart();
  await signUp(device);

  expect(device.select(api.selectPendingInviteCode)).toBe('ABCD2345EFGH');
});

test('deleting the user goes from the plan straight to signed out, with nothing stored', async () => {
  const device = await createOwner();
  const statuses = recordValues(device, api.selectAppStatus);

  await device.dispatch(api.reauthenticate(device.credentials));
  await device.dispatch(api.deleteUserData());

  expect(statuses).toEqual(['ready', 'signedOut']);
  expect(listUserKeys(device)).toEqual([]);
});

test('deleting the user is refused offline and never queued', async () => {
  const device = await createOwner();
  device.setConnected(false);

  const { refusal } = await device.dispatch(api.deleteUserData());

  expect(refusal.reason).toBe('unreachable');
  expect(device.select(api.selectSyncStatus).pendingCount).toBe(0);
});

test('a plan deleted on another device leaves this one', async () => {
  const device = await createOwner({ name: 'Firstuser' });
  const otherDevice = await createSecondDevice(device);

  await otherDevice.dispatch(api.deleteUserData());
  await device.waitUntil((state) => api.selectAppStatus(state) !== 'ready');
  await device.flushStorage();

  expect(device.getStoredText()).not.toContain('Firstuser');
});
