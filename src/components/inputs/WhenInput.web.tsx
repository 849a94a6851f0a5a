/// <reference lib="dom" />
import { useId, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { FieldFrame, useBoxStyle } from './FieldFrame';
import type { WhenProps } from './WhenInput';

function WhenInput(props: WhenProps & { type: 'time' | 'date' }) {
  const { type, value, onChange, min, max, ...look } = props;
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <FieldFrame {...look} noteId={noteId}>
      <View style={useBoxStyle({ ...look, focused })}>
        <input
          className="when"
          {...{ type, value, min, max }}
          aria-label={look.accessibilityLabel ?? look.label}
          aria-invalid={Boolean(look.error)}
          aria-describedby={look.error || look.hint ? noteId : undefined}
          disabled={look.disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ color: colors.text }}
        />
      </View>
    </FieldFrame>
  );
}

export const TimeInput = (props: WhenProps) => <WhenInput {...props} type="time" />;
export const DateInput = (props: WhenProps) => <WhenInput {...props} type="date" />;
