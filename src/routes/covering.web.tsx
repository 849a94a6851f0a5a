import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../components';

/** Under a `card`, a screen gets `display: none`, and going back lays all of it out anew. */
export const presentation: 'card' | 'transparentModal' = 'transparentModal';

/** While another screen is in front, this one keeps its layout, and takes no paint and no focus. */
export function Coverable({ children }: { children: ReactNode }) {
  const page = { backgroundColor: useTheme().colors.page };
  return <View style={[styles.fill, page, !useIsFocused() && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
