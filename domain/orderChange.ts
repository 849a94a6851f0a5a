import { isOpenOrder, isSold, stateOf, type Order } from './order';
import { promptIsDue } from './orderTimers';
import { feeFor } from './pricing';
import { iso } from './time';
import type { Action } from './transitions';

export type ChangeType =
  | Action
  | 'place'
  | 'eta'
  | 'arrive'
  | 'bay'
  | 'remind'
  | 'prompt'
  | 'edit-line'
  | 'refund'
  | 'payment';

export type Actor =
  | { type: 'member'; id: string; name: string }
  | { type: 'customer' }
  /** A timer, or auto-accept. */
  | { type: 'system' };

/** What a rule decides: the fields that change, and a few words for the order's history. */
export interface Step {
  type: ChangeType;
  fields: Partial<Order>;
  detail?: string;
}

/** One version of an order, with how it came about. `before` is null when it is placed. */
export interface OrderChange {
  type: ChangeType;
  actor: Actor;
  detail: string | null;
  before: Order | null;
  order: Order;
}

/** A row of `GET /v1/orders/:id/history`. */
export interface HistoryEntry {
  version: number;
  type: ChangeType;
  actorType: Actor['type'];
  actorName: string | null;
  detail: string | null;
  at: string;
}

/** An order that ends unsold, or whose money all went back, bears no fee. */
function feeBorne(order: Order): number {
  const earns = isOpenOrder(order) || isSold(order);
  const kept = order.paymentStatus === 'ok' && order.refundedCents < order.chargedCents;
  return earns && kept ? feeFor(order.chargedCents, order.fee) : 0;
}

/** The order's next version: the step's fields, and all that follows from them. */
export function applyStep(
  before: Order,
  step: Step,
  store: { prepBufferMin: number; businessDay: (at: number) => string },
  now: number,
): Order {
  const order = { ...before, ...step.fields, version: before.version + 1, updatedAt: iso(now) };
  order.state = stateOf(order);
  order.feeCents = feeBorne(order);
  if (promptIsDue(order, store.prepBufferMin, now)) order.promptedAt = order.updatedAt;
  if (isOpenOrder(before) && !isOpenOrder(order)) {
    order.endedAt ??= order.updatedAt;
    order.businessDay = store.businessDay(Date.parse(order.endedAt));
  }
  return order;
}

/** The fields that a change altered. */
export function changedFields(before: Order, order: Order): Partial<Order> {
  const keys = (Object.keys(order) as (keyof Order)[]).filter((key) => order[key] !== before[key]);
  return Object.fromEntries(keys.map((key) => [key, order[key]]));
}
