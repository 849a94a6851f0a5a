import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice, store } from '../state';

const slice = createSlice({
  name: 'serverClock',
  initialState: { aheadMs: 0 },
  reducers: {
    corrected: (_state, { payload }: PayloadAction<number>) => ({ aheadMs: payload }),
  },
});

const selectClock = addSlice(slice, { device: true, persist: { version: 1 } });

/** The server's time in epoch milliseconds, however wrong this device's clock is. */
export const serverNow = () => Date.now() + selectClock(store.getState()).aheadMs;

/**
 * The server read its clock some time between `sentAt` and now, which bounds the difference.
 * Moving only as far as those bounds require keeps a slow reply from shifting the countdowns.
 */
export function noteServerTime(serverTime: number, sentAt: number) {
  const { aheadMs } = selectClock(store.getState());
  const bounded = Math.min(Math.max(aheadMs, serverTime - Date.now()), serverTime - sentAt);
  if (bounded !== aheadMs) store.dispatch(slice.actions.corrected(bounded));
}
