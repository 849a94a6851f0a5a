import type { Order } from './order';

/** From `since` to the order's end, or to now while it is open. Null if that never began. */
function elapsed(order: Order, since: string | null, now: number): number | null {
  if (!since) return null;
  return Math.max(0, (order.endedAt ? Date.parse(order.endedAt) : now) - Date.parse(since));
}

export const carWaited = (order: Order, now: number) => elapsed(order, order.arrivedAt, now);

export const foodSat = (order: Order, now: number) => elapsed(order, order.readyAt, now);

/** The median wait of the cars that were served, or null if there were none. */
export function medianWait(orders: readonly Order[]): number | null {
  const waits = orders
    .flatMap((order) => (order.stage === 'completed' ? (carWaited(order, 0) ?? []) : []))
    .sort((a, b) => a - b);
  const [low, high] = [waits[(waits.length - 1) >> 1], waits[waits.length >> 1]];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}
