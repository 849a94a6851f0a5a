import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { toneIcons } from '../Banner';
import { Button } from '../Button';
import { Fill } from '../Fill';
import { Icon } from '../Icon';
import { announce } from '../platform/system';
import { Text, TextGrowth } from '../Text';
import type { Tone } from '../theme/palettes';
import { growth, radius, space, touch } from '../theme/tokens';
import { createSignal } from './createSignal';
import { useWindowInsets } from './windowInsets';

interface Options {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

const shown = createSignal<(Options & { message: string }) | null>(null);

/** Says something briefly, in place of the toast before it. It never blocks a tap. */
export function toast(message: string, options: Options = {}): void {
  shown.set({ message, ...options });
  // Browsers and Android read the live region below. iOS has no live regions.
  if (Platform.OS === 'ios') announce(message, { urgent: options.tone === 'danger' });
}

export const hideToast = () => shown.set(null);

export function ToastView() {
  const current = shown.useValue();
  const insets = useWindowInsets();
  useEffect(() => {
    if (!current) return;
    const needsReading = current.action || current.tone === 'danger';
    const timer = setTimeout(hideToast, needsReading ? 7000 : 4000);
    return () => clearTimeout(timer);
  }, [current]);

  const { tone = 'primary', action } = current ?? {};
  return (
    <View aria-live="polite" style={[styles.stage, { bottom: insets.bottom + CLEAR_OF_TABS }]}>
      {current && (
        // Good news stays ink: in green it would pass for the button below it.
        <Fill tone={tone === 'success' ? 'primary' : tone} style={styles.toast}>
          <TextGrowth value={growth.action}>
            <View style={styles.words}>
              <Icon name={toneIcons[tone]} size={22} />
              <Text preset="strong" style={styles.message}>
                {current.message}
              </Text>
            </View>
            {action && (
              <Button
                label={action.label}
                onPress={() => {
                  hideToast();
                  action.onPress();
                }}
              />
            )}
          </TextGrowth>
        </Fill>
      )}
    </View>
  );
}

const CLEAR_OF_TABS = 92;

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    zIndex: 2,
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: touch.min,
    padding: space.sm,
    borderRadius: radius.lg,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'box-none',
  },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.sm,
    paddingHorizontal: space.sm,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1, maxWidth: 480 },
});
