import { editLine, substituteFor } from '../../../domain/lineEdit';
import type { OrderLine } from '../../../domain/order';
import { notFound } from '../../../domain/refusal';
import { lineSchema, type LineInput } from '../../../domain/schemas/order';
import { businessDay } from '../../../domain/storeTime';
import { actorOf, route } from '../../http';
import { currentCatalog, type StoreCatalog } from '../menus';
import { changeOrder } from './change';

const sameChoice = (line: OrderLine, { itemId, optionIds = [] }: LineInput) =>
  line.itemId === itemId &&
  line.optionIds.length === optionIds.length &&
  line.optionIds.every((id) => optionIds.includes(id));

/** Null if the line is so already. A quantity can change even once the item has been deleted. */
function replacementFor(line: OrderLine, input: LineInput, catalog: StoreCatalog, now: number) {
  if (sameChoice(line, input)) return input.qty === line.qty ? null : { ...line, qty: input.qty };
  return substituteFor(line, input, catalog, businessDay(catalog.store, now));
}

export const lineRoutes = [
  route({
    method: 'PUT',
    url: '/v1/orders/:orderId/lines/:line',
    summary: 'Swaps a line of an open order for one that costs no more, and refunds the difference',
    access: 'orders.handle',
    body: lineSchema,
    async handle({ ctx, caller, params, body }) {
      const catalog = await currentCatalog(ctx, caller.storeId);
      return changeOrder(ctx, params.orderId, actorOf(caller), (order, { now }) => {
        const line = order.lines.find(({ id }) => String(id) === params.line);
        if (!line) throw notFound('Line');
        const replacement = replacementFor(line, body, catalog, now);
        return replacement && editLine(order, line, replacement);
      });
    },
  }),
  route({
    method: 'DELETE',
    url: '/v1/orders/:orderId/lines/:line',
    summary: 'Removes a line of an open order and refunds it. Answers with the order',
    access: 'orders.handle',
    handle: ({ ctx, caller, params }) =>
      changeOrder(ctx, params.orderId, actorOf(caller), (order) => {
        const line = order.lines.find(({ id }) => String(id) === params.line);
        return line ? editLine(order, line, null) : null;
      }),
  }),
];
