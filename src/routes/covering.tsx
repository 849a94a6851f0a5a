import type { ReactNode } from 'react';

/** A phone's navigator takes covered screens out of the view tree by itself. */
export const presentation: 'card' | 'transparentModal' = 'card';

export const Coverable = ({ children }: { children: ReactNode }) => children;
