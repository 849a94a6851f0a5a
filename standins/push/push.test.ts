import { expect, test } from 'vitest';
import { Registration } from './device';
import { faultIn } from './rules';

const good = {
  token: 'abc',
  data: { totalCents: '900' },
  android: { priority: 'HIGH', ttl: '60s' },
};

test.each([
  ['no recipient', { token: undefined }],
  ['a number in its data', { data: { totalCents: 900 } }],
  ['a reserved key', { data: { from: 'us' } }],
  ['more than 4 kB', { data: { body: 'x'.repeat(4096) } }],
  ['a TTL without its unit', { android: { ttl: '60' } }],
  ['a TTL over four weeks', { android: { ttl: '2419201s' } }],
  ['a long collapse id', { apns: { headers: { 'apns-collapse-id': 'x'.repeat(65) } } }],
  ['a field of the old API', { to: 'abc' }],
])('a message with %s is refused', (_, change) => {
  expect(faultIn(good)).toBeNull();
  expect(faultIn({ ...good, ...change })).toMatchObject({ code: 400, status: 'INVALID_ARGUMENT' });
});

test('an Android device takes 240 messages a minute, and 100 are held while it is away', () => {
  const device = new Registration();
  while (!device.isOverQuota(good)) device.accept(good);
  expect(device.sent).toHaveLength(240);

  const frames = [];
  device.connect({ on() {}, send: (frame) => frames.push(frame) });
  expect(frames).toHaveLength(100);
});
