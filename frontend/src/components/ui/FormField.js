import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A text field bound to one field of a form from `useSaveForm`. */
export default function FormField({ form, name, ...rest }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
