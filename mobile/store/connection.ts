import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  /** `online` means that the server answered last time, which says more than the phone's signal does. */
  initialState: { serverUrl: '', online: true },
  reducers: {
    serverChosen: (_state, { payload }: PayloadAction<string>) => ({ serverUrl: payload, online: true }),
    connectionLost: (state) => ({ ...state, online: false }),
    connectionRestored: (state) => ({ ...state, online: true }),
  },
});

export const { serverChosen, connectionLost, connectionRestored } = connectionSlice.actions;
