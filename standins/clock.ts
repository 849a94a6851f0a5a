import type { FastifyInstance } from 'fastify';
import type { ClockMove, StandInOptions } from './options';

const move = {
  type: 'object',
  properties: {
    now: { type: 'string', format: 'date-time' },
    advanceSec: { type: 'number', minimum: 0, maximum: 10 * 366 * 86_400 },
  },
  oneOf: [{ required: ['now'] }, { required: ['advanceSec'] }],
};

export async function clockControl(app: FastifyInstance, { moveClock }: StandInOptions) {
  app.post<{ Body: ClockMove }>('/clock', { schema: { body: move } }, async (request, reply) => {
    try {
      return { now: await moveClock(request.body) };
    } catch (error) {
      return reply.code(409).send({ code: 'clock', message: (error as Error).message });
    }
  });
}
