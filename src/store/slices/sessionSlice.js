import { createSlice } from '@reduxjs/toolkit';

import { userChanged, userDataRestored } from './events';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    isUserKnown: false,
    user: null,
    isAuthenticated: false,
    isRestored: false,
    isDeletingUser: false,
  },
  reducers: {
    setDeletingUser(state, { payload }) {
      state.isDeletingUser = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userChanged, (state, { payload }) => ({ ...state, ...payload, isUserKnown: true }))
      .addCase(userDataRestored, (state) => {
        state.isRestored = true;
      }),
});

export const { setDeletingUser } = sessionSlice.actions;
