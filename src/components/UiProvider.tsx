import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from './overlays/Overlays';
import { InputRoot } from './platform/keyboard';
import { ThemeProvider, useTheme, type Appearance } from './theme/ThemeProvider';

function ThemedStatusBar() {
  return <StatusBar barStyle={useTheme().dark ? 'light-content' : 'dark-content'} />;
}

/** All that the components need around them. */
export function UiProvider(props: { appearance?: Appearance; children: ReactNode }) {
  return (
    <InputRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider appearance={props.appearance ?? 'system'}>
          <ThemedStatusBar />
          {props.children}
          <Overlays root />
        </ThemeProvider>
      </SafeAreaProvider>
    </InputRoot>
  );
}
