import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A `TextField` bound to react-hook-form. `validate(text)` returns an error message or true. */
export function FormField({ control, name, validate, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
