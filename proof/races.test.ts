import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWorld } from '../standins/testing';
import { SEED, sized, TIME_LIMIT } from './size';

const RACES = sized(100, 1000);
const AT_ONCE = 5;
const EXITS = { accept: 'accepted', decline: 'declined', withdraw: 'cancelled', expire: 'expired' };

let world;
let shop;
beforeAll(async () => {
  world = await startWorld();
  shop = await world.openStore({ autoDeclineMin: 2, pauseWhenUnattended: false });
});
afterAll(() => world.close());

const historyOf = async ({ id }) => (await shop.owner.get(`/v1/orders/${id}/history`)).data;

test(
  `${RACES} races of accept, decline, cancel, expiry and arrival have one exit each`,
  async () => {
    const staff = await shop.addStaff();
    const runners = [
      ['accept', ({ id }) => shop.owner.send('POST', `/v1/orders/${id}/accept`)],
      ['accept', ({ id }) => staff.send('POST', `/v1/orders/${id}/accept`)],
      ['decline', ({ id }) => staff.send('POST', `/v1/orders/${id}/decline`, { reason: 'Busy' })],
      ['withdraw', ({ id }) => world.ordering.send('POST', `/v1/ordering/orders/${id}/cancel`)],
      [
        'arrive',
        ({ id }) =>
          world.ordering.send('POST', `/v1/ordering/orders/${id}/events`, { type: 'arrived' }),
      ],
    ];
    const delays = fc.array(fc.nat(20), { minLength: runners.length, maxLength: runners.length });
    const round = fc.tuple(
      fc.nat(80),
      fc.array(delays, { minLength: AT_ONCE, maxLength: AT_ONCE }),
    );
    const won = { accept: 0, decline: 0, withdraw: 0, expire: 0 };

    async function race(order, headStarts) {
      const replies = await Promise.all(
        runners.map(async ([name, run], index) => {
          await sleep(headStarts[index]);
          return { name, status: (await run(order)).status };
        }),
      );
      const exits = (await historyOf(order)).filter(({ type }) => type in EXITS);
      expect(exits).toHaveLength(1);
      const [{ type, at }] = exits;
      won[type]++;
      expect(at >= order.expiresAt).toBe(type === 'expire');
      expect((await world.reread(order)).stage).toBe(EXITS[type]);
      const told = replies.filter(({ status }) => status !== 409);
      const winners = type === 'expire' ? ['arrive'] : [type, 'arrive'];
      expect(told).toEqual(winners.map((name) => ({ name, status: 200 })));
    }

    const rounds = await fc.sample(round, { seed: SEED, numRuns: RACES / AT_ONCE, unbiased: true });
    for (const [deadlineIn, starts] of rounds) {
      const orders = await Promise.all(starts.map(() => shop.placeOrder()));
      // The clock jumps past the deadline in the middle of the race, which also starts the sweep.
      const deadline = sleep(deadlineIn).then(() => world.advance(120));
      await Promise.all([deadline, ...orders.map((order, index) => race(order, starts[index]))]);
    }
    console.info('Races won:', won);
    expect(Object.values(won).reduce((a, b) => a + b)).toBe(RACES);
  },
  TIME_LIMIT,
);

test('an Accept that waits on a lock until after the deadline loses', async () => {
  const order = await shop.placeOrder();
  const holder = await world.db.startTransaction().execute();
  await sql`select from orders where id = ${order.id} for update`.execute(holder);

  const accept = shop.owner.send('POST', `/v1/orders/${order.id}/accept`);
  const waiting = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await waiting.execute(world.db)).rows.length).toBe(1);
  await world.advance(121);
  await holder.commit().execute();

  expect(await accept).toMatchObject({ status: 409, body: { message: 'This order expired' } });
  expect((await historyOf(order)).map(({ type }) => type)).toEqual(['place', 'expire']);
});
