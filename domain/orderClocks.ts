import { median } from './median';
import type { Order } from './order';

/** From `since` to the order's end, or to now while it is open. Null if that never began. */
function elapsed(order: Order, since: string | null, now: number): number | null {
  if (!since) return null;
  return Math.max(0, (order.endedAt ? Date.parse(order.endedAt) : now) - Date.parse(since));
}

export const carWaited = (order: Order, now: number) => elapsed(order, order.arrivedAt, now);

export const foodSat = (order: Order, now: number) => elapsed(order, order.readyAt, now);

/** The median wait of the cars that were served, or null if there were none. */
export const medianWait = (orders: readonly Order[]) =>
  median(
    orders.flatMap((order) => (order.stage === 'completed' ? (carWaited(order, 0) ?? []) : [])),
  );
