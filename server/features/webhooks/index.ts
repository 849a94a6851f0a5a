import type { OrderChange } from '../../../domain/orderChange';
import { webhookFor } from '../../../domain/webhook';
import type { Feature } from '../../feature';
import { defineJob, eachTask } from '../../outbox';
import { sendWebhook } from '../../providers/orderingService';

// The id and the body are saved with the task, so that every retry is the same event.
const webhookJob = defineJob<{ id: string; event: object }>({
  kind: 'webhook',
  run: eachTask((ctx, { id, event }) => sendWebhook(ctx, id, event)),
});

export function orderWebhooks(change: OrderChange) {
  const event = webhookFor(change);
  const { id, version } = change.order;
  return event ? [webhookJob.task({ id: `order_${id}_${version}`, event })] : [];
}

/** For a message that did not come through the ordering service. */
export const messageWebhook = (message: { id: string; orderId: string; sentAt: string }) =>
  webhookJob.task({
    id: `message_${message.orderId}_${message.id}`,
    event: { type: 'message.created', timestamp: message.sentAt, data: message },
  });

export const webhooks: Feature = { jobs: [webhookJob] };
