import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A TextField bound to react-hook-form. `error` is shown when the field itself is valid. */
export default function FormTextField({ control, name, error, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message ?? error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
