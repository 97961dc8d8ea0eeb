import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '@/store';
import { sessionEnded } from '@/store/session/slice';
import type { QueuedEdit } from './edit';

interface OutboxState {
  edits: QueuedEdit[];
  sending: boolean;
  /** The last attempt got no verdict, so a form should not wait for its edit's turn. */
  stalled: boolean;
}

const initialState: OutboxState = { edits: [], sending: false, stalled: false };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Adds edits, or replaces those with the same key. */
    editsPut(state, { payload }: PayloadAction<QueuedEdit[]>) {
      const keys = new Set(payload.map(({ key }) => key));
      const edits = [...state.edits.filter(({ key }) => !keys.has(key)), ...payload];
      return { ...state, edits: edits.sort((a, b) => a.position - b.position) };
    },
    editsDropped(state, { payload }: PayloadAction<string[]>) {
      state.edits = state.edits.filter(({ key }) => !payload.includes(key));
    },
    sendingStarted: (state) => ({ ...state, sending: true }),
    attemptEnded: (state, { payload }: PayloadAction<{ stalled: boolean }>) => ({ ...state, ...payload }),
    sendingStopped: (state) => ({ ...state, sending: false }),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { editsPut, editsDropped, sendingStarted, attemptEnded, sendingStopped } = outboxSlice.actions;

export const selectUnsentCount = (state: RootState): number =>
  state.outbox.edits.filter(({ sent }) => !sent).length;
