import type { Page } from '../../../domain/page';
import type { Payout, PayoutDetail, StatementRow, WeekSoFar } from '../../../domain/payout';
import { api } from '../api';

export type PayoutKey = { storeId: string; payoutId: string };

export const payoutPath = ({ storeId, payoutId }: PayoutKey) =>
  `/v1/stores/${storeId}/payouts/${payoutId}`;

const byCursor = {
  initialPageParam: '',
  getNextPageParam: (page: Page<unknown>) => page.next,
};

export const {
  useThisWeekQuery,
  usePayoutsInfiniteQuery,
  usePayoutQuery,
  usePayoutOrdersInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    thisWeek: build.query<WeekSoFar, string>({
      query: (storeId) => `/v1/stores/${storeId}/payouts/this-week`,
    }),
    payouts: build.infiniteQuery<Page<Payout>, string, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: storeId, pageParam: cursor }) => ({
        url: `/v1/stores/${storeId}/payouts`,
        params: { cursor, limit: 26 },
      }),
    }),
    payout: build.query<PayoutDetail, PayoutKey>({ query: payoutPath }),
    payoutOrders: build.infiniteQuery<Page<StatementRow>, PayoutKey, string>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam: cursor }) => ({
        url: `${payoutPath(queryArg)}/orders`,
        params: { cursor },
      }),
    }),
  }),
});
