import { isDeepStrictEqual } from 'node:util';
import { regionLocks } from '../../../domain/goLive';
import { badInput, Refusal } from '../../../domain/refusal';
import {
  newStoreSchema,
  storeEditSchema,
  tidyTags,
  type StoreEdit,
} from '../../../domain/schemas/store';
import type { Store } from '../../../domain/store';
import { iso } from '../../../domain/time';
import type { Context } from '../../context';
import { transact, type Db } from '../../db';
import { route } from '../../http';
import { checkPhoto } from '../photos';
import { readReadiness } from './readiness';
import { editStore, readStore, updateStore } from './store';

// PostgreSQL raises an error, rather than give zero, when the distance's arithmetic underflows.
const degrees = (value: number | null | undefined) => (value && Math.abs(value) < 1e-9 ? 0 : value);

async function columnsOf(ctx: Context, tx: Db, edit: StoreEdit, before?: Store) {
  const { lat = null, lng = null } = { ...before, ...edit };
  if ((lat === null) !== (lng === null)) {
    throw badInput({ [lat === null ? 'lat' : 'lng']: 'A pin needs both lat and lng' });
  }
  const { country, photoUrl, hours, specialHours, tax, tags } = edit;
  if (
    country &&
    country !== before?.country &&
    ctx.settings.countries?.includes(country) === false
  ) {
    throw badInput({ country: 'We cannot pay out to this country' });
  }
  await checkPhoto(tx, photoUrl);
  return {
    ...edit,
    name: edit.name?.trim(),
    address: edit.address?.trim(),
    phone: edit.phone?.trim(),
    lat: degrees(edit.lat),
    lng: degrees(edit.lng),
    tags: tags && tidyTags(tags),
    hours: hours && JSON.stringify(hours),
    specialHours: specialHours && JSON.stringify(specialHours),
    tax: tax && JSON.stringify(tax),
  };
}

async function refuseLockedRegion(tx: Db, store: Store, edit: StoreEdit) {
  for (const field of ['currency', 'country'] as const) {
    if (!edit[field] || edit[field] === store[field]) continue;
    const why = regionLocks(await readReadiness(tx, store.id))[field];
    if (why) throw new Refusal(`${field}_fixed`, why, 409, { [field]: why });
  }
}

const changes = (store: Store, edit: StoreEdit) =>
  Object.entries(edit).some(
    ([field, value]) => !isDeepStrictEqual(value, store[field as keyof Store]),
  );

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
        const { name, timezone, country, currency } = body;
        const required = { id, ownerId: user.id, name: name.trim(), timezone, country, currency };
        await tx
          .insertInto('stores')
          .values({ ...(await columnsOf(ctx, tx, body)), ...required, createdAt })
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
        if (!changes(store, body)) return store;
        await refuseLockedRegion(tx, store, body);
        return updateStore(ctx, tx, store.id, await columnsOf(ctx, tx, body, store));
      });
      if (body.prepBufferMin !== undefined) await replanPrompts(ctx, edited.id);
      return edited;
    },
  }),
];
