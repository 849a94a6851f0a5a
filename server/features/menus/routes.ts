import { v7 } from 'uuid';
import { itemSchema, menuSchema } from '../../../domain/schemas/menu';
import { route } from '../../http';
import { currentCatalog, editCatalog } from './catalog';

export const menuRoutes = [
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/menus',
    summary: 'Adds a menu',
    access: 'menus.edit',
    body: menuSchema,
    status: 201,
    handle: ({ ctx, params: { storeId }, body, newId }) =>
      editCatalog(ctx, storeId, (tx) =>
        tx
          .insertInto('menus')
          .values({ ...body, id: newId(), storeId })
          .returningAll()
          .executeTakeFirstOrThrow(),
      ),
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/items',
    summary: 'Adds an item',
    access: 'menus.edit',
    body: itemSchema,
    status: 201,
    async handle({ ctx, params: { storeId }, body: { options = [], ...fields }, newId }) {
      const id = newId();
      await editCatalog(ctx, storeId, async (tx) => {
        await tx
          .insertInto('items')
          .values({ ...fields, id, storeId })
          .execute();
        if (options.length === 0) return;
        await tx
          .insertInto('itemOptions')
          .values(options.map((o, position) => ({ ...o, id: v7(), storeId, itemId: id, position })))
          .execute();
      });
      return (await currentCatalog(ctx, storeId)).items.get(id);
    },
  }),
];
