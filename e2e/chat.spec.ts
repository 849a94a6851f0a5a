import { randomUUID } from 'node:crypto';
import { expect, signIn, test } from './fixtures';

const LATE = 'Running 5 min late';

test.afterEach(({ world }) => world.standIns.post('/chat/controls', {}));

const bubbles = (page) => page.getByTestId('message');
const quickReply = (page, name = LATE) => page.getByRole('button', { name });

async function write(page, text) {
  await page.getByRole('textbox', { name: 'Message Ana' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function openChat({ page, world, shop }) {
  const order = await shop.advance(await shop.placeOrder(), 'accept');
  const path = `/orders/${order.id}/chat`;
  const url = `/v1/ordering/orders/${order.id}/messages`;
  await signIn(page, shop.owner.email, path);
  await expect(page.getByText('No messages yet')).toBeVisible();
  const online = async () => (await world.standIns.get(`/chat/groups/store_${shop.id}`)).online;
  await expect.poll(online).toHaveLength(1);
  return {
    order,
    path,
    customerHas: async () => (await world.ordering.get(url)).data.map(({ body }) => body),
    customerWrites: (body) => world.ordering.post(url, { id: randomUUID(), body }),
  };
}

test('acceptance check 9: a message sent offline shows as queued, and is delivered after reconnecting', async ({
  page,
  context,
  world,
  shop,
}) => {
  const { customerHas } = await openChat({ page, world, shop });
  await context.setOffline(true);
  await quickReply(page).click();
  await expect(bubbles(page)).toHaveText([/Running 5 min late.*Queued/]);
  expect(await customerHas()).toEqual([]);

  await context.setOffline(false);
  await expect(bubbles(page)).toHaveText([/Running 5 min late.*Sent/], { timeout: 15_000 });
  expect(await customerHas()).toEqual([LATE]);
});

test('a conversation runs through Tencent, with numbers hidden, and a lost reply makes one message', async ({
  page,
  world,
  shop,
}) => {
  const { order, customerHas, customerWrites } = await openChat({ page, world, shop });
  await customerWrites('Call me on 415 555 0142 <b>now</b>');
  await expect(bubbles(page)).toHaveText([/Call me on \[number hidden\] <b>now<\/b>/]);
  await expect
    .poll(async () => (await shop.owner.get(`${shop.path}/threads`)).data[0].unread)
    .toBe(0);

  const sent = [];
  await page.route('**/messages', async (route) => {
    if (sent.push(route.request().postDataJSON()) > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await write(page, 'Use this chat');
  await expect.poll(() => sent.length, { timeout: 15_000 }).toBe(2);
  await expect(bubbles(page)).toHaveText([/Call me/, /Use this chat.*Sent/]);
  expect(sent[0].inGroup).toBe(true);
  expect(await customerHas()).toHaveLength(2);
  await world.advance(0);
  expect((await world.standIns.get(`/chat/groups/order_${order.id}`)).messages).toHaveLength(2);
});

test('the queue and the draft survive a reload, and two tabs deliver once and in order', async ({
  page,
  context,
  world,
  shop,
}) => {
  const { order, path, customerHas } = await openChat({ page, world, shop });
  await world.standIns.post('/chat/controls', { down: true });
  // While the order is locked, our server keeps a message waiting.
  const lock = await world.db.startTransaction().execute();
  const posted = [];
  context.on('request', (request) => {
    if (request.url().endsWith('/messages')) posted.push(request.postDataJSON().body);
  });
  const second = await context.newPage();
  try {
    await lock.selectFrom('orders').select('id').where('id', '=', order.id).forUpdate().execute();
    await second.goto(path);
    await write(page, 'First');
    await expect(bubbles(second)).toHaveCount(1);
    await write(second, 'Second');
    await expect(bubbles(page)).toHaveCount(2);
    await write(page, 'Third');
    await page.getByRole('textbox').fill('Half a thought');
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Half a');
    await page.reload();
    await expect(bubbles(page)).toHaveText([/First.*Queued/, /Second.*Queued/, /Third.*Queued/]);
    await expect(page.getByRole('textbox')).toHaveValue('Half a thought');
  } finally {
    await lock.rollback().execute();
  }

  for (const tab of [page, second]) {
    await expect(bubbles(tab)).toHaveText([/First.*Sent/, /Second.*Sent/, /Third.*Sent/]);
  }
  expect(posted.filter((body) => body !== 'First')).toEqual(['Second', 'Third']);
  expect(await customerHas()).toEqual(['First', 'Second', 'Third']);
});

test('a refused message is marked failed, can be retried, and is warned of at sign-out', async ({
  page,
  world,
  shop,
}) => {
  const { order, customerHas } = await openChat({ page, world, shop });
  await world.standIns.post('/chat/controls', { dropWebhooks: true });
  await quickReply(page).click();
  await expect(bubbles(page)).toHaveText([/Failed/]);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(bubbles(page)).toHaveText([/Sent/]);

  await world.standIns.post('/chat/controls', {});
  await shop.advance(order, 'ready', 'hand-over');
  await page.route('**/thread', async (route) => {
    await world.advance(2 * 3600);
    await route.continue();
  });
  await write(page, 'Too late');
  await expect(bubbles(page).last()).toHaveText(/Failed.*closed two hours after/);
  await expect(page.getByText('Read-only')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
  expect(await customerHas()).toEqual([LATE]);

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('A message to a customer has not been sent')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Too late|5 min/);
});

test('Call shows the relay number and a code that reaches the customer', async ({
  page,
  world,
  shop,
}) => {
  await openChat({ page, world, shop });
  await page.getByRole('button', { name: 'Call Ana' }).click();
  await expect(page.getByText('+1 500 555 0006')).toBeVisible();
  const code = await page.getByText(/^\d{4} \d{4}$/).innerText();

  await page.goto(`${world.standInsUrl}/phone`);
  await page.getByLabel('Call code').fill(code);
  await page.getByRole('button', { name: 'Call' }).click();
  await expect(page.getByRole('heading', { name: /^Connected/ })).toBeVisible();
  await expect(page.getByText('The customer saw +15005550006')).toBeVisible();
});
