import type { Page } from '../../../domain/page';
import { emailKey, type Member } from '../../../domain/people';
import { notFound, Refusal } from '../../../domain/refusal';
import { listQuery } from '../../../domain/schemas/people';
import { iso } from '../../../domain/time';
import type { Context } from '../../context';
import type { Db } from '../../db';
import { PAGE_SIZE, pageOf, route } from '../../http';
import { editStore } from '../stores';
import { afterLeaving } from './consequences';

const everMembers = (db: Db, storeId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'email', 'role', 'memberships.createdAt'])
    .where('storeId', '=', storeId);

export const currentMembers = (db: Db, storeId: string) =>
  everMembers(db, storeId).where('removedAt', 'is', null);

/** Ends the staff memberships that match: of a store, of a person, or of one person in one store. */
export async function removeStaff(
  ctx: Context,
  tx: Db,
  match: { storeId: string; userId?: string } | { userId: string },
) {
  const removed = await tx
    .updateTable('memberships')
    .set({ removedAt: iso(ctx.now()) })
    .where((where) => where.and({ ...match, role: 'staff' }))
    .where('removedAt', 'is', null)
    .returning(['storeId', 'userId'])
    .execute();
  for (const member of removed) await afterLeaving(ctx, tx, member);
}

/** Revokes a store's pending invites, or only the one to `email`. */
export const revokeInvites = (tx: Db, match: { storeId: string; email?: string }) =>
  tx
    .updateTable('invites')
    .set({ state: 'revoked' })
    .where((where) => where.and({ ...match, state: 'pending' }))
    .execute();

export const memberRoutes = [
  route({
    method: 'GET',
    url: '/v1/stores/:storeId/members',
    summary: "A store's owner and staff",
    access: 'staff.manage',
    query: listQuery,
    async handle({ ctx, params, query: { cursor, limit = PAGE_SIZE } }): Promise<Page<Member>> {
      const members = await currentMembers(ctx.db, params.storeId)
        .$if(cursor !== undefined, (select) => select.where('userId', '>', cursor ?? ''))
        .orderBy('userId')
        .limit(limit + 1)
        .execute();
      return pageOf(members, limit, (last) => last.userId);
    },
  }),
  route({
    method: 'DELETE',
    url: '/v1/stores/:storeId/members/:userId',
    summary: 'Removes a member of staff. Their access, chat and push end at once',
    access: 'staff.manage',
    handle: ({ ctx, params: { storeId, userId } }) =>
      editStore(ctx, storeId, async (tx) => {
        const { role, email, removedAt } = await everMembers(tx, storeId)
          .select('removedAt')
          .where('userId', '=', userId)
          .executeTakeFirstOrThrow(() => notFound('Member'));
        if (role === 'owner') throw new Refusal('owner_stays', 'The owner cannot be removed');
        if (removedAt) return;
        // An invite to an address that they took after joining would let them straight back in.
        await revokeInvites(tx, { storeId, email: emailKey(email) });
        await removeStaff(ctx, tx, { storeId, userId });
      }),
  }),
];
