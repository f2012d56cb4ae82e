import { createSlice } from '@reduxjs/toolkit';

import { partnerLeft, userDataRestored } from './events';

/** One user's choices on this phone. All but `isPartnerPreview` are stored. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    activeScenarioId: null,
    draftRetireAges: {},
    reviewedRecordIds: [],
    isPartnerPreview: false,
  },
  reducers: {
    setActiveScenario(state, { payload }) {
      if (state.activeScenarioId !== payload) state.draftRetireAges = {};
      state.activeScenarioId = payload;
    },
    activeScenarioCopied(state, { payload }) {
      state.activeScenarioId = payload;
    },
    setDraftRetireAges(state, { payload }) {
      Object.assign(state.draftRetireAges, payload);
    },
    resetDraftRetireAges(state) {
      state.draftRetireAges = {};
    },
    markRecordsReviewed(state, { payload }) {
      state.reviewedRecordIds = [...new Set([...state.reviewedRecordIds, ...payload])];
    },
    setPartnerPreview(state, { payload }) {
      state.isPartnerPreview = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataRestored, (state, { payload }) => ({ ...state, ...payload.preferences }))
      .addCase(partnerLeft, (state) => {
        state.draftRetireAges = {};
        state.reviewedRecordIds = [];
        state.isPartnerPreview = false;
      }),
});

export const {
  setActiveScenario,
  activeScenarioCopied,
  setDraftRetireAges,
  resetDraftRetireAges,
  markRecordsReviewed,
  setPartnerPreview,
} = preferencesSlice.actions;
