import type { FastifyInstance } from 'fastify';
import type { StandInOptions } from '../options';
import { controlRoutes } from './controls';
import { restRoutes } from './rest';
import { socketRoute } from './sockets';
import { createChat } from './state';

/** Tencent Chat: its REST API and webhooks for the server, and a socket for the stand-in client. */
export async function chatStandIn(app: FastifyInstance, { settings }: StandInOptions) {
  const chat = createChat(settings);
  restRoutes(app, chat);
  socketRoute(app, chat);
  controlRoutes(app, chat);
}
