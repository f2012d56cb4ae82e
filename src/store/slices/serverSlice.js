import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { applyEntries } from '../plan/entries';
import { removePartnerData } from '../plan/membership';
import {
  connectionChanged,
  entrySucceeded,
  partnerLeft,
  planReceived,
  serverTimedOut,
  userDataRestored,
} from './events';

/** The last known server state. `plan` is null, once `isLoaded`, for a user with no household. */
export const serverSlice = createSlice({
  name: 'server',
  initialState: {
    isLoaded: false,
    plan: null,
    privateSnapshots: {},
    // 'connecting' | 'live' | 'unreachable'
    listenerStatus: 'connecting',
    lastSyncedAt: null,
    resubscribeCount: 0,
  },
  reducers: {
    privateSnapshotReceived(state, { payload }) {
      state.privateSnapshots[payload.decisionId] = payload.snapshot;
    },
    retryPlanLoad(state) {
      state.listenerStatus = 'connecting';
      state.resubscribeCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataRestored, (state, { payload }) => {
        const { plan, decisions, privateSnapshots = {}, sync } = payload;
        state.isLoaded = plan !== undefined;
        state.plan = plan ? { ...plan, decisions } : null;
        state.privateSnapshots = privateSnapshots;
        state.lastSyncedAt = sync?.lastSyncedAt ?? null;
      })
      .addCase(planReceived, (state, { payload }) => {
        state.isLoaded = true;
        state.plan = copyWithStructuralSharing(original(state).plan, payload.plan);
        if (!payload.plan) state.privateSnapshots = {};
        state.listenerStatus = 'live';
        state.lastSyncedAt = payload.now;
      })
      .addCase(partnerLeft, (state, { payload: uid }) => {
        state.plan = removePartnerData(original(state).plan, uid);
      })
      .addCase(entrySucceeded, (state, { payload: { entry, uid } }) => {
        // A no-op unless the listeners are behind, in which case it keeps the edit on screen.
        state.plan = applyEntries(original(state).plan, [entry], uid);
        if (entry.privateSnapshot) state.privateSnapshots[entry.recordId] = entry.privateSnapshot;
      })
      .addCase(serverTimedOut, (state) => {
        state.listenerStatus = 'unreachable';
      })
      .addCase(connectionChanged, (state, { payload: { isConnected, now } }) => {
        if (isConnected) return;
        if (state.listenerStatus === 'live') state.lastSyncedAt = now;
        state.listenerStatus = 'connecting';
      }),
});

export const { privateSnapshotReceived, retryPlanLoad } = serverSlice.actions;
