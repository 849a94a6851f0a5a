import { useIsFocused } from '@react-navigation/native';
import type { Insights, Period } from '../../../domain/insights';
import type { PrepTimes } from '../../../domain/prepTimes';
import { MINUTE } from '../../../domain/time';
import { api, toFailure } from '../api';
import { refreshCatalog } from '../catalog';
import { useCurrentStore } from '../session';

const reads = api.injectEndpoints({
  endpoints: (build) => ({
    insights: build.query<Insights, { storeId: string; period: Period }>({
      query: ({ storeId, period }) => ({
        url: `/v1/stores/${storeId}/insights`,
        params: { period },
      }),
    }),
    prepTimes: build.query<PrepTimes, string>({
      query: (storeId) => `/v1/stores/${storeId}/insights/prep-times`,
    }),
  }),
});

export const { usePrepTimesQuery, useSetPrepTimeMutation } = reads.injectEndpoints({
  endpoints: (build) => ({
    setPrepTime: build.mutation<unknown, { storeId: string; itemId: string; prepMin: number }>({
      query: ({ storeId, itemId, prepMin }) => ({
        method: 'PATCH',
        url: `/v1/stores/${storeId}/items/${itemId}`,
        body: { prepMin },
      }),
      // The row is kept, so that the next one does not slide under a second tap.
      onQueryStarted: ({ storeId, itemId, prepMin }, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          () => {
            const amend = ({ suggestions }: PrepTimes) => {
              for (const each of suggestions) if (each.itemId === itemId) each.prepMin = prepMin;
            };
            dispatch(reads.util.updateQueryData('prepTimes', storeId, amend));
            return refreshCatalog(storeId);
          },
          // The caller shows the failure.
          () => {},
        ),
    }),
  }),
});

/** The current store's figures, kept fresh while they are in front. */
export function useInsights(period: Period) {
  const storeId = useCurrentStore().id;
  const { currentData, error, refetch } = reads.useInsightsQuery(
    { storeId, period },
    {
      refetchOnMountOrArgChange: true,
      pollingInterval: useIsFocused() ? MINUTE : 0,
      skipPollingIfUnfocused: true,
    },
  );
  return { insights: currentData, error: error && toFailure(error).message, refetch };
}
