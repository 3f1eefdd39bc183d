import { createSlice } from '@reduxjs/toolkit';

/** Counts failed writes of the persisted state, so that the app can report each one. */
export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: { failedWriteCount: 0 },
  reducers: {
    recordFailedWrite(state) {
      state.failedWriteCount += 1;
    },
  },
  selectors: {
    selectFailedWriteCount: (state) => state.failedWriteCount,
  },
});

export const { recordFailedWrite } = storageStatusSlice.actions;
export const { selectFailedWriteCount } = storageStatusSlice.selectors;
