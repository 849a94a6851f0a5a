import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice, useAppSelector, type RootState } from '../state';

/**
 * `connecting` is only the first attempt. `displaced` means that the same person's other device
 * has taken the link. Polling carries on in every state.
 */
export type LinkState = 'connecting' | 'live' | 'down' | 'displaced';

const slice = createSlice({
  name: 'live',
  initialState: { link: 'connecting' as LinkState },
  reducers: {
    linkChanged: (_state, { payload }: PayloadAction<LinkState>) => ({ link: payload }),
  },
});

const selectLive = addSlice(slice);

/** Dispatched only on a change. */
export const { linkChanged } = slice.actions;

export const selectLink = (state: RootState) => selectLive(state).link;
export const useLink = () => useAppSelector(selectLink);

/** An order's thread has something new. What it is, only our server says. */
export const threadChanged = createAction<{ orderId: string }>('live/threadChanged');
