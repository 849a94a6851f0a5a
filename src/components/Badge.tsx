import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { radius, space } from './theme/tokens';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  filled?: boolean;
}

export function Badge({ label, tone = 'primary', icon, filled }: Props) {
  const { fill, onFill, soft, text } = useTheme().tones[tone];
  const color = filled ? onFill : text;
  return (
    <View style={[styles.badge, { backgroundColor: filled ? fill : soft }]}>
      {icon && <Icon name={icon} size={16} tint={color} />}
      <Text preset="label" style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
