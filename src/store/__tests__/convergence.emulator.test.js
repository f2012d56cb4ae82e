import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';

import * as api from '..';
import {
  addAccount,
  createOwner,
  createSecondDevice,
  disposeDevices,
  fetchAccounts,
} from './support/devices';

afterEach(disposeDevices);

const STEP_TYPES = ['create', 'edit', 'edit', 'edit', 'delete', 'toggleConnection', 'restart'];

const stepArbitrary = fc.record({
  type: fc.constantFrom(...STEP_TYPES),
  deviceIndex: fc.nat(1),
  accountIndex: fc.nat(2),
  pauseMs: fc.constantFrom(0, 0, 10, 60),
});

const indexById = (accounts) => Object.fromEntries(accounts.map((item) => [item.id, item]));

// Deletes leave no tombstone, so replaying a create whose acknowledgement was lost undoes one.
function isCreateQueued({ store }, id) {
  return store
    .getState()
    .queue.entries.some((entry) => entry.type === 'create' && entry.recordId === id);
}

/** Runs `steps`, and returns the last balance written to each account, or null if deleted. */
async function runSteps(devices, steps) {
  const latestBalances = new Map();

  for (const [balance, { type, deviceIndex, accountIndex, pauseMs }] of steps.entries()) {
    const device = devices[deviceIndex];
    const accounts = device.select(api.selectOwnAccounts);
    const id = accounts[accountIndex % accounts.length]?.id;
    devices.forEach(({ services }) => services.clock.advance(60_000));

    if (type === 'create')
      latestBalances.set(addAccount(device, { name: `${balance}`, balance }), balance);
    if (type === 'edit' && id) {
      device.dispatch(api.saveAccount({ id, balance }));
      if (latestBalances.get(id) !== null) latestBalances.set(id, balance);
    }
    if (type === 'delete' && id && !isCreateQueued(devices[1 - deviceIndex], id)) {
      device.dispatch(api.deleteAccount(id));
      latestBalances.set(id, null);
    }
    if (type === 'toggleConnection') {
      device.setConnected(!device.store.getState().environment.isConnected);
    }
    if (type === 'restart') {
      await device.flushStorage();
      device.restart();
      await device.waitForStatus('ready');
    }
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
  }
  return latestBalances;
}

async function checkConvergence(steps) {
  const phone = await createOwner();
  addAccount(phone);
  await phone.waitUntilSynced();
  const devices = [phone, await createSecondDevice(phone)];

  const latestBalances = await runSteps(devices, steps);
  devices.forEach((device) => device.setConnected(true));
  await Promise.all(devices.map((device) => device.waitUntilSynced()));

  const serverAccounts = indexById(await fetchAccounts(phone));
  for (const [id, balance] of latestBalances) {
    expect(serverAccounts[id]?.balance ?? null).toBe(balance);
  }
  for (const device of devices) {
    await device.waitUntil((state) =>
      isDeepStrictEqual(indexById(api.selectOwnAccounts(state)), serverAccounts),
    );
    expect(device.select(api.selectNotices)).toEqual([]);
  }
}

test('any interleaving on two devices ends equal to the server, with the latest edits', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 30 });
  const property = fc.asyncProperty(stepsArbitrary, checkConvergence).afterEach(disposeDevices);

  await fc.assert(property, { seed: 2027, numRuns: 8, endOnFailure: true });
}, 120_000);
