import * as api from '..';
import {
  addAccount,
  createOwner,
  createSecondDevice,
  disposeDevices,
  fetchAccounts,
} from './support/devices';

afterEach(disposeDevices);

const DAY_MS = 86_400_000;

/** Starts two devices of one user, both showing one account. */
async function createDevicePair() {
  const phone = await createOwner();
  const id = addAccount(phone, { name: 'Original', balance: 0 });
  await phone.waitUntilSynced();
  return { phone, tablet: await createSecondDevice(phone), id };
}

async function reconnect(device) {
  device.setConnected(true);
  await device.waitUntilSynced();
}

async function expectEverywhere(devices, expectedAccounts) {
  const accounts = await fetchAccounts(devices[0]);
  expect(accounts).toMatchObject(expectedAccounts);
  for (const device of devices) {
    await device.waitUntil((state) =>
      api.selectOwnAccounts(state).every((account) => account.balance === accounts[0]?.balance),
    );
    expect(device.select(api.selectNotices)).toEqual([]);
  }
}

test.each([
  ['earlier', ['phone', 'tablet']],
  ['later', ['tablet', 'phone']],
])('the later of two edits wins when the %s one arrives first', async (_, reconnectOrder) => {
  const { id, ...devices } = await createDevicePair();
  const { phone, tablet } = devices;
  [phone, tablet].forEach((device) => device.setConnected(false));

  phone.dispatch(api.saveAccount({ id, name: 'Earlier', balance: 1 }));
  tablet.services.clock.advance(60_000);
  tablet.dispatch(api.saveAccount({ id, balance: 2 }));
  for (const name of reconnectOrder) await reconnect(devices[name]);

  await expectEverywhere([phone, tablet], [{ name: 'Original', balance: 2 }]);
});

test('an edit after a delete elsewhere does not bring the account back', async () => {
  const { phone, tablet, id } = await createDevicePair();
  phone.setConnected(false);
  tablet.dispatch(api.deleteAccount(id));
  await tablet.waitUntilSynced();

  phone.dispatch(api.saveAccount({ id, balance: 1 }));
  await reconnect(phone);

  await expectEverywhere([phone, tablet], []);
});

test('an edit made while another device raised the visibility keeps both', async () => {
  const { phone, tablet, id } = await createDevicePair();
  phone.setConnected(false);
  phone.dispatch(api.saveAccount({ id, balance: 1, visibility: 'private' }));

  tablet.dispatch(api.raiseVisibility({ id, visibility: 'full' }));
  await tablet.waitUntilSynced();
  await reconnect(phone);

  await expectEverywhere([phone, tablet], [{ balance: 1, visibility: 'full' }]);
});

test('a queued raise below the level set elsewhere is skipped without a notice', async () => {
  const { phone, tablet, id } = await createDevicePair();
  phone.setConnected(false);
  phone.dispatch(api.raiseVisibility({ id, visibility: 'total' }));

  tablet.dispatch(api.raiseVisibility({ id, visibility: 'full' }));
  await tablet.waitUntilSynced();
  await reconnect(phone);

  await expectEverywhere([phone, tablet], [{ visibility: 'full' }]);
});

test.each([
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
])('a clock a day %s locks the record on neither device', async (_, offsetMs) => {
  const { phone, tablet, id } = await createDevicePair();
  phone.services.clock.advance(offsetMs);

  phone.dispatch(api.saveAccount({ id, balance: 1 }));
  await tablet.waitUntil((state) => api.selectAccountById(state, id).balance === 1);
  tablet.dispatch(api.saveAccount({ id, balance: 2 }));
  await tablet.waitUntilSynced();

  await expectEverywhere([phone, tablet], [{ balance: 2 }]);
});
