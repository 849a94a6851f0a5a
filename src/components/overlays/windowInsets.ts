import { createContext, useContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

export const WindowInsets = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

/** An overlay covers the tab bar too, so it keeps clear of edges that its screen need not. */
export const useWindowInsets = () => useContext(WindowInsets);
