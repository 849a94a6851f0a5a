import { reportArrival, reportEta } from '../../../domain/arrival';
import type { Actor } from '../../../domain/orderChange';
import { maskPhones } from '../../../domain/privacy';
import { arrivalEventSchema, orderSchema, quoteSchema } from '../../../domain/schemas/order';
import { act } from '../../../domain/transitions';
import type { Feature } from '../../feature';
import { route } from '../../http';
import { changeOrder, placeOrder, quote, readOrder } from '../orders';

const CUSTOMER: Actor = { type: 'customer' };

/** What the customers' app does to orders. */
export const ordering: Feature = {
  routes: [
    route({
      method: 'POST',
      url: '/v1/ordering/orders',
      summary: 'Places an order. A repeat with the same Idempotency-Key gives the same order',
      access: 'ordering',
      body: orderSchema,
      status: 201,
      handle: ({ ctx, body, idempotencyKey }) => placeOrder(ctx, body, idempotencyKey()),
    }),
    route({
      method: 'POST',
      url: '/v1/ordering/quotes',
      summary: 'Checks and prices an order without placing it',
      access: 'ordering',
      body: quoteSchema,
      handle: ({ ctx, body }) => quote(ctx, body),
    }),
    route({
      method: 'GET',
      url: '/v1/ordering/orders/:orderId',
      summary: 'One order',
      access: 'ordering',
      handle: ({ ctx, params }) => readOrder(ctx.db, params.orderId),
    }),
    route({
      method: 'POST',
      url: '/v1/ordering/orders/:orderId/events',
      summary: "Reports the car's ETA or arrival. A finished order ignores it",
      access: 'ordering',
      body: arrivalEventSchema,
      handle({ ctx, params, body }) {
        const at = body.at ? Date.parse(body.at) : null;
        const bay = maskPhones(body.bay?.trim() ?? '') || null;
        return changeOrder(ctx, params.orderId, CUSTOMER, (order, { now }) =>
          body.type === 'eta'
            ? reportEta(order, body.etaMin ?? 0, at, now)
            : reportArrival(order, bay, at, now),
        );
      },
    }),
    route({
      method: 'POST',
      url: '/v1/ordering/orders/:orderId/cancel',
      summary: 'Cancels an order that is still pending',
      access: 'ordering',
      handle: ({ ctx, params }) =>
        changeOrder(ctx, params.orderId, CUSTOMER, (order, { now }) =>
          act(order, 'withdraw', { actor: CUSTOMER, now }),
        ),
    }),
  ],
};
