import { createSlice } from '@reduxjs/toolkit';

import { partnerLeft, sharingStarted, userDataRestored } from './events';

/** One user's choices on this phone. All but `isPartnerPreview` are stored. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    activeScenarioId: null,
    draftRetireAges: {},
    reviewedRecordIds: [],
    sharingChange: null,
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
    dismissSharingChange(state) {
      state.sharingChange = null;
    },
    setPartnerPreview(state, { payload }) {
      state.isPartnerPreview = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataRestored, (state, { payload }) => ({ ...state, ...payload.preferences }))
      .addCase(sharingStarted, (state) => {
        state.sharingChange = 'started';
      })
      .addCase(partnerLeft, (state) => {
        state.sharingChange = 'ended';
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
  dismissSharingChange,
  setPartnerPreview,
} = preferencesSlice.actions;
