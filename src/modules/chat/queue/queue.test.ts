import { newLinkedPhone } from '../../live/testing/linkedPhone';

let phone;
let app;

async function launch() {
  const started = await phone.start();
  const queue = require('./queue');
  const { selectQueue } = require('./queueState');
  app = {
    ...started,
    ...queue,
    queued: () => selectQueue(started.store.getState()),
    async send(orderIds, text) {
      const saved = await started.store.dispatch(queue.sendToOrders(orderIds, text));
      await queue.drainQueue();
      return saved;
    },
  };
}

async function goLive() {
  app.startLink('s1');
  await app.linkIs('live');
}

beforeEach(async () => {
  phone = await newLinkedPhone();
  await launch();
}, 60_000);
afterEach(() => app.endSession('The test is over'));

const posted = () =>
  phone.requests.filter(({ url }) => url.endsWith('/messages')).map(({ body }) => body);

test('what was written offline survives a restart, and goes through Tencent once and in order', async () => {
  phone.online = false;
  await app.send(['o1', 'o2'], 'Out of buns');
  await app.send(['o1'], 'Sorry');
  const ids = app.queued().map(({ id }) => id);
  expect(app.signOutWarnings(app.store.getState())).toEqual([expect.stringMatching(/^3 messages/)]);
  await app.saveState();

  phone.online = true;
  await launch();
  await goLive();
  await Promise.all([app.drainQueue(), app.drainQueue()]);
  expect(
    phone.sentToGroups.map((sent) => [sent.GroupId, JSON.parse(sent.CloudCustomData).id]),
  ).toEqual([
    ['order_o1', ids[0]],
    ['order_o2', ids[1]],
    ['order_o1', ids[2]],
  ]);
  expect(posted()).toMatchObject(ids.map((id) => ({ id, inGroup: true })));
  expect(app.queued()).toEqual([]);
});

test('a message that must wait holds back its own thread, and no other', async () => {
  phone.answer = ({ body }) => (body?.body === 'First' ? [500, {}] : undefined);
  await app.send(['o1'], 'First');
  await app.send(['o1', 'o2'], 'Second');
  expect(app.queued()).toMatchObject([{ body: 'First' }, { orderId: 'o1', body: 'Second' }]);
  expect(posted().filter(({ body }) => body === 'Second')).toHaveLength(1);
});

test("Tencent's network errors send it through our server", async () => {
  await goLive();
  for (phone.sendCode of [2800, 2801, 2805]) await app.send(['o1'], 'Hello');
  expect(posted().map(({ inGroup }) => inGroup)).toEqual([false, false, false]);
});

test.each([10016, 10017, 10007, 10010, 80001])(
  "Tencent's refusal %i marks it failed, and Retry never gets round a blocked word",
  async (code) => {
    await goLive();
    phone.sendCode = code;
    await app.send(['o1'], 'Hello');
    expect(app.queued()).toMatchObject([{ failure: expect.any(String) }]);
    expect(posted()).toEqual([]);

    await app.retryOutgoing(app.queued()[0]);
    await app.drainQueue();
    expect(posted()).toHaveLength(code === 80001 ? 0 : 1);
  },
);

test('a disk that refuses is reported, and sign-out leaves no message on it', async () => {
  phone.online = false;
  const disk = require('@react-native-async-storage/async-storage').default;
  await app.saveState();
  disk.multiSet.mockRejectedValueOnce(new Error('Full'));
  expect(await app.send(['o1'], 'Lost')).toBe(false);
  expect(await app.send(['o1'], 'Kept')).toBe(true);
  expect(await phone.diskText()).toContain('Kept');
  await app.signOut();
  expect(await phone.diskText()).not.toContain('Kept');
});
