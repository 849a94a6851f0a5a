import { Children, createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useInk, type Ink } from './Fill';
import { sharedStyle } from './theme/sharedStyle';
import { growth, typeScale, type TextPreset, type Weight } from './theme/tokens';
import { typeface } from './theme/typeface';

interface Props extends TextProps {
  preset?: TextPreset;
  color?: Ink;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
}

/** How far the text inside grows with the text size setting: one of `growth`. */
export const TextGrowth = createContext<number>(growth.full);

/** A preset as a style, for inputs, which cannot use `Text`. */
export const textStyle = sharedStyle((preset: TextPreset, weight?: Weight, maxScale?: number) => {
  const step = typeScale[preset];
  return typeface({ ...step, weight: weight ?? step.weight, maxScale });
});

// Inter's tabular digits come with a wide hyphen, so text with a hyphenated word goes without.
const FIGURES = /^(?!.*[a-z]-[a-z]).*\d/is;
const hasDigits = (children: ReactNode) =>
  Children.toArray(children).some((part) => typeof part !== 'object' && FIGURES.test(String(part)));

const { tabular } = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
const inkStyle = sharedStyle((color: string, textAlign: Props['align']) => ({ color, textAlign }));

export function Text({ preset = 'body', color, weight, align, style, ...props }: Props) {
  const ink = useInk(color);
  const maxScale = Math.min(useContext(TextGrowth), typeScale[preset].maxScale ?? growth.full);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        textStyle(preset, weight, maxScale),
        hasDigits(props.children) && tabular,
        inkStyle(ink, align),
        style,
      ]}
    />
  );
}

/** Text that a screen reader can jump to. Level 1 is the screen's title. */
export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }) {
  const preset = level === 1 ? 'title' : 'heading';
  return <Text role="heading" preset={preset} {...{ 'aria-level': level }} {...props} />;
}
