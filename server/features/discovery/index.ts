import type { Page } from '../../../domain/page';
import { tidyPoint } from '../../../domain/place';
import { badInput } from '../../../domain/refusal';
import { UUID_PATTERN } from '../../../domain/schemas/fields';
import { storeSearchSchema, type StoreSearch } from '../../../domain/schemas/store';
import type { Listing } from '../../../domain/store';
import type { Feature } from '../../feature';
import { PAGE_SIZE, pageOf, route } from '../../http';
import { listingOf } from './listing';
import { findStores, type After, type Search } from './search';

const cursorOf = ({ id, km }: After) => `${id}_${km ?? ''}`;

function readCursor(cursor: string): After {
  const [id = '', written] = cursor.split('_');
  const km = written === '' ? null : Number(written);
  if (UUID_PATTERN.test(id) && (km === null || (Number.isFinite(km) && km >= 0))) return { id, km };
  throw badInput({ cursor: 'Pass the "next" of the page before' });
}

function readSearch({ lat, lng, radiusKm, q, tag, cursor }: StoreSearch): Search {
  const near = lat === undefined || lng === undefined ? undefined : tidyPoint({ lat, lng });
  if (!near && (lat ?? lng ?? radiusKm) !== undefined) {
    throw badInput({ [lat === undefined ? 'lat' : 'lng']: 'A position needs both lat and lng' });
  }
  const after = cursor ? readCursor(cursor) : undefined;
  return { near, radiusKm, q: q?.trim(), tag: tag?.trim(), after };
}

export const discovery: Feature = {
  routes: [
    route({
      method: 'GET',
      url: '/v1/ordering/stores',
      summary: 'Live and paused stores, nearest first, by position, text and tag',
      access: 'ordering',
      query: storeSearchSchema,
      async handle({ ctx, query }): Promise<Page<Listing>> {
        const { limit = PAGE_SIZE } = query;
        const found = await findStores(ctx.db, readSearch(query), limit + 1);
        const { data, next } = pageOf(found, limit, cursorOf);
        const now = ctx.now();
        return { data: data.map((store) => listingOf(store, now)), next };
      },
    }),
  ],
};
