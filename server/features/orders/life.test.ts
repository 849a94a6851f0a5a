import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startWorld } from '../../../standins/testing';

describe.each([
  ['PostgreSQL', false],
  ['PGlite', true],
])("an order's life on %s", (_, pglite) => {
  let world;
  beforeAll(async () => {
    world = await startWorld({ pglite });
  });
  afterAll(() => world.close());

  test('goes from placed to handed over, and records who did what', async () => {
    const shop = await world.openStore();
    const line = { itemId: shop.burger.id, qty: 2, optionIds: [shop.burger.options[0].id] };
    const placed = await shop.placeOrder({ lines: [line], etaMin: 20 });
    expect(placed).toMatchObject({ state: 'pending', totalCents: 2100, customerName: 'Ana' });
    expect(await world.reread(placed)).toEqual(placed);

    await shop.advance(placed, 'accept', 'start');
    const arrived = await world.report(placed, { type: 'arrived', bay: '2' });
    expect(arrived).toMatchObject({ state: 'arrived', stage: 'preparing', bay: '2' });
    const done = await shop.advance(placed, 'ready', 'hand-over');
    expect(done).toMatchObject({ state: 'completed', version: 6 });

    expect((await shop.owner.get(`${shop.path}/orders?view=open`)).data).toEqual([]);
    expect((await shop.owner.get(`${shop.path}/orders?view=done`)).data).toEqual([done]);
    const history = await shop.owner.get(`/v1/orders/${placed.id}/history`);
    const name = shop.owner.user.displayName;
    expect(history.data.map((entry) => [entry.type, entry.actorName])).toEqual([
      ['place', null],
      ['accept', name],
      ['start', name],
      ['arrive', null],
      ['ready', name],
      ['hand-over', name],
    ]);
  });

  test('expires at the deadline that was set when it was placed', async () => {
    const shop = await world.openStore({ autoDeclineMin: 2 });
    const order = await shop.placeOrder();
    await shop.owner.patch(shop.path, { autoDeclineMin: 10 });
    await world.advance(100);
    expect(await world.reread(order)).toMatchObject({ state: 'pending' });
    await world.advance(20);
    expect(await world.reread(order)).toMatchObject({ state: 'expired', feeCents: 0 });
    const late = await shop.owner.send('POST', `/v1/orders/${order.id}/accept`);
    expect(late).toMatchObject({ status: 409, body: { message: 'This order expired' } });
  });
});
