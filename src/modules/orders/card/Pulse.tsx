import { useEffect, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

/** A view that fades in and out, off the JavaScript thread. */
export function Pulse({ halfMs, style }: { halfMs: number; style: StyleProp<ViewStyle> }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: halfMs, useNativeDriver: true });
    const loop = Animated.loop(Animated.sequence([fade(0), fade(1)]));
    loop.start();
    return () => loop.stop();
  }, [opacity, halfMs]);
  return <Animated.View testID="pulse" style={[style, { opacity }]} />;
}
