import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Catalog, ItemOption } from '../../../domain/menu';
import { notFound } from '../../../domain/refusal';
import type { Store } from '../../../domain/store';
import { perServer, type Context } from '../../context';
import type { Db } from '../../db';
import { editStore, readStore, updateStore } from '../stores';

export interface StoreCatalog extends Catalog {
  store: Store;
}

const byId = <T extends { id: string }>(rows: T[]) => new Map(rows.map((row) => [row.id, row]));

export async function readCatalog(db: Db, storeId: string): Promise<StoreCatalog> {
  // The store first: an edit that lands in between then leaves an old version, which is read again.
  const store = await readStore(db, storeId);
  const [menus, groupRows, itemRows, optionRows] = await Promise.all([
    db.selectFrom('menus').selectAll().where('storeId', '=', storeId).orderBy('start').execute(),
    db.selectFrom('optionGroups').selectAll().where('storeId', '=', storeId).execute(),
    db
      .selectFrom('items')
      .selectAll()
      .where('storeId', '=', storeId)
      .orderBy('position')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('itemOptions')
      .select(['id', 'itemId', 'groupId', 'name', 'priceDeltaCents', 'soldOutDate'])
      .where('storeId', '=', storeId)
      .orderBy('position')
      .execute(),
  ]);
  const owned = Map.groupBy(optionRows, (option) => option.itemId ?? option.groupId);
  const optionsOf = (id: string): ItemOption[] =>
    owned.get(id)?.map(({ itemId: _, ...option }) => option) ?? [];
  const optionGroups = byId(groupRows.map((row) => ({ ...row, options: optionsOf(row.id) })));
  const items = itemRows.map((row) => ({
    ...row,
    options: [
      ...optionsOf(row.id),
      ...row.optionGroupIds.flatMap((id) => optionGroups.get(id)?.options ?? []),
    ],
  }));
  return { store, menus, optionGroups, items: byId(items) };
}

const CACHED_ITEMS = 50_000;

const catalogsOf = perServer(
  (ctx) =>
    new LRUCache<string, StoreCatalog>({
      maxSize: CACHED_ITEMS,
      sizeCalculation: (catalog) => catalog.items.size + 5,
      fetchMethod: (storeId) => readCatalog(ctx.db, storeId),
      ignoreFetchAbort: true,
    }),
);

/** Possibly out of date: for a caller whose own write checks `store.version`. */
export const cachedCatalog = (ctx: Context, storeId: string) => catalogsOf(ctx).forceFetch(storeId);

/** Up to date on every process, at the cost of one small query. Not for use inside a transaction. */
export async function currentCatalog(ctx: Context, storeId: string): Promise<StoreCatalog> {
  const query = sql<{ version: number }>`select version from stores where id = ${storeId}`;
  const [current] = (await query.execute(ctx.db)).rows;
  if (!current) throw notFound('Store');
  let catalog = await cachedCatalog(ctx, storeId);
  while (catalog.store.version < current.version) {
    catalog = await catalogsOf(ctx).forceFetch(storeId, { forceRefresh: true });
  }
  return catalog;
}

/** Every write to menus, items or options runs in here. */
export function editCatalog<T>(
  ctx: Context,
  storeId: string,
  edit: (tx: Db, store: Store) => Promise<T>,
): Promise<T> {
  return editStore(ctx, storeId, async (tx, store) => {
    const result = await edit(tx, store);
    await updateStore(ctx, tx, storeId, {});
    return result;
  });
}
