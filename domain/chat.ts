import type { Order } from './order';
import { HOUR } from './time';

export const MAX_MESSAGE_LENGTH = 500;

export interface Message {
  /** Made by the sender, so that sending again changes nothing. */
  id: string;
  orderId: string;
  /** Its place in the thread, from 1. */
  position: number;
  sender: 'vendor' | 'customer';
  senderUserId: string | null;
  body: string;
  sentAt: string;
}

/** The vendor's side also sees which colleague wrote. */
export type VendorMessage = Message & { senderName: string | null };

/** A row of `GET /v1/stores/:id/threads`. */
export interface ThreadSummary {
  orderId: string;
  messageCount: number;
  readUpTo: number;
  /** The customer's messages that nobody at the store has seen. */
  unread: number;
}

export const THREAD_OPEN_AFTER_END = 2 * HOUR;

export const READ_ONLY_REASON = 'This chat closed two hours after the order ended';

const threadClosesAt = ({ endedAt }: Pick<Order, 'endedAt'>) =>
  endedAt ? Date.parse(endedAt) + THREAD_OPEN_AFTER_END : Infinity;

export const isThreadOpen = (order: Pick<Order, 'endedAt'>, now: number) =>
  now < threadClosesAt(order);

/** Our id travels with a message through Tencent, whose own changes when a send is repeated. */
export const cloudDataOf = (id: string) => JSON.stringify({ id });
