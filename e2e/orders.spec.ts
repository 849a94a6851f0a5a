import AxeBuilder from '@axe-core/playwright';
import { expect, section, test } from './fixtures';
import { accepted, button, car, card, line, openOrders, pass, tab } from './orders';
import { listenTo } from './sounds';

test('acceptance check 3: of two staff who tap Accept, one is told that the other was first', async ({
  page,
  world,
  shop,
  newDevice,
}) => {
  const order = await shop.placeOrder();
  const devices = [page, await newDevice()];
  const staff = [await shop.addStaff(), await shop.addStaff()];

  for (const [index, device] of devices.entries()) {
    await openOrders({ page: device, world, shop }, staff[index].email, index + 1);
  }
  // Both taps are made before either reaches the server.
  const held = [];
  for (const device of devices) {
    await device.route('**/accept', (route) => held.push(route));
    await button(card(device, order), 'Accept · $9.00').click();
  }
  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map((route) => route.continue()));

  for (const device of devices) await expect(tab(device, 'Active 1')).toBeVisible();
  const { acceptedBy } = await world.reread(order);
  const [winner, loser] = acceptedBy === staff[0].user.id ? devices : devices.toReversed();
  await expect(loser.getByText('Already accepted by another staff member')).toBeVisible();
  await expect(winner.getByText('Already accepted')).toHaveCount(0);
});

test('acceptance check 4: an order unanswered for two minutes expires and moves to Done', async ({
  page,
  world,
  shop,
}) => {
  await shop.owner.patch(shop.path, { autoDeclineMin: 2 });
  // A device whose clock is wrong still counts down on the server's.
  await page.clock.setSystemTime(world.now() + 3 * 3600_000);
  await openOrders({ page, world, shop });
  await expect(page.getByText('No orders yet')).toBeVisible();
  const order = await shop.placeOrder();
  await expect(card(page, order)).toContainText(/Accept in(2:00|1:[45]\d).*ETA unknown/);

  await world.advance(120);
  await expect(card(page, order)).toHaveCount(0);
  await tab(page, 'Done 1').click();
  await expect(card(page, order)).toContainText('Expired');
  expect((await world.reread(order)).state).toBe('expired');
});

test('acceptance check 5: an arrival is pinned in Active with a highlight, a sound and its plate', async ({
  page,
  world,
  shop,
}) => {
  const sounds = await listenTo(page);
  await accepted(shop, car('Blue', 'Kia', '5PLM871'));
  const order = await accepted(shop, { etaMin: 30 });
  await openOrders({ page, world, shop });
  await tab(page, 'Active 2').click();
  await expect(page.getByRole('article').last()).toContainText(order.code);

  await world.report(order, { type: 'arrived', bay: '2' });
  const pinned = page.getByRole('article').first();
  await expect(pinned).toContainText(/Arrived.*8RTD204.*Red Ford · Bay\s2/, { timeout: 3000 });
  await expect.poll(sounds.played, { timeout: 3000 }).toContain('arrival');
  await expect(pinned.locator('> div').last()).toHaveCSS('background-color', 'rgb(109, 31, 201)');
  await expect(pinned.getByTestId('pulse')).toHaveCount(1);
  await expect(page.locator('#announce-now')).toContainText('is here, Red Ford');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await tab(page, 'Done').click();
  await expect(page.getByTestId('arrival-strip')).toContainText(`${order.code} is here`);
  await section(page, 'Menus').click();
  await page.getByTestId('arrival-strip').filter({ visible: true }).first().click();
  await expect(pinned).toContainText(order.code);
  await expect(pinned.getByTestId('pulse')).toHaveCount(0);

  await button(pinned, 'Handed over').click();
  await tab(page, 'Done 1').click();
  await expect(card(page, order)).toContainText(/Completed.*Car waited 0:\d\d/);
});

test('a long note can be read in full before Accept and while cooking, and steps can be undone', async ({
  page,
  world,
  shop,
}) => {
  const note = `${'No onions, extra napkins, cut it in half. '.repeat(5).slice(0, 185)} sesame allergy`;
  const order = await shop.placeOrder({ etaMin: 20, lines: [line(shop.burger, { note })] });
  await openOrders({ page, world, shop });
  const own = card(page, order);
  async function expectWholeNote() {
    await expect(own.getByText(note)).toBeInViewport({ ratio: 1 });
    const clipped = (it) => it.scrollHeight > it.clientHeight || it.scrollWidth > it.clientWidth;
    expect(await own.getByText(note).evaluate(clipped)).toBe(false);
  }
  await expectWholeNote();
  await button(own, 'Accept').click();
  await tab(page, 'Active 1').click();
  await expect(own).toContainText('Start in 14 min');

  await tab(page, 'New').click();
  await pass({ world, shop }, 14);
  await button(page, `Start preparing ${order.code}`).click();
  await expect(own).toContainText(/Start now.*ETA 6 min.*ETA is 14 min old/);
  await button(own, 'Start preparing').click();
  await expect(own).toContainText('Preparing');
  await expectWholeNote();
  await button(own, 'Mark ready').click();
  await expect(page.getByText(`${order.code} is ready`)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(own).toContainText('Preparing');

  await button(own, 'Open order').click();
  await button(page, 'Undo start').click();
  await expect(page.getByText(/Start undone by/)).toBeVisible();
  await button(page, 'Car is here').click();
  await expect(page.getByText(/Not started · Arrived at/)).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('declining needs a reason, and offline nothing can be changed', async ({
  page,
  context,
  world,
  shop,
}) => {
  const order = await shop.placeOrder();
  await openOrders({ page, world, shop });
  await button(card(page, order), 'Decline').click();
  await button(page, 'Decline order').click();
  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await page.getByRole('radio', { name: 'Closing soon' }).click();
  await button(page, 'Decline order').click();
  await expect(tab(page, 'Done 1')).toBeVisible();
  expect((await world.reread(order)).declineReason).toBe('Closing soon');

  const next = await shop.placeOrder();
  await expect(button(card(page, next), 'Accept')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(card(page, next), 'Accept')).toBeDisabled();
  await expect(button(card(page, next), 'Decline')).toBeDisabled();
  await expect(page.getByRole('switch')).toBeDisabled();
});

test('Pause shows only once the server has it, on every device, and can end by itself', async ({
  page,
  world,
  shop,
  newDevice,
}) => {
  const other = await newDevice();
  await openOrders({ page, world, shop });
  await openOrders({ page: other, world, shop }, (await shop.addStaff()).email, 2);
  const broken = { status: 500, headers: { 'x-server-time': String(world.now()) } };
  await page.route('**/pause', (route) => route.fulfill(broken), { times: 1 });
  await page.getByRole('switch').click();
  await expect(page.getByText('Something went wrong on our side')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Open' })).toBeChecked();

  await page.getByRole('switch').click();
  for (const device of [page, other]) {
    await expect(device.getByRole('switch', { name: 'Paused' })).not.toBeChecked();
  }
  await expect(shop.placeOrder()).rejects.toThrow('store_paused');

  await button(other, 'Set a time').click();
  await button(other, '15 minutes').click();
  await expect(page.getByText(/No new orders until \d+:\d\d/)).toBeVisible();
  await world.advance(15 * 60);
  await expect(page.getByRole('switch', { name: 'Open' })).toBeChecked();
});
