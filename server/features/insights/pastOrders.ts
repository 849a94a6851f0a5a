import { sql, type RawBuilder } from 'kysely';
import type { Order } from '../../../domain/order';
import { searchPattern, searchSigns } from '../../../domain/orderSearch';
import type { Page } from '../../../domain/page';
import { DAY, iso } from '../../../domain/time';
import type { Db } from '../../db';
import { pageOf } from '../../http';
import { orderSql } from '../orders';
import { inSnapshot } from './finished';

interface Search {
  q?: string;
  date?: string;
  cursor?: string;
  limit: number;
}

/** The instants say nothing new, but spare a walk back through every later day's orders. */
const onDay = (date: string) => sql`business_day = ${date}
  and ended_at between ${iso(Date.parse(date) - DAY)} and ${iso(Date.parse(date) + 3 * DAY)}`;

/**
 * Conditions that no order meets twice, each with an index of its own. Only a month of orders still
 * has a name and a plate to look through; an older one is found by its whole code.
 */
function waysToMatch(q: string): RawBuilder<unknown>[] {
  const signs = searchSigns(q);
  if (!signs) return [sql`true`];
  // Joined by a control character, so that no match runs from one into the next.
  const text = sql`normalize(concat_ws(chr(1), code, customer_name, car ->> 'plate'), nfd)`;
  return [
    sql`erased_at is null and ${text} ~ ${searchPattern(q)}`,
    sql`erased_at is not null and code = ${signs.toUpperCase()}`,
  ];
}

export async function searchPastOrders(
  db: Db,
  storeId: string,
  { q = '', date, cursor, limit }: Search,
): Promise<Page<Order>> {
  const before = sql`(ended_at, id) <
    (select ended_at, id from orders where id = ${cursor} and store_id = ${storeId})`;
  const newest = sql`order by ended_at desc, id desc limit ${limit + 1}`;
  const found = waysToMatch(q).map(
    (matches) => sql`(
      select ${orderSql} from orders
      where store_id = ${storeId} and ended_at is not null and ${matches}
        and ${date ? onDay(date) : sql`true`} and ${cursor ? before : sql`true`}
      ${newest})`,
  );
  const query = sql<Order>`select * from (${sql.join(found, sql` union all `)}) as found ${newest}`;
  const { rows } = await inSnapshot(db, (tx) => query.execute(tx));
  return pageOf(rows, limit, (order) => order.id);
}
