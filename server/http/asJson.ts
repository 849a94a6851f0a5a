import type { FastifyReply } from 'fastify';

/** A reply that is already serialised, typed as what it holds: the published API reads that type. */
export function asJson<T>(reply: FastifyReply, json: string | Buffer): T {
  reply.type('application/json; charset=utf-8');
  return json as T;
}
