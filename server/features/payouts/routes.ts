import type { Page } from '../../../domain/page';
import { statementName, type Payout, type PayoutDetail } from '../../../domain/payout';
import { notFound } from '../../../domain/refusal';
import { date, paging, shape, whole } from '../../../domain/schemas/fields';
import type { Db } from '../../db';
import { PAGE_SIZE, pageOf, route } from '../../http';
import { statementRows, statementTotals, type Weeks } from '../ledger';
import { statementCsv } from './statement';
import { weekSoFar } from './thisWeek';

/** What may leave the server. Stripe's ids are in columns that are not listed. */
const payoutColumns = [
  'id',
  'storeId',
  'periodStart',
  'periodEnd',
  'currency',
  'grossCents',
  'feeCents',
  'netCents',
  'carriedCents',
  'state',
  'accountLast4',
  'sentAt',
  'paidAt',
  'failedAt',
  'failureCode',
  'createdAt',
] as const satisfies (keyof Payout)[];

async function readPayout(db: Db, { storeId, payoutId }: { storeId: string; payoutId: string }) {
  const { coversFrom, ...payout } = await db
    .selectFrom('payouts')
    .select([...payoutColumns, 'coversFrom'])
    .where('id', '=', payoutId)
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow(() => notFound('Payout'));
  const weeks: Weeks = { storeId, first: coversFrom, last: payout.periodStart };
  return { payout, weeks };
}

export const payoutRoutes = [
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/payouts',
    summary: 'Weekly payouts, newest first',
    access: 'money.manage',
    query: shape({ ...paging, cursor: date() }),
    async handle({ ctx, params, query: { cursor, limit = PAGE_SIZE } }): Promise<Page<Payout>> {
      const rows = await ctx.db
        .selectFrom('payouts')
        .select(payoutColumns)
        .where('storeId', '=', params.storeId)
        .where('periodStart', '<', cursor ?? '9999-01-01')
        .orderBy('periodStart', 'desc')
        .limit(limit + 1)
        .execute();
      return pageOf(rows, limit, (payout) => payout.periodStart);
    },
  }),
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/payouts/this-week',
    summary: 'What the open week has earned so far, day by day',
    access: 'money.manage',
    handle: ({ ctx, params }) => weekSoFar(ctx, params.storeId),
  }),
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/payouts/:payoutId',
    summary: 'A payout, with its sales, tax, tips, refunds and fees',
    access: 'money.manage',
    async handle({ ctx, params }): Promise<PayoutDetail> {
      const { payout, weeks } = await readPayout(ctx.db, params);
      return { ...payout, breakdown: await statementTotals(ctx.db, weeks) };
    },
  }),
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/payouts/:payoutId/orders',
    summary: "The rows of a payout's statement, oldest first",
    access: 'money.manage',
    query: shape({ ...paging, cursor: whole(0, Number.MAX_SAFE_INTEGER) }),
    async handle({ ctx, params, query: { cursor, limit = PAGE_SIZE } }) {
      const { weeks } = await readPayout(ctx.db, params);
      const rows = await statementRows(ctx.db, weeks, { after: cursor, limit: limit + 1 });
      return pageOf(rows, limit, (row) => String(row.id));
    },
  }),
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/payouts/:payoutId/statement.csv',
    summary: "A payout's statement. Its Net column adds up to the deposit",
    access: 'money.manage',
    async handle({ ctx, params, reply }) {
      const { payout, weeks } = await readPayout(ctx.db, params);
      const csv = statementCsv(await statementRows(ctx.db, weeks), payout.currency);
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="${statementName(payout)}"`);
      return csv;
    },
  }),
];
