import type { TextStyle } from 'react-native';
import type { TypeStep, Weight } from './tokens';

// Android finds a font by its file's name and iOS by its PostScript name; these are both.
const families: Record<Weight, string> = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** The phone scales these sizes by its own text size setting. */
export function typeface({ size, line, weight, tracking }: TypeStep): TextStyle {
  return {
    fontFamily: families[weight],
    fontSize: size,
    lineHeight: line,
    letterSpacing: tracking,
  };
}
