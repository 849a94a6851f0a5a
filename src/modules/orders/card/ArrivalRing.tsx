import { StyleSheet } from 'react-native';
import { radius, useReducedMotion, useTheme } from '../../../components';
import { useAppSelector } from '../../state';
import { selectCounter } from '../data/counter';
import { Pulse } from './Pulse';

/** Pulses around an arrived card until someone touches it. */
export function ArrivalRing({ orderId }: { orderId: string }) {
  const { tones } = useTheme();
  const seen = useAppSelector((state) => selectCounter(state).seenArrivals.includes(orderId));
  const still = useReducedMotion();
  if (seen || still) return null;
  return <Pulse halfMs={700} style={[styles.ring, { borderColor: tones.accent.fill }]} />;
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: -5, borderWidth: 3, borderRadius: radius.lg + 5 },
});
