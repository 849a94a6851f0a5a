import { sql } from 'kysely';
import { notFound, Refusal } from '../../../domain/refusal';
import { maySellOut } from '../../../domain/roles';
import { optionSoldOutSchema, soldOutSchema } from '../../../domain/schemas/menu';
import type { Context } from '../../context';
import type { Db } from '../../db';
import { route, type Member } from '../../http';
import { editCatalog, optionColumns } from './catalog';
import { readItem, soldOutDateOf } from './itemRoutes';

/** Leaves versions alone, so that running out of something never clashes with an open editor. */
function markSoldOut<T>(
  ctx: Context,
  caller: Member,
  soldOut: boolean,
  write: (tx: Db, soldOutDate: string | null) => Promise<T>,
): Promise<T> {
  return editCatalog(ctx, caller.storeId, (tx, store) => {
    if (!maySellOut(caller.role, store)) {
      throw new Refusal('sold_out_owner_only', 'Only the owner can mark things sold out here');
    }
    return write(tx, soldOutDateOf(ctx, store, soldOut));
  });
}

export const soldOutRoutes = [
  route({
    method: 'PUT',
    url: '/v1/stores/:storeId/items/:itemId/sold-out',
    summary: 'Marks an item sold out for this business day, or back on sale',
    access: 'menus.view',
    body: soldOutSchema,
    handle: ({ ctx, caller, params: { storeId, itemId }, body }) =>
      markSoldOut(ctx, caller, body.soldOut, async (tx, soldOutDate) => {
        const item = await readItem(tx, storeId, itemId);
        await tx.updateTable('items').set({ soldOutDate }).where('id', '=', itemId).execute();
        return { ...item, soldOutDate };
      }),
  }),
  route({
    method: 'PUT',
    url: '/v1/stores/:storeId/options/:optionId/sold-out',
    summary: 'Marks an option sold out for this business day, or back on sale',
    access: 'menus.view',
    body: optionSoldOutSchema,
    handle: ({ ctx, caller, params: { storeId, optionId }, body }) =>
      markSoldOut(ctx, caller, body.soldOut, async (tx, soldOutDate) => {
        const mark = tx
          .updateTable('itemOptions')
          .set({ soldOutDate })
          .where('storeId', '=', storeId);
        const option = await mark
          .where('id', '=', optionId)
          .returning(optionColumns)
          .executeTakeFirstOrThrow(() => notFound('Option'));
        if (body.everywhere) {
          await mark.where(sql<boolean>`item_id is not null and name = ${option.name}`).execute();
        }
        return option;
      }),
  }),
];
