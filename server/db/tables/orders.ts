import type { Generated } from 'kysely';
import type { Order } from '../../../domain/order';
import type { HistoryEntry } from '../../../domain/orderChange';
import type { Json, TableOf } from './columns';

/** Columns that never leave the server. */
export interface OrderSecrets {
  customerId: string | null;
  customerPhone: string | null;
  idempotencyKey: string;
  requestHash: string | null;
}

export interface OrderTables {
  orders: TableOf<Order, 'car' | 'lines' | 'tax' | 'fee', 'state'> &
    OrderSecrets & { dueAt: string | null; erasedAt: string | null };
  orderHistory: HistoryEntry & { orderId: string; actorId: string | null };
  storeWatch: { storeId: string; watchedUntil: string };
  outbox: {
    id: Generated<number>;
    kind: string;
    payload: Json<unknown>;
    attempts: Generated<number>;
    createdAt: string;
    dueAt: string;
  };
}
