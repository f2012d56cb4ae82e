import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';

import { restrictDecisions, rewritePersonIds } from '../plan/entries';
import {
  connectionChanged,
  entryQueued,
  entryRefused,
  entrySucceeded,
  planReceived,
  serverTimedOut,
  userDataRestored,
} from './events';

function removeEntry(state, entryId, callResult) {
  const index = original(state).entries.findIndex((entry) => entry.id === entryId);
  if (index === -1) return;
  if (state.entries[index].type === 'call') state.callResults[entryId] = callResult;
  if (index === 0) state.sendStatus = 'sending';
  state.entries = original(state).entries.filter((entry) => entry.id !== entryId);
  state.hasBacklog &&= state.entries.length > 0;
}

/** Removes an entry that has not taken effect. */
function dropEntry(state, entryId, callResult) {
  const droppedEntry = original(state).entries.find((entry) => entry.id === entryId);
  removeEntry(state, entryId, callResult);
  state.entries = restrictDecisions(state.entries, droppedEntry);
}

const isConnectionLost = (action) => connectionChanged.match(action) && !action.payload.isConnected;

export const queueSlice = createSlice({
  name: 'queue',
  initialState: {
    entries: [],
    // Of the first entry: 'sending' | 'slow' | 'unreachable' | 'faulted'
    sendStatus: 'sending',
    // True from the time that an entry is held up until the queue is empty.
    hasBacklog: false,
    retryCount: 0,
    callResults: {},
  },
  reducers: {
    sendStatusChanged(state, { payload: { entryId, status } }) {
      if (state.entries[0]?.id !== entryId) return;
      if (status === 'slow' && state.sendStatus === 'unreachable') return;
      state.sendStatus = status;
      state.hasBacklog ||= status !== 'slow';
    },
    retryQueue(state) {
      state.sendStatus = 'sending';
      state.retryCount += 1;
    },
    discardEntry(state, { payload: entryId }) {
      dropEntry(state, entryId, { status: 'discarded' });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataRestored, (state, { payload }) => {
        state.entries = payload.entries;
        state.hasBacklog = payload.entries.length > 0;
      })
      .addCase(entryQueued, (state, { payload }) => {
        state.entries.push(payload.entry);
        state.hasBacklog ||= payload.isOffline;
      })
      .addCase(entrySucceeded, (state, { payload: { entry, result } }) => {
        removeEntry(state, entry.id, { status: 'done', result });
        if (result?.personIdMap)
          state.entries = rewritePersonIds(state.entries, result.personIdMap);
      })
      .addCase(entryRefused, (state, { payload: { entry, reason, details } }) => {
        dropEntry(state, entry.id, { status: 'refused', reason, details });
      })
      .addCase(planReceived, (state, { payload }) => {
        if (payload.personIdMap) {
          state.entries = rewritePersonIds(original(state).entries, payload.personIdMap);
        }
      })
      .addMatcher(isAnyOf(isConnectionLost, serverTimedOut), (state) => {
        state.hasBacklog = state.entries.length > 0;
      }),
});

export const { sendStatusChanged, retryQueue, discardEntry } = queueSlice.actions;
