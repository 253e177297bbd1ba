import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  /** `clockOffsetMs` is how far the server's clock is ahead of the device's. */
  initialState: { isOffline: false, clockOffsetMs: 0 },
  reducers: {
    offlineChanged: (state, { payload }: PayloadAction<boolean>) => void (state.isOffline = payload),
    clockCompared: (state, { payload }: PayloadAction<number>) => void (state.clockOffsetMs = payload),
  },
});

export const { offlineChanged, clockCompared } = connectionSlice.actions;
