import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Fill } from './Fill';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import type { Tone } from './theme/palettes';
import { useTheme } from './theme/ThemeProvider';
import { space } from './theme/tokens';

interface Props {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
  /** A tint instead of a fill, for what should not shout. */
  soft?: boolean;
  action?: { label: string; onPress: () => void; busy?: boolean };
}

/** A banner about the whole app, across its top. It stays as low as its words allow. */
export function TopBanner({ title, message, tone, icon, soft, action }: Props) {
  const { tones } = useTheme();
  const role = tone === 'danger' ? 'alert' : 'status';
  const content = (
    <Row wrap gap="sm" justify="flex-end">
      <Row gap="md" style={styles.main}>
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.words}>
          <Text preset="strong" style={styles.shrink}>
            {title}
          </Text>
          <Text preset="caption" style={styles.shrink}>
            {message}
          </Text>
        </View>
      </Row>
      {action && <Button {...action} variant={soft ? 'outline' : 'filled'} />}
    </Row>
  );
  return soft ? (
    <View role={role} style={[styles.banner, { backgroundColor: tones[tone].soft }]}>
      {content}
    </View>
  ) : (
    <Fill role={role} tone={tone} style={styles.banner}>
      {content}
    </Fill>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.md,
  },
  shrink: { flexShrink: 1 },
});
