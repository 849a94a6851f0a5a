import { sql } from 'kysely';
import { Refusal } from '../../../domain/refusal';
import type { Context } from '../../context';
import { route } from '../../http';

const draining = new WeakSet<Context>();

/** Tells the load balancer to send no more, while this process still answers what comes. */
export const startDraining = (ctx: Context) => void draining.add(ctx);

async function checkDatabase(ctx: Context) {
  await sql`select 1`.execute(ctx.db).catch(() => {
    throw new Refusal('unavailable', 'The database cannot be reached', 503);
  });
  return { status: 'ok' };
}

export const healthRoutes = [
  route({
    method: 'GET',
    url: '/healthz',
    summary: 'Answers 200 once the server can take orders',
    access: 'public',
    handle: ({ ctx }) => checkDatabase(ctx),
  }),
  route({
    method: 'GET',
    url: '/readyz',
    summary: 'Like /healthz, but 503 once this process has been asked to stop',
    access: 'public',
    handle({ ctx }) {
      if (draining.has(ctx)) throw new Refusal('unavailable', 'This process is stopping', 503);
      return checkDatabase(ctx);
    },
  }),
];
