import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '@/store/session/slice';

const initialState = { locked: false, failures: 0 };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    appLocked: (state) => ({ ...state, locked: true }),
    failuresCounted: (state, { payload }: PayloadAction<number>) => ({ ...state, failures: payload }),
    appUnlocked: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { appLocked, failuresCounted, appUnlocked } = lockSlice.actions;
