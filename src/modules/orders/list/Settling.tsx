import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppSelector } from '../../state';
import { selectOrder } from '../data/selectors';

const SETTLE_MS = 500;

interface Props extends ViewProps {
  orderId: string;
  /** Anything that changes when the card is somewhere else on the screen. */
  place?: string;
  children: ReactNode;
}

/**
 * Takes no taps for half a second after its order has appeared, moved or changed its buttons: a
 * finger already on its way was aimed at what was there before.
 */
export function Settling({ orderId, place, style, ...props }: Props) {
  const buttons = useAppSelector((state) => {
    const order = selectOrder(state, orderId);
    return `${order?.stage} ${order?.state}`;
  });
  const look = `${orderId} ${place} ${buttons}`;
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(look), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [look]);

  return <View {...props} style={[style, settled !== look && styles.deaf]} />;
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'box-only' } });
