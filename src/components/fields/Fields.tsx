import { useImperativeHandle, useRef, type ComponentProps } from 'react';
import { DaysInput } from '../inputs/DaysInput';
import { FieldError, type FieldLook } from '../inputs/FieldFrame';
import { Select, type SelectProps } from '../inputs/Select';
import { StepperRow } from '../inputs/Stepper';
import { SwitchRow } from '../inputs/Switch';
import { TextBox, type TextBoxHandle, type TextBoxProps } from '../inputs/TextBox';
import { DateInput, TimeInput, type WhenProps } from '../inputs/WhenInput';
import { useFormField } from './useFormField';

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function TextField({ name, ref, onChangeText, onBlur, ...props }: Bound<TextBoxProps>) {
  const input = useRef<TextBoxHandle>(null);
  useImperativeHandle(ref, () => input.current!);
  const field = useFormField<string | null | undefined>(name, () => input.current?.focus());
  return (
    <TextBox
      {...props}
      ref={input}
      value={field.value ?? ''}
      error={field.error}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        // Passing through an empty field is no mistake yet.
        if (field.value) field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}

export function SelectField<Value extends string | number>({
  name,
  onChange,
  ...props
}: Bound<SelectProps<Value>> & { onChange?: (value: Value) => void }) {
  const field = useFormField<Value>(name);
  return (
    <Select
      {...props}
      value={field.value}
      error={field.error}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
    />
  );
}

export function TimeField({ name, ...props }: Bound<WhenProps>) {
  const { value, error, onChange } = useFormField<string | undefined>(name);
  return <TimeInput {...props} value={value ?? ''} error={error} onChange={onChange} />;
}

export function DateField({ name, ...props }: Bound<WhenProps>) {
  const { value, error, onChange } = useFormField<string | undefined>(name);
  return <DateInput {...props} value={value ?? ''} error={error} onChange={onChange} />;
}

export function DaysField({ name, ...props }: Bound<FieldLook>) {
  const { value, error, onChange } = useFormField<number[]>(name);
  return <DaysInput {...props} value={value} error={error} onChange={onChange} />;
}

export function SwitchField({ name, ...props }: Bound<ComponentProps<typeof SwitchRow>>) {
  const { value, onChange } = useFormField<boolean>(name);
  return <SwitchRow bare {...props} value={value} onChange={onChange} />;
}

export function StepperField({ name, ...props }: Bound<ComponentProps<typeof StepperRow>>) {
  const { value, error, onChange } = useFormField<number>(name);
  return (
    <>
      <StepperRow bare {...props} value={value} onChange={onChange} />
      {error ? <FieldError message={error} /> : null}
    </>
  );
}
