import type { OrderChange } from '../../../domain/orderChange';
import { maskPhones } from '../../../domain/privacy';
import { pushesFor } from '../../../domain/push';
import type { Feature } from '../../feature';
import { alarmTestRoutes } from './alarmTest';
import { deliveryJob } from './delivery';
import { deviceRoutes } from './devices';
import { fanOutJob } from './fanOut';

export { forgetDevices } from './devices';

const PREVIEW_CHARACTERS = 140;

export function orderPushes(change: OrderChange) {
  const { id: orderId, storeId } = change.order;
  return pushesFor(change).map((type) => fanOutJob.task({ type, storeId, orderId }));
}

/** For a message from the customer. */
export function messagePush(storeId: string, { orderId, body }: { orderId: string; body: string }) {
  const characters = [...maskPhones(body)];
  const cut = characters.length > PREVIEW_CHARACTERS ? '…' : '';
  const preview = characters.slice(0, PREVIEW_CHARACTERS).join('') + cut;
  return fanOutJob.task({ type: 'message', storeId, orderId, preview });
}

export const storePausedPush = (storeId: string) =>
  fanOutJob.task({ type: 'store_paused', storeId });

export const push: Feature = {
  routes: [...deviceRoutes, ...alarmTestRoutes],
  jobs: [fanOutJob, deliveryJob],
};
