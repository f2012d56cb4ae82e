import * as api from '..';
import {
  addAccount,
  createCouple,
  createOwner,
  createSecondDevice,
  disposeDevices,
  endSharing,
  fetchAccounts,
  inviteSpouse,
  recordValues,
} from './support/devices';

afterEach(disposeDevices);

const getDeviceText = (device) => device.getStoredText() + JSON.stringify(device.store.getState());
const selectIsUsable = (state) =>
  api.selectAppStatus(state) === 'ready' && api.selectActiveProjection(state) !== null;

function logDecision(device, title) {
  const scenarioId = device.select(api.selectActiveScenario).id;
  return device.dispatch(api.logDecision({ scenarioId, title, reason: '' })).id;
}

async function reconnect(device) {
  device.setConnected(true);
  await device.waitUntilSynced();
}

test('of accounts added offline, the partner gets the full one and no private detail', async () => {
  const { owner, spouse } = await createCouple();
  owner.setConnected(false);
  addAccount(owner, { name: 'Open', visibility: 'full' });
  addAccount(owner, { name: 'Secret one', balance: 123_456 });
  addAccount(owner, { name: 'Secret two', balance: 100_000 });

  await reconnect(owner);
  await spouse.waitUntil(
    (state) => api.selectPartnerAccounts(state).otherAssetsBalance === 223_456,
  );

  expect(spouse.select(api.selectPartnerAccounts).fullAccounts).toMatchObject([{ name: 'Open' }]);
  expect(spouse.select(api.selectSharedPlanInputs)).toEqual(
    owner.select(api.selectSharedPlanInputs),
  );
  expect(getDeviceText(spouse)).not.toMatch(/Secret|"balance":123456/);
});

test('a decision shows the logger’s private snapshot to the logger alone', async () => {
  const { owner, spouse } = await createCouple();
  addAccount(owner, { name: 'Secret', balance: 765_432 });
  const id = logDecision(owner, 'Retire');
  await spouse.waitUntil((state) => api.selectDecisionById(state, id));

  const tablet = await createSecondDevice(owner);
  await tablet.waitUntil((state) => api.selectDecisionById(state, id).hasPrivateSnapshot);

  expect(tablet.select(api.selectDecisionById, id).scenarioSnapshot.accounts).toMatchObject([
    { name: 'Secret' },
  ]);
  expect(spouse.select(api.selectDecisionById, id).scenarioSnapshot).toMatchObject({
    accounts: [],
    hasHiddenAssets: true,
  });
  expect(getDeviceText(spouse)).not.toMatch(/Secret|765432/);
});

test('a separation removes the other’s data from both devices and keeps both plans usable', async () => {
  const { owner, spouse } = await createCouple();
  addAccount(owner, { name: 'Account of Dana', visibility: 'full' });
  addAccount(spouse, { name: 'Account of Samuel', visibility: 'full' });
  const devices = [owner, spouse];
  for (const device of devices) {
    await device.waitUntil((state) => api.selectPartnerAccounts(state).fullAccounts.length === 1);
  }
  const usableStates = devices.map((device) => recordValues(device, selectIsUsable));

  await endSharing(owner);
  for (const device of devices) {
    await device.waitUntil((state) => !api.selectIsSharing(state));
    await device.flushStorage();
  }

  expect(getDeviceText(owner)).not.toContain('Samuel');
  expect(getDeviceText(spouse)).not.toContain('Dana');
  await spouse.waitUntil((state) => api.selectCurrentPerson(state).role === 'owner');
  expect(usableStates).toEqual([[true], [true]]);
});

test('edits queued when sharing ends land in the new household, and a raise is dropped', async () => {
  const { owner, spouse } = await createCouple();
  const id = addAccount(spouse, { name: 'Edited' });
  await spouse.waitUntilSynced();
  spouse.setConnected(false);
  spouse.dispatch(api.saveAccount({ id, balance: 2 }));
  addAccount(spouse, { name: 'New', visibility: 'full' });

  await endSharing(owner);
  await reconnect(spouse);

  const accounts = await fetchAccounts(spouse);
  expect(accounts.find((account) => account.id === id).balance).toBe(2);
  expect(accounts.find((account) => account.id !== id).visibility).toBe('private');
  expect(spouse.select(api.selectNotices)).toMatchObject([
    { action: 'raiseVisibility', label: 'New', reason: 'partnerChanged' },
  ]);
});

test('a decision queued under an earlier partner never reaches a later one', async () => {
  const { owner } = await createCouple();
  const tablet = await createSecondDevice(owner);
  tablet.setConnected(false);
  const id = logDecision(tablet, 'With Samuel');

  await endSharing(owner);
  await inviteSpouse(owner, 'Later');
  await reconnect(tablet);

  expect(tablet.select(api.selectDecisionById, id).readerIds).toEqual([
    tablet.select(api.selectUid),
  ]);
  expect(tablet.select(api.selectNotices)).toEqual([]);
});

