import { StyleSheet, View } from 'react-native';
import type { Tone } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { radius } from './theme/tokens';

/** `value` runs from 0 to 1. */
export function ProgressBar(props: { label: string; value: number; tone?: Tone }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, props.value)) * 100);
  const backgroundColor = tones[props.tone ?? 'info'].fill;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill },
});
