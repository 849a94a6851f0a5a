import type { OrderEvent } from './orderEvent';

/** What the server posts in a store's group, as a JSON list of these in each message. */
export type StoreEvent =
  | OrderEvent
  /** The store or what it sells has changed. */
  | { type: 'store'; version: number }
  /** An order's thread has a new message, or was read. */
  | { type: 'thread'; orderId: string };

/** What a device logs in to Tencent Chat with. */
export interface LiveTicket {
  userId: string;
  userSig: string;
}

/** Tencent allows 32 bytes, and a UUID has 36. */
export const chatUserId = (userId: string) => userId.replaceAll('-', '');

export const storeGroupId = (storeId: string) => `store_${storeId}`;
export const orderGroupId = (orderId: string) => `order_${orderId}`;

export const orderIdOfGroup = (groupId: string) =>
  /^order_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/.exec(groupId)?.[1] ?? null;
