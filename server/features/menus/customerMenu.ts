import {
  availabilityAt,
  isSoldOut,
  whyUnavailable,
  type Availability,
} from '../../../domain/availability';
import { notFound } from '../../../domain/refusal';
import { instant, shape } from '../../../domain/schemas/fields';
import { route } from '../../http';
import { currentCatalog, type StoreCatalog } from './catalog';
import { cachedJson } from './replies';

function customerMenu({ store, items, optionGroups }: StoreCatalog, availability: Availability) {
  return {
    open: availability.open,
    currency: store.currency,
    optionGroups: [...optionGroups.values()].map(({ id, name, min, max }) => ({
      id,
      name,
      min,
      max,
    })),
    items: [...items.values()].map((item) => ({
      id: item.id,
      name: item.name,
      description: item.description,
      category: item.category,
      photoUrl: item.photoUrl,
      priceCents: item.priceCents,
      orderable: !whyUnavailable(item, optionGroups, availability),
      optionGroupIds: item.optionGroupIds,
      options: item.options.map(({ soldOutDate, ...option }) => ({
        ...option,
        orderable: !isSoldOut({ soldOutDate }, availability.businessDay),
      })),
    })),
  };
}

export const customerMenuRoute = route({
  method: 'GET',
  url: '/v1/ordering/stores/:storeId/menu',
  summary: 'Every item of a store, and whether it can be ordered at that instant or now',
  access: 'ordering',
  query: shape({ at: instant() }),
  async handle({ ctx, params, query, reply }) {
    const catalog = await currentCatalog(ctx, params.storeId);
    const { store, menus } = catalog;
    if (store.state !== 'live' && store.state !== 'paused') throw notFound('Store');
    const availability = availabilityAt(store, menus, query.at ? Date.parse(query.at) : ctx.now());
    const key = `menu ${store.id} ${store.version} ${JSON.stringify(availability)}`;
    return cachedJson(ctx, reply, key, () => customerMenu(catalog, availability));
  },
});
