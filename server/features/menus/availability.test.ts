import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { EVERY_DAY, newKey, startWorld } from '../../../standins/testing';

/** Opening hours, the item's menu, the store's clock, and whether the item can be ordered. */
const WINDOWS = {
  'America/New_York': [
    ['always', 'daily 08:00-12:00', '2027-06-16T07:59:59.999-04:00', false],
    ['always', 'daily 08:00-12:00', '2027-06-16T11:59:59.999-04:00', true],
    ['always', 'Sat 22:00-02:00', '2027-06-20T01:59:59-04:00', true],
    ['always', 'Sat 22:00-02:00', '2027-06-19T01:00-04:00', false],
    ['Sun 18:00-03:00', 'always', '2027-06-20T02:30-04:00', false],
    ['Sat 10:00-00:00', 'Sat 22:00-00:00', '2027-06-19T23:59:59-04:00', true],
    ['always', 'Sun 02:30-05:00', '2027-03-14T01:59:59-05:00', false],
    ['Sat 18:00-02:30', 'always', '2027-03-14T01:59:59-05:00', true],
    ['always', 'Sun 02:00-02:45', '2028-03-12T03:15-04:00', false],
    ['always', 'Sat 06:00-06:00', '2027-03-14T06:00-04:00', false],
    ['Sat 18:00-01:30', 'always', '2027-11-07T01:15-05:00', true],
    ['always', 'Sun 01:30-04:00', '2028-11-05T01:00-05:00', false],
  ],
  'Europe/London': [
    ['Wed 11:00-14:00, Wed 17:00-22:00', 'always', '2027-06-16T14:00+01:00', false],
    ['never', 'always', '2027-06-16T12:00+01:00', false],
    ['Fri 20:00-04:00', 'Fri 23:00-01:00', '2028-01-01T00:30+00:00', true],
    ['always', 'Sat 06:00-06:00', '2027-06-19T05:59:59+01:00', false],
    ['Sat 06:00-06:00', 'always', '2027-06-20T06:00+01:00', false],
    ['always', 'Sun 01:30-03:00', '2027-03-28T02:00+01:00', true],
    ['always', 'Sun 22:00-02:00', '2027-03-29T00:30+01:00', true],
    ['always', 'Sat 22:00-01:00', '2028-10-29T01:00+00:00', false],
  ],
  'Australia/Lord_Howe': [
    ['always', 'Sun 02:15-03:00', '2027-10-03T01:59:59+10:30', false],
    ['Sat 20:00-02:30', 'always', '2028-10-01T02:30+11:00', false],
    ['always', 'Sat 22:00-01:45', '2027-04-04T01:30+10:30', true],
  ],
  'America/Santiago': [
    ['Sun 00:00-00:00', 'Sun 00:00-06:00', '2027-09-05T01:00-03:00', true],
    ['always', 'Sat 22:00-00:30', '2028-09-03T01:00-03:00', false],
    ['Sat 10:00-00:00', 'Sat 23:00-00:00', '2027-04-03T23:30-04:00', true],
    ['Sat 10:00-00:00', 'always', '2028-04-02T00:00-04:00', false],
  ],
  'Asia/Kolkata': [['always', 'daily 08:00-12:00', '2027-08-16T12:00+05:30', false]],
  'Asia/Kathmandu': [
    ['always', 'daily 08:00-12:00', '2028-02-29T07:59:59+05:45', false],
    ['always', 'Sat 21:00-00:15', '2027-06-20T00:15+05:45', false],
  ],
  'Pacific/Kiritimati': [['always', 'Sat 08:00-12:00', '2027-06-20T09:00+14:00', false]],
};

const DAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function windowOf(text) {
  const [day, start, end] = (text === 'always' ? 'daily 00:00-00:00' : text).split(/[ -]/);
  return { days: day === 'daily' ? EVERY_DAY : [DAYS.indexOf(day)], start, end };
}

const hoursOf = (text) =>
  (text === 'never' ? [] : text.split(', '))
    .map(windowOf)
    .flatMap(({ days, start, end }) =>
      days.map((weekday) => ({ weekday, open: start, close: end })),
    );

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

