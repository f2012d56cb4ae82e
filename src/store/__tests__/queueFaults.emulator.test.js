import { createEmulatorBackend } from '../../../dev/emulatorBackend';
import * as api from '..';
import {
  addAccount,
  createOwner,
  disposeDevices,
  fetchAccounts,
  interceptCommits,
  recordValues,
} from './support/devices';
import { startSilentServer } from './support/silentServer';

afterEach(disposeDevices);

const NEVER = new Promise(() => {});
const createError = (code) => Object.assign(new Error(code), { code });
const selectIsBannerVisible = (state) => api.selectSyncStatus(state).isBannerVisible;
const selectFirstBalance = (state) => api.selectOwnAccounts(state)[0]?.balance;

test('an ordinary save shows no banner, no waiting row and no flicker', async () => {
  const device = await createOwner();
  const bannerStates = recordValues(device, selectIsBannerVisible);
  const pendingCounts = recordValues(device, (state) => api.selectPendingRecordIds(state).length);
  const balances = recordValues(device, selectFirstBalance);

  const id = addAccount(device, { balance: 1 });
  device.dispatch(api.saveAccount({ id, balance: 2 }));
  await device.waitUntilSynced();

  expect(bannerStates).toEqual([false]);
  expect(pendingCounts).toEqual([0]);
  expect(balances).toEqual([undefined, 1, 2]);
});

test('the banner stays from going offline until the queue is empty', async () => {
  const device = await createOwner();
  const bannerStates = recordValues(device, selectIsBannerVisible);

  device.setConnected(false);
  const id = addAccount(device);
  device.setConnected(true);
  expect(device.select(api.selectPendingRecordIds)).toEqual([id]);
  await device.waitUntilSynced();

  expect(bannerStates).toEqual([false, true, false]);
});

test('an entry is in storage before it is sent', async () => {
  const storedTexts = [];
  const device = await createOwner({
    wrapServices: interceptCommits((commit) => {
      storedTexts.push(device.getStoredText());
      return commit();
    }),
  });

  addAccount(device, { name: 'Stored first' });
  await device.waitUntilSynced();

  expect(storedTexts).toEqual([expect.stringContaining('Stored first')]);
});

test('an app killed with a full queue replays it in order', async () => {
  const device = await createOwner();
  device.setConnected(false);
  const id = addAccount(device, { name: 'Kept' });
  const deletedId = addAccount(device, { name: 'Deleted' });
  for (let balance = 1; balance <= 12; balance += 1)
    device.dispatch(api.saveAccount({ id, balance }));
  device.dispatch(api.deleteAccount(deletedId));
  await device.flushStorage();

  device.restart();
  await device.waitForStatus('ready');
  expect(device.select(api.selectSyncStatus).pendingCount).toBe(15);
  device.setConnected(true);
  await device.waitUntilSynced();
  await device.flushStorage();

  expect(await fetchAccounts(device)).toMatchObject([{ name: 'Kept', balance: 12 }]);
  expect(device.getStoredText()).not.toContain('/queue/');
});

test.each([
  ['an account', api.selectOwnAccounts, (device) => addAccount(device)],
  [
    'a decision',
    api.selectDecisions,
    (device) => {
      const scenarioId = device.select(api.selectActiveScenario).id;
      device.dispatch(api.logDecision({ scenarioId, title: 'Retire', reason: '' }));
    },
  ],
])(
  '%s that landed just before a kill is not doubled or refused',
  async (_, selectRecords, save) => {
    const device = await createOwner({
      wrapServices: interceptCommits((commit) => commit().then(() => NEVER)),
    });
    const planBefore = device.store.getState().server.plan;
    save(device);
    await device.waitUntil((state) => state.server.plan !== planBefore);
    expect(device.select(api.selectSyncStatus).pendingCount).toBe(1);

    device.restart();
    await device.waitUntilSynced();

    expect(device.select(selectRecords)).toHaveLength(1);
    expect(device.select(api.selectNotices)).toEqual([]);
  },
);

