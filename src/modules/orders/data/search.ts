import { plainPlate } from '../../../../domain/lookAlike';
import type { Order } from '../../../../domain/order';

const plain = (text: string) => plainPlate(text.normalize('NFD').replace(/[\u0300-\u036f]/g, ''));

/** By any part of a plate, name or code, whatever its case, spacing or accents. */
export function searchOrders(orders: Order[], query: string): Order[] {
  const wanted = plain(query);
  return orders.filter(({ code, customerName, car }) =>
    [code, customerName, car.plate].some((text) => plain(text).includes(wanted)),
  );
}

/** An order's lines that need any of these items or options. */
export const linesNeeding = (order: Order, ids: string[]) =>
  order.lines.filter((line) => [line.itemId, ...line.optionIds].some((id) => ids.includes(id)));
