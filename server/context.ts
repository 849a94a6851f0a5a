import type { Logger } from 'pino';
import type { Db } from './db';
import type { Settings } from './settings';

/** All that a running server has, handed to every route, job and sweep. */
export interface Context {
  db: Db;
  settings: Settings;
  log: Logger;
  /** Business time in epoch milliseconds. Local mode moves it; token checks never use it. */
  now: () => number;
  /** Tells this process's workers that tasks of a kind were committed. */
  wake: (kind: string) => void;
}

/** Makes a client or a cache once for each server, at first use. */
export function perServer<T>(make: (ctx: Context) => T): (ctx: Context) => T {
  const made = new WeakMap<Context, T>();
  return (ctx) => {
    if (!made.has(ctx)) made.set(ctx, make(ctx));
    return made.get(ctx) as T;
  };
}
