import { createSlice } from '@reduxjs/toolkit';

import { entryRefused, userDataRestored } from './events';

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

export const { storageWriteFailed, unreadableDataFound, dismissNotice } = noticesSlice.actions;
