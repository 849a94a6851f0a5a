import { useEffect } from 'react';
import type { Readiness } from '../../../domain/goLive';
import { api, toFailure } from '../api';
import { useCurrentStore } from '../session';

const { useReadinessQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    readiness: build.query<Readiness, string>({
      query: (storeId) => `/v1/stores/${storeId}/readiness`,
    }),
  }),
});

/** Asked again whenever the store changes, or `when` does, such as the screen in front. */
export function useReadiness(when?: unknown) {
  const { id, version } = useCurrentStore();
  const { currentData, error, refetch } = useReadinessQuery(id);
  useEffect(() => void refetch(), [refetch, version, when]);
  const failed = error ? toFailure(error) : undefined;
  return {
    data: currentData,
    error: failed?.message,
    offline: failed?.kind === 'offline',
    onRetry: () => void refetch(),
  };
}
