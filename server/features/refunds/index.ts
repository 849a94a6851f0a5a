import { maskPhones } from '../../../domain/privacy';
import { refund, reportPayment } from '../../../domain/refund';
import { Refusal } from '../../../domain/refusal';
import { paymentReportSchema, refundSchema } from '../../../domain/schemas/refund';
import type { Feature } from '../../feature';
import { actorOf, route } from '../../http';
import { changeOrder } from '../orders';

/** Money that goes back to the customer. The ordering service moves it; we record and announce it. */
export const refunds: Feature = {
  routes: [
    route({
      method: 'POST',
      url: '/v1/orders/:orderId/refunds',
      summary: 'Refunds all or part of an order, once for each Idempotency-Key',
      access: 'orders.handle',
      body: refundSchema,
      handle({ ctx, caller, params: { orderId }, body, idempotencyKey }) {
        const { amountCents } = body;
        const reason = maskPhones(body.reason.trim());
        const asked = { orderId, idempotencyKey: idempotencyKey(), amountCents, reason };
        return changeOrder(ctx, orderId, actorOf(caller), async (order, { tx }) => {
          const earlier = await tx
            .selectFrom('refunds')
            .select('amountCents')
            .where('orderId', '=', orderId)
            .where('idempotencyKey', '=', asked.idempotencyKey)
            .executeTakeFirst();
          if (earlier?.amountCents === amountCents) return null;
          if (earlier) {
            throw new Refusal('key_reused', 'This Idempotency-Key was used for a different refund');
          }
          const step = refund(order, caller.role, amountCents, reason);
          await tx
            .insertInto('refunds')
            .values({ ...asked, orderVersion: order.version + 1 })
            .execute();
          return step;
        });
      },
    }),
    route({
      method: 'POST',
      url: '/v1/ordering/orders/:orderId/payment',
      summary: 'Reports a failed capture or a chargeback, which reverses the earning',
      access: 'ordering',
      body: paymentReportSchema,
      handle: ({ ctx, params, body }) =>
        changeOrder(ctx, params.orderId, { type: 'customer' }, (order) =>
          reportPayment(order, body.status),
        ),
    }),
  ],
};
