import { sql, type Updateable } from 'kysely';
import { notFound } from '../../../domain/refusal';
import type { Store } from '../../../domain/store';
import type { Context } from '../../context';
import { transact, type Db, type Tables } from '../../db';
import { enqueue } from '../../outbox';
import { storeEventTask } from '../live';

export const storeColumns = [
  'id',
  'ownerId',
  'name',
  'address',
  'lat',
  'lng',
  'phone',
  'photoUrl',
  'tags',
  'state',
  'timezone',
  'country',
  'currency',
  'hours',
  'specialHours',
  'lastOrdersMin',
  'tax',
  'autoDeclineMin',
  'prepBufferMin',
  'autoAccept',
  'maxOpenOrders',
  'kitchenSlots',
  'staffMaySellOut',
  'pauseWhenUnattended',
  'pausedUntil',
  'pauseReason',
  'version',
  'createdAt',
] as const satisfies (keyof Store)[];

export const readStore = (db: Db, storeId: string): Promise<Store> =>
  db
    .selectFrom('stores')
    .select(storeColumns)
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow(() => notFound('Store'));

/** Every write to a store comes through here: the new version is what outdates cached menus. */
export async function updateStore(
  ctx: Context,
  tx: Db,
  storeId: string,
  fields: Updateable<Tables['stores']>,
): Promise<Store> {
  const store = await tx
    .updateTable('stores')
    .set({ ...fields, version: sql`version + 1` })
    .where('id', '=', storeId)
    .returning(storeColumns)
    .executeTakeFirstOrThrow(() => notFound('Store'));
  await enqueue(ctx, tx, [storeEventTask(storeId, { type: 'store', version: store.version })]);
  return store;
}

/** Runs `edit` with the store locked, so that edits to it and to what it sells take turns. */
export function editStore<T>(
  ctx: Context,
  storeId: string,
  edit: (tx: Db, store: Store) => Promise<T>,
): Promise<T> {
  return transact(ctx.db, async (tx) => {
    const store = await tx
      .selectFrom('stores')
      .select(storeColumns)
      .where('id', '=', storeId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('Store'));
    return edit(tx, store);
  });
}
