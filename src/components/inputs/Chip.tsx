import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Touchable } from '../Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a list; searched too. */
  detail?: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave out for a chip that acts like a button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps) {
  const { label, selected, role = 'checkbox', disabled } = props;
  const { colors, tones } = useTheme();
  const { fill, onFill } = tones.primary;
  const color = selected ? onFill : colors.text;
  const icon = selected && role === 'checkbox' ? 'check' : props.icon;
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => props.onPress()}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: fill, borderColor: fill }
          : { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {icon && <Icon name={icon} size={18} tint={color} />}
      <Text preset="strong" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

type GroupProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  disabled?: boolean;
} & (
  | { multiple: true; value: readonly Value[]; onChange: (value: Value[]) => void }
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
);

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function ChipGroup<Value extends string | number>(props: GroupProps<Value>) {
  return (
    <Row wrap role={props.multiple ? 'group' : 'radiogroup'} aria-label={props.label}>
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          role={props.multiple ? 'checkbox' : 'radio'}
          selected={props.multiple ? props.value.includes(value) : props.value === value}
          disabled={props.disabled}
          onPress={() =>
            props.multiple ? props.onChange(toggled(props.value, value)) : props.onChange(value)
          }
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
