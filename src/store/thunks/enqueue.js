import { z } from 'zod';

import { MAX_COUNTS } from '../../../functions/shared/limits';
import { REFUSAL_REASONS } from '../../../functions/shared/refusalReasons';
import { getOwnerField } from '../plan/membership';
import { selectLocalPlan } from '../selectors/householdSelectors';
import { selectUid } from '../selectors/sessionSelectors';
import { selectIsOffline } from '../selectors/syncSelectors';
import { entryQueued } from '../slices/events';

export function createRefusal(reason, details = {}) {
  return { refusal: { reason, details } };
}

/** Appends an entry to the queue, and returns its id. */
export const enqueue = (content) => (dispatch, getState, services) => {
  const state = getState();
  const previousSequence = state.queue.entries.at(-1)?.sequence ?? 0;
  // The time orders the entry after those that a failed read has left in storage.
  const sequence = Math.max(previousSequence + 1, services.clock.getNow());
  // The JSON round trip drops undefined values, which Firestore rejects, and makes the entry equal
  // to the one that a restart reads back.
  const entry = JSON.parse(JSON.stringify({ ...content, id: services.ids.createId(), sequence }));
  dispatch(entryQueued({ entry, isOffline: selectIsOffline(state) }));
  return entry.id;
};

/** Returns `{ fields }`, the valid values of `schema`'s keys, or `{ refusal }`. Later sources win. */
export function parseFields(schema, ...sources) {
  const definedValues = sources
    .flatMap((source) => Object.entries(source ?? {}))
    .filter(([, value]) => value !== undefined);
  const { data, error } = z.object(schema.shape).safeParse(Object.fromEntries(definedValues));
  if (!error) return { fields: data };
  const fieldNames = error.issues.map((issue) => issue.path[0]);
  return createRefusal(REFUSAL_REASONS.invalidInput, { fieldNames });
}

/** Returns `{ record }` if it exists and belongs to the user, or else `{ refusal }`. */
export function findOwnRecord(state, collectionName, recordId) {
  const plan = selectLocalPlan(state);
  const record = collectionName === 'household' ? plan.household : plan[collectionName][recordId];
  if (!record) return createRefusal('recordGone');
  const isOwn = record[getOwnerField(collectionName)] === selectUid(state);
  return isOwn ? { record } : createRefusal('notOwner');
}

/** Queues a new record from `values`, validated by `schema`, plus the unvalidated `extraFields`. */
export const createRecord =
  ({ collectionName, schema, defaults, values, extraFields }) =>
  (dispatch, getState, services) => {
    const state = getState();
    const limit = MAX_COUNTS[collectionName];
    const ownRecords = Object.values(selectLocalPlan(state)[collectionName]).filter(
      (record) => record[getOwnerField(collectionName)] === selectUid(state),
    );
    if (ownRecords.length >= limit) return createRefusal('limitReached', { limit });
    const { fields, refusal } = parseFields(schema, defaults, values);
    if (refusal) return { refusal };

    const recordId = services.ids.createId();
    dispatch(
      enqueue({
        type: 'create',
        collectionName,
        recordId,
        label: fields.name,
        fields: { ...fields, ...extraFields, updatedAt: services.clock.getNow() },
      }),
    );
    return { id: recordId };
  };

/** Queues all of `schema`'s fields of a record, with `values` applied. */
export const updateRecord =
  ({ collectionName, recordId, schema, values }) =>
  (dispatch, getState, services) => {
    const { record, refusal: accessRefusal } = findOwnRecord(getState(), collectionName, recordId);
    if (accessRefusal) return { refusal: accessRefusal };
    const { fields, refusal } = parseFields(schema, record, values);
    if (refusal) return { refusal };

    // Later than the record's own time, so that a wrong clock on any device locks no record.
    const updatedAt = Math.max(services.clock.getNow(), record.updatedAt + 1);
    dispatch(
      enqueue({
        type: 'update',
        collectionName,
        recordId,
        label: fields.name ?? fields.displayLabel,
        fields: { ...fields, updatedAt },
      }),
    );
    return { id: record.id };
  };

export const deleteRecord = (collectionName, recordId) => (dispatch, getState) => {
  const { record, refusal } = findOwnRecord(getState(), collectionName, recordId);
  if (refusal) return { refusal };
  dispatch(enqueue({ type: 'delete', collectionName, recordId, label: record.name, fields: {} }));
  return { id: recordId };
};
