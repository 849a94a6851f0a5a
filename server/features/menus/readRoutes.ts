import { ownOptions, type CatalogParts } from '../../../domain/menu';
import { badInput, notFound } from '../../../domain/refusal';
import { paging, shape, UUID_PATTERN, whole } from '../../../domain/schemas/fields';
import { PAGE_SIZE, pageOf, route } from '../../http';
import { currentCatalog, type StoreCatalog } from './catalog';
import { cachedJson } from './replies';

/** `rankOf` sorts as the rows do, so a page still follows on when its last row was deleted. */
function listRoute<Name extends string, Row extends { id: string }>(
  name: Name,
  summary: string,
  rowsOf: (catalog: StoreCatalog) => Iterable<Row>,
  rankOf: (row: Row) => string,
) {
  const cursorOf = (row: Row) => rankOf(row) + row.id;
  return route({
    method: 'GET',
    url: `/v1/stores/:storeId/${name}`,
    summary,
    access: 'menus.view',
    query: shape(paging),
    async handle({ ctx, caller, query: { cursor = '', limit = PAGE_SIZE } }) {
      if (cursor && !UUID_PATTERN.test(cursor.slice(-36))) {
        throw badInput({ cursor: 'Send back the `next` of the page before' });
      }
      const rows = [];
      for (const row of rowsOf(await currentCatalog(ctx, caller.storeId))) {
        if (cursorOf(row) > cursor && rows.push(row) > limit) break;
      }
      return pageOf(rows, limit, cursorOf);
    },
  });
}

const partsOf = ({ store, menus, optionGroups, items }: StoreCatalog): CatalogParts => ({
  version: store.version,
  menus,
  optionGroups: [...optionGroups.values()],
  items: [...items.values()].map((item) => ({ ...item, options: ownOptions(item) })),
});

export const readRoutes = [
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/catalog',
    summary: 'All menus, option groups and items at once; 204 if the version is still `known`',
    access: 'menus.view',
    query: shape({ known: whole(1, 2 ** 31 - 1) }),
    async handle({ ctx, params, query, reply }) {
      const catalog = await currentCatalog(ctx, params.storeId);
      const { id, version } = catalog.store;
      if (query.known === version) return undefined;
      return cachedJson(ctx, reply, `catalog ${id} ${version}`, () => partsOf(catalog));
    },
  }),
  listRoute(
    'menus',
    'Menus, by the time that they start',
    (catalog) => catalog.menus,
    (menu) => menu.start.replace(':', ''),
  ),
  listRoute(
    'items',
    'Items, in the order that customers see',
    (catalog) => catalog.items.values(),
    (item) => String(item.position).padStart(10, '0'),
  ),
  listRoute(
    'option-groups',
    'Option groups',
    (catalog) => catalog.optionGroups.values(),
    () => '',
  ),
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/items/:itemId',
    summary: 'An item',
    access: 'menus.view',
    async handle({ ctx, params }) {
      const item = (await currentCatalog(ctx, params.storeId)).items.get(params.itemId);
      if (!item) throw notFound('Item');
      return item;
    },
  }),
];
