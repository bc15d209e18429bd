import { View } from 'react-native';

import { toggleValue } from '@/domain/search';

import { Chip } from './Chip';
import { Field } from './Field';
import type { Option } from './option';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  error?: string;
}

/** A labelled multiple choice whose chips wrap. */
export function ChipGroup<Value>({ label, options, values, onChange, error }: ChipGroupProps<Value>) {
  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-0.5">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            selected={values.includes(option.value)}
            onPress={() => onChange(toggleValue(values, option.value))}
          />
        ))}
      </View>
    </Field>
  );
}
