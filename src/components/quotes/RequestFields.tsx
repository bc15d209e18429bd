import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RequestFormValues } from '@/domain/quoteForms';
import { TIMELINES } from '@/domain/quotes';
import type { Estimate } from '@/types/api';

import { EstimateSelect } from './EstimateSelect';

interface RequestFieldsProps {
  control: Control<RequestFormValues>;
  estimates: readonly Estimate[];
  onSelectEstimate: (estimateId: string | null) => void;
}

export function RequestFields({ control, estimates, onSelectEstimate }: RequestFieldsProps) {
  const { t } = useTranslation();
  const timelineOptions = TIMELINES.map((value) => ({ value, label: t(`quotes.timeline.${value}`) }));
  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label={t('quotes.form.description')}
        placeholder={t('quotes.form.descriptionPlaceholder')}
        multiline
      />
      <Controller
        control={control}
        name="estimateId"
        render={({ field, fieldState }) => (
          <EstimateSelect
            estimates={estimates}
            estimateId={field.value}
            error={fieldState.error?.message}
            onChange={onSelectEstimate}
          />
        )}
      />
      <Controller
        control={control}
        name="timeline"
        render={({ field }) => (
          <Field label={t('quotes.form.timeline')}>
            <SegmentedControl
              label={t('quotes.form.timeline')}
              options={timelineOptions}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="contactTime"
        label={t('quotes.form.contactTime')}
        placeholder={t('quotes.form.contactTimePlaceholder')}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="mobileNumber"
        label={t('quotes.form.mobile')}
        hint={t('quotes.form.privacy')}
        placeholder="+91"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
      />
    </>
  );
}
