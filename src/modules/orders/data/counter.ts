import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { addSlice, type RootState } from '../../state';
import { selectArrivedOrders, stable } from './selectors';

export type OrdersTab = 'new' | 'active' | 'done';

/** What is asked before an action is sent: a reason, or which plate. */
export interface Question {
  action: 'decline' | 'cancel' | 'hand-over';
  orderId: string;
}

/** What this device is doing with orders. None of it is shared with other devices. */
interface Counter {
  tab: OrdersTab;
  board: boolean;
  question: Question | null;
  /** The order whose detail is in front. */
  viewing: string | null;
  /** The action that each order has on its way to the server. */
  sending: Record<string, string>;
  seenArrivals: string[];
  /** When each late customer was told that their order would be ready. */
  promised: { orderId: string; readyAt: number }[];
}

const REMEMBERED = 200;

const initialState: Counter = {
  tab: 'new',
  board: false,
  question: null,
  viewing: null,
  sending: {},
  seenArrivals: [],
  promised: [],
};

const slice = createSlice({
  name: 'counter',
  initialState,
  reducers: {
    tabChosen: (state, { payload }: PayloadAction<OrdersTab>) => void (state.tab = payload),
    boardToggled: (state) => void (state.board = !state.board),
    asked: (state, { payload }: PayloadAction<Question | null>) => void (state.question = payload),
    viewed: (state, { payload }: PayloadAction<string | null>) => void (state.viewing = payload),
    actionSent(state, { payload }: PayloadAction<{ orderId: string; action: string }>) {
      state.sending[payload.orderId] = payload.action;
    },
    actionEnded: (state, { payload }: PayloadAction<string>) => void delete state.sending[payload],
    arrivalSeen(state, { payload: orderId }: PayloadAction<string>) {
      if (state.seenArrivals.includes(orderId)) return;
      state.seenArrivals = [orderId, ...state.seenArrivals].slice(0, REMEMBERED);
    },
    delaysTold(state, { payload }: PayloadAction<Counter['promised']>) {
      state.promised = [...payload, ...state.promised].slice(0, REMEMBERED);
    },
  },
});

export const selectCounter = addSlice(slice, {
  persist: { version: 1, keys: ['board', 'seenArrivals', 'promised'] },
});

export const {
  actionEnded,
  actionSent,
  arrivalSeen,
  asked,
  boardToggled,
  delaysTold,
  tabChosen,
  viewed,
} = slice.actions;

/** Of all stores: cars at the curb whose card or strip nobody has touched on this device. */
export const selectUnseenArrivals = createSelector(
  [selectArrivedOrders, (state: RootState) => selectCounter(state).seenArrivals],
  (orders, seen) => orders.filter(({ id }) => !seen.includes(id)),
  stable,
);