async function burgerSells(shop, at = '') {
  const menu = await world.ordering.get(
    `/v1/ordering/stores/${shop.id}/menu?at=${encodeURIComponent(at)}`,
  );
  return menu.items.find((item) => item.id === shop.burger.id).orderable;
}

const tryOrder = (shop) =>
  world.ordering.send('POST', '/v1/ordering/orders', shop.orderBody(), newKey());

describe.each(Object.entries(WINDOWS))('in %s', (timezone, rows) => {
  let shop;
  beforeAll(async () => {
    shop = await world.openStore({ timezone });
  });

  test.each(rows)('open %s, menu %s, at %s: %s', async (hours, menu, at, orderable) => {
    await shop.owner.patch(shop.path, { hours: hoursOf(hours) });
    await shop.owner.patch(`${shop.path}/menus/${shop.menu.id}`, windowOf(menu));
    expect(await burgerSells(shop, new Date(at).toISOString())).toBe(orderable);
  });
});

test('breakfast starts at 08:00 in Chicago on both sides of the clock change', async () => {
  const shop = await world.openStore();
  await shop.owner.patch(`${shop.path}/menus/${shop.menu.id}`, windowOf('daily 08:00-12:00'));
  const instants = ['13T13:59:59Z', '13T14:00:00Z', '14T12:59:59Z', '14T13:00:00Z'];
  const sells = await Promise.all(instants.map((at) => burgerSells(shop, `2027-03-${at}`)));
  expect(sells).toEqual([false, true, false, true]);
});

test('an inactive menu sells nothing, and an overlapping one still does', async () => {
  const shop = await world.openStore();
  await shop.owner.patch(`${shop.path}/menus/${shop.menu.id}`, { active: false });
  expect(await burgerSells(shop)).toBe(false);
  expect((await tryOrder(shop)).body.code).toBe('off_menu');

  const other = await shop.owner.post(`${shop.path}/menus`, {
    name: 'Late',
    ...windowOf('always'),
  });
  await shop.owner.patch(`${shop.path}/items/${shop.burger.id}`, {
    menuIds: [shop.menu.id, other.id],
  });
  expect(await burgerSells(shop)).toBe(true);
});

// The clock only moves forward, so these come last, each on a later date than the one before.
const YEAR = new Date().getFullYear() + 1;

test('an order just before last orders is taken and finished after closing; a later one is not', async () => {
  const hours = hoursOf('daily 08:00-23:00');
  const shop = await world.openStore({ timezone: 'UTC', hours });
  await shop.owner.patch(shop.path, { lastOrdersMin: 10 });
  await world.setClock(`${YEAR}-06-01T22:49:00Z`);
  const order = await shop.placeOrder();
  await shop.advance(order, 'accept');

  await world.setClock(`${YEAR}-06-01T22:51:00Z`);
  expect(await tryOrder(shop)).toMatchObject({ status: 409, body: { code: 'store_closed' } });
  expect(await burgerSells(shop)).toBe(false);

  await world.setClock(`${YEAR}-06-01T23:05:00Z`);
  expect((await shop.advance(order, 'ready', 'hand-over')).state).toBe('completed');
});

test('sold out lasts through a shift that passes midnight, and ends with it', async () => {
  const shop = await world.openStore({ timezone: 'UTC', hours: hoursOf('daily 18:00-03:00') });
  await world.setClock(`${YEAR}-06-02T23:00:00Z`);
  const item = await shop.owner.put(`${shop.path}/items/${shop.burger.id}/sold-out`, {
    soldOut: true,
  });
  expect(item.soldOutDate).toBe(`${YEAR}-06-02`);

  await world.setClock(`${YEAR}-06-03T01:00:00Z`);
  expect(await burgerSells(shop)).toBe(false);
  expect((await tryOrder(shop)).body.code).toBe('sold_out');

  await world.setClock(`${YEAR}-06-03T18:00:00Z`);
  expect(await burgerSells(shop)).toBe(true);
  expect((await tryOrder(shop)).status).toBe(201);
});
