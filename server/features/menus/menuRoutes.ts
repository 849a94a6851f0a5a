import { sql } from 'kysely';
import { notFound } from '../../../domain/refusal';
import { menuEditSchema, menuSchema } from '../../../domain/schemas/menu';
import type { Db } from '../../db';
import { route } from '../../http';
import { editCatalog } from './catalog';
import { changesAnything, isNew } from './guards';

const readMenu = (tx: Db, storeId: string, menuId: string) =>
  tx
    .selectFrom('menus')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('id', '=', menuId)
    .executeTakeFirstOrThrow(() => notFound('Menu'));

export const menuRoutes = [
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/menus',
    summary: 'Adds a menu',
    access: 'menus.edit',
    body: menuSchema,
    status: 201,
    handle: ({ ctx, params: { storeId }, body, newId }) =>
      editCatalog(ctx, storeId, async (tx, _store, unchanged) => {
        const id = newId();
        if (!(await isNew(tx, 'menus', storeId, id))) return unchanged(readMenu(tx, storeId, id));
        await tx
          .insertInto('menus')
          .values({ ...body, id, storeId })
          .execute();
        return readMenu(tx, storeId, id);
      }),
  }),
  route({
    method: 'PATCH',
    url: '/v1/stores/:storeId/menus/:menuId',
    summary: 'Changes a menu. With `version`, 409 if someone else has changed it since',
    access: 'menus.edit',
    body: menuEditSchema,
    handle: ({ ctx, params: { storeId, menuId }, body: { version, ...edit } }) =>
      editCatalog(ctx, storeId, async (tx, _store, unchanged) => {
        const menu = await readMenu(tx, storeId, menuId);
        if (!changesAnything(menu, edit, version)) return unchanged(menu);
        return tx
          .updateTable('menus')
          .set({ ...edit, version: menu.version + 1 })
          .where('id', '=', menuId)
          .returningAll()
          .executeTakeFirstOrThrow();
      }),
  }),
  route({
    method: 'DELETE',
    url: '/v1/stores/:storeId/menus/:menuId',
    summary: 'Deletes a menu. Its items stay',
    access: 'menus.edit',
    handle: ({ ctx, params: { storeId, menuId } }) =>
      editCatalog(ctx, storeId, async (tx) => {
        await readMenu(tx, storeId, menuId);
        await tx.deleteFrom('menus').where('id', '=', menuId).execute();
        await sql`
          update items set menu_ids = array_remove(menu_ids, ${menuId}), version = version + 1
          where store_id = ${storeId} and ${menuId} = any(menu_ids)`.execute(tx);
      }),
  }),
];
