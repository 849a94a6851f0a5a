import { expect, signIn, test } from './fixtures';
import { listenTo } from './sounds';

test.afterEach(async ({ world }) => {
  await world.standIns.post('/chat/controls', {});
  await world.standIns.post('/push/fail', { error: null });
});

const offlineBanner = (page) => page.getByText("You're offline");
const acceptButton = (page) => page.getByRole('button', { name: /^Accept/ });

test('offline, a cold start shows the cached order; one cancelled meanwhile ends, with its alarm', async ({
  page,
  context,
  shop,
  world,
}) => {
  const sounds = await listenTo(page);
  const order = await shop.placeOrder();
  await signIn(page, shop.owner.email);
  await expect(acceptButton(page)).toBeEnabled();
  await page.waitForFunction(
    (code) => navigator.serviceWorker.controller && JSON.stringify(localStorage).includes(code),
    order.code,
  );

  await context.setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
  await page.reload();
  await expect(offlineBanner(page)).toBeVisible();
  await expect(page.getByText(order.code).first()).toBeVisible();
  await expect(acceptButton(page)).toBeDisabled();
  await offlineBanner(page).click();
  await expect.poll(sounds.ringing).toEqual(['alarm_bell']);

  await world.ordering.post(`/v1/ordering/orders/${order.id}/cancel`);
  await context.setOffline(false);
  await expect(offlineBanner(page)).toBeHidden();
  await expect.poll(sounds.ringing).toEqual([]);
  await page.getByRole('tab', { name: /^Done/ }).click();
  await expect(page.getByText(order.code).first()).toBeVisible();
  await expect(page.getByText('Cancelled').first()).toBeVisible();
});

test('with chat and push down for ten minutes orders still show and ring, and nothing sounds twice after', async ({
  page,
  context,
  shop,
  world,
}) => {
  await context.grantPermissions(['notifications']);
  const sounds = await listenTo(page);
  const parked = await shop.advance(await shop.placeOrder({ etaMin: 60 }), 'accept');
  await signIn(page, shop.owner.email);
  const linked = async () => (await world.standIns.get(`/chat/groups/store_${shop.id}`)).online;
  const tokens = () =>
    world.db
      .selectFrom('devices')
      .select('token')
      .where('userId', '=', shop.owner.user.id)
      .execute();
  await expect.poll(tokens).toHaveLength(1);
  await expect.poll(() => linked().catch(() => [])).toHaveLength(1);

  await world.standIns.post('/chat/controls', { down: true, socketsCut: true });
  await world.standIns.post('/push/fail', { error: 'UNAVAILABLE' });
  await world.advance(420);
  const order = await shop.placeOrder({ etaMin: 60 });
  await world.report(parked, { type: 'arrived' });
  await expect(page.getByText('Live updates are down')).toBeVisible();
  await expect(page.getByText(order.code).first()).toBeVisible();
  await expect.poll(sounds.played).toEqual(['alarm_bell', 'arrival']);
  await world.advance(180);

  await world.standIns.post('/chat/controls', {});
  await world.standIns.post('/push/fail', { error: null });
  await world.advance(30);
  const [{ token }] = await tokens();
  const { data: late } = await world.standIns.get(`/pushes?token=${token}`);
  expect(late.map(({ data }) => data.type).sort()).toEqual([
    'arrived',
    'order_new',
    'order_reminder',
  ]);

  await expect(page.getByText('Live updates are down')).toBeHidden();

  // This comes behind all that was held up, so once it is seen, that has been heard or not.
  await shop.advance(order, 'accept');
  await expect.poll(sounds.ringing).toEqual([]);
  expect(await sounds.played()).toEqual(['alarm_bell', 'arrival']);
});

test('with notifications denied a banner stays, and a tap is asked for before anything rings', async ({
  page,
  shop,
}) => {
  // A test's browser neither refuses notifications nor holds sound back by itself.
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        this.suspend();
      }
    };
  });
  const sounds = await listenTo(page);
  await signIn(page, shop.owner.email);
  await expect(page.getByText('Tap to enable sound')).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await shop.placeOrder();
  await expect(acceptButton(page)).toBeVisible();
  expect(await sounds.played()).toEqual([]);

  await page.getByText('Tap to enable sound').click();
  await expect.poll(sounds.ringing).toEqual(['alarm_bell']);
  await expect(page.getByText('Tap to enable sound')).toBeHidden();
  await expect(page.getByText('Notifications are off')).toBeVisible();
});
