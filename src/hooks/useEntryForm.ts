import { yupResolver } from '@hookform/resolvers/yup';
import { type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, ObjectSchema } from 'yup';

/**
 * A form whose `schema` converts `values` to a request body. Unedited fields follow `values`, so a refetch
 * brings in another curator's edit before a save can overwrite it.
 */
export function useEntryForm<Values extends FieldValues, Write extends FieldValues>(
  values: Values,
  schema: ObjectSchema<Write>,
): UseFormReturn<Values, unknown, Write> {
  // Yup infers no input type for a schema with transforms.
  const transformingSchema: AnyObjectSchema = schema;
  return useForm<Values, unknown, Write>({
    values,
    resolver: yupResolver(transformingSchema),
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true, keepSubmitCount: true },
    shouldFocusError: false,
  });
}
