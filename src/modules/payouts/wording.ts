import { formatMoney } from '../../../domain/money';

// Days are the store's own, so they are written as they are and never moved to the device's zone.
export const formatDay = (day: string, parts: Intl.DateTimeFormatOptions) =>
  new Date(day).toLocaleDateString(undefined, { ...parts, timeZone: 'UTC' });

export const shortDay = (day: string) =>
  formatDay(day, { weekday: 'short', month: 'short', day: 'numeric' });

/** The year is named only when it is not `thisYear`. */
export function formatPeriod(
  period: { periodStart: string; periodEnd: string },
  thisYear?: string,
) {
  const parts = { month: 'short', day: 'numeric' } as const;
  const year = thisYear && period.periodEnd.startsWith(thisYear) ? undefined : 'numeric';
  return `${formatDay(period.periodStart, parts)} – ${formatDay(period.periodEnd, { ...parts, year })}`;
}

/** With a true minus sign, which is not missed as a hyphen is. */
export const signedMoney = (cents: number, currency: string) =>
  (cents < 0 ? '−' : '') + formatMoney(Math.abs(cents), currency);

export function grossLessFees(sums: { grossCents: number; feeCents: number; currency: string }) {
  const { grossCents, feeCents, currency } = sums;
  const fees = formatMoney(Math.abs(feeCents), currency);
  const gross = `${signedMoney(grossCents, currency)} gross`;
  return feeCents < 0 ? `${gross} + ${fees}\u00a0fees back` : `${gross} − ${fees}\u00a0fees`;
}
