import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { takeBackButton } from './platform/system';

/** While `open`, Android's back button closes that instead of leaving the screen, or the app. */
export function useBackButton(open: boolean, close: () => void) {
  const latestClose = useRef(close);
  useEffect(() => {
    latestClose.current = close;
  });
  // Not useIsFocused, which would redraw the caller's whole list at every change of screen.
  useFocusEffect(
    useCallback(() => (open ? takeBackButton(() => latestClose.current()) : undefined), [open]),
  );
}
