// What a queue entry does to a record. The screen overlay and the transaction that sends the entry
// both call resolveWrite, so what is shown is what the server will store.
import { createNextState } from '@reduxjs/toolkit';

import { isVisibilityLowered } from '../../../functions/shared/visibility';
import { getOwnerField, getPartnerId } from './membership';

const SKIP = { type: 'skip' };
const createSet = (record) => ({ type: 'set', record });
const createRefusal = (reason) => ({ type: 'refuse', reason });

function createRecord(entry, { household, uid }) {
  return {
    ...entry.fields,
    id: entry.recordId,
    householdId: household.id,
    [getOwnerField(entry.collectionName)]: uid,
  };
}

/**
 * The current members read a decision if it was logged with the same partner, or by the plan owner
 * with none. Otherwise it may hold an earlier partner's data, and stays the logger's alone, also
 * after a later join. So does a decision that restrictDecisions has marked.
 */
function getReaderFields(entry, { household, uid }) {
  const isSamePartner = entry.partnerId === getPartnerId(household, uid);
  const wasLoggedAloneByOwner = entry.partnerId === null && household.ownerId === uid;
  const isShareable = !entry.isRestricted && (isSamePartner || wasLoggedAloneByOwner);
  return isShareable
    ? { readerIds: [...household.memberIds] }
    : { readerIds: [uid], hasFinalReaders: true };
}

const NEW_RECORD_RESOLVERS = {
  create: (entry, context) => createSet(createRecord(entry, context)),
  logDecision: (entry, context) => ({
    ...createSet({ ...createRecord(entry, context), ...getReaderFields(entry, context) }),
    privateRecord: {
      id: context.uid,
      householdId: context.household.id,
      scenarioSnapshot: entry.privateSnapshot,
    },
  }),
};

const EXISTING_RECORD_RESOLVERS = {
  update: ({ fields }, { record }) =>
    fields.updatedAt > record.updatedAt ? createSet({ ...record, ...fields }) : SKIP,
  delete: () => ({ type: 'delete' }),
  raiseVisibility({ fields, partnerId }, { household, record, uid }) {
    const isRaise = isVisibilityLowered(fields.visibility, record.visibility);
    if (!isRaise) return SKIP;
    if (partnerId !== getPartnerId(household, uid)) return createRefusal('partnerChanged');
    return createSet({ ...record, ...fields });
  },
};

/**
 * Returns the write that a record entry amounts to, given `context` = { household, record, uid }:
 * `set` (with `record`), `delete`, `skip` or `refuse` (with `reason`). Repeating an entry skips.
 */
export function resolveWrite(entry, context) {
  const { record, uid } = context;
  if (entry.type in NEW_RECORD_RESOLVERS) {
    return record ? SKIP : NEW_RECORD_RESOLVERS[entry.type](entry, context);
  }
  if (!record) return SKIP;
  if (record[getOwnerField(entry.collectionName)] !== uid) return createRefusal('notOwner');
  return EXISTING_RECORD_RESOLVERS[entry.type](entry, context);
}

function applyRecordEntry(plan, entry, uid) {
  const [container, key] =
    entry.collectionName === 'household'
      ? [plan, 'household']
      : [plan[entry.collectionName], entry.recordId];
  const write = resolveWrite(entry, { household: plan.household, record: container[key], uid });
  if (write.type === 'set') container[key] = write.record;
  if (write.type === 'delete') delete container[key];
}

// The other callables create ids or change membership, so only the server knows their result.
function applyCallEntry(plan, { name, payload: { scenarioId } }) {
  if (!(scenarioId in plan.scenarios)) return;
  if (name === 'setBaselineScenario') plan.household.baselineScenarioId = scenarioId;
  if (name === 'deleteScenario' && plan.household.baselineScenarioId !== scenarioId) {
    delete plan.scenarios[scenarioId];
  }
}

/** Returns `plan` with `entries` applied in order: the same object if they change nothing. */
export function applyEntries(plan, entries, uid) {
  if (!plan) return null;
  return createNextState(plan, (draft) => {
    for (const entry of entries) {
      if (entry.type === 'call') applyCallEntry(draft, entry);
      else applyRecordEntry(draft, entry, uid);
    }
  });
}

const CALL_RESULT_CHECKS = {
  createHousehold: (plan, { result }) => plan.household.id === result.householdId,
  acceptInvite: (plan, { result }) => plan.household.id === result.householdId,
  addPartner: (plan, { result }) => result.personId in plan.people,
  removePartner: (plan, { payload }) => !(payload.personId in plan.people),
  createInvite: (plan, { result }) => result.inviteId in plan.invites,
  revokeInvite: (plan, { payload }) => plan.invites[payload.inviteId]?.status === 'revoked',
};

/** Whether the listeners' copy of `plan` already holds the effect of a sent entry. */
export function isEntryReflected(plan, { entry, result, uid }) {
  if (!plan) return false;
  const checkResult = CALL_RESULT_CHECKS[entry.name];
  if (checkResult) return checkResult(plan, { payload: entry.payload, result });
  return applyEntries(plan, [entry], uid) === plan;
}

/**
 * Returns `entries` with each decision restricted to its logger if it was logged after
 * `droppedEntry` and that is a raise: its shared snapshot shows the account at the raised level.
 */
export function restrictDecisions(entries, droppedEntry) {
  if (droppedEntry?.type !== 'raiseVisibility') return entries;
  return entries.map((entry) =>
    entry.type === 'logDecision' && entry.sequence > droppedEntry.sequence
      ? { ...entry, isRestricted: true }
      : entry,
  );
}

/** Returns `entries` with their person ids mapped. Decision snapshots are self-contained. */
export function rewritePersonIds(entries, personIdMap) {
  const mapId = (id) => personIdMap[id] ?? id;
  const mapKeys = (ages) =>
    Object.fromEntries(Object.entries(ages).map(([id, age]) => [mapId(id), age]));

  return createNextState(entries, (drafts) => {
    for (const entry of drafts) {
      const { collectionName, fields } = entry;
      if (collectionName === 'people') entry.recordId = mapId(entry.recordId);
      if (fields?.holderId) fields.holderId = mapId(fields.holderId);
      if (collectionName === 'scenarios') {
        fields.retireAges = mapKeys(fields.retireAges);
        fields.claimAges = mapKeys(fields.claimAges);
      }
    }
  });
}
