import type { TextStyle } from 'react-native';
import type { TypeStep } from './tokens';

const weights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

// react-native-web passes CSS lengths through, which React Native's types do not know.
const rem = (points: number, maxScale = 2) =>
  `min(${points / 16}rem, ${points * maxScale}px)` as unknown as number;

/** Sizes are in rem, so that text follows the browser's font size setting. */
export function typeface({ size, line, weight, tracking, maxScale }: TypeStep): TextStyle {
  return {
    fontFamily: '"Inter Variable", system-ui, sans-serif',
    fontWeight: weights[weight],
    fontSize: rem(size, maxScale),
    lineHeight: rem(line, maxScale),
    letterSpacing: tracking,
  };
}
