import { formatMoney } from './money';
import { sum, type FeeTerms } from './pricing';
import { addDays, weekdayOf } from './time';

export interface Payout {
  id: string;
  storeId: string;
  /** A Monday and its Sunday, on the store's calendar. */
  periodStart: string;
  periodEnd: string;
  currency: string;
  grossCents: number;
  feeCents: number;
  /** Gross less fees: the deposit. */
  netCents: number;
  /** The part of the net, zero or less, that comes from earlier weeks which paid nothing. */
  carriedCents: number;
  state: 'scheduled' | 'paid' | 'failed';
  /** The account that it was sent to, once it was. */
  accountLast4: string | null;
  sentAt: string | null;
  paidAt: string | null;
  failedAt: string | null;
  failureCode: string | null;
  createdAt: string;
}

/** Amounts as they bear on the deposit: what is taken off is negative, and the rest add up to the net. */
export interface Breakdown {
  salesCents: number;
  taxCents: number;
  tipCents: number;
  refundCents: number;
  /** Failed payments and chargebacks. */
  reversalCents: number;
  feeCents: number;
  netCents: number;
}

export const BREAKDOWN = [
  { field: 'salesCents', label: 'Sales' },
  { field: 'taxCents', label: 'Tax' },
  { field: 'tipCents', label: 'Tips' },
  { field: 'refundCents', label: 'Refunds' },
  { field: 'reversalCents', label: 'Reversed payments' },
  { field: 'feeCents', label: 'Fees' },
] as const satisfies { field: keyof Breakdown; label: string }[];

export const statementName = ({ periodStart, periodEnd }: Payout) =>
  `statement-${periodStart}-to-${periodEnd}.csv`;

export interface PayoutDetail extends Payout {
  breakdown: Breakdown;
}

/** What one change to an order did to a payout. */
export interface StatementRow extends Breakdown {
  id: number;
  day: string;
  orderId: string;
  orderVersion: number;
  code: string;
  type: 'sale' | 'no-show' | 'refund' | 'failed' | 'disputed';
  /** A refund's reason. */
  note: string | null;
}

export const ROW_TYPES: Record<StatementRow['type'], string> = {
  sale: 'Sale',
  'no-show': 'No-show',
  refund: 'Refund',
  failed: 'Failed payment',
  disputed: 'Chargeback',
};

export interface WeekSoFar {
  periodStart: string;
  periodEnd: string;
  currency: string;
  grossCents: number;
  feeCents: number;
  /** What would be paid if the week ended now. */
  netCents: number;
  carriedCents: number;
  /** Monday first. */
  days: { day: string; netCents: number }[];
}

export const mondayOf = (date: string) => addDays(date, -((weekdayOf(date) + 6) % 7));

export interface WeekTotals {
  week: string;
  grossCents: number;
  feeCents: number;
}

const netOf = (weeks: WeekTotals[]) => sum(weeks.map((week) => week.grossCents - week.feeCents));

/** The sums of one week together with the unpaid weeks before it. */
export const withCarried = (week: WeekTotals, carried: WeekTotals[]) => ({
  grossCents: sum([...carried, week].map((each) => each.grossCents)),
  feeCents: sum([...carried, week].map((each) => each.feeCents)),
  carriedCents: netOf(carried),
});

/**
 * The payouts of a store's finished, unpaid weeks, oldest first. A week that leaves nothing to pay
 * makes none, and its rows go into the next payout.
 */
export function payoutsFor(weeks: WeekTotals[]) {
  const payouts = [];
  let carried: WeekTotals[] = [];
  for (const week of weeks) {
    if (netOf([...carried, week]) > 0) {
      const coversFrom = (carried[0] ?? week).week;
      payouts.push({ periodStart: week.week, coversFrom, ...withCarried(week, carried) });
      carried = [];
    } else {
      carried.push(week);
    }
  }
  return { payouts, carried };
}

/** Failures that other bank details would not mend. Such a payout is sent again a day later. */
export const isOurFailure = (code: string | null) =>
  code === 'insufficient_funds' || code === 'canceled';

const FAILURES: Record<string, string> = {
  account_closed: 'The bank says the account is closed.',
  account_frozen: 'The bank says the account is frozen.',
  no_account: 'The bank found no such account.',
  invalid_account_number: 'The bank says the account number is wrong.',
  incorrect_account_holder_name: "The bank says the holder's name is wrong.",
  invalid_currency: 'The account does not take this currency.',
  bank_account_restricted: 'The account does not take this kind of payment.',
};

export function describeFailure(code: string | null): string {
  if (isOurFailure(code)) return 'The fault was ours. We will pay it again within two days.';
  const why = FAILURES[code ?? ''] ?? 'The bank sent the money back.';
  return `${why} We will pay it again once you fix the details.`;
}

/** The whole price of the service. */
export function describeFee({ percent, fixedCents }: FeeTerms, currency: string): string {
  const parts = [
    ...(Number(percent) > 0 ? [`${Number(percent)}%`] : []),
    ...(fixedCents > 0 ? [formatMoney(fixedCents, currency)] : []),
  ];
  if (parts.length === 0) return 'There is no fee: you keep all that your customers pay.';
  return `The only fee is ${parts.join(' + ')} an order, and none if it is cancelled or fully refunded.`;
}
