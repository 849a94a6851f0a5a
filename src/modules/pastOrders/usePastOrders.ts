import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Order } from '../../../domain/order';
import type { Page } from '../../../domain/page';
import { pastOrdersQuery } from '../../../domain/schemas/insights';
import { api, toFailure } from '../api';
import { useCurrentStore } from '../session';

const TYPING_PAUSE_MS = 250;
const PAGE_SIZE = 30;

/** Either may be empty. */
export interface Search {
  q: string;
  date: string;
}

const { usePastOrdersInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    pastOrders: build.infiniteQuery<Page<Order>, Search & { storeId: string }, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next },
      query: ({ queryArg: { storeId, q, date }, pageParam: cursor }) => ({
        url: `/v1/stores/${storeId}/past-orders`,
        params: { q, date, cursor, limit: PAGE_SIZE },
      }),
    }),
  }),
});

/** The orders that match, asked for once the typing pauses. The last results stay until then. */
export function usePastOrders({ q, date }: Search) {
  const storeId = useCurrentStore().id;
  const focused = useIsFocused();
  const [asked, setAsked] = useState({ q: q.trim(), date });
  useEffect(() => {
    // A year that is being typed passes through 0002 and 0020.
    if (date && !pastOrdersQuery.isValidSync({ date })) return;
    const timer = setTimeout(() => setAsked({ q: q.trim(), date }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [q, date]);

  const query = usePastOrdersInfiniteQuery(
    { storeId, ...asked },
    { refetchOnMountOrArgChange: true },
  );
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } = query;

  // Back from an order, which may have been refunded.
  useEffect(() => {
    if (focused) void refetch();
  }, [focused, refetch]);

  return {
    asked,
    orders: (isFetching ? data : currentData)?.pages.flatMap((page) => page.data),
    /** The orders are still those of the search before. */
    stale: !currentData,
    error: error && !isFetching ? toFailure(error).message : undefined,
    busy: isFetching,
    hasMore: hasNextPage,
    more: () => void (hasNextPage && currentData && fetchNextPage()),
    retry: () => void (currentData && hasNextPage ? fetchNextPage() : refetch()),
  };
}
