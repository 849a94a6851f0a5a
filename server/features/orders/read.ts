import { sql } from 'kysely';
import type { Order } from '../../../domain/order';
import { notFound } from '../../../domain/refusal';
import type { Db } from '../../db';

/** What may leave the server. The customer's number is in a column that is not listed. */
export const orderColumns = [
  'id',
  'storeId',
  'code',
  'version',
  'stage',
  'state',
  'businessDay',
  'customerName',
  'customerPhoneRelay',
  'car',
  'bay',
  'lines',
  'currency',
  'tax',
  'fee',
  'totalCents',
  'taxCents',
  'tipCents',
  'chargedCents',
  'refundedCents',
  'feeCents',
  'paymentRef',
  'paymentStatus',
  'etaMin',
  'etaAt',
  'arrivedAt',
  'expiresAt',
  'remindedAt',
  'acceptedAt',
  'acceptedBy',
  'promptedAt',
  'startedAt',
  'readyAt',
  'endedAt',
  'declineReason',
  'cancelReason',
  'noShow',
  'createdAt',
  'updatedAt',
] as const satisfies (keyof Order)[];

export const columnOf = (field: string) => field.replace(/[A-Z]/g, (c) => `_${c.toLowerCase()}`);

/** The same list as ready-made SQL, which spares hot queries the builder's work on each name. */
export const orderSql = sql.raw(orderColumns.map((name) => `orders.${columnOf(name)}`).join(', '));

export async function readOrder(db: Db, orderId: string): Promise<Order> {
  const query = sql<Order>`select ${orderSql} from orders where id = ${orderId}`;
  const [order] = (await query.execute(db)).rows;
  if (!order) throw notFound('Order');
  return order;
}
