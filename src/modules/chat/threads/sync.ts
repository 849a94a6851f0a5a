import { createAction } from '@reduxjs/toolkit';
import type { ThreadSummary, VendorMessage } from '../../../../domain/chat';
import { request, requestAll } from '../../api';
import { selectOrder } from '../../orders';
import { selectStoreId } from '../../session';
import { stateRestored, store } from '../../state';
import { coalesce } from '../coalesce';
import {
  messagesReceived,
  pruned,
  selectThreads,
  selectUnread,
  summariesReceived,
} from './threadState';
import { isWatched, watchedOrders } from './watching';

/** A customer has written since this device last looked. */
export const customerWrote = createAction<{ orderId: string }>('chat/customerWrote');

/** The store last listed. What its first list shows was there before, and is not news. */
let listedStoreId: string | undefined;

export const forgetListing = () => void (listedStoreId = undefined);

/** Rejects with a `Failure`. */
export async function fetchMessages(orderId: string) {
  await stateRestored();
  const messages = await requestAll<VendorMessage>(`/v1/orders/${orderId}/messages`);
  store.dispatch(messagesReceived({ orderId, messages }));
}

export async function markRead(orderId: string, position: number) {
  const url = `/v1/orders/${orderId}/thread/read`;
  const summary = await request<ThreadSummary>({ method: 'PUT', url, body: { position } });
  store.dispatch(summariesReceived([summary]));
}

function prune(open: ThreadSummary[]) {
  const state = store.getState();
  const threads = [...open.map(({ orderId }) => orderId), ...watchedOrders()];
  const drafts = Object.keys(selectThreads(state).drafts).filter(
    (orderId) => isWatched(orderId) || selectOrder(state, orderId),
  );
  store.dispatch(pruned({ threads, drafts }));
}

async function sync() {
  await stateRestored();
  const storeId = selectStoreId(store.getState());
  if (!storeId) return;
  const open = await requestAll<ThreadSummary>(`/v1/stores/${storeId}/threads`);
  const before = store.getState();
  if (selectStoreId(before) !== storeId) return;
  const isFirstList = listedStoreId !== storeId;
  listedStoreId = storeId;
  store.dispatch(summariesReceived(open));
  prune(open);

  const { messages } = selectThreads(before);
  // An unread thread is fetched ahead, so that it opens at once and can be read offline.
  const behind = open
    .filter(({ orderId, unread }) => unread > 0 || isWatched(orderId))
    .filter(({ orderId, messageCount }) => messageCount > (messages[orderId]?.length ?? 0));
  await Promise.allSettled(behind.map(({ orderId }) => fetchMessages(orderId)));
  for (const { orderId } of isFirstList ? [] : open) {
    if (selectUnread(store.getState(), orderId) > selectUnread(before, orderId)) {
      store.dispatch(customerWrote({ orderId }));
    }
  }
}

/** Brings unread counts, and the threads that matter now, up to date. The next call mends a failure. */
export const syncThreads = coalesce(() => sync().catch(() => {}));
