import { sql } from 'kysely';
import { string } from 'yup';
import type { Order } from '../../../domain/order';
import type { HistoryEntry } from '../../../domain/orderChange';
import type { Page } from '../../../domain/page';
import { id, paging, shape } from '../../../domain/schemas/fields';
import { businessDay } from '../../../domain/storeTime';
import type { Context } from '../../context';
import { asJson, PAGE_SIZE, route } from '../../http';
import { readStore } from '../stores';
import { ordersPage } from './list';
import { readOrder } from './read';

/** Oldest first: ids rise with time. */
const openOrders = (storeId: string, cursor?: string) => ({
  where: sql`store_id = ${storeId} and ended_at is null ${cursor ? sql`and id > ${cursor}` : sql``}`,
  orderBy: sql`id`,
});

/** Those that ended on this business day, newest first. */
async function doneOrders(ctx: Context, storeId: string, cursor?: string) {
  const today = businessDay(await readStore(ctx.db, storeId), ctx.now());
  const after = sql`and (ended_at, id) < (select ended_at, id from orders where id = ${cursor})`;
  return {
    where: sql`store_id = ${storeId} and business_day = ${today} and ended_at is not null
      ${cursor ? after : sql``}`,
    orderBy: sql`ended_at desc, id desc`,
  };
}

export const readRoutes = [
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/orders',
    summary: "Open orders, oldest first, or today's finished ones, newest first",
    access: 'orders.handle',
    query: shape({ ...paging, cursor: id(), view: string().oneOf(['open', 'done']) }),
    async handle({ ctx, params: { storeId }, query: { view, cursor, limit = PAGE_SIZE }, reply }) {
      const which =
        view === 'done' ? await doneOrders(ctx, storeId, cursor) : openOrders(storeId, cursor);
      return asJson<Page<Order>>(reply, await ordersPage(ctx, which, limit));
    },
  }),
  route({
    method: 'GET',
    url: '/v1/orders/:orderId',
    summary: 'One order',
    access: 'orders.handle',
    handle: ({ ctx, params }) => readOrder(ctx.db, params.orderId),
  }),
  route({
    method: 'GET',
    url: '/v1/orders/:orderId/history',
    summary: 'Every change to an order, with who and when',
    access: 'orders.handle',
    async handle({ ctx, params }) {
      const { createdAt } = await readOrder(ctx.db, params.orderId);
      const placed: HistoryEntry = {
        version: 1,
        type: 'place',
        actorType: 'customer',
        actorName: null,
        detail: null,
        at: createdAt,
      };
      const changes = await ctx.db
        .selectFrom('orderHistory')
        .select(['version', 'type', 'actorType', 'actorName', 'detail', 'at'])
        .where('orderId', '=', params.orderId)
        .orderBy('version')
        .execute();
      return { data: [placed, ...changes], next: null };
    },
  }),
];