test('a write to a server that accepts and never answers times out and is sent later', async () => {
  const server = await startSilentServer();
  const silentBackend = createEmulatorBackend({ ports: { firestore: server.port } });
  const device = await createOwner();
  device.restart(
    interceptCommits((commit, request) => silentBackend.plan.commitRecord(request)),
    { sendTimeoutMs: 500 },
  );
  await device.waitForStatus('ready');

  addAccount(device);
  await device.waitUntil((state) => api.selectSyncStatus(state).isOffline);
  device.restart();
  await Promise.all([device.waitUntilSynced(), server.close(), silentBackend.dispose()]);

  expect(server.getConnectionCount()).toBeGreaterThan(0);
  expect(await fetchAccounts(device)).toHaveLength(1);
  expect(device.select(api.selectNotices)).toEqual([]);
});

test('an abandoned attempt that resumes late commits nothing', async () => {
  const stalledCommits = [];
  const device = await createOwner({
    wrapServices: interceptCommits((commit) =>
      stalledCommits.length === 0 ? stalledCommits.push(commit) && NEVER : commit(),
    ),
  });
  device.dispatch(api.deleteAccount(addAccount(device)));
  await device.flushStorage();
  device.dispatch(api.retryQueue());
  await device.waitUntilSynced();

  await expect(stalledCommits[0]()).rejects.toThrow('aborted');
  expect(await fetchAccounts(device)).toEqual([]);
});

test('a connection that comes and goes during replay loses and doubles nothing', async () => {
  let attemptCount = 0;
  const device = await createOwner({
    wrapServices: interceptCommits(async (commit) => {
      attemptCount += 1;
      const phase = attemptCount % 3;
      if (phase === 0) return commit();
      // Phase 1 loses the request, and phase 2 the acknowledgement.
      if (phase === 2) await commit();
      device.setConnected(false);
      setTimeout(() => device.setConnected(true), 10);
      throw createError('unavailable');
    }),
  });
  const balances = [1, 2, 3, 4, 5, 6];
  balances.forEach((balance) => addAccount(device, { balance }));
  const accountCounts = recordValues(device, (state) => api.selectOwnAccounts(state).length);

  await device.waitUntilSynced();

  expect((await fetchAccounts(device)).map(({ balance }) => balance).sort()).toEqual(balances);
  expect(accountCounts).toEqual([6]);
  expect(device.select(api.selectNotices)).toEqual([]);
});

test('an expired token is refreshed and the edit is not refused', async () => {
  let isTokenExpired = true;
  const rejectExpiredToken = interceptCommits((commit) =>
    isTokenExpired ? Promise.reject(createError('unauthenticated')) : commit(),
  );
  const device = await createOwner({
    wrapServices: (services) => ({
      ...rejectExpiredToken(services),
      auth: {
        ...services.auth,
        refreshToken: () => services.auth.refreshToken().then(() => (isTokenExpired = false)),
      },
    }),
  });

  addAccount(device);
  await device.waitUntilSynced();

  expect(await fetchAccounts(device)).toHaveLength(1);
  expect(device.select(api.selectNotices)).toEqual([]);
});

test('a write that the rules deny is undone and reported, and the queue goes on', async () => {
  const device = await createOwner();

  addAccount(device, { name: 'Joint 401(k)', type: 'k401', holderId: null });
  addAccount(device, { name: 'Valid' });
  await device.waitUntilSynced();

  expect(device.select(api.selectOwnAccounts)).toMatchObject([{ name: 'Valid' }]);
  expect(device.select(api.selectNotices)).toMatchObject([
    {
      type: 'refused',
      action: 'create',
      collectionName: 'accounts',
      label: 'Joint 401(k)',
      reason: 'denied',
    },
  ]);
});

test('a refusal notice survives a restart until it is dismissed', async () => {
  const device = await createOwner();
  addAccount(device, { type: 'k401', holderId: null });
  await device.waitUntilSynced();
  await device.flushStorage();

  device.restart();
  await device.waitForStatus('ready');
  const [notice] = device.select(api.selectNotices);
  device.dispatch(api.dismissNotice(notice.id));

  expect(notice.type).toBe('refused');
  expect(device.select(api.selectNotices)).toEqual([]);
});
