import { useContext } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FillContext } from './Fill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { radius, space, touch } from './theme/tokens';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'outline' | 'plain';

interface Props {
  label: string;
  onPress: () => void;
  tone?: Tone;
  variant?: Variant;
  /** `main` is for the one main action of a screen or card. */
  size?: 'regular' | 'main';
  icon?: IconName;
  /** Shows that the press is being carried out, and takes no second one. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. Start it with the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function useButtonColors(tone: Tone, variant: Variant) {
  const { colors, tones } = useTheme();
  const fill = useContext(FillContext);
  // On a fill a button is that fill's negative.
  const [face, ink] = fill
    ? [tones[fill].onFill, tones[fill].fill]
    : [tones[tone].fill, tones[tone].onFill];
  if (variant === 'filled') return { backgroundColor: face, borderColor: face, ink };
  const edge = fill ? face : colors.outline;
  return {
    backgroundColor: 'transparent',
    borderColor: variant === 'outline' ? edge : 'transparent',
    ink: fill ? face : tones[tone].text,
  };
}

export function Button(props: Props) {
  const { label, tone = 'primary', variant = 'filled', size, icon, busy, disabled } = props;
  const { ink, ...face } = useButtonColors(tone, variant);
  const main = size === 'main';
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={() => props.onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={props.testID}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        main && styles.main,
        busy && styles.busy,
        face,
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} tint={ink} />
      )}
      <Text
        preset={main && variant === 'filled' ? 'heading' : 'strong'}
        align="center"
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<Props, 'icon' | 'variant' | 'accessibilityLabel'> & {
  icon: IconName;
  /** `pill` is the round, card-coloured button of a header. */
  variant?: Variant | 'pill';
};

export function IconButton(props: IconButtonProps) {
  const { label, icon, tone = 'primary', variant = 'plain', size, busy, disabled } = props;
  const { colors } = useTheme();
  const { ink, ...face } = useButtonColors(tone, variant === 'pill' ? 'plain' : variant);
  const side = size === 'main' ? touch.main : touch.min;
  return (
    <Touchable
      label={label}
      onPress={() => props.onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={props.testID}
      style={[
        styles.icon,
        { minWidth: side, minHeight: side },
        face,
        variant === 'pill' && [
          styles.pill,
          { backgroundColor: colors.card, borderColor: colors.border },
        ],
        props.style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : <Icon name={icon} tint={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  plain: { paddingHorizontal: space.sm },
  main: { minHeight: touch.main },
  busy: { opacity: 0.8 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md, borderWidth: 1 },
  pill: { borderRadius: radius.pill },
});
