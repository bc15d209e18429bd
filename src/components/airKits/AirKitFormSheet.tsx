import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { type AirKitDetails, createAirKitSchema } from '@/domain/airKits';
import { ROOM_TYPES } from '@/domain/enums';
import { getErrorMessage } from '@/services/apiError';
import { playSuccessHaptic } from '@/services/haptics';

interface AirKitFormSheetProps {
  title: string;
  submitLabel: string;
  initialDetails?: AirKitDetails;
  /** The caller closes the sheet on success. A rejection is shown below the name. */
  onSubmit: (details: AirKitDetails) => Promise<void>;
  onClose: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function AirKitFormSheet({
  title,
  submitLabel,
  initialDetails = { name: '', room: 'living' },
  onSubmit,
  onClose,
  children,
}: AirKitFormSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: initialDetails,
    resolver: yupResolver(createAirKitSchema(t)),
    mode: 'onChange',
  });
  const { field: roomField } = useController({ control, name: 'room' });
  const submitDetails = handleSubmit((details) =>
    onSubmit(details).then(playSuccessHaptic, (error) =>
      setError('name', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} busy={formState.isSubmitting} onPress={submitDetails} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('airKits.form.namePlaceholder')}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Field label={t('airKits.form.room')}>
        <View
          role="radiogroup"
          aria-label={t('airKits.form.room')}
          className="flex-row flex-wrap gap-x-2 gap-y-0.5"
        >
          {ROOM_TYPES.map((room) => (
            <Chip
              key={room}
              role="radio"
              label={t(`enums.roomType.${room}`)}
              selected={room === roomField.value}
              onPress={() => roomField.onChange(room)}
            />
          ))}
        </View>
      </Field>
      {children}
    </Sheet>
  );
}
