import { createContext, useContext } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Tone } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';

export const FillContext = createContext<Tone | null>(null);

/** A block of solid colour. Text, icons and buttons inside it take the colours that suit it. */
export function Fill({ tone, style, ...props }: ViewProps & { tone: Tone }) {
  const { tones } = useTheme();
  return (
    <FillContext value={tone}>
      <View {...props} style={[{ backgroundColor: tones[tone].fill }, style]} />
    </FillContext>
  );
}

export type Ink = 'text' | 'quiet' | 'ink' | Tone;

/** The colour of text or an icon. On a fill only one colour is readable, so that one is used. */
export function useInk(color: Ink = 'text'): string {
  const { colors, tones } = useTheme();
  const fill = useContext(FillContext);
  if (color === 'ink') return colors.ink;
  if (fill) return tones[fill].onFill;
  return color === 'text' || color === 'quiet' ? colors[color] : tones[color].text;
}
