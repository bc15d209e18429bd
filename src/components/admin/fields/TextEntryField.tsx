import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import { FieldAnchor } from './FieldAnchor';
import { type FieldBinding, useField } from './useField';

export type TextEntryFieldProps<Values extends FieldValues, Write> = FieldBinding<Values, Write, string> &
  TextFieldProps;

export function TextEntryField<Values extends FieldValues, Write>({
  control,
  name,
  revalidates,
  ...props
}: TextEntryFieldProps<Values, Write>) {
  const { value, onChange, error } = useField<Values, Write, string>({ control, name, revalidates });
  return (
    <FieldAnchor name={name}>
      <TextField
        value={value}
        onChangeText={onChange}
        error={error}
        autoComplete="off"
        enterKeyHint={props.multiline ? 'enter' : 'done'}
        {...props}
      />
    </FieldAnchor>
  );
}
