import { useSyncExternalStore } from 'react';
import { SECOND } from '../../../../domain/time';
import { serverNow } from '../../api';
import { store, type RootState } from '../../state';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** Whole seconds, so that every timer on the screen turns over together. */
export const thisSecond = () => Math.floor(serverNow() / SECOND) * SECOND;

function tick() {
  timer = setTimeout(tick, SECOND - (serverNow() % SECOND));
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  const unsubscribe = store.subscribe(listener);
  if (listeners.size === 0) tick();
  listeners.add(listener);
  return () => {
    unsubscribe();
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

/**
 * A selector that is also handed the server's time, every second. Its result must be a plain value
 * or memoised: the component is drawn again only when that changes.
 */
export function useLive<Value>(select: (now: number, state: RootState) => Value): Value {
  return useSyncExternalStore(subscribe, () => select(thisSecond(), store.getState()));
}
