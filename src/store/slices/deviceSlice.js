import { createSlice } from '@reduxjs/toolkit';

import { entryQueued, userChanged } from './events';

/** State of the phone rather than of a user. It survives restarts and signing out. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    themeMode: 'auto',
    isHapticsEnabled: true,
    dollarMode: 'today',
    pendingInviteCode: null,
    lastUser: null,
  },
  reducers: {
    setThemeMode(state, { payload }) {
      state.themeMode = payload;
    },
    setHapticsEnabled(state, { payload }) {
      state.isHapticsEnabled = payload;
    },
    setDollarMode(state, { payload }) {
      state.dollarMode = payload;
    },
    setPendingInviteCode(state, { payload }) {
      state.pendingInviteCode = payload;
    },
    clearPendingInviteCode(state) {
      state.pendingInviteCode = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userChanged, (state, { payload }) => {
        state.lastUser = payload.user;
      })
      .addCase(entryQueued, (state, { payload }) => {
        if (payload.entry.name === 'acceptInvite') state.pendingInviteCode = null;
      }),
});

export const {
  setThemeMode,
  setHapticsEnabled,
  setDollarMode,
  setPendingInviteCode,
  clearPendingInviteCode,
} = deviceSlice.actions;
