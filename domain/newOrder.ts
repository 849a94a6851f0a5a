import type { priceBasket } from './basket';
import { randomCode, type Order } from './order';
import { feeFor, type FeeTerms } from './pricing';
import { firstName, maskPhones, maskPlate } from './privacy';
import type { OrderInput } from './schemas/order';
import type { Store } from './store';
import { iso, MINUTE } from './time';

interface Terms {
  id: string;
  store: Store;
  basket: ReturnType<typeof priceBasket>;
  fee: FeeTerms;
  relayNumber: string;
}

/** An order's first version. Of the customer it keeps only what a vendor may see. */
export function newOrder(input: OrderInput, terms: Terms, now: number): Order {
  const { id, store, basket, fee, relayNumber } = terms;
  const { car, customer, etaMin = null } = input;
  const createdAt = iso(now);
  return {
    id,
    storeId: store.id,
    code: randomCode(),
    version: 1,
    stage: 'pending',
    state: 'pending',
    businessDay: basket.businessDay,
    customerName: firstName(customer.name),
    customerPhoneRelay: relayNumber,
    car: {
      make: maskPhones(car.make.trim()),
      colour: maskPhones(car.colour.trim()),
      plate: maskPlate(car.plate.trim(), customer.phone),
    },
    bay: null,
    lines: basket.lines,
    currency: store.currency,
    tax: store.tax,
    fee,
    totalCents: basket.totalCents,
    taxCents: basket.taxCents,
    tipCents: basket.tipCents,
    chargedCents: basket.chargedCents,
    refundedCents: 0,
    feeCents: feeFor(basket.chargedCents, fee),
    paymentRef: input.paymentRef ?? null,
    paymentStatus: 'ok',
    etaMin,
    etaAt: etaMin === null ? null : createdAt,
    arrivedAt: null,
    expiresAt: iso(now + store.autoDeclineMin * MINUTE),
    remindedAt: null,
    acceptedAt: null,
    acceptedBy: null,
    promptedAt: null,
    startedAt: null,
    readyAt: null,
    endedAt: null,
    declineReason: null,
    cancelReason: null,
    noShow: false,
    createdAt,
    updatedAt: createdAt,
  };
}
