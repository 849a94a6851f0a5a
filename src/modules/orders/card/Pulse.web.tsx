import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** A view that fades in and out. Animated has no native driver in a browser, so this is CSS. */
export function Pulse({ halfMs, style }: { halfMs: number; style: StyleProp<ViewStyle> }) {
  const pace = { animationDuration: `${halfMs}ms` } as ViewStyle;
  return <View testID="pulse" style={[style, styles.fading, pace]} />;
}

const styles = StyleSheet.create({
  fading: {
    animationKeyframes: [{ from: { opacity: 1 }, to: { opacity: 0 } }],
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  } as ViewStyle,
});
