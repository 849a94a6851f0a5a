import { badInput, Refusal } from '../../../domain/refusal';
import { newStoreSchema, storeEditSchema, type StoreEdit } from '../../../domain/schemas/store';
import type { Store } from '../../../domain/store';
import { iso } from '../../../domain/time';
import type { Context } from '../../context';
import { transact, type Db } from '../../db';
import { route } from '../../http';
import { editStore, readStore, updateStore } from './store';

function columnsOf<Edit extends StoreEdit>(ctx: Context, edit: Edit, before?: Store) {
  const { lat = null, lng = null } = { ...before, ...edit };
  if ((lat === null) !== (lng === null)) {
    throw badInput({ [lat === null ? 'lat' : 'lng']: 'A pin needs both lat and lng' });
  }
  if (edit.country && ctx.settings.countries?.includes(edit.country) === false) {
    throw badInput({ country: 'We cannot pay out to this country' });
  }
  const { hours, specialHours, tax, ...plain } = edit;
  return {
    ...plain,
    hours: hours && JSON.stringify(hours),
    specialHours: specialHours && JSON.stringify(specialHours),
    tax: tax && JSON.stringify(tax),
  };
}

async function refuseIfOrdered(tx: Db, storeId: string) {
  const order = await tx
    .selectFrom('orders')
    .select('id')
    .where('storeId', '=', storeId)
    .limit(1)
    .executeTakeFirst();
  if (order) throw new Refusal('currency_fixed', 'The currency is fixed after the first order');
}

/** "Start preparing" times follow from the buffer, so the sweep is made to work them out again. */
function replanPrompts(ctx: Context, storeId: string) {
  return ctx.db
    .updateTable('orders')
    .set({ dueAt: iso(ctx.now()) })
    .where('storeId', '=', storeId)
    .where('endedAt', 'is', null)
    .where('stage', '=', 'accepted')
    .execute();
}

export const storeRoutes = [
  route({
    method: 'POST',
    url: '/v1/stores',
    summary: 'Creates a store as a draft, with the caller as its owner',
    access: 'signed-in',
    body: newStoreSchema,
    status: 201,
    handle: ({ ctx, caller: { user }, body, newId }) =>
      transact(ctx.db, async (tx) => {
        const id = newId();
        const createdAt = iso(ctx.now());
        await tx
          .insertInto('stores')
          .values({ ...columnsOf(ctx, body), id, ownerId: user.id, createdAt })
          .onConflict((clash) => clash.doNothing())
          .execute();
        await tx
          .insertInto('memberships')
          .values({ storeId: id, userId: user.id, role: 'owner', createdAt })
          .onConflict((clash) => clash.doNothing())
          .execute();
        return readStore(tx, id);
      }),
  }),
  route({
    method: 'GET',
    url: '/v1/stores/:storeId',
    summary: 'A store and its settings',
    access: 'store.view',
    handle: ({ ctx, params }) => readStore(ctx.db, params.storeId),
  }),
  route({
    method: 'PATCH',
    url: '/v1/stores/:storeId',
    summary: "Changes a store's details or settings",
    access: 'store.edit',
    body: storeEditSchema,
    async handle({ ctx, params, body }) {
      const edited = await editStore(ctx, params.storeId, async (tx, store) => {
        if (body.currency && body.currency !== store.currency) await refuseIfOrdered(tx, store.id);
        return updateStore(ctx, tx, store.id, columnsOf(ctx, body, store));
      });
      if (body.prepBufferMin !== undefined) await replanPrompts(ctx, edited.id);
      return edited;
    },
  }),
];
