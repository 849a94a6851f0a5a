import type { CatalogParts } from '../../../domain/menu';
import { api, request, toFailure } from '../api';
import { storeChanged } from '../session';
import { startListening, store, type AppThunk } from '../state';

const { endpoints, util, useCatalogQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    catalog: build.query<CatalogParts, string>({
      async queryFn(storeId) {
        const held = heldCatalog(storeId);
        try {
          // An empty reply says that the version we hold is still the store's.
          const sent = await request<CatalogParts | ''>({
            url: `/v1/stores/${storeId}/catalog`,
            params: { known: held?.version },
            timeoutMs: 30_000,
          });
          return { data: sent || held! };
        } catch (error) {
          return { error: toFailure(error) };
        }
      },
    }),
  }),
});

export { useCatalogQuery };

export function heldCatalog(storeId: string): CatalogParts | undefined {
  const select = endpoints.catalog.select(storeId);
  return select(store.getState() as Parameters<typeof select>[0]).data;
}

/** Resolves after a fetch that began after this call, whether or not it succeeded. */
export async function refreshCatalog(storeId: string): Promise<void> {
  await store.dispatch(util.getRunningQueryThunk('catalog', storeId));
  await store.dispatch(
    endpoints.catalog.initiate(storeId, { subscribe: false, forceRefetch: true }),
  );
}

/** Shows a change that the server has confirmed, without waiting for the whole catalog. */
export function amendCatalog(storeId: string, amend: (parts: CatalogParts) => void): void {
  store.dispatch(util.updateQueryData('catalog', storeId, amend) as unknown as AppThunk);
  void refreshCatalog(storeId);
}

startListening({
  actionCreator: storeChanged,
  effect({ payload: { storeId, version = Infinity } }) {
    const held = heldCatalog(storeId);
    if (held && held.version < version) void refreshCatalog(storeId);
  },
});
