import { exportName, FILE_LIMITS } from '../../../domain/menuImport';
import { badInput } from '../../../domain/refusal';
import {
  importChoicesSchema,
  importQuerySchema,
  menuCopySchema,
} from '../../../domain/schemas/menuImport';
import { route } from '../../http';
import { currentCatalog } from '../menus';
import { copyMenu } from './copyMenu';
import { exportCsv } from './exportCsv';
import { badFile } from './file/sheets';
import { importFile } from './importFile';
import { refuseIfOverLimit } from './plan/commit';
import { keepFile, keptFile } from './uploads';

export const menuImportRoutes = [
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/menu-imports',
    summary: "Previews a CSV or XLSX file's bytes. With commit=true, takes all that is no question",
    access: 'menus.edit',
    query: importQuerySchema,
    maxBytes: FILE_LIMITS.bytes,
    async handle({ ctx, params: { storeId }, query: { menuId, ...choices }, bytes }) {
      const { menus } = await currentCatalog(ctx, storeId);
      if (menuId && !menus.some(({ id }) => id === menuId.toLowerCase())) {
        throw badInput({ menuId: 'Not a menu of this store' });
      }
      const menuIds = menuId ? [menuId] : [];
      const { result, overLimit } = await importFile(ctx, storeId, bytes, { ...choices, menuIds });
      refuseIfOverLimit({ overLimit });
      if (result.problem) throw badFile(result.problem);
      return result;
    },
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/menu-files',
    summary: "Keeps a menu file's bytes for a day, to be imported with choices",
    access: 'menus.edit',
    maxBytes: FILE_LIMITS.bytes,
    status: 201,
    async handle({ ctx, params, bytes }) {
      if (bytes.length === 0) throw badFile('The file is empty');
      return { id: await keepFile(ctx, params.storeId, bytes) };
    },
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/menu-files/:fileId/import',
    summary:
      'Previews or commits a kept file, with its columns, location, answers, menus and groups',
    access: 'menus.edit',
    body: importChoicesSchema,
    async handle({ ctx, params: { storeId, fileId }, body }) {
      return (await importFile(ctx, storeId, await keptFile(ctx, storeId, fileId), body)).result;
    },
  }),
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/menu-export.csv',
    summary: 'Every item, as a file that imports back unchanged',
    access: 'menus.edit',
    async handle({ ctx, params, reply }) {
      const catalog = await currentCatalog(ctx, params.storeId);
      const name = encodeURIComponent(exportName(catalog.store.name));
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename*=UTF-8''${name}`);
      return exportCsv(catalog);
    },
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/menus/:menuId/copy',
    summary: "Previews or commits a copy of a menu and its items in another of the owner's stores",
    access: 'menus.edit',
    body: menuCopySchema,
    handle: ({ ctx, caller, params, body }) => copyMenu(ctx, caller, params.menuId, body),
  }),
];
