import { goLiveNeeds } from '../../../domain/goLive';
import { Refusal } from '../../../domain/refusal';
import { pauseSchema, type PauseInput } from '../../../domain/schemas/store';
import type { Store } from '../../../domain/store';
import { endOfBusinessDay } from '../../../domain/storeTime';
import { iso, MINUTE } from '../../../domain/time';
import { route } from '../../http';
import type { Sweep } from '../../outbox';
import { readReadiness } from './readiness';
import { editStore, updateStore } from './store';

const LIVE = { state: 'live', pausedUntil: null, pauseReason: null } as const;

const NOT_LIVE = {
  draft: 'Go live first',
  suspended: 'This store is suspended. Contact support',
  closed: 'This store is closed for good',
};

function refuseUnlessLiveOrPaused({ state }: Store) {
  if (state !== 'live' && state !== 'paused') throw new Refusal(`store_${state}`, NOT_LIVE[state]);
}

const NEEDED = { item: 'Add an item to an active menu first', bank: 'Add a bank account first' };

function pauseEnd(store: Store, { minutes, restOfDay }: PauseInput, now: number) {
  if (restOfDay) return iso(endOfBusinessDay(store, now));
  return minutes ? iso(now + minutes * MINUTE) : null;
}

/** A repeated "Pause for 15 minutes" comes a moment later, and must not move the end. */
const isSameEnd = (a: string | null, b: string | null) =>
  a && b ? Math.abs(Date.parse(a) - Date.parse(b)) < MINUTE : a === b;

export const openingRoutes = [
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/readiness',
    summary: 'Whether the store has what Go live needs',
    access: 'store.edit',
    handle: ({ ctx, params }) => readReadiness(ctx.db, params.storeId),
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/go-live',
    summary: 'Lists a draft store. It needs an item in an active menu, and a bank account',
    access: 'store.edit',
    handle: ({ ctx, params }) =>
      editStore(ctx, params.storeId, async (tx, store) => {
        if (store.state !== 'draft') {
          refuseUnlessLiveOrPaused(store);
          return store;
        }
        const [need] = goLiveNeeds(await readReadiness(tx, store.id));
        if (need) throw new Refusal(`needs_${need}`, NEEDED[need]);
        return updateStore(ctx, tx, store.id, LIVE);
      }),
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/pause',
    summary: 'Stops new orders: for some minutes, the rest of the day, or until resumed',
    access: 'store.pause',
    body: pauseSchema,
    handle: ({ ctx, params, body }) =>
      editStore(ctx, params.storeId, async (tx, store) => {
        refuseUnlessLiveOrPaused(store);
        const pausedUntil = pauseEnd(store, body, ctx.now());
        if (store.pauseReason === 'manual' && isSameEnd(store.pausedUntil, pausedUntil))
          return store;
        const paused = { state: 'paused', pauseReason: 'manual', pausedUntil } as const;
        return updateStore(ctx, tx, store.id, paused);
      }),
  }),
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/resume',
    summary: 'Takes new orders again',
    access: 'store.pause',
    handle: ({ ctx, params }) =>
      editStore(ctx, params.storeId, async (tx, store) => {
        refuseUnlessLiveOrPaused(store);
        return store.state === 'live' ? store : updateStore(ctx, tx, store.id, LIVE);
      }),
  }),
];

export const resumeSweep: Sweep = {
  name: 'resume stores',
  everyMs: 1000,
  async run(ctx) {
    const due = await ctx.db
      .selectFrom('stores')
      .select('id')
      .where('pausedUntil', '<=', iso(ctx.now()))
      .where('state', '=', 'paused')
      .execute();
    for (const { id } of due) {
      await editStore(ctx, id, async (tx, { state, pausedUntil }) => {
        const stillDue = state === 'paused' && pausedUntil && Date.parse(pausedUntil) <= ctx.now();
        if (stillDue) await updateStore(ctx, tx, id, LIVE);
      });
    }
  },
};
