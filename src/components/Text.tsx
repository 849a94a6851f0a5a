import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useInk, type Ink } from './Fill';
import { typeScale, type TextPreset, type Weight } from './theme/tokens';
import { typeface } from './theme/typeface';

interface Props extends TextProps {
  preset?: TextPreset;
  color?: Ink;
  weight?: Weight;
  align?: 'left' | 'center' | 'right';
}

/** A preset as a style, for inputs, which cannot use `Text`. */
export function textStyle(preset: TextPreset, weight?: Weight): TextStyle {
  const step = typeScale[preset];
  return typeface({ ...step, weight: weight ?? step.weight });
}

// Inter's tabular digits come with a wide hyphen, which spoils words; so they go only with digits.
const hasDigits = (children: ReactNode) =>
  Children.toArray(children).some((part) => typeof part !== 'object' && /\d/.test(String(part)));

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ preset = 'body', color, weight, align, style, ...props }: Props) {
  const ink = useInk(color);
  return (
    <NativeText
      maxFontSizeMultiplier={typeScale[preset].maxScale ?? 2}
      {...props}
      style={[
        textStyle(preset, weight),
        hasDigits(props.children) && tabular,
        { color: ink, textAlign: align },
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