test('a decision that the owner queued before a join is read by the new partner', async () => {
  const owner = await createOwner();
  const tablet = await createSecondDevice(owner);
  tablet.setConnected(false);
  logDecision(tablet, 'Alone');

  const spouse = await inviteSpouse(owner);
  await reconnect(tablet);
  await spouse.waitUntil((state) => api.selectDecisions(state).length > 0);

  expect(spouse.select(api.selectDecisions)).toMatchObject([{ title: 'Alone', isOwn: false }]);
});

test('a decision queued behind a raise that a join drops is not read by the partner', async () => {
  const owner = await createOwner();
  const tablet = await createSecondDevice(owner);
  tablet.setConnected(false);
  addAccount(tablet, { name: 'Secret', visibility: 'full' });
  const id = logDecision(tablet, 'Alone');

  await inviteSpouse(owner);
  await reconnect(tablet);

  expect(tablet.select(api.selectOwnAccounts)).toMatchObject([{ visibility: 'private' }]);
  expect(tablet.select(api.selectDecisionById, id).readerIds).toEqual([
    tablet.select(api.selectUid),
  ]);
});

test('a decision queued behind a discarded raise gains no reader at a later join', async () => {
  const owner = await createOwner();
  owner.setConnected(false);
  addAccount(owner, { name: 'Secret', visibility: 'full' });
  const id = logDecision(owner, 'Alone');
  const { entries } = owner.store.getState().queue;

  owner.dispatch(api.discardEntry(entries.find(({ type }) => type === 'raiseVisibility').id));
  await reconnect(owner);
  const spouse = await inviteSpouse(owner);

  expect(owner.select(api.selectDecisionById, id)).toMatchObject({ title: 'Alone' });
  expect(getDeviceText(spouse)).not.toContain('Secret');
});

describe('a guest with a solo plan', () => {
  async function createInvitedGuest() {
    const [owner, guest] = await Promise.all([
      createOwner({ name: 'Dana', partnerName: 'Sam' }),
      createOwner({ name: 'Samuel', partnerName: 'Dee' }),
    ]);
    const { result: invite } = await owner.call(api.createInvite());
    return { owner, guest, invite };
  }

  function queueEdits(device) {
    const { id } = device.select(api.selectCurrentPerson);
    addAccount(device, { name: 'Mine' });
    addAccount(device, { name: 'Theirs', holderId: device.select(api.selectPartnerPerson).id });
    device.dispatch(api.savePerson({ id, salary: 1234 }));
    device.dispatch(api.updateActiveScenario({ retireAges: { [id]: 58 } }));
  }

  function expectEditsUnderNewIds(device) {
    const [owner, spouse] = device.select(api.selectPeople);
    expect(spouse).toMatchObject({ displayLabel: 'Samuel', salary: 1234 });
    expect(device.select(api.selectOwnAccounts)).toMatchObject([
      { name: 'Mine', holderId: spouse.id },
      { name: 'Theirs', holderId: owner.id },
    ]);
    const ownScenario = device.select(api.selectScenarios).find((scenario) => scenario.isOwn);
    expect(ownScenario.retireAges).toEqual({ [spouse.id]: 58 });
    expect(device.select(api.selectNotices)).toEqual([]);
  }

  test('keeps a usable plan, and the edits queued behind the join', async () => {
    const { guest, invite } = await createInvitedGuest();
    const usableStates = recordValues(guest, selectIsUsable);
    guest.setConnected(false);
    guest.dispatch(api.acceptInvite(invite));
    queueEdits(guest);

    await reconnect(guest);

    expectEditsUnderNewIds(guest);
    expect(guest.select(api.selectRecordsToReview).accounts).toMatchObject([{ name: 'Theirs' }]);
    expect(usableStates).toEqual([true]);
  });

  test('keeps the edits queued on a device that missed the join', async () => {
    const { guest, invite } = await createInvitedGuest();
    const tablet = await createSecondDevice(guest);
    tablet.setConnected(false);
    queueEdits(tablet);

    await guest.call(api.acceptInvite(invite));
    await reconnect(tablet);

    expectEditsUnderNewIds(tablet);
  });

  test('refuses the owner’s queued edit of the placeholder that the guest took over', async () => {
    const { owner, guest, invite } = await createInvitedGuest();
    owner.setConnected(false);
    owner.dispatch(api.savePerson({ id: owner.select(api.selectPartnerPerson).id, salary: 1 }));

    await guest.call(api.acceptInvite(invite));
    await reconnect(owner);

    expect(owner.select(api.selectNotices)).toMatchObject([{ label: 'Sam', reason: 'notOwner' }]);
  });
});
