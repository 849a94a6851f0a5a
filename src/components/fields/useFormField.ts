import { useField, useFormikContext } from 'formik';
import { useEffect, useRef } from 'react';

// Effects run in screen order, so the first field in error is the one that claims a failed submit.
const claimed = new WeakSet<object>();

function firstMessage(error: unknown): string | undefined {
  if (typeof error === 'string') return error;
  if (typeof error !== 'object' || error === null) return undefined;
  return Object.values(error).map(firstMessage).find(Boolean);
}

/**
 * Binds a control to a Formik field. The error shows once the field was left or the form was
 * submitted. `reveal` is called on the first such field when a submit fails.
 */
export function useFormField<Value>(name: string, reveal?: () => void) {
  const [{ value }, meta, { setValue, setTouched }] = useField<Value>(name);
  const { submitCount, isSubmitting, errors } = useFormikContext();
  const error = meta.touched || submitCount > 0 ? firstMessage(meta.error) : undefined;

  const handled = useRef(submitCount);
  useEffect(() => {
    if (isSubmitting || handled.current === submitCount) return;
    handled.current = submitCount;
    if (!error || !reveal || claimed.has(errors)) return;
    claimed.add(errors);
    reveal();
  });

  return {
    value,
    error,
    onChange: (next: Value) => void setValue(next),
    onBlur: () => void setTouched(true),
  };
}
