import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { takeBackButton } from './platform/system';

/** While `open`, Android's back button closes that instead of leaving the screen, or the app. */
export function useBackButton(open: boolean, close: () => void) {
  const taken = useIsFocused() && open;
  const onPress = useEffectEvent(close);
  useEffect(() => (taken ? takeBackButton(() => onPress()) : undefined), [taken]);
}
