import { deleteField, doc, updateDoc } from 'firebase/firestore';
import {
  accountSchema,
  assumptionsSchema,
  cashFlowSchema,
  decisionSchema,
  personSchema,
  scenarioSchema,
} from '../../functions/shared/schemas';
import { buildCreateWrites, DOCUMENTS, OWNER, PARTNER, STRANGER } from './support/documents';
import { expectAccess, setUpRulesProject, writeDocuments } from './support/environment';
import { FIELD_CASES, ID_CASES, TIMESTAMP_CASES } from './support/fieldCases';
import { buildSnapshot, UPDATED_AT } from './support/records';

const { getFirestore } = setUpRulesProject('fields');

const SCHEMAS = {
  household: assumptionsSchema,
  person: personSchema,
  privateAccount: accountSchema,
  scenario: scenarioSchema,
  cashFlow: cashFlowSchema,
  decision: decisionSchema,
};
const CREATABLE = ['privateAccount', 'scenario', 'cashFlow', 'decision'];
const UPDATABLE = ['household', 'person', 'privateAccount', 'scenario', 'cashFlow'];

let writeCount = 0;

function createRecord(documentName, changes) {
  writeCount += 1;
  const writes = buildCreateWrites(DOCUMENTS[documentName], changes, `new-${writeCount}`);
  return writeDocuments(getFirestore(OWNER), writes);
}

function updateRecord(documentName, changes) {
  writeCount += 1;
  const recordRef = doc(getFirestore(OWNER), DOCUMENTS[documentName].path);
  return updateDoc(recordRef, { updatedAt: UPDATED_AT + writeCount, ...changes });
}

/** Returns those of `values` for which `write` is allowed. */
async function filterAllowed(values, write) {
  const allowedValues = [];
  for (const value of values) {
    try {
      await write(value);
      allowedValues.push(value);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedValues;
}

async function expectOnlyValid({ valid, invalid }, write) {
  expect(await filterAllowed([...valid, ...invalid], write)).toEqual(valid);
}

describe.each(Object.keys(SCHEMAS))('%s', (documentName) => {
  const { shape } = SCHEMAS[documentName];

  describe.each(Object.keys(shape))('%s', (field) => {
    const cases = FIELD_CASES[documentName][field];

    it('passes the schema only with valid values', () => {
      const isParsed = (value) => shape[field].safeParse(value).success;
      expect([...cases.valid, ...cases.invalid].filter(isParsed)).toEqual(cases.valid);
    });

    if (CREATABLE.includes(documentName)) {
      it('is created only with valid values', () =>
        expectOnlyValid(cases, (value) => createRecord(documentName, { [field]: value })));
    }

    if (UPDATABLE.includes(documentName)) {
      it('is updated only with valid values', () =>
        expectOnlyValid(cases, (value) => updateRecord(documentName, { [field]: value })));
    }
  });
});

describe.each(CREATABLE)('creating a %s', (documentName) => {
  it.each([{ extra: 1 }, { id: 'other' }, { householdId: 'other' }])('refuses %j', (changes) =>
    expectAccess(createRecord(documentName, changes), false),
  );

  it('requires every key', async () => {
    const createWithout = (key) => createRecord(documentName, { [key]: undefined });

    expect(await filterAllowed(Object.keys(DOCUMENTS[documentName].data), createWithout)).toEqual(
      [],
    );
  });

  it('requires updatedAt in epoch milliseconds', () =>
    expectOnlyValid(TIMESTAMP_CASES, (updatedAt) => createRecord(documentName, { updatedAt })));

  it('refuses a malformed document id', () => {
    const writes = buildCreateWrites(DOCUMENTS[documentName], {}, 'not an id');
    return expectAccess(writeDocuments(getFirestore(OWNER), writes), false);
  });
});

describe.each(UPDATABLE)('updating a %s', (documentName) => {
  it('refuses an unknown key', () => expectAccess(updateRecord(documentName, { extra: 1 }), false));

  it('cannot remove any key', async () => {
    const removeKey = (key) => updateRecord(documentName, { [key]: deleteField() });

    expect(await filterAllowed(Object.keys(DOCUMENTS[documentName].data), removeKey)).toEqual([]);
  });

  it('requires a later updatedAt in epoch milliseconds', async () => {
    const [field] = Object.keys(FIELD_CASES[documentName]);
    const [value] = FIELD_CASES[documentName][field].valid;
    const times = [UPDATED_AT - 1, UPDATED_AT, ...TIMESTAMP_CASES.invalid, UPDATED_AT + 1];

    const editAt = (updatedAt) => updateRecord(documentName, { [field]: value, updatedAt });

    expect(await filterAllowed(times, editAt)).toEqual([UPDATED_AT + 1]);
  });
});

it.each([
  ['household', { id: 'other' }],
  ['household', { ownerId: PARTNER }],
  ['household', { memberIds: [OWNER] }],
  ['household', { memberIds: [OWNER, PARTNER, STRANGER] }],
  ['household', { baselineScenarioId: 'other' }],
  ['household', { schemaVersion: 2 }],
  ['household', { createdAt: 1 }],
  ['person', { role: 'spouse' }],
  ['scenario', { createdBy: PARTNER }],
  ['scenario', { createdAt: 1 }],
  ['scenario', { isBaseline: true }],
  ...['person', 'privateAccount', 'cashFlow'].map((name) => [name, { ownerId: PARTNER }]),
  ...['person', 'privateAccount', 'scenario', 'cashFlow'].flatMap((name) => [
    [name, { id: 'other' }],
    [name, { householdId: 'other' }],
  ]),
])('a client cannot update a %s with %j', (documentName, changes) =>
  expectAccess(updateRecord(documentName, changes), false),
);

it.each([
  [true, true],
  [false, false],
  ['true', false],
])('a decision with hasFinalReaders %j is allowed: %s', (hasFinalReaders, isAllowed) =>
  expectAccess(createRecord('decision', { hasFinalReaders }), isAllowed),
);

it('a cash flow cannot end before it starts', () =>
  expectAccess(createRecord('cashFlow', { startYear: 2030, endYear: 2029 }), false));

it.each([
  ['scenario', 'createdAt', TIMESTAMP_CASES],
  ['decision', 'loggedAt', TIMESTAMP_CASES],
  ['decision', 'scenarioId', ID_CASES],
])('a %s is created only with a valid %s', (documentName, field, cases) =>
  expectOnlyValid(cases, (value) => createRecord(documentName, { [field]: value })),
);

it('a decision snapshot needs each part with its type', () => {
  const invalidSnapshots = Object.keys(buildSnapshot()).map((key) =>
    buildSnapshot({ [key]: 'text' }),
  );
  const cases = { valid: [buildSnapshot()], invalid: [...invalidSnapshots, {}, 'text'] };
  return expectOnlyValid(cases, (scenarioSnapshot) =>
    createRecord('decision', { scenarioSnapshot }),
  );
});
