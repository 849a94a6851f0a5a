// A browser moves the page for its keyboard itself, so the phones' libraries stay out of it.
import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

export function InputRoot({ children }: { children: ReactNode }) {
  return children;
}

export function KeyboardScroll({
  clearance: _clearance,
  ...props
}: ScrollViewProps & { clearance: number }) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

export function KeyboardAvoiding({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  return <View style={style}>{children}</View>;
}

export function KeyboardSticky({ children }: { inset: number; children: ReactNode }) {
  return children;
}
