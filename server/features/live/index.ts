import { chatUserId, type LiveTicket } from '../../../domain/live';
import type { Feature } from '../../feature';
import { route } from '../../http';
import { signUser } from '../../providers/tencent';
import { postEvents } from './events';
import { chatUnavailable, ensureStoreGroup } from './groups';
import { memberJoined, memberRemoved } from './members';

export { orderEventTask, storeEventTask } from './events';
export { chatUnavailable, gatherMembers } from './groups';
export { memberJoined, memberRemoved } from './members';

/** Tells a store's devices of changes, through the store's group in Tencent Chat. */
export const live: Feature = {
  routes: [
    route({
      method: 'POST',
      url: '/v1/stores/:storeId/live',
      summary: "Gives a UserSig for Tencent Chat, once the caller is in the store's group",
      access: 'orders.handle',
      async handle({ ctx, caller }): Promise<LiveTicket> {
        await ensureStoreGroup(ctx, caller.storeId).catch((error) => chatUnavailable(ctx, error));
        const userId = chatUserId(caller.userId);
        return { userId, userSig: signUser(ctx, userId) };
      },
    }),
  ],
  jobs: [postEvents, memberJoined, memberRemoved],
};
