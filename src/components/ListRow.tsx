import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Ink } from './Fill';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { space, touch } from './theme/tokens';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon and the title. */
  color?: Ink;
  leading?: ReactNode;
  /** Quiet text at the end, such as the present setting. */
  value?: string;
  /** Something to read at the end, such as a badge. It is part of the row's press. */
  trailing?: ReactNode;
  /** A control of its own at the end, such as a switch or a button. */
  action?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function RowText(props: Pick<Props, 'title' | 'subtitle' | 'color'>) {
  return (
    <Column gap="xxs" grow>
      <Text preset="strong" color={props.color}>
        {props.title}
      </Text>
      {props.subtitle ? (
        <Text preset="caption" color="quiet">
          {props.subtitle}
        </Text>
      ) : null}
    </Column>
  );
}

export function ListRow(props: Props) {
  const { title, subtitle, icon, color, value, action, onPress } = props;
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'quiet'} />}
      {props.leading}
      {value ? (
        // With no room beside the title, the value drops below it.
        <View style={styles.pair}>
          <View style={styles.title}>
            <RowText title={title} subtitle={subtitle} color={color} />
          </View>
          <Text color="quiet" style={styles.value}>
            {value}
          </Text>
        </View>
      ) : (
        <RowText title={title} subtitle={subtitle} color={color} />
      )}
      {props.trailing}
      {onPress && !action && <Icon name="chevron-right" color="quiet" />}
    </>
  );
  return (
    <View style={styles.line}>
      {onPress ? (
        <Touchable
          label={props.accessibilityLabel ?? (subtitle || value || props.trailing ? null : title)}
          onPress={() => onPress()}
          disabled={props.disabled}
          style={[rowStyle, styles.main]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[rowStyle, styles.main]}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

export const rowStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  minHeight: touch.main,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  // A card clips what is outside it, so the focus ring goes inside.
  outlineOffset: -3,
} as const;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  pair: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  title: { flexGrow: 1, flexBasis: '60%' },
  value: { flexShrink: 1 },
  action: { flexDirection: 'row', alignItems: 'center', maxWidth: '55%', paddingRight: space.sm },
});
