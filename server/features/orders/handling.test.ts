import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld } from '../../../standins/testing';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

test('eight accepts at once give one winner, 200 times running', async () => {
  const shop = await world.openStore();
  const staff = await Promise.all(Array.from({ length: 8 }, () => shop.addStaff()));
  for (let round = 0; round < 200; round++) {
    const order = await shop.placeOrder();
    const replies = await Promise.all(
      staff.map((member) => member.send('POST', `/v1/orders/${order.id}/accept`)),
    );
    const winners = staff.filter((_, index) => replies[index].status === 200);
    const losses = replies.filter((reply) => reply.status === 409).map(({ body }) => body.message);
    expect(losses).toEqual(Array(7).fill('Already accepted by another staff member'));
    expect(await world.reread(order)).toMatchObject({ version: 2, acceptedBy: winners[0].user.id });
  }
}, 180_000);

test('the customer can cancel only while the order is pending', async () => {
  const shop = await world.openStore();
  const [early, late] = [await shop.placeOrder(), await shop.placeOrder()];
  await shop.advance(late, 'accept');
  const cancel = (order) => world.ordering.send('POST', `/v1/ordering/orders/${order.id}/cancel`);
  expect((await cancel(early)).body).toMatchObject({ state: 'cancelled', refundedCents: 0 });
  expect((await cancel(late)).status).toBe(409);
});

test('a decline needs a reason, and later events change nothing', async () => {
  const shop = await world.openStore();
  const order = await shop.placeOrder();
  const blank = await shop.owner.send('POST', `/v1/orders/${order.id}/decline`, { reason: '  ' });
  expect(blank).toMatchObject({ status: 400, body: { fields: { reason: 'Required' } } });
  const declined = await shop.advance(order, 'decline');
  expect(declined.declineReason).toBe('Out of buns');
  expect(await world.report(order, { type: 'arrived' })).toEqual(declined);
  expect(await world.report(order, { type: 'eta', etaMin: 3 })).toEqual(declined);
});

test('"Start preparing" fires as the ETA counts down, and follows a changed buffer', async () => {
  const shop = await world.openStore();
  const [soon, later] = [
    await shop.placeOrder({ etaMin: 10 }),
    await shop.placeOrder({ etaMin: 20 }),
  ];
  await Promise.all([soon, later].map((order) => shop.advance(order, 'accept')));
  await world.advance(3 * 60);
  expect((await world.reread(soon)).promptedAt).toBeNull();
  await world.advance(60);
  expect((await world.reread(soon)).promptedAt).not.toBeNull();

  await shop.owner.patch(shop.path, { prepBufferMin: 10 });
  await world.advance(0);
  expect((await world.reread(later)).promptedAt).toBeNull();
  await world.advance(2 * 60);
  expect((await world.reread(later)).promptedAt).not.toBeNull();
});

test('a swap refunds the difference with its tax, once, and the history says who', async () => {
  const shop = await world.openStore({ tax: { percent: '8', included: false } });
  const staff = await shop.addStaff();
  const lines = [shop.burger, shop.shake].map((item) => ({ itemId: item.id, qty: 1 }));
  const order = await shop.advance(await shop.placeOrder({ lines }), 'accept');
  const path = `/v1/orders/${order.id}`;

  const dearer = await staff.send('PUT', `${path}/lines/2`, { itemId: shop.burger.id, qty: 1 });
  expect(dearer.body.code).toBe('costs_more');
  const swapped = await staff.put(`${path}/lines/2`, { itemId: shop.soda.id, qty: 1 });
  expect(swapped).toMatchObject({ chargedCents: 1512, refundedCents: 216, totalCents: 1200 });
  expect(await staff.put(`${path}/lines/2`, { itemId: shop.soda.id, qty: 1 })).toEqual(swapped);
  expect((await staff.get(`${path}/history`)).data.at(-1)).toMatchObject({
    actorName: staff.user.displayName,
    detail: 'Swapped 1 Shake for 1 Soda',
  });

  expect((await staff.delete(`${path}/lines/2`)).refundedCents).toBe(540);
  expect((await staff.send('DELETE', `${path}/lines/1`)).body.code).toBe('last_line');
});

test('dropping a sold-out option refunds just that, whatever the item costs by now', async () => {
  const shop = await world.openStore();
  const options = [
    { name: 'Bacon', priceDeltaCents: 150 },
    { name: 'Egg', priceDeltaCents: 100 },
  ];
  const bun = await shop.addItem({ name: 'Bun', priceCents: 600, options });
  const [bacon, egg] = bun.options.map(({ id }) => id);
  const line = { itemId: bun.id, qty: 2, optionIds: [bacon, egg] };
  const order = await shop.advance(await shop.placeOrder({ lines: [line] }), 'accept');
  const dearer = options.map(({ name }) => ({ name, priceDeltaCents: 400 }));
  await shop.owner.patch(`${shop.path}/items/${bun.id}`, {
    priceCents: 700,
    options: dearer,
    soldOut: true,
  });
  await shop.owner.put(`${shop.path}/options/${bacon}/sold-out`, { soldOut: true });

  const changed = await shop.owner.put(`/v1/orders/${order.id}/lines/1`, {
    ...line,
    optionIds: [egg],
  });
  expect(changed).toMatchObject({ refundedCents: 300, totalCents: 1400 });
});

test('a line removed before Accept lowers the charge itself', async () => {
  const shop = await world.openStore();
  const lines = [shop.burger, shop.shake].map((item) => ({ itemId: item.id, qty: 1 }));
  const order = await shop.placeOrder({ lines });
  const reduced = await shop.owner.delete(`/v1/orders/${order.id}/lines/2`);
  expect(reduced).toMatchObject({ chargedCents: 900, refundedCents: 0 });
});

test('a timed pause ends by itself', async () => {
  const shop = await world.openStore();
  await shop.owner.post(`${shop.path}/pause`, { minutes: 15 });
  await world.advance(14 * 60);
  expect((await shop.owner.get(shop.path)).state).toBe('paused');
  await world.advance(60);
  expect(await shop.owner.get(shop.path)).toMatchObject({ state: 'live', pausedUntil: null });
});

test('orders still open after 24 hours end, and Done holds the day on which they ended', async () => {
  await world.setClock('2040-03-01T18:00:00Z');
  const shop = await world.openStore();
  const [ready, cooking, yesterday] = await Promise.all([1, 2, 3].map(() => shop.placeOrder()));
  await shop.advance(ready, 'accept', 'ready');
  await shop.advance(cooking, 'accept', 'start');
  await shop.advance(yesterday, 'decline');
  await world.advance(25 * 3600);
  const { data } = await shop.owner.get(`${shop.path}/orders?view=done`);
  expect(
    Object.fromEntries(data.map((done) => [done.id, [done.state, done.refundedCents]])),
  ).toEqual({
    [ready.id]: ['completed', 0],
    [cooking.id]: ['cancelled', 900],
  });
});

test.each([
  ['a total that is not the sum of its lines', { totalCents: 1 }, 'total_is_sum_of_lines'],
  ['a refund above the charge', { refundedCents: 901 }, 'amounts_within_charge'],
  ['cooking before Accept', { stage: 'preparing' }, 'accepted_before_cooking'],
  ['an open order with no timer', { dueAt: null }, 'open_order_has_a_timer'],
])('the database refuses %s', async (_, fields, constraint) => {
  const order = await (await world.openStore()).placeOrder();
  const update = world.db.updateTable('orders').set(fields).where('id', '=', order.id);
  await expect(update.execute()).rejects.toMatchObject({ constraint });
});
