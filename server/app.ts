import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { pino, type DestinationStream } from 'pino';
import type { Context } from './context';
import type { Db } from './db';
import { features } from './features';
import { registerRoutes, sendFailure } from './http';
import { createWorkers } from './outbox';
import type { Settings } from './settings';

const JSON_LIMIT = 256 * 1024;

interface Parts {
  db: Db;
  settings: Settings;
  now?: () => number;
  logTo?: DestinationStream;
}

/** Builds the server on a migrated database. Its workers run from `listen` until `close`. */
export async function buildServer({ db, settings, now = Date.now, logTo }: Parts) {
  const log = pino({ level: settings.logLevel }, logTo);
  const ctx: Context = { db, settings, log, now, wake: (kind) => workers.wake(kind) };
  const workers = createWorkers(
    ctx,
    features.flatMap((feature) => feature.jobs ?? []),
    features.flatMap((feature) => feature.sweeps ?? []),
  );
  const routes = features.flatMap((feature) => feature.routes ?? []);

  const app = Fastify({
    bodyLimit: JSON_LIMIT,
    forceCloseConnections: 'idle',
    frameworkErrors: (error, request, reply) => sendFailure(ctx, error, request, reply),
  });
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Server-Time'],
  });
  registerRoutes(app, ctx, routes);

  if (settings.webDir) await app.register(fastifyStatic, { root: settings.webDir });
  app.setNotFoundHandler((request, reply) => {
    const isAppLink = settings.webDir && request.headers.accept?.includes('text/html');
    if (isAppLink && !request.url.startsWith('/v1/')) return reply.sendFile('index.html');
    return reply.code(404).send({ code: 'not_found', message: 'No such route' });
  });

  app.addHook('onListen', async () => workers.start());
  app.addHook('onClose', () => workers.stop());
  return { app, ctx, routes, runAllDue: workers.runAllDue };
}

export type Server = Awaited<ReturnType<typeof buildServer>>;
