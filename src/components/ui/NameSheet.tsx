import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { createTextSchema } from '@/domain/textSchema';
import { getErrorMessage } from '@/services/apiError';

import { Button } from './Button';
import { FormTextField } from './FormTextField';
import { Sheet } from './Sheet';

interface NameSheetProps {
  title: string;
  initialName: string;
  maxLength: number;
  /** Receives the trimmed name. The sheet closes when it resolves, and shows the error when it rejects. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, initialName, maxLength, onSubmit, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: initialName },
    resolver: yupResolver(object({ name: createTextSchema(t, { maxLength }) })),
    mode: 'onChange',
  });
  const submitName = handleSubmit(({ name }) =>
    onSubmit(name).then(onClose, (error) => setError('name', { message: getErrorMessage(error) })),
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : submitName}
      />
    </Sheet>
  );
}
