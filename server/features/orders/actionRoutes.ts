import { reportArrival } from '../../../domain/arrival';
import { maskPhones } from '../../../domain/privacy';
import { reasonSchema } from '../../../domain/schemas/order';
import { act, type Action } from '../../../domain/transitions';
import { actorOf, route } from '../../http';
import { changeOrder } from './change';

function actionRoute(action: Action, summary: string, body?: typeof reasonSchema) {
  return route({
    method: 'POST',
    url: `/v1/orders/:orderId/${action}`,
    summary,
    access: 'orders.handle',
    body,
    handle({ ctx, caller, params, body: given }) {
      const actor = actorOf(caller);
      const reason = given && maskPhones(given.reason.trim());
      return changeOrder(ctx, params.orderId, actor, (order, { now }) =>
        act(order, action, { actor, now, reason }),
      );
    },
  });
}

export const actionRoutes = [
  actionRoute('accept', 'Accepts a pending order. The first member to do so wins'),
  actionRoute('decline', 'Declines a pending order', reasonSchema),
  actionRoute('start', 'Starts preparing'),
  actionRoute('undo-start', 'Takes back Start preparing'),
  actionRoute('ready', 'Marks the order ready'),
  actionRoute('undo-ready', 'Takes back Mark ready'),
  actionRoute('hand-over', 'Completes an order that is ready, or whose car has arrived'),
  actionRoute('cancel', 'Cancels an accepted order and refunds it in full', reasonSchema),
  actionRoute('no-show', 'Ends an order 30 minutes after ready. The vendor is paid'),
  route({
    method: 'POST',
    url: '/v1/orders/:orderId/arrived',
    summary: 'Marks the car arrived, for a customer who did not say so',
    access: 'orders.handle',
    handle: ({ ctx, caller, params }) =>
      changeOrder(ctx, params.orderId, actorOf(caller), (order, { now }) =>
        reportArrival(order, null, null, now),
      ),
  }),
];
