import { createSelector } from '@reduxjs/toolkit';

import { describeEntry } from '../slices/noticesSlice';
import { createStableSelector } from './createStableSelector';

const CALL_STATES = Object.fromEntries(
  ['idle', 'sending', 'slow', 'queued', 'faulted'].map((status) => [status, { status }]),
);

const selectEntries = (state) => state.queue.entries;

export function selectIsOffline({ environment, server, queue }) {
  return (
    !environment.isConnected ||
    server.listenerStatus === 'unreachable' ||
    queue.sendStatus === 'unreachable'
  );
}

const selectIsBannerVisible = (state) => selectIsOffline(state) || state.queue.hasBacklog;

export const selectSyncStatus = createSelector(
  [
    selectIsOffline,
    (state) => selectEntries(state).length,
    selectIsBannerVisible,
    (state) => state.server.lastSyncedAt,
  ],
  (isOffline, pendingCount, isBannerVisible, lastSyncedAt) => ({
    isOffline,
    pendingCount,
    isBannerVisible,
    lastSyncedAt,
  }),
);

export const selectPendingRecordIds = createStableSelector(
  [selectEntries, selectIsBannerVisible, (state) => state.server.plan?.household.id],
  (entries, isBannerVisible, householdId) => {
    if (!isBannerVisible) return [];
    const getRecordId = (entry) =>
      entry.type === 'call' ? entry.payload.scenarioId : (entry.recordId ?? householdId);
    return [...new Set(entries.map(getRecordId).filter(Boolean))];
  },
);

const selectFaultedEntry = ({ queue }) =>
  queue.sendStatus === 'faulted' ? queue.entries[0] : null;

export const selectNotices = createSelector(
  [selectFaultedEntry, (state) => state.notices],
  (entry, notices) =>
    entry ? [{ id: entry.id, type: 'faulted', ...describeEntry(entry) }, ...notices] : notices,
);

export function selectCallState(state, callId) {
  const { callResults, entries, sendStatus } = state.queue;
  if (callId in callResults) return callResults[callId];
  if (!entries.some((entry) => entry.id === callId)) return CALL_STATES.idle;
  if (selectFaultedEntry(state)?.id === callId) return CALL_STATES.faulted;
  if (selectIsOffline(state) || sendStatus === 'faulted') return CALL_STATES.queued;
  return CALL_STATES[sendStatus];
}

export const selectQueuedInviteCode = (state) =>
  selectEntries(state).find((entry) => entry.name === 'acceptInvite')?.payload.inviteId ?? null;

export const selectQueuedCallId = (state, name) =>
  selectEntries(state).find((entry) => entry.name === name)?.id ?? null;
