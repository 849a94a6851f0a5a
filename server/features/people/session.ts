import type { Page } from '../../../domain/page';
import { emailKey, type Session, type StoreSummary } from '../../../domain/people';
import { listQuery } from '../../../domain/schemas/people';
import { iso } from '../../../domain/time';
import type { Context } from '../../context';
import { transact, type Db } from '../../db';
import { PAGE_SIZE, pageOf, route, type SignedIn } from '../../http';
import { afterJoining } from './consequences';
import { accessNotices } from './notices';

function redeemInvites(ctx: Context, { identity, user }: SignedIn) {
  return transact(ctx.db, async (tx) => {
    const now = iso(ctx.now());
    const invites = await tx
      .updateTable('invites')
      .set({ state: 'accepted' })
      .where('email', '=', emailKey(identity.email))
      .where('state', '=', 'pending')
      .where('expiresAt', '>', now)
      .returning('storeId')
      .execute();
    for (const { storeId } of invites) {
      // Someone who is a member already keeps their role. Someone who was removed comes back.
      const joined = await tx
        .insertInto('memberships')
        .values({ storeId, userId: user.id, role: 'staff', createdAt: now })
        .onConflict((clash) =>
          clash
            .columns(['storeId', 'userId'])
            .doUpdateSet({ removedAt: null, createdAt: now })
            .where('memberships.removedAt', 'is not', null),
        )
        .returning(['storeId', 'userId'])
        .executeTakeFirst();
      if (joined) await afterJoining(ctx, tx, joined);
    }
  });
}

const membershipsOf = (db: Db, userId: string) =>
  db.selectFrom('memberships').where('userId', '=', userId).where('removedAt', 'is', null);

export const sessionRoutes = [
  route({
    method: 'POST',
    url: '/v1/session',
    summary: "Creates the user, redeems their verified address's invites, and lists their stores",
    access: 'signed-in',
    async handle({ ctx, caller }): Promise<Session> {
      if (caller.identity.emailVerified) await redeemInvites(ctx, caller);
      const memberships = await membershipsOf(ctx.db, caller.user.id)
        .select(['storeId', 'role'])
        .orderBy('createdAt')
        .execute();
      const notices = memberships.length === 0 ? await accessNotices(ctx, caller) : [];
      return { user: caller.user, memberships, notices };
    },
  }),
  route({
    method: 'GET',
    url: '/v1/stores',
    summary: "The caller's stores, each with its count of new orders",
    access: 'signed-in',
    query: listQuery,
    async handle({ ctx, caller, query }): Promise<Page<StoreSummary>> {
      const { cursor, limit = PAGE_SIZE } = query;
      const stores = await membershipsOf(ctx.db, caller.user.id)
        .innerJoin('stores', 'stores.id', 'storeId')
        .select(({ selectFrom }) => [
          'stores.id',
          'name',
          'state',
          'role',
          selectFrom('orders')
            .select(({ fn }) => fn.countAll<number>().as('count'))
            .whereRef('orders.storeId', '=', 'stores.id')
            .where('endedAt', 'is', null)
            .where('stage', '=', 'pending')
            .$asScalar()
            .$notNull()
            .as('newOrders'),
        ])
        .$if(cursor !== undefined, (select) => select.where('stores.id', '>', cursor ?? ''))
        .orderBy('stores.id')
        .limit(limit + 1)
        .execute();
      return pageOf(stores, limit, (last) => last.id);
    },
  }),
];
