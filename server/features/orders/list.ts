import { sql, type RawBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Order } from '../../../domain/order';
import { perServer, type Context } from '../../context';
import { pageOf } from '../../http';
import { orderSql } from './read';

const CACHED_BYTES = 8 * 1024 * 1024;

/** `xmin` differs after any write to the row, so an erasure outdates what is kept as a change does. */
const stamp = sql.raw(`id || ' ' || xmin`);
const idOf = (stamped: string) => stamped.slice(0, 36);

const textsOf = perServer(
  () =>
    new LRUCache<string, { stamp: string; json: string }>({
      maxSize: CACHED_BYTES,
      sizeCalculation: ({ json }) => 2 * json.length,
    }),
);

/**
 * A page of orders as JSON. Every device asks for the same list every few seconds, so the database
 * names the rows, and only those that have changed since are read and serialised again.
 */
export async function ordersPage(
  ctx: Context,
  { where, orderBy }: Record<'where' | 'orderBy', RawBuilder<unknown>>,
  limit: number,
): Promise<string> {
  const { rows } = await sql<{ stamps: string[] }>`
    select to_json(array(
      select ${stamp} from orders where ${where} order by ${orderBy} limit ${limit + 1})) as stamps
  `.execute(ctx.db);
  const { data: stamps, next } = pageOf(rows[0]?.stamps ?? [], limit, idOf);

  const texts = new Map<string, string | undefined>();
  const changed = [];
  for (const current of stamps) {
    const id = idOf(current);
    const kept = textsOf(ctx).get(id);
    texts.set(id, kept?.stamp === current ? kept.json : undefined);
    if (kept?.stamp !== current) changed.push(id);
  }
  if (changed.length > 0) {
    // One that has left the list between the two statements is left out.
    const fresh = await sql<Order & { stamp: string; listed: boolean }>`
      select ${orderSql}, ${stamp} as stamp, ${where} as listed from orders
      where id = any(${changed}::uuid[])`.execute(ctx.db);
    for (const { stamp: current, listed, ...order } of fresh.rows) {
      const json = JSON.stringify(order);
      textsOf(ctx).set(order.id, { stamp: current, json });
      if (listed) texts.set(order.id, json);
    }
  }
  const data = [...texts.values()].filter(Boolean).join();
  return `{"data":[${data}],"next":${JSON.stringify(next)}}`;
}
