import type { Breakdown } from './payout';

/** Business days, today included, and how many days back the stretch to compare with lies. */
export const PERIODS = {
  today: { days: 1, comparedDaysBack: 7 },
  '7d': { days: 7, comparedDaysBack: 7 },
  '30d': { days: 30, comparedDaysBack: 30 },
};

export type Period = keyof typeof PERIODS;

export const PERIOD_NAMES = Object.keys(PERIODS) as Period[];

/** One of an order's two clocks, over the orders that were handed over and had it running. */
export interface ClockFigures {
  orders: number;
  medianMs: number;
  /** Nine orders in ten took this long or less. */
  p90Ms: number;
}

export interface Figures {
  /** Handed over, or left for a no-show. */
  sold: number;
  /** A statement's Sales: without tax and tips, before refunds and fees. */
  salesCents: number;
  missed: number;
  carWaited: ClockFigures | null;
  foodSat: ClockFigures | null;
}

/** `withdrawn` is the customer's own cancel, made while the order was unanswered. */
export type MissedKind = 'expired' | 'declined' | 'cancelled' | 'withdrawn';

export interface Missed {
  kind: MissedKind;
  orders: number;
  /** What they would have added to sales. */
  salesCents: number;
  /** The reasons that staff gave most often. */
  reasons: { reason: string; orders: number }[];
}

export interface TopItem {
  itemId: string;
  name: string;
  qty: number;
  /** At the prices on the orders, options included. */
  cents: number;
}

export interface Insights {
  period: Period;
  firstDay: string;
  lastDay: string;
  currency: string;
  total: Figures;
  /** The sales of the stretch to compare with, up to this time on its last day. */
  comparedSalesCents: number;
  money: Breakdown;
  days: (Figures & { day: string })[];
  /** On the store's clock, in the order in which its day runs. */
  hours: (Figures & { hour: number })[];
  topItems: TopItem[];
  missed: Missed[];
}

/** The hours to chart: the whole day less its longest idle stretch, so that a night stays in one piece. */
export function chartedHours(busy: ReadonlySet<number>, dayStartsAt: number): number[] {
  const from = (first: number) => Array.from({ length: 24 }, (_, index) => (first + index) % 24);
  const runs = from(dayStartsAt)
    .filter((hour) => busy.has(hour))
    .map((first) => {
      const hours = from(first);
      while (!busy.has(hours[hours.length - 1] as number)) hours.pop();
      return hours;
    });
  return runs.reduce((best, run) => (run.length < best.length ? run : best), runs[0] ?? []);
}
