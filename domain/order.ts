import type { FeeTerms, TaxTerms } from './pricing';

export const OPEN_STAGES = ['pending', 'accepted', 'preparing', 'ready'] as const;
export const FINAL_STAGES = ['completed', 'declined', 'cancelled', 'expired'] as const;

/** How far the kitchen has come. The car's arrival is a fact beside it. */
export type Stage = (typeof OPEN_STAGES)[number] | (typeof FINAL_STAGES)[number];
export type OrderState = Stage | 'arrived';

export interface Car {
  make: string;
  colour: string;
  plate: string;
}

/** A copy of what was ordered, which no later menu edit touches. */
export interface OrderLine {
  /** From 1 within its order; it stays the same when other lines are removed. */
  id: number;
  itemId: string;
  name: string;
  qty: number;
  /** The base price, without options. */
  unitCents: number;
  optionIds: string[];
  optionNames: string[];
  optionDeltaCents: number[];
  note: string | null;
  prepMin: number;
  taxExempt: boolean;
}

/** An order as both vendor and ordering service see it. It never holds the customer's number. */
export interface Order {
  id: string;
  storeId: string;
  code: string;
  /** Rises by one with every change. */
  version: number;
  stage: Stage;
  state: OrderState;
  /** The store's business day on which it ended or, while open, was placed. */
  businessDay: string;

  customerName: string;
  customerPhoneRelay: string;
  car: Car;
  bay: string | null;
  lines: OrderLine[];

  currency: string;
  tax: TaxTerms;
  fee: FeeTerms;
  totalCents: number;
  taxCents: number;
  tipCents: number;
  /** What the customer pays. After Accept it stays, and reductions are refunds. */
  chargedCents: number;
  refundedCents: number;
  feeCents: number;
  paymentRef: string | null;
  paymentStatus: 'ok' | 'failed' | 'disputed';

  /** Minutes to arrival, as of `etaAt`. */
  etaMin: number | null;
  etaAt: string | null;
  arrivedAt: string | null;
  expiresAt: string;
  /** When it went unanswered for half its time. */
  remindedAt: string | null;
  acceptedAt: string | null;
  /** Null for an order that was accepted automatically. */
  acceptedBy: string | null;
  /** When "Start preparing" fired. */
  promptedAt: string | null;
  startedAt: string | null;
  readyAt: string | null;
  endedAt: string | null;
  declineReason: string | null;
  cancelReason: string | null;
  noShow: boolean;
  createdAt: string;
  updatedAt: string;
}

export const isOpenOrder = (order: Pick<Order, 'stage'>) =>
  (OPEN_STAGES as readonly Stage[]).includes(order.stage);

export const stateOf = (order: Pick<Order, 'stage' | 'arrivedAt'>): OrderState =>
  order.arrivedAt && isOpenOrder(order) ? 'arrived' : order.stage;

/** Handed over, or left for a customer who never came: the vendor is paid for both. */
export const isSold = (order: Pick<Order, 'stage' | 'noShow'>) =>
  order.stage === 'completed' || order.noShow;

/** What can still go back to the customer. A failed or disputed payment leaves nothing. */
export const refundableCents = (order: Order) =>
  order.acceptedAt && order.paymentStatus === 'ok' ? order.chargedCents - order.refundedCents : 0;

// No 0/O or 1/I/L, which are misread at a glance.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = () =>
  Array.from({ length: 4 }, () => CODE_ALPHABET.charAt(Math.random() * CODE_ALPHABET.length)).join(
    '',
  );
