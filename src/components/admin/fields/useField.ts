import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

/** Binds a component to one of the form's fields that hold a `Value`. */
export interface FieldBinding<Values extends FieldValues, Write, Value> {
  control: Control<Values, unknown, Write>;
  name: FieldPathByValue<Values, Value>;
  /** Another field whose error can depend on this field's value. */
  revalidates?: FieldPath<Values>;
}

interface FieldController<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export function useField<Values extends FieldValues, Write, Value>({
  control,
  name,
  revalidates,
}: FieldBinding<Values, Write, Value>): FieldController<Value> {
  const { field, fieldState } = useController({ control, name, rules: { deps: revalidates } });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}
