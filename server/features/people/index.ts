import type { Feature } from '../../feature';
import { route } from '../../http';

export const people: Feature = {
  routes: [
    route({
      method: 'POST',
      url: '/v1/session',
      summary: 'Creates the user, and lists their stores',
      access: 'signed-in',
      async handle({ ctx, caller: { user } }) {
        const memberships = await ctx.db
          .selectFrom('memberships')
          .select(['storeId', 'role'])
          .where('userId', '=', user.id)
          .where('removedAt', 'is', null)
          .orderBy('createdAt')
          .execute();
        return { user, memberships };
      },
    }),
  ],
};
