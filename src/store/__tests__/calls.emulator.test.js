import { createEmulatorBackend } from '../../../dev/emulatorBackend';
import * as api from '..';
import {
  addAccount,
  createOwner,
  disposeDevices,
  fetchAccounts,
  recordValues,
} from './support/devices';
import { startSilentServer } from './support/silentServer';

afterEach(disposeDevices);

const selectCallStatus = (callId) => (state) => api.selectCallState(state, callId).status;

/** Starts an owner whose createInvite fails like a crashed function while `server.isFaulty`. */
async function createOwnerWithFaultyServer() {
  const server = { isFaulty: true, faultCount: 0 };
  const device = await createOwner({
    wrapServices: ({ callables }) => ({
      callables: {
        async call(name, payload) {
          if (name !== 'createInvite' || !server.isFaulty) return callables.call(name, payload);
          server.faultCount += 1;
          throw Object.assign(new Error('internal'), { code: 'functions/internal' });
        },
      },
    }),
  });
  const { callId } = device.dispatch(api.createInvite());
  addAccount(device);
  await device.waitUntil((state) => selectCallStatus(callId)(state) === 'faulted');
  return { device, server, callId };
}

test('a call is done only once its result is in the store', async () => {
  const device = await createOwner();

  const { result } = await device.call(api.createInvite());

  expect(device.select(api.selectCurrentInvite)).toMatchObject({
    id: result.inviteId,
    status: 'pending',
  });
});

test('a call made offline is queued, survives a restart and is sent on reconnecting', async () => {
  const device = await createOwner();
  device.setConnected(false);
  const { callId } = device.dispatch(api.createInvite());
  await device.flushStorage();

  device.restart();
  await device.waitForStatus('ready');
  expect(device.select(api.selectQueuedCallId, 'createInvite')).toBe(callId);
  expect(device.select(selectCallStatus(callId))).toBe('queued');
  device.setConnected(true);
  await device.waitUntilSynced();

  expect(device.select(selectCallStatus(callId))).toBe('done');
});

test('a refused call gives its reason', async () => {
  const device = await createOwner();

  const callState = await device.call(api.acceptInvite({ inviteId: 'ABCD2345EFGH' }));

  expect(callState).toMatchObject({ status: 'refused', reason: 'inviteUnknown' });
});

test('getInvite reads the inviter’s name without the queue', async () => {
  const [owner, guest] = await Promise.all([createOwner({ name: 'Dana' }), createOwner()]);
  const { result: invite } = await owner.call(api.createInvite());

  const { result } = await guest.dispatch(api.getInvite(invite));

  expect(result).toEqual({ inviterName: 'Dana', status: 'pending' });
});

test('a call to a server that accepts and never answers is slow, then queued, and not lost', async () => {
  const server = await startSilentServer();
  const silentBackend = createEmulatorBackend({ ports: { functions: server.port } });
  const device = await createOwner();
  device.restart(() => ({ callables: silentBackend.callables }), {
    slowSendMs: 100,
    sendTimeoutMs: 1000,
  });
  await device.waitForStatus('ready');

  const { callId } = device.dispatch(api.createInvite());
  const statuses = recordValues(device, selectCallStatus(callId));
  await device.waitUntil((state) => selectCallStatus(callId)(state) === 'queued');
  device.restart();
  await Promise.all([device.waitUntilSynced(), server.close(), silentBackend.dispose()]);

  expect(server.getConnectionCount()).toBeGreaterThan(0);
  expect(statuses).toEqual(['sending', 'slow', 'queued']);
  expect(device.select(api.selectCurrentInvite).status).toBe('pending');
});

test('a server fault is tried four times and then reported', async () => {
  const { device, server, callId } = await createOwnerWithFaultyServer();

  expect(server.faultCount).toBe(4);
  expect(device.select(api.selectNotices)).toMatchObject([
    { id: callId, type: 'faulted', action: 'createInvite' },
  ]);
});

test('Retry sends a faulted call again', async () => {
  const { device, server } = await createOwnerWithFaultyServer();

  server.isFaulty = false;
  device.dispatch(api.retryQueue());
  await device.waitUntilSynced();

  expect(device.select(api.selectCurrentInvite).status).toBe('pending');
  expect(device.select(api.selectNotices)).toEqual([]);
});

test('Discard drops a faulted call and sends the entries behind it', async () => {
  const { device, callId } = await createOwnerWithFaultyServer();

  device.dispatch(api.discardEntry(callId));
  await device.waitUntilSynced();

  expect(device.select(api.selectCurrentInvite)).toBeNull();
  expect(await fetchAccounts(device)).toHaveLength(1);
});

test('every kind of edit made offline passes the rules', async () => {
  const device = await createOwner({ partnerName: 'Samuel' });
  const [person, partner] = device.select(api.selectPeople);
  const firstScenarioId = device.select(api.selectBaselineScenario).id;
  const pension = { name: 'Pension', type: 'pension', annualAmount: 9000, startYear: 2040 };
  device.setConnected(false);

  addAccount(device, { visibility: 'total' });
  device.dispatch(api.savePerson({ id: partner.id, salary: 55_000 }));
  device.dispatch(api.saveAssumptions({ inflationPct: 3 }));
  device.dispatch(api.saveCashFlow({ ...pension, holderId: person.id, isInflationAdjusted: true }));
  const { id } = device.dispatch(api.duplicateScenario({ id: firstScenarioId, name: 'Early' }));
  device.dispatch(api.updateScenario({ id, retireAges: { [person.id]: 58 } }));
  device.dispatch(api.setBaselineScenario(id));
  device.dispatch(api.deleteScenario(firstScenarioId));
  device.dispatch(api.logDecision({ scenarioId: id, title: 'Retire early', reason: 'Health' }));
  const offlineViews = [api.selectActivePlan, api.selectScenarios, api.selectDecisions].map(
    (selector) => [selector, device.select(selector)],
  );
  device.setConnected(true);
  await device.waitUntilSynced();

  expect(device.select(api.selectNotices)).toEqual([]);
  offlineViews.forEach(([selector, view]) => expect(device.select(selector)).toBe(view));
});
