import { ALL_DAY_MENU, type Menu } from '../../../domain/menu';
import type { BulkEdit } from '../../../domain/schemas/menu';
import { request, toFailure } from '../api';
import { refreshCatalog } from '../catalog';

export type Kind = 'menus' | 'items' | 'option-groups';

/** Resolves once the catalog shows the change. A refusal often means that ours was out of date. */
async function write<Reply>(
  storeId: string,
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  body?: object,
): Promise<Reply> {
  try {
    const reply = await request<Reply>({ method, url: `/v1/stores/${storeId}/${path}`, body });
    await refreshCatalog(storeId);
    return reply;
  } catch (error) {
    if (toFailure(error).code) await refreshCatalog(storeId);
    throw error;
  }
}

export const create = <Saved>(storeId: string, kind: Kind, body: object) =>
  write<Saved>(storeId, 'POST', kind, body);

export const change = <Saved>(storeId: string, kind: Kind, id: string, edit: object) =>
  write<Saved>(storeId, 'PATCH', `${kind}/${id}`, edit);

export const remove = (storeId: string, kind: Kind, id: string) =>
  write<void>(storeId, 'DELETE', `${kind}/${id}`).catch((error: unknown) => {
    if (toFailure(error).kind !== 'notFound') throw error;
  });

export const addAllDayMenu = (storeId: string) => create<Menu>(storeId, 'menus', ALL_DAY_MENU);

export async function editItems(storeId: string, edit: BulkEdit): Promise<void> {
  if (edit.itemIds.length > 0) await write(storeId, 'PATCH', 'items', edit);
}

export const deleteItems = (storeId: string, itemIds: string[]) =>
  write<void>(storeId, 'POST', 'item-deletions', { itemIds });

export const orderItems = (storeId: string, itemIds: string[]) =>
  write<void>(storeId, 'PUT', 'item-order', { itemIds });
