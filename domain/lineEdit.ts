import { formatMoney } from './money';
import { isOpenOrder, refundableCents, type Order, type OrderLine } from './order';
import type { Step } from './orderChange';
import { priceLines } from './pricing';
import { Refusal } from './refusal';
import { refusedAt } from './transitions';

const describe = (line: OrderLine) => [`${line.qty} ${line.name}`, ...line.optionNames].join(', ');

/** How much less the customer owes with these lines. Negative if they cost more. */
export const savingWith = (order: Order, lines: OrderLine[]) =>
  priceLines(order.lines, order.tax, 0).chargedCents - priceLines(lines, order.tax, 0).chargedCents;

/** The order's lines with one swapped for `replacement`, or removed if that is null. */
export const linesWith = (order: Order, lineId: number, replacement: OrderLine | null) =>
  order.lines.flatMap((line) => (line.id === lineId ? (replacement ?? []) : line));

/** Before Accept the charge itself falls; after it, the difference is refunded. */
export function editLine(order: Order, line: OrderLine, replacement: OrderLine | null): Step {
  if (!isOpenOrder(order)) throw refusedAt(order);
  const lines = linesWith(order, line.id, replacement);
  if (lines.length === 0) {
    throw new Refusal('last_line', 'This is the only item. Cancel or decline the order instead');
  }
  const saving = savingWith(order, lines);
  if (saving < 0) {
    const more = formatMoney(-saving, order.currency);
    throw new Refusal('costs_more', `That costs ${more} more, and the charge can only go down`);
  }
  const { totalCents, taxCents, chargedCents } = priceLines(lines, order.tax, order.tipCents);
  const money = order.acceptedAt
    ? { refundedCents: order.refundedCents + Math.min(saving, refundableCents(order)) }
    : { chargedCents };
  return {
    type: 'edit-line',
    fields: { lines, totalCents, taxCents, ...money },
    detail: replacement
      ? `Swapped ${describe(line)} for ${describe(replacement)}`
      : `Removed ${describe(line)}`,
  };
}
