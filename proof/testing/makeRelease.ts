// npm run fixtures: keeps what this version stores, for every later version to open.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { findChromium } from '../../scripts/setup/chromium.js';
import { findPostgres, startPrivateCluster } from '../../scripts/setup/postgres.js';
import { suspendStore } from '../../server/cli/stores';
import { startWorld } from '../../standins/testing';
import { nameOf, validCall } from './calls';
import { countRows, hostsOf, migrationHashes, RELEASES } from './releases';
import { setScene } from './scene';
import { recordDevice } from './storedDevice';
import { encode, send } from './wire';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const folder = join(RELEASES, version);
if (existsSync(folder))
  throw new Error(`${folder} exists. Raise the version in package.json first`);

const programs = findPostgres();
process.env.CHROMIUM_PATH ??= await findChromium();
process.env.TEST_DATABASE_URL = (await startPrivateCluster(programs)).url;
const fee = { percent: '2.9', fixedCents: 30 };
const world = await startWorld({ webDir: resolve('dist/web-demo'), settings: { fee } });
const { routes } = world.server;

// Every write once, so that every table has rows and orders are left in every state.
const scene = await setScene(world, { store: { tax: { percent: '8.875', included: false } } });
const { shop } = scene;
const unattended = await world.openStore({ name: 'Café Ōkami 🍔' });
await unattended.placeOrder();
await suspendStore(world.server.ctx, unattended.id);
const [reads, writes] = [true, false].map((isRead) =>
  routes.filter(({ method }) => isRead === (method === 'GET')),
);
// The failed payout takes a week, so it comes before what lasts only minutes.
const isSlow = (route) => /stripe|no-show/.test(route.url);
for (const route of [...writes.filter(isSlow), ...writes.filter((each) => !isSlow(each))]) {
  const { status } = await send(encode(world, route, await validCall(scene, route)));
  if (status >= 300) throw new Error(`${nameOf(route)} answered ${status}`);
}
await world.standIns.post('/phone/calls', { digits: ['0'] });
await shop.owner.patch(`${shop.path}/items/${shop.burger.id}`, { photoUrl: await scene.photo() });
const device = await recordDevice(world);

// Work that is still to do: an order to expire, and its push and another's webhook to send.
const tablet = await scene.device();
const accepted = await shop.placeOrder();
await world.advance(0);
await world.standIns.post('/ordering-service/fail', { status: 503 });
await world.standIns.post('/push/fail', { error: 'UNAVAILABLE' });
await shop.advance(accepted, 'accept');
const pending = await shop.placeOrder();
await world.advance(0);

const replies = [];
for (const route of reads.filter(({ url }) => /:storeId|:orderId/.test(url))) {
  const call = encode(world, route, await validCall(scene, route));
  const caller = route.access === 'ordering' ? 'ordering' : 'owner';
  replies.push({ caller, path: call.path });
}
const orders = await world.db
  .selectFrom('orders')
  .select('id')
  .where('storeId', '=', shop.id)
  .execute();
for (const { id } of orders) {
  for (const part of ['', '/history', '/messages']) {
    replies.push({ caller: 'owner', path: `/v1/orders/${id}${part}` });
  }
}
const callers = { owner: shop.owner, ordering: world.ordering };
for (const reply of replies) reply.body = await callers[reply.caller].get(reply.path);

await world.server.stop(1000);
const dump = execFileSync(
  join(programs, 'pg_dump'),
  ['--rows-per-insert=100', '--no-owner', '--no-privileges', world.databaseUrl],
  { encoding: 'utf8', maxBuffer: Infinity },
);
const server = {
  takenAt: world.now(),
  migrations: migrationHashes(),
  rows: await countRows(world.db),
  owner: shop.owner.email,
  storeId: shop.id,
  toDo: { pendingId: pending.id, acceptedId: accepted.id, pushToken: tablet.token },
  replies,
};

const files = {
  // Left out: lines for psql, and a setting that PostgreSQL 15 lacks.
  'database.sql': dump.replace(/^(\\(un)?restrict |SET transaction_timeout).*\n/gm, ''),
  'server.json': JSON.stringify(server, null, 1),
  'device.json': JSON.stringify(device, null, 1),
};
mkdirSync(folder, { recursive: true });
for (const [name, text] of Object.entries(files)) {
  const portable = hostsOf(world).reduce((all, [alias, host]) => all.replaceAll(host, alias), text);
  writeFileSync(join(folder, `${name}.gz`), gzipSync(portable, { level: 9 }));
}
const empty = Object.keys(server.rows).filter((table) => server.rows[table] === 0);
console.log(`Wrote ${folder}. Tables left empty: ${empty.join(', ') || 'none'}`);
await world.close();
process.exit();
