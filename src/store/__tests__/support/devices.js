// Simulated phones: a real store on the real services, connected to the emulators.
import { randomUUID } from 'node:crypto';

import { collection, getDocsFromServer, limit, query, where } from 'firebase/firestore';

import { createEmulatorBackend } from '../../../../dev/emulatorBackend';
import { createMemoryServices } from '../../../../dev/memoryServices';
import * as api from '../..';
import { waitForState } from '../../sync/watchState';

const WAIT_TIMEOUT_MS = 40_000;
const TIMING = { minBackoffMs: 20, maxBackoffMs: 200, resubscribeDelayMs: 200 };
const PERSON = { birthDate: '1975-04-12', retireAge: 62, salary: 100_000 };

const openDevices = new Set();

/**
 * Starts a device. `wrapServices(services)` returns services to replace, to inject a fault; it is
 * also the argument of `restart`, which keeps the storage and the sign-in.
 */
export function createDevice({ wrapServices, timing, ...memoryOptions } = {}) {
  const backend = createEmulatorBackend();
  const services = { ...createMemoryServices(memoryOptions), ...backend };
  let stop = null;

  const device = {
    services,
    dispatch: (action) => device.store.dispatch(action),
    select: (selector, ...parameters) => selector(device.store.getState(), ...parameters),
    setConnected: services.network.setConnected,
    getStoredText: () => [...services.storage.items].join('\n'),
    /** Resolves once the in-memory storage has completed the reads and writes in progress. */
    async flushStorage() {
      await device.persistor.flush();
      await new Promise((resolve) => setTimeout(resolve));
    },
    kill: () => stop?.(),
    restart(wrap, timingOverrides = timing) {
      device.kill();
      const app = api.createAppStore(
        { ...services, ...wrap?.(services) },
        { timing: { ...TIMING, ...timingOverrides } },
      );
      device.store = app.store;
      device.persistor = app.persistor;
      stop = app.start();
    },
    async waitUntil(isMet, timeoutMs = WAIT_TIMEOUT_MS) {
      const { signal } = new AbortController();
      if (await waitForState(device.store, isMet, { signal, timeoutMs })) return;
      const { queue, notices } = device.store.getState();
      throw new Error(`Timed out on ${isMet} with ${JSON.stringify({ queue, notices })}`);
    },
    waitForStatus: (status) => device.waitUntil((state) => api.selectAppStatus(state) === status),
    async waitUntilSynced(timeoutMs) {
      await device.waitForStatus('ready');
      await device.waitUntil((state) => api.selectSyncStatus(state).pendingCount === 0, timeoutMs);
    },
    /** Dispatches a call thunk and resolves with the call's final state. */
    async call(thunk) {
      const { callId } = device.dispatch(thunk);
      const isSettled = (state) =>
        ['done', 'refused'].includes(api.selectCallState(state, callId).status);
      await device.waitUntil(isSettled);
      return device.select(api.selectCallState, callId);
    },
    async dispose() {
      device.kill();
      openDevices.delete(device);
      await backend.dispose();
    },
  };
  device.restart(wrapServices);
  openDevices.add(device);
  return device;
}

export function disposeDevices() {
  return Promise.all([...openDevices].map((device) => device.dispose()));
}

export async function signUp(device) {
  device.credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await device.waitForStatus('signedOut');
  await device.dispatch(api.createUserAccount(device.credentials));
  await device.waitForStatus('needsOnboarding');
  return device;
}

export function createPerson(displayLabel) {
  return { ...PERSON, displayLabel };
}

export async function onboard(device, { name = 'Dana', partnerName } = {}) {
  await device.call(
    api.createHousehold({
      household: { stateCode: 'CA' },
      person: createPerson(name),
      partner: partnerName ? createPerson(partnerName) : null,
      scenario: { name: 'First plan', annualSpending: 70_000 },
    }),
  );
  await device.waitForStatus('ready');
  return device;
}

export async function createOwner({ name, partnerName, ...options } = {}) {
  return onboard(await signUp(createDevice(options)), { name, partnerName });
}

/** Signs the user of `device` in on another device. */
export async function createSecondDevice({ credentials }) {
  const device = Object.assign(createDevice(), {
    credentials,
  });
  await device.waitForStatus('signedOut');
  await device.dispatch(api.signIn(credentials));
  await device.waitForStatus('ready');
  return device;
}

export async function inviteSpouse(owner, name = 'Samuel') {
  const [{ result }, spouse] = await Promise.all([
    owner.call(api.createInvite()),
    signUp(createDevice()),
  ]);
  await spouse.call(api.acceptInvite({ inviteId: result.inviteId, person: createPerson(name) }));
  await Promise.all([owner, spouse].map((device) => device.waitUntil(api.selectIsSharing)));
  return spouse;
}

export async function createCouple() {
  const owner = await createOwner();
  return { owner, spouse: await inviteSpouse(owner) };
}

export function endSharing(device) {
  return device.call(api.revokeInvite({ inviteId: device.select(api.selectCurrentInvite).id }));
}

/** Queues an account in the user's own name, and returns its id. */
export function addAccount(device, fields) {
  const holderId = device.select(api.selectCurrentPerson).id;
  const account = { name: 'Brokerage', type: 'taxable', balance: 1000, holderId, ...fields };
  return device.dispatch(api.saveAccount(account)).id;
}

/** Reads the user's accounts from the server, past the store and its listeners. */
export async function fetchAccounts({ services: { clients, plan } }) {
  const { uid } = clients.auth.currentUser;
  const household = await plan.fetchHousehold(uid);
  const accounts = collection(clients.firestore, 'households', household.id, 'accounts');
  const snapshot = await getDocsFromServer(
    query(accounts, where('ownerId', '==', uid), limit(200)),
  );
  return snapshot.docs.map((document) => document.data());
}

/** Returns a `wrapServices` that routes each transaction through `intercept(commit, request)`. */
export function interceptCommits(intercept) {
  return ({ plan }) => ({
    plan: {
      ...plan,
      commitRecord: (request) => intercept(() => plan.commitRecord(request), request),
    },
  });
}

/** Returns an array that receives each distinct value of `selector` from now on. */
export function recordValues(device, selector) {
  const values = [device.select(selector)];
  device.store.subscribe(() => {
    const value = device.select(selector);
    if (value !== values.at(-1)) values.push(value);
  });
  return values;
}
