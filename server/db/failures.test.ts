import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../standins/testing';
import { connectPostgres, isUnreachable, migrate } from '.';

test('an older version refuses a newer database, and says so', async () => {
  const database = await createTestDatabase();
  const db = connectPostgres(database.url);
  onTestFinished(() => db.destroy().then(database.drop));
  await migrate(db);
  await sql`insert into kysely_migration values ('9999-later', '2999-01-01')`.execute(db);
  await expect(migrate(db)).rejects.toThrow('A newer version has migrated');
});

test('a host that cannot be found or routed to is an outage, and a refused statement is not', () => {
  const codes = ['ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH', '23505'];
  expect(codes.filter((code) => !isUnreachable({ code }))).toEqual(['23505']);
});
