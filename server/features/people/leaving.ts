import { emailKey } from '../../../domain/people';
import { Refusal } from '../../../domain/refusal';
import { iso } from '../../../domain/time';
import { transact } from '../../db';
import { hashKey, route } from '../../http';
import { editStore, updateStore } from '../stores';
import { afterDeletion } from './consequences';
import { removeStaff, revokeInvites } from './members';

export const leavingRoutes = [
  route({
    method: 'POST',
    url: '/v1/stores/:storeId/close',
    summary: 'Closes a store for good, once no order is open. Its owner keeps its statements',
    access: 'store.edit',
    handle: ({ ctx, params: { storeId } }) =>
      editStore(ctx, storeId, async (tx, store) => {
        if (store.state === 'closed') return store;
        const open = await tx
          .selectFrom('orders')
          .select('id')
          .where('storeId', '=', storeId)
          .where('endedAt', 'is', null)
          .limit(1)
          .executeTakeFirst();
        if (open) throw new Refusal('orders_open', 'Finish or cancel the open orders first');
        // Invites first: someone who is joining right now is then among the staff to remove.
        await revokeInvites(tx, { storeId });
        await removeStaff(ctx, tx, { storeId });
        const closed = { state: 'closed', pausedUntil: null, pauseReason: null } as const;
        return updateStore(ctx, tx, storeId, closed);
      }),
  }),
  route({
    method: 'DELETE',
    url: '/v1/account',
    summary: "Erases the caller's name and address, and ends their memberships and tokens",
    access: 'signed-in',
    handle: ({ ctx, caller: { user } }) =>
      transact(ctx.db, async (tx) => {
        // The row stays, since stores and orders point at it, but no sign-in leads to it again.
        await tx
          .updateTable('users')
          .set({ authSubject: `deleted:${user.id}`, displayName: 'Former member', email: '' })
          .where('id', '=', user.id)
          .execute();
        const owned = await tx
          .selectFrom('memberships')
          .innerJoin('stores', 'stores.id', 'storeId')
          .select('name')
          .where('userId', '=', user.id)
          .where('role', '=', 'owner')
          .where('state', '<>', 'closed')
          .executeTakeFirst();
        if (owned)
          throw new Refusal('owns_store', `Close ${owned.name} before deleting your account`);

        await removeStaff(ctx, tx, { userId: user.id });
        await tx
          .deleteFrom('invites')
          .where('email', '=', emailKey(user.email))
          .where('state', '=', 'accepted')
          .execute();
        // On real time, like the tokens that it is compared with.
        const deletedAt = iso(Date.now());
        await tx
          .insertInto('deletedAccounts')
          .values({ subjectSha256: hashKey(user.authSubject), deletedAt })
          .onConflict((clash) => clash.column('subjectSha256').doUpdateSet({ deletedAt }))
          .execute();
        await afterDeletion(ctx, tx, user.id);
      }),
  }),
];
