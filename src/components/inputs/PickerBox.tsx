import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { space } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { FieldFrame, useBoxStyle, type FieldLook } from './FieldFrame';

interface Props extends FieldLook {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** Looks like a text box, and opens a picker. */
export function PickerBox({ text, placeholder, icon, onPress, ...look }: Props) {
  return (
    <FieldFrame {...look}>
      <Touchable
        label={`${look.accessibilityLabel ?? look.label}: ${text || placeholder}`}
        accessibilityHint={look.error ?? look.hint}
        disabled={look.disabled}
        onPress={onPress}
        style={[useBoxStyle(look), styles.box]}
      >
        <Text color={text ? 'text' : 'quiet'} style={styles.text}>
          {text || placeholder}
        </Text>
        <Icon name={icon} size={22} color="quiet" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A value that cannot be changed must still be readable.
  box: { opacity: 1, paddingVertical: space.xs },
  text: { flex: 1 },
});
