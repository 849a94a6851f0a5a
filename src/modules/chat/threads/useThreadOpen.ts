import { useSyncExternalStore } from 'react';
import { isThreadOpen } from '../../../../domain/chat';
import type { Order } from '../../../../domain/order';
import { serverNow } from '../../api';

function everySecond(listener: () => void) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Turns false by itself, two hours after the order ended by the server's clock. */
export const useThreadOpen = (order: Pick<Order, 'endedAt'>) =>
  useSyncExternalStore(everySecond, () => isThreadOpen(order, serverNow()));
