import type { Order } from './order';
import { changedFields, type ChangeType, type OrderChange } from './orderChange';

/** What the store group is told of a change. Events may be lost, repeated or reordered. */
export interface OrderEvent {
  type: ChangeType;
  orderId: string;
  version: number;
  /** Turns the version before into this one. Without it, or after a gap, fetch the order. */
  change?: Partial<Order>;
}

// What people typed stays on our server: it is long, personal and erased after 30 days.
const FETCHED: (keyof Order)[] = ['lines', 'car', 'customerName', 'declineReason', 'cancelReason'];

export function eventOf({ type, before, order }: OrderChange): OrderEvent {
  const event = { type, orderId: order.id, version: order.version };
  if (!before) return event;
  const change = changedFields(before, order);
  return FETCHED.some((key) => key in change) ? event : { ...event, change };
}
