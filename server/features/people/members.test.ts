import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { clientOf, newEmail, startWorld } from '../../../standins/testing';
import { buildServer } from '../../app';

const status = async (who, method, path) => (await who.send(method, path)).status;

describe('members', () => {
  let world;
  beforeAll(async () => {
    world = await startWorld();
  });
  afterAll(() => world.close());

  test('removal ends access at once on every server, is explained, and an invite undoes it', async () => {
    const shop = await world.openStore();
    const staff = await shop.addStaff();
    const second = await buildServer({ db: world.db, settings: world.settings });
    const elsewhere = clientOf(
      await second.app.listen({ host: '127.0.0.1', port: 0 }),
      staff.token,
    );
    expect(await status(elsewhere, 'GET', shop.path)).toBe(200);

    await shop.owner.delete(`${shop.path}/members/${staff.user.id}`);
    expect(await status(elsewhere, 'GET', shop.path)).toBe(403);
    await second.app.close();
    expect(await status(shop.owner, 'DELETE', `${shop.path}/members/${staff.user.id}`)).toBe(204);
    expect(await staff.post('/v1/session')).toMatchObject({
      memberships: [],
      notices: [{ kind: 'removed', storeName: 'Corner Coffee' }],
    });

    await shop.addStaff(staff.email);
    expect(await status(staff, 'GET', shop.path)).toBe(200);
  });

  test("joining puts them in the store's chat group, and removal takes them out", async () => {
    const shop = await world.openStore();
    const staff = await shop.addStaff();
    const account = staff.user.id.replaceAll('-', '');
    async function inGroup() {
      await world.advance(0);
      return (await world.standIns.get(`/chat/groups/store_${shop.id}`)).members;
    }
    expect(await inGroup()).toContain(account);
    await shop.owner.delete(`${shop.path}/members/${staff.user.id}`);
    expect(await inGroup()).not.toContain(account);
  });

  test('removal leaves their past orders and their other stores as they were', async () => {
    const [shop, other] = [await world.openStore(), await world.openStore()];
    const staff = await shop.addStaff();
    await other.addStaff(staff.email);
    const accepted = await staff.post(`/v1/orders/${(await shop.placeOrder()).id}/accept`);
    await shop.owner.delete(`${shop.path}/members/${staff.user.id}`);

    expect((await shop.owner.get(`/v1/orders/${accepted.id}`)).acceptedBy).toBe(staff.user.id);
    expect((await staff.post('/v1/session')).memberships).toEqual([
      { storeId: other.id, role: 'staff' },
    ]);
  });

  test('the owner cannot be removed, and a stranger is not found', async () => {
    const [shop, other] = [await world.openStore(), await world.openStore()];
    expect(await status(shop.owner, 'DELETE', `${shop.path}/members/${shop.owner.user.id}`)).toBe(
      409,
    );
    expect(await status(shop.owner, 'DELETE', `${shop.path}/members/${other.owner.user.id}`)).toBe(
      404,
    );
  });

  test('the database itself keeps exactly one owner', async () => {
    const shop = await world.openStore();
    const staff = await shop.addStaff();
    const row = (query, who) =>
      query.where('storeId', '=', shop.id).where('userId', '=', who.user.id).execute();
    const update = (fields) => world.db.updateTable('memberships').set(fields);

    await expect(row(update({ role: 'owner' }), staff)).rejects.toThrow(/unique/);
    await expect(row(update({ role: 'staff' }), shop.owner)).rejects.toThrow(/store_has_its_owner/);
    await expect(row(update({ removedAt: new Date() }), shop.owner)).rejects.toThrow(/check/);
    await expect(row(world.db.deleteFrom('memberships'), shop.owner)).rejects.toThrow(
      /store_has_its_owner/,
    );
  });

  test('a store closes only with no order open; its staff and invites go, and its owner stays', async () => {
    const shop = await world.openStore();
    const staff = await shop.addStaff();
    const invitee = newEmail('staff');
    await shop.owner.post(`${shop.path}/invites`, { email: invitee });
    const order = await shop.placeOrder();
    expect((await shop.owner.send('POST', `${shop.path}/close`)).body.code).toBe('orders_open');

    await shop.advance(order, 'decline');
    const closed = await Promise.all([1, 2, 3].map(() => shop.owner.post(`${shop.path}/close`)));
    expect(closed[0].state).toBe('closed');
    expect(new Set(closed.map((store) => store.version)).size).toBe(1);
    await expect(shop.placeOrder()).rejects.toThrow(/409|404/);
    for (const action of ['resume', 'go-live']) {
      expect(await status(shop.owner, 'POST', `${shop.path}/${action}`)).toBe(409);
    }
    expect((await shop.owner.send('POST', `${shop.path}/invites`, { email: invitee })).status).toBe(
      409,
    );
    expect(await status(staff, 'GET', shop.path)).toBe(403);
    for (const email of [staff.email, invitee]) {
      expect(await world.signIn(email)).toMatchObject({
        memberships: [],
        notices: [{ kind: 'storeClosed' }],
      });
    }
  });

  test("a deleted account's address is gone, its tokens are refused, and a new sign-in starts afresh", async () => {
    const shop = await world.openStore();
    const { email } = await shop.addStaff();
    const staff = await world.signIn(email, { signedInSecAgo: 60 });
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => status(staff, 'DELETE', '/v1/account')),
    );
    expect(replies).toContain(204);
    expect(replies.filter((each) => each !== 204 && each !== 401)).toEqual([]);

    expect(await status(staff, 'POST', '/v1/session')).toBe(401);
    expect(await status(staff, 'GET', shop.path)).toBe(401);
    expect((await shop.owner.get(`${shop.path}/members`)).data).toHaveLength(1);
    for (const table of ['users', 'invites', 'deletedAccounts']) {
      const rows = JSON.stringify(await world.db.selectFrom(table).selectAll().execute());
      expect(rows).not.toContain(staff.user.displayName);
      expect(rows).not.toContain(staff.user.authSubject);
    }

    const again = await world.signIn(email);
    expect(again.user.id).not.toBe(staff.user.id);
    expect(again).toMatchObject({ memberships: [], notices: [] });
  });
});

describe.each([
  ['PostgreSQL', false],
  ['PGlite', true],
])('several stores on %s', (_, pglite) => {
  test('a person has a role in each, and those owned close before the account goes', async () => {
    const world = await startWorld({ pglite });
    try {
      const mine = await world.openStore({ name: 'Mine' });
      const theirs = await world.openStore({ name: 'Theirs' });
      const me = await theirs.addStaff(mine.owner.email);
      expect(me.memberships).toEqual([
        { storeId: mine.id, role: 'owner' },
        { storeId: theirs.id, role: 'staff' },
      ]);

      expect((await me.send('DELETE', '/v1/account')).body.message).toBe(
        'Close Mine before deleting your account',
      );
      expect((await me.post('/v1/session')).user).toEqual(me.user);
      await me.post(`${mine.path}/close`);
      expect(await status(me, 'DELETE', '/v1/account')).toBe(204);
    } finally {
      await world.close();
    }
  });
});
