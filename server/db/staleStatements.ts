import type { PostgresPoolClient } from 'kysely';
import pg from 'pg';

/**
 * A prepared statement can break for good, while the driver goes on using it: a migration changes
 * the columns that it returns (0A000), or the driver closes it after a value that it cannot send.
 */
const breaksStatement = (error: unknown) =>
  !(error instanceof pg.DatabaseError) || error.code === '0A000' || error.code === '26000';

/** Such a connection is closed instead of going back to the pool. */
export function droppedIfStale(client: PostgresPoolClient): PostgresPoolClient {
  let stale = false;
  const query = (text: string, values: unknown[]) =>
    client.query(text, values).catch((error: unknown) => {
      stale ||= breaksStatement(error);
      throw error;
    });
  const release = () => (client.release as pg.PoolClient['release'])(stale);
  return { query, release } as unknown as PostgresPoolClient;
}
