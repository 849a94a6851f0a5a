import { sql, type RawBuilder } from 'kysely';
import type pg from 'pg';
import type { Db } from './kysely';

const MARK = '/* queued */';

/**
 * Inside a transaction, a write whose result nobody reads. It travels with the next statement or
 * the commit, which saves a round trip, and its failure is thrown there.
 */
export async function queueWrite(tx: Db, write: RawBuilder<unknown>): Promise<void> {
  await (tx.isTransaction ? sql`${sql.raw(MARK)} ${write}` : write).execute(tx);
}

/** Holds back `begin` and queued writes, and sends them in one packet with what follows. */
export function pipelined(client: pg.PoolClient) {
  let held: pg.QueryConfig[] = [];

  return async (query: pg.QueryConfig) => {
    if (query.text === 'begin' || query.text.startsWith(MARK)) {
      held.push(query);
      return { rows: [] };
    }
    const before = query.text === 'rollback' ? held.filter(({ text }) => text === 'begin') : held;
    held = [];
    if (before.length === 0) return client.query(query);
    const { stream } = client.connection;
    stream.cork();
    const results = [...before, query].map((each) => client.query(each));
    stream.uncork();
    // After a failure PostgreSQL refuses the rest, and turns a commit into a rollback.
    return (await Promise.all(results)).at(-1);
  };
}
