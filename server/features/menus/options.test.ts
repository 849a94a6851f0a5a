import { afterAll, beforeAll, expect, test } from 'vitest';
import { newKey, startWorld } from '../../../standins/testing';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const priced = (prices) =>
  Object.entries(prices).map(([name, priceDeltaCents]) => ({ name, priceDeltaCents }));

const addGroup = ({ owner, path }, name, min, max, prices) =>
  owner.post(`${path}/option-groups`, { name, min, max, options: priced(prices) });

const sellOut = ({ owner, path }, option, more = {}) =>
  owner.put(`${path}/options/${option.id}/sold-out`, { soldOut: true, ...more });

/** The order's total, or the code of its refusal. */
async function order(shop, item, ...names) {
  const optionIds = names.map((name) => item.options.find((option) => option.name === name).id);
  const body = shop.orderBody({ lines: [{ itemId: item.id, qty: 1, optionIds }] });
  const reply = await world.ordering.send('POST', '/v1/ordering/orders', body, newKey());
  return reply.status === 201 ? reply.body.totalCents : reply.body.code;
}

const customerView = async (shop, item) =>
  (await world.ordering.get(`/v1/ordering/stores/${shop.id}/menu`)).items.find(
    (each) => each.id === item.id,
  );

test('a coffee takes one size and up to two extras', async () => {
  const shop = await world.openStore();
  const size = await addGroup(shop, 'Size', 1, 1, { Small: 0, Large: 100 });
  const extras = await addGroup(shop, 'Extras', 0, 2, { Shot: 80, Oat: 60, Syrup: 50 });
  const latte = await shop.addItem({
    name: 'Latte',
    priceCents: 425,
    optionGroupIds: [size.id, extras.id],
    options: priced({ 'Own cup': -25 }),
  });
  expect(await order(shop, latte, 'Large', 'Shot', 'Oat', 'Own cup')).toBe(640);
  expect(await order(shop, latte)).toBe('option_count');
  expect(await order(shop, latte, 'Small', 'Large')).toBe('option_count');
  expect(await order(shop, latte, 'Small', 'Shot', 'Oat', 'Syrup')).toBe('option_count');

  await sellOut(shop, size.options[0]);
  expect((await customerView(shop, latte)).orderable).toBe(true);
  await sellOut(shop, size.options[1]);
  expect((await customerView(shop, latte)).orderable).toBe(false);
});

test.each(['in a group', 'as a plain option of each'])(
  'bacon that three burgers have %s sells out on all three, and the rest still sells',
  async (how) => {
    const shop = await world.openStore();
    const prices = { Bacon: 150, Egg: 100 };
    const toppings =
      how === 'in a group'
        ? { optionGroupIds: [(await addGroup(shop, 'Toppings', 0, 2, prices)).id] }
        : { options: priced(prices) };
    const burgers = await Promise.all(
      ['Single', 'Double', 'Veggie'].map((name) =>
        shop.addItem({ name, priceCents: 900, ...toppings }),
      ),
    );
    await sellOut(shop, burgers[0].options[0], { everywhere: how !== 'in a group' });
    for (const burger of burgers) {
      expect(await order(shop, burger, 'Bacon')).toBe('sold_out');
      expect(await order(shop, burger, 'Egg')).toBe(1000);
      expect(await customerView(shop, burger)).toMatchObject({
        orderable: true,
        options: [{ orderable: false }, { orderable: true }],
      });
    }
  },
);

test('an option keeps its id and stays sold out through a new price, place or name', async () => {
  const shop = await world.openStore();
  const url = `${shop.path}/items/${shop.burger.id}`;
  const { id, soldOutDate } = await sellOut(shop, shop.burger.options[0]);
  const repriced = await shop.owner.patch(url, { options: priced({ Egg: 100, Bacon: 175 }) });
  expect(repriced.options[1]).toMatchObject({ id, soldOutDate, priceDeltaCents: 175 });

  const options = [
    { name: 'Bacon', priceDeltaCents: 1 },
    { id, name: 'Smoked', priceDeltaCents: 2 },
  ];
  const renamed = await shop.owner.patch(url, { options });
  expect(renamed.options).toMatchObject([
    { soldOutDate: null },
    { id, name: 'Smoked', soldOutDate },
  ]);
  expect(renamed.options[0].id).not.toBe(id);
});

test('a group cannot be left asking for more than it offers', async () => {
  const shop = await world.openStore();
  const sides = await addGroup(shop, 'Sides', 2, 2, { Fries: 0, Slaw: 0 });
  const faultsOf = async (edit) =>
    (await shop.owner.send('PATCH', `${shop.path}/option-groups/${sides.id}`, edit)).body.fields;
  expect(await faultsOf({ max: 1 })).toHaveProperty('max');
  expect(await faultsOf({ options: priced({ Fries: 0 }) })).toHaveProperty('min');
  expect((await shop.owner.get(`${shop.path}/option-groups`)).data).toEqual([sides]);
});

test('staff read the menu, and sell things out only where the owner lets them', async () => {
  const shop = await world.openStore();
  const staff = await shop.addStaff();
  const urls = [`items/${shop.burger.id}`, `options/${shop.burger.options[0].id}`];
  const tryBoth = () =>
    Promise.all(
      urls.map(async (url) => {
        const reply = await staff.send('PUT', `${shop.path}/${url}/sold-out`, { soldOut: true });
        return reply.status;
      }),
    );
  expect((await staff.get(`${shop.path}/catalog`)).items).toHaveLength(3);
  expect(await tryBoth()).toEqual([409, 409]);
  expect(await order(shop, shop.burger, 'Bacon')).toBe(1050);

  await shop.owner.patch(shop.path, { staffMaySellOut: true });
  expect(await tryBoth()).toEqual([200, 200]);
  expect(await order(shop, shop.burger)).toBe('sold_out');
  expect((await staff.send('PATCH', `${shop.path}/${urls[0]}`, { name: 'x' })).status).toBe(403);
});
