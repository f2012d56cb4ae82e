import { createSelector } from '@reduxjs/toolkit';

import { createStableSelector } from '../selectors/createStableSelector';
import { storageWriteFailed } from '../slices/noticesSlice';
import {
  DECISION_ITEM_PREFIX,
  ENTRY_ITEM_PREFIX,
  getUserKeyPrefix,
  serializeItem,
  SNAPSHOT_ITEM_PREFIX,
} from './storedFormat';
import { removeItems } from './userStorage';

const selectServerPlan = (state) => state.server.plan;

const selectPlanItem = createStableSelector([selectServerPlan], (plan) => {
  if (!plan) return null;
  const { decisions, ...planItem } = plan;
  return planItem;
});

const listPrefixedItems = (prefix, valuesById) =>
  Object.entries(valuesById).map(([id, value]) => [prefix + id, value]);

const selectDecisionItems = createSelector(
  [(state) => state.server.plan?.decisions, (state) => state.server.privateSnapshots],
  (decisions = {}, privateSnapshots) => [
    ...listPrefixedItems(DECISION_ITEM_PREFIX, decisions),
    ...listPrefixedItems(SNAPSHOT_ITEM_PREFIX, privateSnapshots),
  ],
);

const selectPreferencesItem = createStableSelector(
  [(state) => state.preferences],
  ({ isPartnerPreview, ...preferences }) => preferences,
);

// Storing the notice of a failed write would fail and raise it again, and a restart repeats a read.
const UNSTORED_NOTICE_TYPES = ['storageFailed', 'queueUnavailable'];

const selectSyncItem = createStableSelector(
  [(state) => state.server.lastSyncedAt, (state) => state.notices],
  (lastSyncedAt, notices) => ({
    lastSyncedAt,
    notices: notices.filter((notice) => !UNSTORED_NOTICE_TYPES.includes(notice.type)),
  }),
);

/** Maps item names to values. A value keeps its identity until its content changes. */
const selectStoredItems = createSelector(
  [
    (state) => state.queue.entries,
    (state) => (state.server.isLoaded ? selectPlanItem(state) : undefined),
    selectDecisionItems,
    selectPreferencesItem,
    selectSyncItem,
  ],
  (entries, plan, decisionItems, preferences, sync) =>
    new Map([
      ...entries.map((entry) => [ENTRY_ITEM_PREFIX + entry.id, entry]),
      ...decisionItems,
      ...Object.entries({ plan, preferences, sync }),
    ]),
);

/**
 * Keeps the user's items in storage equal to the store, writing only those that changed, and
 * removes `obsoleteNames`. Returns a function that resolves once the current state has been
 * written, or the failure reported.
 */
export function startStorageWriter({ store, dispatch, services, uid, signal }, obsoleteNames) {
  const { storage } = services;
  const writtenItems = new Map(selectStoredItems(store.getState()));
  let attemptedItems = null;
  let lastWrite = Promise.resolve();

  const reportFailure = () => dispatch(storageWriteFailed());

  async function writeItem([name, value]) {
    await storage.setItem(getUserKeyPrefix(uid) + name, serializeItem(value));
    writtenItems.set(name, value);
  }

  async function writeChanges() {
    if (signal.aborted) return;
    const items = selectStoredItems(store.getState());
    const changedItems = [...items].filter(([name, value]) => writtenItems.get(name) !== value);
    await Promise.all(changedItems.map((item) => writeItem(item).catch(reportFailure)));

    // Removal comes last, so that a sent entry stays stored until the plan that holds it is.
    const removedNames = [...writtenItems.keys()].filter((name) => !items.has(name));
    if (signal.aborted || removedNames.length === 0) return;
    await removeItems(storage, uid, removedNames);
    removedNames.forEach((name) => writtenItems.delete(name));
  }

  function flushStorage() {
    if (signal.aborted) return lastWrite;
    const items = selectStoredItems(store.getState());
    if (items !== attemptedItems) {
      attemptedItems = items;
      lastWrite = lastWrite.then(writeChanges).catch(reportFailure);
    }
    return lastWrite;
  }

  if (obsoleteNames.length > 0) {
    lastWrite = removeItems(storage, uid, obsoleteNames).catch(reportFailure);
  }
  signal.addEventListener('abort', store.subscribe(flushStorage));
  return flushStorage;
}
