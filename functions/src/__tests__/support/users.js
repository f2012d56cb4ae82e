// Test users act through the client SDK, so the rules apply to every read and write here.
import { randomUUID } from 'node:crypto';
import { createUserWithEmailAndPassword } from 'firebase/auth';
import { collection, doc, getDocs, query, setDoc, where, writeBatch } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import {
  buildAccount,
  buildCashFlow,
  buildDecision,
  buildPersonFields,
  buildScenario,
  buildSnapshot,
} from '../../../../__tests__/rules/support/records';
import { createEmulatorClients, disposeClients } from '../../../../dev/emulatorClients';

export { buildPersonFields };

const openClients = [];

afterEach(() => Promise.all(openClients.splice(0).map(disposeClients)));

export function createSignedOutUser() {
  const clients = createEmulatorClients();
  openClients.push(clients);
  const call = async (name, input = {}) =>
    (await httpsCallable(clients.functions, name)(input)).data;
  return { ...clients, call };
}

export async function createUser() {
  const user = createSignedOutUser();
  const email = `${randomUUID()}@example.com`;
  const credential = await createUserWithEmailAndPassword(user.auth, email, randomUUID());
  return { ...user, uid: credential.user.uid };
}

export function buildHouseholdInput(overrides) {
  return {
    household: { stateCode: 'CA' },
    person: buildPersonFields(),
    partner: null,
    scenario: { name: 'Our plan', annualSpending: 90000 },
    ...overrides,
  };
}

async function listRecords(user, path, ...constraints) {
  const snapshot = await getDocs(query(collection(user.firestore, path), ...constraints));
  return snapshot.docs.map((document) => document.data());
}

export function readHouseholds(user) {
  return listRecords(user, 'households', where('memberIds', 'array-contains', user.uid));
}

/** Reads everything that the rules let `user` list, apart from the summaries. */
export async function readView(user) {
  const [household] = await readHouseholds(user);
  const list = (name, ...constraints) =>
    listRecords(user, `households/${household.id}/${name}`, ...constraints);
  const [people, accounts, fullAccounts, scenarios, cashFlows, decisions] = await Promise.all([
    list('people'),
    list('accounts', where('ownerId', '==', user.uid)),
    list('accounts', where('visibility', '==', 'full')),
    list('scenarios'),
    list('cashFlows'),
    list('decisions', where('readerIds', 'array-contains', user.uid)),
  ]);
  return { household, people, accounts, fullAccounts, scenarios, cashFlows, decisions };
}

/** Returns `user` with the ids of their current household, person and baseline. */
export async function refreshMember(user) {
  const [household] = await readHouseholds(user);
  const people = await listRecords(user, `households/${household.id}/people`);
  const role = household.ownerId === user.uid ? 'owner' : 'spouse';
  return {
    ...user,
    householdId: household.id,
    baselineId: household.baselineScenarioId,
    personId: people.find((person) => person.role === role).id,
    partnerPersonId: people.find((person) => person.role !== role)?.id,
  };
}

export async function createOwner(inputOverrides) {
  const user = await createUser();
  await user.call('createHousehold', buildHouseholdInput(inputOverrides));
  return refreshMember(user);
}

/** Invites `guest`, or a new user without a plan, and accepts the invite. */
export async function joinPlan(host, guest) {
  const { inviteId } = await host.call('createInvite');
  const user = guest ?? (await createUser());
  const person = guest ? null : buildPersonFields({ displayLabel: 'Sam', birthDate: '1978-11-02' });
  const result = await user.call('acceptInvite', { inviteId, person });
  const [owner, spouse] = await Promise.all([host, user].map(refreshMember));
  return { owner, spouse, inviteId, result };
}

export async function createCouple() {
  return joinPlan(await createOwner());
}

export function getRecordRef(member, ...segments) {
  return doc(member.firestore, 'households', member.householdId, ...segments);
}

async function addRecord(member, collectionName, fields) {
  const record = { id: randomUUID(), householdId: member.householdId, ...fields };
  await setDoc(getRecordRef(member, collectionName, record.id), record);
  return record;
}

export function addAccount(member, overrides) {
  const fields = { ownerId: member.uid, holderId: member.personId, ...overrides };
  return addRecord(member, 'accounts', buildAccount(fields));
}

export function addCashFlow(member, overrides) {
  const fields = { ownerId: member.uid, holderId: member.personId, ...overrides };
  return addRecord(member, 'cashFlows', buildCashFlow(fields));
}

export function addScenario(member, overrides) {
  return addRecord(member, 'scenarios', buildScenario({ createdBy: member.uid, ...overrides }));
}

export const PRIVATE_SNAPSHOT = buildSnapshot({ figures: { endingBalance: 123456 } });

export async function logDecision(member, overrides) {
  const { household, people } = await readView(member);
  const decision = buildDecision({
    id: randomUUID(),
    householdId: household.id,
    scenarioId: household.baselineScenarioId,
    loggedBy: member.uid,
    readerIds: household.memberIds,
    scenarioSnapshot: buildSnapshot({ people }),
    ...overrides,
  });
  await writeBatch(member.firestore)
    .set(getRecordRef(member, 'decisions', decision.id), decision)
    .set(getRecordRef(member, 'decisions', decision.id, 'private', member.uid), {
      id: member.uid,
      householdId: household.id,
      scenarioSnapshot: PRIVATE_SNAPSHOT,
    })
    .commit();
  return decision;
}

export function expectRefusal(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}
