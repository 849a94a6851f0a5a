import { expect, signIn } from './fixtures';

export const card = (page, order) => page.getByRole('article', { name: `Order ${order.code}` });
export const button = (scope, name) => scope.getByRole('button', { name });
export const tab = (page, name) =>
  page.getByRole('tablist', { name: 'Orders' }).getByRole('tab', { name });
export const line = (item, fields = {}) => ({ itemId: item.id, qty: 1, ...fields });
export const car = (colour, make, plate) => ({ car: { colour, make, plate } });

/** Signs in, and waits until the store's live events reach this many devices. */
export async function openOrders({ page, world, shop }, email = shop.owner.email, devices = 1) {
  await page.context().grantPermissions(['notifications']);
  await signIn(page, email);
  const online = async () => (await world.standIns.get(`/chat/groups/store_${shop.id}`)).online;
  await expect.poll(online).toHaveLength(devices);
}

export const accepted = async (shop, order = {}, ...actions) =>
  shop.advance(await shop.placeOrder(order), 'accept', ...actions);

/** Moves the server's clock. The app learns of that from its next reply, which a new order causes. */
export async function pass({ world, shop }, minutes) {
  await world.advance(minutes * 60);
  await shop.advance(await shop.placeOrder(), 'decline');
}

export const messagesOf = async (world, order) =>
  (await world.ordering.get(`/v1/ordering/orders/${order.id}/messages`)).data.map(
    ({ body }) => body,
  );
