import { createMemoryStorage } from '../../../dev/memoryServices';
import * as api from '..';
import { entryRefused, partnerLeft, userChanged } from '../slices/events';
import { privateSnapshotReceived } from '../slices/serverSlice';
import { readUserData } from '../storage/userStorage';
import { calculateBackoffMs } from '../sync/queueRunner';
import { getIds, openOfflineStore, USER_PREFIX } from './support/offlineStore';

async function listWrittenNames(app, action) {
  const setItem = jest.spyOn(app.services.storage, 'setItem');
  app.dispatch(action);
  await app.flushStorage();
  return setItem.mock.calls
    .map(([key]) => key)
    .filter((key) => key.startsWith(USER_PREFIX))
    .map((key) => key.slice(USER_PREFIX.length));
}

test('version 1 stored data opens whole', async () => {
  const { select } = await openOfflineStore();

  expect(select(api.selectAppStatus)).toBe('ready');
  expect(select(api.selectThemeMode)).toBe('dark');
  expect(getIds(select(api.selectPeople))).toEqual(['danaPerson', 'samPerson']);
  expect(select(api.selectOwnAccounts)).toMatchObject([
    { name: 'HSA', balance: 9000 },
    { name: 'Inheritance' },
    { name: 'Work 401(k)' },
  ]);
  expect(select(api.selectPartnerAccounts).otherAssetsBalance).toBe(30_000);
  expect(getIds(select(api.selectCashFlows))).toEqual(['pension']);
  expect(select(api.selectDecisions)).toMatchObject([{ hasPrivateSnapshot: true }]);
  expect(select(api.selectCurrentInvite).status).toBe('accepted');
  expect(select(api.selectRetireAges)).toEqual({ danaPerson: 60, samPerson: 58 });
  expect(select(api.selectRecordsToReview).count).toBe(0);
  expect(getIds(select(api.selectNotices))).toEqual(['refusedEntry']);
  expect(select(api.selectSyncStatus)).toEqual({
    isOffline: true,
    isBannerVisible: true,
    pendingCount: 3,
    lastSyncedAt: 1_799_000_000_000,
  });
});

test.each([
  ['truncated', '{"version":1,"value":{"hou'],
  ['of another version', '{"version":2,"value":null}'],
  ['of another shape', '{"version":1,"value":{"household":7}}'],
])('a stored plan that is %s is dropped and the queue is kept', async (_, text) => {
  const { select } = await openOfflineStore({ storedTexts: { [`${USER_PREFIX}plan`]: text } });

  expect(select(api.selectAppStatus)).toBe('planError');
  expect(select(api.selectSyncStatus).pendingCount).toBe(3);
});

test('an unreadable queue entry is reported and removed, and the others are kept', async () => {
  const key = `${USER_PREFIX}queue/a`;
  const app = await openOfflineStore({ storedTexts: { [key]: 'not JSON' } });
  await app.flushStorage();

  expect(app.select(api.selectSyncStatus).pendingCount).toBe(2);
  expect(app.select(api.selectNotices)[1]).toMatchObject({
    type: 'dataRebuilt',
    lostChangeCount: 1,
  });
  expect(app.services.storage.items.has(key)).toBe(false);
});

describe('a failed read of a queue entry', () => {
  const openAfterFailedRead = () => openOfflineStore({ failingItemName: 'queue/b' });

  test('opens the plan, withholds the entries that may depend on it, and is reported', async () => {
    const { select } = await openAfterFailedRead();

    expect(select(api.selectAppStatus)).toBe('ready');
    expect(select(api.selectSyncStatus).pendingCount).toBe(0);
    expect(getIds(select(api.selectNotices))).toContain('queueUnavailable');
  });

  test('leaves the queue for the next start, ahead of later edits', async () => {
    const app = await openAfterFailedRead();

    app.dispatch(api.deleteAccount('dana401k'));
    await app.flushStorage();

    const { data } = await readUserData(createMemoryStorage(app.services.storage.items), 'dana');
    expect(data.entries.map(({ type }) => type)).toEqual(['create', 'update', 'call', 'delete']);
    expect(getIds(data.sync.notices)).not.toContain('queueUnavailable');
  });
});

test('a slider step stores only the preferences', async () => {
  const names = await listWrittenNames(
    await openOfflineStore(),
    api.setDraftRetireAges({ danaPerson: 61 }),
  );

  expect(names).toEqual(['preferences']);
});

test('an edit stores only its own entry', async () => {
  const names = await listWrittenNames(await openOfflineStore(), api.deleteAccount('dana401k'));

  expect(names).toEqual([expect.stringMatching(/^queue\//)]);
});

test('a private snapshot is stored without rewriting the other decisions', async () => {
  const names = await listWrittenNames(
    await openOfflineStore(),
    privateSnapshotReceived({ decisionId: 'second', snapshot: { accounts: [] } }),
  );

  expect(names).toEqual(['privateSnapshot/second']);
});

test('stored decisions are removed with an unreadable plan', async () => {
  const app = await openOfflineStore({ storedTexts: { [`${USER_PREFIX}plan`]: 'not JSON' } });
  await app.flushStorage();

  expect([...app.services.storage.items.keys()].join()).not.toContain('decision');
});

test('the partner preview is not stored', async () => {
  const names = await listWrittenNames(await openOfflineStore(), api.setPartnerPreview(true));

  expect(names).toEqual([]);
});

test('a partner who leaves is removed from storage without waiting for the server', async () => {
  const app = await openOfflineStore();

  app.dispatch(partnerLeft('dana'));
  await app.flushStorage();

  expect([...app.services.storage.items.values()].join()).not.toMatch(/Sam|Rollover|samRoth|Early/);
  expect(app.select(api.selectActiveProjection).years.length).toBeGreaterThan(0);
});

test('a separation removes the title of a decision from a stored notice', async () => {
  const app = await openOfflineStore();
  const entry = { id: 'call', type: 'call', name: 'deleteScenario' };
  const details = { decisionTitle: 'Sell the boat' };
  app.dispatch(entryRefused({ entry, reason: 'scenarioHasDecision', details }));

  app.dispatch(partnerLeft('dana'));
  await app.flushStorage();

  expect([...app.services.storage.items.values()].join()).not.toContain('Sell the boat');
});

test.each([
  ['a separation', partnerLeft('dana')],
  ['the end of a session', userChanged({ user: null, isAuthenticated: false })],
])('%s deletes the exported files', async (_, action) => {
  const { services, dispatch } = await openOfflineStore();
  await services.share.shareFile({ fileName: 'plan.csv', mimeType: 'text/csv', content: 'Sam' });

  dispatch(action);

  expect(services.share.cachedFileNames.size).toBe(0);
});

test.each([
  [1, 250, 500],
  [3, 1000, 2000],
  [2000, 15_000, 30_000],
])('the backoff after %i failures is from %i to %i ms', (failureCount, minMs, maxMs) => {
  const backoffMs = calculateBackoffMs(failureCount, { minBackoffMs: 500, maxBackoffMs: 30_000 });

  expect(backoffMs).toBeGreaterThanOrEqual(minMs);
  expect(backoffMs).toBeLessThanOrEqual(maxMs);
});
