import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import type { Tone } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { space } from './theme/tokens';

interface Bar {
  /** Under the bar. Leave some empty where bars are many. */
  label: string;
  value: number;
  /** What a screen reader says for this bar, such as "Monday, $120.00". */
  description: string;
  tone?: Tone;
}

interface Props {
  label: string;
  bars: Bar[];
  tone?: Tone;
  height?: number;
}

const BASELINE = 4;

export function BarChart({ label, bars, tone = 'success', height = 72 }: Props) {
  const { colors, tones } = useTheme();
  const highest = Math.max(0, ...bars.map((bar) => bar.value));
  const gap = bars.length > 12 ? space.xxs : space.sm;
  return (
    <View role="group" aria-label={label} style={[styles.chart, { gap }]}>
      {bars.map((bar, index) => {
        const shape =
          bar.value > 0
            ? {
                height: Math.max(BASELINE, (bar.value / highest) * height),
                backgroundColor: tones[bar.tone ?? tone].fill,
              }
            : { height: BASELINE, backgroundColor: colors.sunken };
        return (
          <View key={index} accessible role="img" aria-label={bar.description} style={styles.slot}>
            <View style={[styles.well, { height }]}>
              <View style={[styles.bar, shape]} />
            </View>
            <Text preset="caption" color="quiet" align="center" style={styles.label}>
              {bar.label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  slot: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.sm },
  well: { alignSelf: 'stretch', justifyContent: 'flex-end' },
  bar: { borderRadius: 5 },
  // Wider than a thin bar, so that a label is centred under it instead of wrapping.
  label: { width: 64 },
});
