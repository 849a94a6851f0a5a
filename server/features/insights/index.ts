import { PAGE_SIZE, route } from '../../http';
import { insightsQuery, pastOrdersQuery } from '../../../domain/schemas/insights';
import type { Feature } from '../../feature';
import { readInsights } from './insights';
import { searchPastOrders } from './pastOrders';
import { readPrepTimes } from './prepTimes';

export const insights: Feature = {
  routes: [
    route({
      method: 'GET',
      url: '/v1/stores/:storeId/insights',
      summary: 'Sales, the two clocks, top items and missed orders of the latest business days',
      access: 'insights.view',
      query: insightsQuery,
      handle: ({ ctx, params, query }) =>
        readInsights(ctx, params.storeId, query.period ?? 'today'),
    }),
    route({
      method: 'GET',
      url: '/v1/stores/:storeId/insights/prep-times',
      summary: 'Prep times suggested by the timed orders of the last 30 days',
      access: 'insights.view',
      handle: ({ ctx, params }) => readPrepTimes(ctx, params.storeId),
    }),
    route({
      method: 'GET',
      url: '/v1/stores/:storeId/past-orders',
      summary: 'Finished orders by code, name, plate or business day, newest first',
      access: 'orders.handle',
      query: pastOrdersQuery,
      handle: ({ ctx, params, query }) =>
        searchPastOrders(ctx.db, params.storeId, { ...query, limit: query.limit ?? PAGE_SIZE }),
    }),
  ],
};
