import { createSlice } from '@reduxjs/toolkit';

import { connectionChanged, planReceived } from './events';

/** The phone's connection and the time at which the clock was last read. */
export const environmentSlice = createSlice({
  name: 'environment',
  initialState: { isConnected: true, now: 0 },
  reducers: {
    clockRead(state, { payload }) {
      state.now = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(connectionChanged, (state, { payload }) => payload)
      .addCase(planReceived, (state, { payload }) => {
        state.now = payload.now;
      }),
});

export const { clockRead } = environmentSlice.actions;
