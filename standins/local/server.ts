import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DestinationStream } from 'pino';
import { v7 } from 'uuid';
import { iso, MINUTE, SECOND } from '../../domain/time';
import { buildServer } from '../../server/app';
import { migrate, type Db } from '../../server/db';
import { hashKey } from '../../server/http';
import type { Settings } from '../../server/settings';
import type { ClockMove } from '../options';
import { LOCAL_ORDERING_KEY } from './settings';

interface Parts {
  db: Db;
  settings: Settings;
  dataDir: string;
  logTo?: DestinationStream;
}

/** The real server, with the local ordering key and a clock that can be moved forward. */
export async function buildLocalServer({ dataDir, ...parts }: Parts) {
  await migrate(parts.db);
  await parts.db
    .insertInto('orderingKeys')
    .values({
      id: v7(),
      name: 'Local mode',
      sha256: hashKey(LOCAL_ORDERING_KEY),
      createdAt: iso(Date.now()),
    })
    .onConflict((clash) => clash.doNothing())
    .execute();

  // Kept, so that a restart never takes business time back before what is stored.
  const aheadFile = join(dataDir, 'clock-ahead-ms');
  let ahead = existsSync(aheadFile) ? Number(readFileSync(aheadFile, 'utf8')) : 0;
  const now = () => Date.now() + ahead;
  const server = await buildServer({ ...parts, now });

  async function moveClock(move: ClockMove): Promise<string> {
    const by = 'now' in move ? Date.parse(move.now) - now() : Math.round(move.advanceSec * SECOND);
    // The clock keeps ticking, so the repeat of a move asks for a time just past.
    if (!(by >= -MINUTE)) throw new Error(`The clock only moves forward, and it is ${iso(now())}`);
    ahead += Math.max(0, by);
    writeFileSync(aheadFile, String(ahead));
    await server.runAllDue();
    return iso(now());
  }

  return { ...server, moveClock };
}
