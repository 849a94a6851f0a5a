import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../../context';
import { asJson } from '../../http';

const CACHED_BYTES = 16 * 1024 * 1024;

const repliesOf = perServer(
  () =>
    new LRUCache<string, Buffer>({
      maxSize: CACHED_BYTES,
      sizeCalculation: (bytes, key) => bytes.length + key.length,
    }),
);

/** Serialises a reply once. `key` must name all that the reply depends on. */
export function cachedJson<T>(ctx: Context, reply: FastifyReply, key: string, build: () => T): T {
  let bytes = repliesOf(ctx).get(key);
  if (!bytes) repliesOf(ctx).set(key, (bytes = Buffer.from(JSON.stringify(build()))));
  return asJson<T>(reply, bytes);
}
