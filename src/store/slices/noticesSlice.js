import { createSlice } from '@reduxjs/toolkit';

import { entryRefused, partnerLeft, userDataRestored } from './events';

/** Returns what a notice says about `entry`: its action, and the record's collection and name. */
export function describeEntry(entry) {
  return {
    action: entry.name ?? entry.type,
    collectionName: entry.collectionName ?? null,
    label: entry.label ?? null,
  };
}

function addOnce(notices, notice) {
  if (!notices.some(({ id }) => id === notice.id)) notices.push(notice);
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [],
  reducers: {
    storageWriteFailed(notices) {
      addOnce(notices, { id: 'storageFailed', type: 'storageFailed' });
    },
    queueReadFailed(notices) {
      addOnce(notices, { id: 'queueUnavailable', type: 'queueUnavailable' });
    },
    unreadableDataFound(notices, { payload: lostChangeCount }) {
      addOnce(notices, { id: 'dataRebuilt', type: 'dataRebuilt', lostChangeCount: 0 });
      notices.find(({ id }) => id === 'dataRebuilt').lostChangeCount += lostChangeCount;
    },
    dismissNotice: (notices, { payload }) => notices.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(userDataRestored, (notices, { payload }) => {
        notices.push(...(payload.sync?.notices ?? []));
      })
      // The decision that blocked a delete may be the partner's.
      .addCase(partnerLeft, (notices) => {
        notices.forEach(({ details }) => delete details?.decisionTitle);
      })
      .addCase(entryRefused, (notices, { payload: { entry, reason, details } }) => {
        addOnce(notices, {
          id: entry.id,
          type: 'refused',
          ...describeEntry(entry),
          reason,
          details,
        });
      }),
});

export const { storageWriteFailed, queueReadFailed, unreadableDataFound, dismissNotice } =
  noticesSlice.actions;
