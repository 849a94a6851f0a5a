import { useDeferredValue, type ReactNode } from 'react';

/** For what is costly to draw or below the fold: the rest of a new screen is shown first. */
export function AfterPaint({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
