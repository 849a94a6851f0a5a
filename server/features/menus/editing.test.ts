import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newKey, startWorld } from '../../../standins/testing';

const twenty = (send) => Promise.all(Array.from({ length: 20 }, send));
const LUNCH = { name: 'Lunch', days: [1, 2], start: '11:00', end: '15:00' };
const SIZE = { name: 'Size', min: 1, max: 1, options: [{ name: 'Small', priceDeltaCents: 0 }] };

describe.each([
  ['PostgreSQL', false],
  ['PGlite', true],
])('editing what a store sells, on %s', (_, pglite) => {
  let world;
  beforeAll(async () => {
    world = await startWorld({ pglite });
  });
  afterAll(() => world.close());

  const itemsOf = async ({ owner, path }) => (await owner.get(`${path}/items`)).data;
  const namesOf = async (shop) => (await itemsOf(shop)).map((item) => item.name);

  test('a create sent twenty times at once makes one', async () => {
    const { owner, path } = await world.openStore();
    const tea = { name: 'Tea', priceCents: 275, menuIds: [], options: SIZE.options };
    const bodies = { menus: LUNCH, 'option-groups': SIZE, items: tea };
    for (const [kind, body] of Object.entries(bodies)) {
      const key = newKey();
      const replies = await twenty(() => owner.post(`${path}/${kind}`, body, key));
      const { data } = await owner.get(`${path}/${kind}`);
      expect(replies).toEqual(Array(20).fill(replies[0]));
      expect(data.filter((row) => row.name === body.name)).toEqual([replies[0]]);
    }
  });

  test('of two edits from one version, one wins and the other is told', async () => {
    const { owner, path, burger, menu } = await world.openStore();
    const group = await owner.post(`${path}/option-groups`, SIZE);
    for (const url of [`items/${burger.id}`, `menus/${menu.id}`, `option-groups/${group.id}`]) {
      const replies = await Promise.all(
        ['Mine', 'Yours'].map((name) =>
          owner.send('PATCH', `${path}/${url}`, { name, version: 1 }),
        ),
      );
      const [won, lost] = replies.sort((a, b) => a.status - b.status);
      expect(lost).toMatchObject({ status: 409, body: { code: 'edit_clash' } });
      expect(await owner.patch(`${path}/${url}`, {})).toEqual({ ...won.body, version: 2 });
    }
  });

  test('a repeated edit is no clash, and nor is selling out meanwhile', async () => {
    const { owner, path, burger } = await world.openStore();
    const url = `${path}/items/${burger.id}`;
    await owner.put(`${url}/sold-out`, { soldOut: true });
    const edit = { version: 1, priceCents: 950, options: [{ name: 'Egg', priceDeltaCents: 100 }] };
    const replies = await twenty(() => owner.patch(url, edit));
    expect(replies).toEqual(Array(20).fill(await owner.get(url)));
    expect(replies[0]).toMatchObject({ ...edit, version: 2, soldOutDate: expect.any(String) });
  });

  test('an edit never alters an order that was already placed', async () => {
    const { owner, path, burger, placeOrder } = await world.openStore();
    const order = await placeOrder();
    await owner.patch(`${path}/items/${burger.id}`, { name: 'Double', priceCents: 1400 });
    expect((await placeOrder()).totalCents).toBe(1400);
    await owner.delete(`${path}/items/${burger.id}`);
    expect(await world.reread(order)).toEqual(order);
    await expect(placeOrder()).rejects.toThrow('unknown_item');
  });

  test('deleting a menu or a group takes it off its items, which stay', async () => {
    const { owner, path, menu, addItem } = await world.openStore();
    const group = await owner.post(`${path}/option-groups`, SIZE);
    const tea = await addItem({ name: 'Tea', priceCents: 275, optionGroupIds: [group.id] });
    expect(tea.options).toEqual(group.options);
    await owner.delete(`${path}/menus/${menu.id}`);
    await owner.delete(`${path}/option-groups/${group.id}`);
    const bare = { menuIds: [], optionGroupIds: [], options: [], version: 3 };
    expect(await owner.get(`${path}/items/${tea.id}`)).toEqual({ ...tea, ...bare });
  });

  test("another store's ids are refused, and nothing changes", async () => {
    const [shop, other] = [await world.openStore(), await world.openStore()];
    const group = await other.owner.post(`${other.path}/option-groups`, SIZE);
    const [bacon] = other.burger.options;
    const before = [await itemsOf(shop), await itemsOf(other)];
    const own = `items/${shop.burger.id}`;
    const attempts = [
      ['POST', 'items', { name: 'Tea', priceCents: 1, menuIds: [other.menu.id] }, 'menuIds'],
      ['PATCH', own, { name: 'Tea', optionGroupIds: [group.id] }, 'optionGroupIds'],
      ['PATCH', own, { options: [{ ...SIZE.options[0], id: bacon.id }] }, 'options[0].id'],
      ['PATCH', 'items', { itemIds: [shop.soda.id, other.soda.id], category: 'x' }, 'itemIds'],
      ['PATCH', 'items', { itemIds: [shop.soda.id], addMenuIds: [other.menu.id] }, 'addMenuIds'],
      ['PUT', 'item-order', { itemIds: [other.soda.id, other.burger.id] }, 'itemIds'],
      ['PATCH', `items/${other.burger.id}`, { name: 'Mine now' }],
      ['PUT', `items/${other.burger.id}/sold-out`, { soldOut: true }],
      ['PUT', `options/${bacon.id}/sold-out`, { soldOut: true }],
      ['DELETE', `items/${other.burger.id}`],
      ['DELETE', `menus/${other.menu.id}`],
      ['DELETE', `option-groups/${group.id}`],
    ];
    for (const [method, url, body, field] of attempts) {
      const reply = await shop.owner.send(method, `${shop.path}/${url}`, body);
      expect([reply.status, Object.keys(reply.body.fields ?? {})], `${method} ${url}`).toEqual(
        field ? [400, [field]] : [404, []],
      );
    }
    await shop.owner.post(`${shop.path}/item-deletions`, { itemIds: [other.soda.id] });
    expect([await itemsOf(shop), await itemsOf(other)]).toEqual(before);
  });

  test.each([
    [{ name: '  ' }, 'name'],
    [{ name: null }, 'name'],
    [{ priceCents: 4.5 }, 'priceCents'],
    [{ priceCents: '450' }, 'priceCents'],
    [{ priceCents: -1 }, 'priceCents'],
    [{ menuIds: null }, 'menuIds'],
    [{ options: [null] }, 'options[0]'],
    [{ photoUrl: 'https://example.com/a.jpg' }, 'photoUrl'],
    [{ photoUrl: '/v1/photos/0192f0c1-7a00-7000-8000-000000000001.jpg' }, 'photoUrl'],
    [{ storeId: '0192f0c1-7a00-7000-8000-000000000001' }, 'storeId'],
  ])('an item edit of %j is refused at its field', async (edit, field) => {
    const { owner, path, burger } = await world.openStore();
    const { status, body } = await owner.send('PATCH', `${path}/items/${burger.id}`, edit);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test('many items move between menus, get a category and go at once', async () => {
    const shop = await world.openStore();
    const { owner, path, menu, shake, soda } = shop;
    const lunch = await owner.post(`${path}/menus`, LUNCH);
    const itemIds = [shake.id, soda.id.toUpperCase()];
    const edit = { itemIds, addMenuIds: [lunch.id], removeMenuIds: [menu.id], category: 'Drinks' };
    expect(await owner.patch(`${path}/items`, edit)).toEqual({ changed: 2 });
    expect(await owner.patch(`${path}/items`, edit)).toEqual({ changed: 0 });
    const moved = { menuIds: [lunch.id], category: 'Drinks', version: 2 };
    expect(await itemsOf(shop)).toMatchObject([shop.burger, moved, moved]);

    await owner.post(`${path}/item-deletions`, { itemIds });
    expect(await namesOf(shop)).toEqual(['Smash burger']);
  });

  test('reordered items swap places, for customers too', async () => {
    const shop = await world.openStore();
    await shop.owner.put(`${shop.path}/item-order`, { itemIds: [shop.soda.id, shop.burger.id] });
    await shop.addItem({ name: 'Tea', priceCents: 275 });
    const { items } = await world.ordering.get(`/v1/ordering/stores/${shop.id}/menu`);
    expect(items.map((item) => item.name)).toEqual(['Soda', 'Shake', 'Smash burger', 'Tea']);
  });

  test('a store holds 2,000 items and no more, and pages list each once', async () => {
    const { owner, path, id } = await world.openStore();
    const filler = () => ({ id: randomUUID(), storeId: id, name: 'Filler', priceCents: 1 });
    await world.db
      .insertInto('items')
      .values(Array.from({ length: 1996 }, filler))
      .execute();
    const tea = { name: 'Tea', priceCents: 275, menuIds: [] };
    const replies = await twenty(() => owner.send('POST', `${path}/items`, tea));
    expect(replies.filter((reply) => reply.status === 201)).toHaveLength(1);
    expect(replies.filter((reply) => reply.body.code === 'limit_reached')).toHaveLength(19);

    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.get(`${path}/items?cursor=${cursor}`);
      listed.push(...page.data);
      cursor = page.next;
    }
    expect(listed).toHaveLength(2000);
    expect(listed).toEqual((await owner.get(`${path}/catalog`)).items);
  });

  test('the catalog is sent again only once it has changed', async () => {
    const { owner, path, addItem } = await world.openStore();
    const { version } = await owner.get(`${path}/catalog`);
    expect((await owner.send('GET', `${path}/catalog?known=${version}`)).status).toBe(204);
    await addItem({ name: 'Tea', priceCents: 275 });
    expect((await owner.get(`${path}/catalog?known=${version}`)).items).toHaveLength(4);
  });
});
