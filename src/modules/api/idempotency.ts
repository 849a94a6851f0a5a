import { nanoid } from '@reduxjs/toolkit';
import { signedOut, startListening } from '../state';

const RETRY_WINDOW_MS = 10 * 60_000;

const unanswered = new Map<string, { key: string; at: number }>();

startListening({ actionCreator: signedOut, effect: () => unanswered.clear() });

/**
 * The `Idempotency-Key` of a create. Until the server has given a definite answer, sending the
 * same thing again gets the same key, so trying again after a lost reply makes nothing twice.
 */
export function idempotencyKeyFor(url: string, body: unknown) {
  const request = `${url} ${JSON.stringify(body)}`;
  const earlier = unanswered.get(request);
  const key = earlier && Date.now() - earlier.at < RETRY_WINDOW_MS ? earlier.key : nanoid();
  unanswered.set(request, { key, at: Date.now() });
  return { key, answered: () => unanswered.delete(request) };
}
