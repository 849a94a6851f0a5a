import type { ReactNode } from 'react';
import { Icon, type IconName } from '../Icon';
import { rowStyle, RowText } from '../ListRow';
import { Touchable } from '../Touchable';
import { bareRow } from './Switch';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  disabled?: boolean;
  trailing?: ReactNode;
  /** Drops the side padding, for use inside a padded card or sheet. */
  bare?: boolean;
}

function ChoiceRow(
  props: Props & { role: 'checkbox' | 'radio'; icon: IconName; onPress: () => void },
) {
  return (
    <Touchable
      label={props.label}
      accessibilityHint={props.hint}
      role={props.role}
      aria-checked={props.checked}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[rowStyle, props.bare && bareRow]}
    >
      <Icon name={props.icon} color={props.checked ? 'text' : 'quiet'} />
      <RowText title={props.label} subtitle={props.hint} />
      {props.trailing}
    </Touchable>
  );
}

export function CheckboxRow({ onChange, ...props }: Props & { onChange: (on: boolean) => void }) {
  const icon = props.checked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <ChoiceRow {...props} role="checkbox" icon={icon} onPress={() => onChange(!props.checked)} />
  );
}

export function RadioRow(props: Props & { onPress: () => void }) {
  const icon = props.checked ? 'radiobox-marked' : 'radiobox-blank';
  return <ChoiceRow {...props} role="radio" icon={icon} />;
}
