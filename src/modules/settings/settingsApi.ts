import type { StoreSummary } from '../../../domain/people';
import type { Store } from '../../../domain/store';
import { api, request, requestAll, toFailure } from '../api';

export const { useMyStoresQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    myStores: build.query<StoreSummary[], void>({
      queryFn: () =>
        requestAll<StoreSummary>('/v1/stores').then(
          (data) => ({ data }),
          (error) => ({ error: toFailure(error) }),
        ),
    }),
  }),
});

export const saveSettings = (storeId: string, body: Partial<Store>) =>
  request<Store>({ method: 'PATCH', url: `/v1/stores/${storeId}`, body });

export const closeStore = (storeId: string) =>
  request<Store>({ method: 'POST', url: `/v1/stores/${storeId}/close` });

export const deleteAccount = () => request({ method: 'DELETE', url: '/v1/account' });
