import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<
  Input extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

export const FormTextField = <Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};
