import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { applyAppearance } from '../platform/system';
import { dark, light, type Palette } from './palettes';

export type Appearance = 'system' | 'light' | 'dark';

const ThemeContext = createContext(light);

export function ThemeProvider(props: { appearance: Appearance; children: ReactNode }) {
  const { appearance, children } = props;
  const system = useColorScheme();
  useEffect(() => applyAppearance(appearance), [appearance]);
  const scheme = appearance === 'system' ? system : appearance;
  return <ThemeContext value={scheme === 'dark' ? dark : light}>{children}</ThemeContext>;
}

export function useTheme(): Palette {
  return useContext(ThemeContext);
}
