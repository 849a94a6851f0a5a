import { useRef, type ComponentRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

const NEAR_END = 80;

/** Keeps the newest message in view as the list or the keyboard moves, unless someone scrolled up. */
export function useScrollToNewest() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const following = useRef(true);
  const lastOffset = useRef(0);

  function follow() {
    if (following.current) ref.current?.scrollToEnd({ animated: false });
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const nearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
    // Growth alone also leaves the end behind, so only a move upwards stops the following.
    if (nearEnd || contentOffset.y < lastOffset.current) following.current = nearEnd;
    lastOffset.current = contentOffset.y;
  }

  return {
    scrolling: {
      ref,
      onScroll,
      scrollEventThrottle: 50,
      onContentSizeChange: follow,
      onLayout: follow,
    },
    followAgain: () => void (following.current = true),
  };
}
