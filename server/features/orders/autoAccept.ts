import type { Order } from '../../../domain/order';
import { flag, shape } from '../../../domain/schemas/fields';
import { iso, SECOND } from '../../../domain/time';
import { act } from '../../../domain/transitions';
import type { Context } from '../../context';
import { route } from '../../http';
import { changeOrder, SYSTEM } from './change';

/** Devices report every 10 s, so this allows for one lost report. */
const WATCHED_FOR = 25 * SECOND;

export const watchRoute = route({
  method: 'PUT',
  url: '/v1/stores/:storeId/watch',
  summary: 'Says that a device has Orders open, which auto-accept needs, or that it has left',
  access: 'orders.handle',
  body: shape({ watching: flag().required() }),
  async handle({ ctx, params: { storeId }, body }) {
    // Leaving stops auto-accept until any device next reports. Orders ring meanwhile, which is the safe side.
    const watchedUntil = iso(ctx.now() + (body.watching ? WATCHED_FOR : 0));
    await ctx.db
      .insertInto('storeWatch')
      .values({ storeId, watchedUntil })
      .onConflict((clash) => clash.column('storeId').doUpdateSet({ watchedUntil }))
      .execute();
    return { watchedUntil };
  },
});

/** If this is cut short the order stays pending, and rings like any other. */
export async function acceptIfWatched(ctx: Context, placed: Order): Promise<Order> {
  const watched = await ctx.db
    .selectFrom('storeWatch')
    .select('storeId')
    .where('storeId', '=', placed.storeId)
    .where('watchedUntil', '>', iso(ctx.now()))
    .executeTakeFirst();
  if (!watched) return placed;
  return changeOrder(ctx, placed.id, SYSTEM, (order, { now }) =>
    order.stage === 'pending' ? act(order, 'accept', { actor: SYSTEM, now }) : null,
  );
}
