import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, space, Text, useTheme, type Tone } from '../../components';
import type { Slot } from './wording';

export const FAINT = 0.42;
const HEIGHT = 112;
const LEAST_HEIGHT = 2;

interface Props {
  label: string;
  slots: Slot[];
  tone: Tone;
  valueOf: (slot: Slot) => number;
  /** A fainter column behind the value's. */
  upperOf?: (slot: Slot) => number;
  describe: (slot: Slot) => string;
  scale: { topFor: (highest: number) => number; format: (value: number) => string };
}

/** Columns on a scale. One is read out above them: the tallest, until another is touched. */
export function ColumnChart({ label, slots, tone, valueOf, upperOf, describe, scale }: Props) {
  const { colors, tones } = useTheme();
  const [touched, setTouched] = useState<string>();
  const tallest = upperOf ?? valueOf;
  const highest = Math.max(0, ...slots.map(tallest));
  const top = scale.topFor(highest);
  const chosen =
    slots.find(({ name }) => name === touched) ?? slots.find((slot) => tallest(slot) === highest);
  const shape = (value: number) => ({
    height: value > 0 ? Math.max(LEAST_HEIGHT, (value / top) * HEIGHT) : 0,
    backgroundColor: tones[tone].fill,
  });

  return (
    <Column role="group" aria-label={label}>
      {chosen && (
        <Text preset="caption" color="quiet" aria-hidden>
          <Text preset="label">{chosen.name}</Text> · {describe(chosen)}
        </Text>
      )}
      <Row align="flex-start">
        <View style={styles.plot}>
          {[0, HEIGHT / 2, HEIGHT].map((down) => (
            <View key={down} style={[styles.rule, { top: down, backgroundColor: colors.border }]} />
          ))}
          {slots.map((slot) => (
            <View
              key={slot.name}
              accessible
              role="img"
              aria-label={`${slot.name}: ${describe(slot)}`}
              onTouchStart={() => setTouched(slot.name)}
              onPointerEnter={() => setTouched(slot.name)}
              style={styles.slot}
            >
              <View style={styles.well}>
                {upperOf && <View style={[styles.bar, shape(upperOf(slot)), { opacity: FAINT }]} />}
                <View style={[styles.bar, shape(valueOf(slot))]} />
              </View>
              <View style={[styles.mark, slot === chosen && { backgroundColor: colors.text }]} />
              <Text preset="tab" weight="regular" color="quiet" align="center" style={styles.label}>
                {slot.label}
              </Text>
            </View>
          ))}
        </View>
        <View aria-hidden>
          {[top, top / 2].map((value) => (
            <Text key={value} preset="tab" weight="regular" color="quiet" style={styles.step}>
              {scale.format(value)}
            </Text>
          ))}
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, flexDirection: 'row' },
  rule: { position: 'absolute', left: 0, right: 0, height: 1 },
  slot: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.xs },
  well: { width: '76%', maxWidth: 40, height: HEIGHT },
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  mark: { width: '76%', maxWidth: 40, height: 3, borderRadius: 2 },
  // Wider than a thin column, and so it must not take its neighbours' touches.
  label: { width: 64, pointerEvents: 'none' },
  step: { height: HEIGHT / 2, top: -space.sm },
});
