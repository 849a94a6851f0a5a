// One of the crash proof's servers. The proof tells it the business time, over IPC.
import { once } from 'node:events';
import { buildServer } from '../../server/app';
import { connectPostgres, migrate } from '../../server/db';

const [{ databaseUrl, settings, port, startsAt }] = await once(process, 'message');
let now = startsAt;
process.on('message', (time) => {
  now = time;
  process.send('moved');
});
process.on('disconnect', () => process.exit());

const db = connectPostgres(databaseUrl);
await migrate(db);
const { app } = await buildServer({ db, settings, now: () => now });
await app.listen({ host: '127.0.0.1', port });
process.send('listening');
