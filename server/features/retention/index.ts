import { sql } from 'kysely';
import { DAY, iso, MINUTE } from '../../../domain/time';
import type { Context } from '../../context';
import { transact, type Db } from '../../db';
import type { Feature } from '../../feature';

const KEPT_MS = 30 * DAY;
const BATCH = 500;

/** Blanks all that says who the customer was. Amounts, items and times stay. */
async function eraseOrders(tx: Db, now: number): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    update orders set
      erased_at = ${iso(now)},
      customer_name = 'Customer',
      customer_id = null,
      customer_phone = null,
      request_hash = null,
      car = '{"make": "", "colour": "", "plate": ""}',
      lines = (
        select jsonb_agg(line || '{"note": null}' order by position)
        from jsonb_array_elements(lines) with ordinality as each_line (line, position))
    where id = any(array(
      select id from orders where ended_at <= ${iso(now - KEPT_MS)} and erased_at is null
      order by ended_at limit ${BATCH} for no key update skip locked))
    returning id`.execute(tx);
  return rows.map((row) => row.id);
}

async function eraseDue(ctx: Context) {
  let erased: string[];
  do {
    erased = await transact(ctx.db, async (tx) => {
      const orderIds = await eraseOrders(tx, ctx.now());
      return orderIds;
    });
  } while (erased.length === BATCH);
}

/** Forgets the customer 30 days after their order ended. */
export const retention: Feature = {
  sweeps: [{ name: 'erasure', everyMs: MINUTE, run: eraseDue }],
};
