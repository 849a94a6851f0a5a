import type { ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export function InputRoot({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Scrolls the focused field to `clearance` above the keyboard. */
export function KeyboardScroll({ clearance, ...props }: ScrollViewProps & { clearance: number }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={clearance}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
    />
  );
}

/** Shrinks to the space that the keyboard leaves. */
export function KeyboardAvoiding({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={style}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Rides on the keyboard. `inset` is the padding below it that the keyboard may cover. */
export function KeyboardSticky({ inset, children }: { inset: number; children: ReactNode }) {
  return <KeyboardStickyView offset={{ opened: inset }}>{children}</KeyboardStickyView>;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
