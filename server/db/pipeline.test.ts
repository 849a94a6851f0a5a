import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createTestDatabase } from '../../standins/testing/database';
import { afterCommit, connectPostgres, queueWrite, transact } from '.';

let database;
let db;
beforeAll(async () => {
  database = await createTestDatabase();
  db = connectPostgres(database.url, 1);
  await sql`create table bays (bay integer primary key)`.execute(db);
});
beforeEach(() => sql`delete from bays`.execute(db));
afterAll(async () => {
  await db.destroy();
  await database.drop();
});

const add = (tx, bay) => queueWrite(tx, sql`insert into bays values (${bay})`);
const bays = async (tx) => (await sql`table bays`.execute(tx)).rows.map(({ bay }) => bay);

test('a queued write is seen by the next statement, and goes in with the commit', async () => {
  await transact(db, async (tx) => {
    await add(tx, 1);
    expect(await bays(tx)).toEqual([1]);
    await add(tx, 2);
  });
  await add(db, 3);
  expect(await bays(db)).toEqual([1, 2, 3]);
});

test('a queued write that fails fails its transaction, and the connection serves on', async () => {
  const committed = vi.fn();
  const addLater = (tx) => queueWrite(tx, sql`insert into bays (bay) values (${5})`);
  const failing = transact(db, async (tx) => {
    await add(tx, 1);
    await add(tx, 1);
    await addLater(tx);
    afterCommit(tx, committed);
  });
  await expect(failing).rejects.toMatchObject({ code: '23505' });
  expect(committed).not.toHaveBeenCalled();

  await transact(db, addLater);
  expect(await bays(db)).toEqual([5]);
});

test('a refusal drops the writes queued before it', async () => {
  const refused = transact(db, async (tx) => {
    await add(tx, 1);
    throw new Error('Refused');
  });
  await expect(refused).rejects.toThrow('Refused');
  expect(await bays(db)).toEqual([]);
});
