import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectBox } from '@/components/ui/SelectBox';
import { useRoomSizeFormatter } from '@/hooks/useRoomSizeFormatter';
import type { Estimate } from '@/types/api';

interface EstimateSelectProps {
  estimates: readonly Estimate[];
  estimateId: string | null;
  error?: string;
  onChange: (estimateId: string | null) => void;
}

export function EstimateSelect({ estimates, estimateId, error, onChange }: EstimateSelectProps) {
  const { t } = useTranslation();
  const formatRoomSize = useRoomSizeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('quotes.form.estimate');
  const noEstimateLabel = t('quotes.form.noEstimate');

  return (
    <Field label={label} error={error}>
      <SelectBox
        label={label}
        valueLabel={estimates.find(({ id }) => id === estimateId)?.name}
        placeholder={noEstimateLabel}
        icon="calculator-outline"
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('quotes.form.chooseEstimate')}
          subtitle={
            estimates.length > 0 ? t('quotes.form.estimatePrivacy') : t('quotes.form.noSavedEstimates')
          }
          options={[
            { value: null, label: noEstimateLabel },
            ...estimates.map((estimate) => ({
              value: estimate.id,
              label: estimate.name,
              caption: `${t(`enums.roomName.${estimate.roomType}`)} · ${formatRoomSize(estimate)}`,
            })),
          ]}
          value={estimateId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
