import type { Feature } from '../../feature';
import { route } from '../../http';
import { forgetCodes, issueCode } from './codes';
import { voiceRoutes } from './voice';

/** Calls to a customer through a relay number, so that neither side learns the other's. */
export const calls: Feature = {
  routes: [
    route({
      method: 'POST',
      url: '/v1/orders/:orderId/call',
      summary: 'Gives the relay number, and a code that puts one call through to the customer',
      access: 'orders.handle',
      handle: ({ ctx, caller, params }) => issueCode(ctx, params.orderId, caller.userId),
    }),
    ...voiceRoutes,
  ],
  sweeps: [forgetCodes],
};
