import { isAnyOf } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from '../../components';
import { onlineChanged, selectOnline } from '../api';
import { linkChanged, threadChanged } from '../live';
import { selectOrder } from '../orders';
import { openScreen } from '../session';
import { startListening, store } from '../state';
import { drainQueue } from './queue/queue';
import { readQueue } from './queue/storage';
import { onOtherTabWrite } from './queue/tabs';
import { customerWrote, forgetListing, syncThreads } from './threads/sync';
import { isWatched } from './threads/watching';
import { usePreloadedThread } from './ui/Thread';

const POLL_MS = 10_000;

function catchUp() {
  void drainQueue();
  void syncThreads();
}

function pointToMessage(orderId: string) {
  const order = selectOrder(store.getState(), orderId);
  if (!order || isWatched(orderId)) return;
  const open = openScreen({ path: `/orders/${orderId}/chat`, storeId: order.storeId });
  toast(`New message from ${order.customerName}, ${order.code}`, {
    action: { label: 'Read', onPress: () => store.dispatch(open) },
  });
}

/** Sends the queue and keeps unread counts fresh, whichever screen is in front. */
export function useChat() {
  usePreloadedThread();
  useEffect(() => {
    const showQueue = () => void readQueue().catch(() => {});
    showQueue();
    catchUp();
    const poll = setInterval(catchUp, POLL_MS);
    const resume = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    const stops = [
      onOtherTabWrite((key) => key.includes('chatQueue') && showQueue()),
      startListening({ actionCreator: threadChanged, effect: () => syncThreads() }),
      startListening({
        actionCreator: customerWrote,
        effect: ({ payload }) => pointToMessage(payload.orderId),
      }),
      startListening({
        matcher: isAnyOf(onlineChanged, linkChanged),
        effect: (_action, { getState }) => (selectOnline(getState()) ? catchUp() : undefined),
      }),
    ];
    return () => {
      clearInterval(poll);
      resume.remove();
      stops.forEach((stop) => stop());
      forgetListing();
    };
  }, []);
}
