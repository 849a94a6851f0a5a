import * as fc from 'fast-check';
import { expect } from 'vitest';
import { bankDetailsIn, newKey } from '../../standins/testing';

export const FEE = { percent: '2.9', fixedCents: 30 };

const step = (type, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), pick: fc.nat(999), ...fields }),
});

const share = fc.constantFrom(1, 1, 0.9, 0.5, 0.13);
const ZONES = ['Pacific/Kiritimati', 'Asia/Tokyo', 'UTC', 'America/Chicago', 'Pacific/Pago_Pago'];

/** One thing that a customer, an owner or a bank does to a store. */
export const anyStep = fc.oneof(
  step('order', 20, {
    burgers: fc.integer({ min: 1, max: 9 }),
    tipCents: fc.oneof(fc.constant(0), fc.nat(999)),
    removeShake: fc.boolean(),
    refundWhileOpen: fc.option(share, { freq: 2 }),
    end: fc.constantFrom('hand-over', 'hand-over', 'hand-over', 'hand-over', 'cancel'),
  }),
  step('refund', 7, { share }),
  step('chargeback', 2),
  step('bank fails a payout', 3, { code: fc.constantFrom('account_closed', 'insufficient_funds') }),
  step('bank pays', 3),
  step('owner changes the account', 5),
  step('webhooks come again', 3),
  step('store moves', 1, { timezone: fc.constantFrom(...ZONES) }),
);

/** What the books must come to, worked out from what was asked for and apart from the ledger. */
export function expectedOf(sales) {
  const total = (amountOf) => sales.reduce((sum, sale) => sum + amountOf(sale), 0);
  const fee = ({ charged }) => Math.min(charged, Math.floor((charged * 29 + 500) / 1000) + 30);
  return {
    charges: total((sale) => sale.charged),
    refunds: total((sale) => sale.back),
    fees: total((sale) => (sale.back < sale.charged ? fee(sale) : 0)),
  };
}

async function refund(shop, sale, part) {
  const amountCents = Math.ceil((sale.charged - sale.back) * part);
  if (amountCents === 0) return;
  const key = newKey();
  const send = () =>
    shop.owner.post(`/v1/orders/${sale.id}/refunds`, { amountCents, reason: 'Cold' }, key);
  await Promise.all([send(), send()]);
  sale.back += amountCents;
}

async function order(shop, { burgers, tipCents, removeShake, refundWhileOpen, end }) {
  const lines = [
    { itemId: shop.burger.id, qty: burgers },
    { itemId: shop.shake.id, qty: 1 },
  ];
  const placed = await shop.advance(await shop.placeOrder({ lines, tipCents }), 'accept');
  const sale = { id: placed.id, charged: shop.withTax(900 * burgers + 500) + tipCents, back: 0 };
  expect(placed.chargedCents).toBe(sale.charged);
  if (removeShake) {
    await shop.owner.delete(`/v1/orders/${sale.id}/lines/2`);
    sale.back += shop.withTax(900 * burgers + 500) - shop.withTax(900 * burgers);
  }
  if (refundWhileOpen) await refund(shop, sale, refundWhileOpen);
  await shop.advance(placed, 'ready', end);
  if (end === 'cancel') sale.back = sale.charged;
  shop.sales.push(sale);
}

/** One of the newest few, as is likeliest in life, and now and then any. */
const pickFrom = (all, pick) => all.at(-1 - (pick % Math.min(all.length, pick < 800 ? 3 : 999)));

export async function takeStep(world, shop, { type, pick, ...step }) {
  const { standIns } = world;
  const sale = pickFrom(shop.sales, pick);
  if (type === 'order') return order(shop, step);
  if (type === 'refund') return sale && refund(shop, sale, step.share);
  if (type === 'store moves') return shop.owner.patch(shop.path, step);
  if (type === 'chargeback') {
    if (!sale) return;
    sale.back = sale.charged;
    return world.ordering.post(`/v1/ordering/orders/${sale.id}/payment`, { status: 'disputed' });
  }
  if (type === 'owner changes the account') {
    const owner = await world.signIn(shop.owner.email);
    const details = {
      ...bankDetailsIn(shop.store.country),
      accountNumber: String(1_000_000 + pick),
    };
    return owner.put(`${shop.path}/bank-account`, details);
  }

  const { payouts, events } = await shop.atBank();
  if (type === 'webhooks come again') {
    const newestFirst = events.slice(-4 - (pick % 4)).reverse();
    return Promise.all(newestFirst.map(({ id }) => standIns.post(`/bank/events/${id}/send`)));
  }
  if (type === 'bank pays') {
    const pending = payouts.filter(({ status }) => status === 'pending');
    return Promise.all(pending.map(({ metadata }) => standIns.post('/bank/pay', metadata)));
  }
  const sent = pickFrom(payouts, pick);
  return sent && standIns.post('/bank/fail', { payoutId: sent.metadata.payoutId, ...step });
}
