import { MINUTE, SECOND } from '../../../domain/time';

// A chart has a line half-way up, so half of each top is a round figure too.

export function amountTop(highest: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(1, highest)));
  const tops = [1, 2, 3, 4, 6, 8, 10].map((step) => step * power);
  return tops.find((top) => top >= highest && top % 2 === 0) ?? highest;
}

export const durationTop = (highest: number) =>
  highest <= 30 * SECOND
    ? 30 * SECOND
    : highest <= MINUTE
      ? MINUTE
      : amountTop(highest / MINUTE) * MINUTE;
