import type { Message, VendorMessage } from '../../../domain/chat';
import type { Page } from '../../../domain/page';
import { messageSchema, vendorMessageSchema } from '../../../domain/schemas/chat';
import { paging, shape, whole } from '../../../domain/schemas/fields';
import type { Db } from '../../db';
import { PAGE_SIZE, pageOf, route } from '../../http';
import { recordMessage } from './record';
import { orderOfThread } from './threads';

/** The cursor is a position, so a caller can also ask for what is newer than it has. */
const listQuery = shape({ ...paging, cursor: whole(0, 1_000_000) });

const messagesAfter = (db: Db, orderId: string, position: number, limit: number) =>
  db
    .selectFrom('messages')
    .selectAll('messages')
    .where('orderId', '=', orderId)
    .where('position', '>', position)
    .orderBy('position')
    .limit(limit + 1);

const cursorOf = (message: Message) => String(message.position);

export const messageRoutes = [
  route({
    method: 'GET',
    url: '/v1/orders/:orderId/messages',
    summary: "An order's messages, oldest first",
    access: 'orders.handle',
    query: listQuery,
    async handle({ ctx, params, query }): Promise<Page<VendorMessage>> {
      const { cursor = 0, limit = PAGE_SIZE } = query;
      const messages = await messagesAfter(ctx.db, params.orderId, cursor, limit)
        .leftJoin('users', 'users.id', 'senderUserId')
        .select('displayName as senderName')
        .execute();
      return pageOf(messages, limit, cursorOf);
    },
  }),
  route({
    method: 'POST',
    url: '/v1/orders/:orderId/messages',
    summary: 'Sends the customer a message. A repeat with the same id gives the same message',
    access: 'orders.handle',
    body: vendorMessageSchema,
    status: 201,
    async handle({ ctx, caller, params: { orderId }, body: given }): Promise<VendorMessage> {
      const { id, body, inGroup } = given;
      const draft = { orderId, id, body, sender: 'vendor', senderUserId: caller.userId } as const;
      return { ...(await recordMessage(ctx, draft, { inGroup })), senderName: caller.displayName };
    },
  }),
  route({
    method: 'GET',
    url: '/v1/ordering/orders/:orderId/messages',
    summary: "An order's messages, oldest first",
    access: 'ordering',
    query: listQuery,
    async handle({ ctx, params, query }): Promise<Page<Message>> {
      const { cursor = 0, limit = PAGE_SIZE } = query;
      const { id } = await orderOfThread(ctx.db, params.orderId);
      return pageOf(await messagesAfter(ctx.db, id, cursor, limit).execute(), limit, cursorOf);
    },
  }),
  route({
    method: 'POST',
    url: '/v1/ordering/orders/:orderId/messages',
    summary: "Sends the vendor the customer's message. A repeat gives the same message",
    access: 'ordering',
    body: messageSchema,
    status: 201,
    handle: ({ ctx, params: { orderId }, body }) =>
      recordMessage(ctx, { orderId, ...body, sender: 'customer', senderUserId: null }),
  }),
];
