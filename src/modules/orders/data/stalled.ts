import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '../../api';
import { addSlice, type RootState } from '../../state';

/** One failure is often a server restarting, and the next poll mends it. */
const STALLED_AFTER = 2;

const initialState = { failures: 0, why: '' };

const slice = createSlice({
  name: 'stalled',
  initialState,
  reducers: {
    listingWorked: () => initialState,
    // Being offline has a banner of its own.
    listingFailed: ({ failures }, { payload: { kind, message } }: PayloadAction<Failure>) =>
      ['offline', 'cancelled'].includes(kind)
        ? initialState
        : { failures: failures + 1, why: message },
  },
});

const selectSlice = addSlice(slice);
export const { listingFailed, listingWorked } = slice.actions;

/** Why open orders cannot be fetched although our server answers, as when sign-in is down. */
export function selectStalled(state: RootState): string | null {
  const { failures, why } = selectSlice(state);
  return failures >= STALLED_AFTER ? why : null;
}
