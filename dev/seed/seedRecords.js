import { randomUUID } from 'node:crypto';

import { collection, doc, getDocs, onSnapshot, writeBatch } from 'firebase/firestore';

import { ACCOUNT_DEFAULTS, SCENARIO_DEFAULTS } from '../../functions/shared/limits';
import { redactAccounts } from '../../functions/shared/redactAccounts';
import { REFERENCE_TIME } from '../referenceDate';

const CASH_FLOW_DEFAULTS = { endYear: null, isInflationAdjusted: true, survivorPct: 0 };
const HOUR_MS = 3_600_000;

// Scenarios are listed by createdAt, so each gets a distinct one, earlier than the app's clock.
let lastCreatedAt = REFERENCE_TIME - HOUR_MS;

/** Returns `{ self, partner, joint }`: the person id of each holder that a sample can name. */
export async function readHolderIds(firestore, householdId, role) {
  const { docs } = await getDocs(collection(firestore, 'households', householdId, 'people'));
  const people = docs.map((person) => person.data());
  return {
    self: people.find((person) => person.role === role).id,
    partner: people.find((person) => person.role !== role)?.id,
    joint: null,
  };
}

function waitForSummary(firestore, { householdId, uid, holderIds }, accounts) {
  const countShared = (summary) => summary.fullAccountIds.length + summary.totalOnlyAccounts.length;
  const people = Object.values(holderIds).map((id) => ({ id }));
  const expected = redactAccounts(accounts, people);
  const isCurrent = (summary) =>
    summary &&
    countShared(summary) === countShared(expected) &&
    summary.hasHiddenAssets === expected.hasHiddenAssets;
  return new Promise((resolve, reject) => {
    const unsubscribe = onSnapshot(
      doc(firestore, 'households', householdId, 'shared', uid),
      (snapshot) => {
        if (!isCurrent(snapshot.data())) return;
        unsubscribe();
        resolve();
      },
      reject,
    );
  });
}

/** Writes the accounts, cash flows and scenarios of `sample`, and returns them as stored. */
export async function seedRecords(firestore, member, sample) {
  const { uid, householdId, holderIds } = member;
  const updatedAt = REFERENCE_TIME;
  const createRecord = (fields) => ({ id: randomUUID(), householdId, updatedAt, ...fields });
  const createHeldRecord = ({ holder = 'self', ...fields }) =>
    createRecord({ ownerId: uid, holderId: holderIds[holder], ...fields });
  const keyByPersonId = (ages = {}) =>
    Object.fromEntries(Object.entries(ages).map(([holder, age]) => [holderIds[holder], age]));

  const records = {
    accounts: (sample.accounts ?? []).map((account) =>
      createHeldRecord({ ...ACCOUNT_DEFAULTS, returnPct: 5, ...account }),
    ),
    cashFlows: (sample.cashFlows ?? []).map((cashFlow) =>
      createHeldRecord({ ...CASH_FLOW_DEFAULTS, ...cashFlow }),
    ),
    scenarios: (sample.scenarios ?? []).map((scenario) =>
      createRecord({
        ...SCENARIO_DEFAULTS,
        ...scenario,
        createdBy: uid,
        createdAt: (lastCreatedAt += 1),
        retireAges: keyByPersonId(scenario.retireAges),
        claimAges: keyByPersonId(scenario.claimAges),
      }),
    ),
  };

  const batch = writeBatch(firestore);
  for (const [collectionName, list] of Object.entries(records)) {
    for (const record of list) {
      batch.set(doc(firestore, 'households', householdId, collectionName, record.id), record);
    }
  }
  await batch.commit();
  if (records.accounts.length > 0) await waitForSummary(firestore, member, records.accounts);
  return records;
}
