/** The ui kit's choice controls, bound to a form field. */
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CitySelect } from '@/components/cities/CitySelect';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import type { Option } from '@/components/ui/option';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectBox } from '@/components/ui/SelectBox';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { FieldAnchor } from './FieldAnchor';
import { type FieldBinding, useField } from './useField';

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
}

type SingleChoiceProps<Values extends FieldValues, Write, Value> = ChoiceProps<Value> &
  FieldBinding<Values, Write, Value | null> & { hint?: string };

export function SelectField<Values extends FieldValues, Write, Value>({
  label,
  hint,
  options,
  ...binding
}: SingleChoiceProps<Values, Write, Value>) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Values, Write, Value | null>(binding);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldAnchor name={binding.name}>
      <Field label={label} hint={hint} error={error}>
        <SelectBox
          label={label}
          valueLabel={options.find((option) => option.value === value)?.label}
          placeholder={t('admin.form.choose')}
          invalid={Boolean(error)}
          onPress={() => setIsOpen(true)}
        />
      </Field>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldAnchor>
  );
}

export function SegmentedField<Values extends FieldValues, Write, Value>({
  label,
  hint,
  options,
  ...binding
}: SingleChoiceProps<Values, Write, Value>) {
  const { value, onChange, error } = useField<Values, Write, Value | null>(binding);
  return (
    <FieldAnchor name={binding.name}>
      <Field label={label} hint={hint} error={error}>
        <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      </Field>
    </FieldAnchor>
  );
}

export function ChipsField<Values extends FieldValues, Write, Value>({
  label,
  options,
  ...binding
}: ChoiceProps<Value> & FieldBinding<Values, Write, Value[]>) {
  const { value, onChange, error } = useField<Values, Write, Value[]>(binding);
  return (
    <FieldAnchor name={binding.name}>
      <ChipGroup label={label} options={options} values={value} onChange={onChange} error={error} />
    </FieldAnchor>
  );
}

export function SwitchField<Values extends FieldValues, Write>({
  control,
  name,
  ...props
}: FieldBinding<Values, Write, boolean> &
  Pick<ComponentProps<typeof SwitchRow>, 'label' | 'caption' | 'icon'>) {
  const { value, onChange } = useField<Values, Write, boolean>({ control, name });
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}

export function CityField<Values extends FieldValues, Write>(
  binding: FieldBinding<Values, Write, string | null>,
) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField<Values, Write, string | null>(binding);
  return (
    <FieldAnchor name={binding.name}>
      <Field label={t('common.city.label')} error={error}>
        <CitySelect
          title={t('admin.vendor.chooseCity')}
          cityName={value}
          invalid={Boolean(error)}
          onChange={(city) => onChange(city.name)}
        />
      </Field>
    </FieldAnchor>
  );
}
