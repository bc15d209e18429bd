import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createDeclineSchema } from '@/domain/quoteForms';
import { useUpdateQuote } from '@/hooks/useQuotes';
import { getFieldErrorMessage } from '@/services/apiError';
import { showToast } from '@/services/toast';

export function DeclineSheet({ requestId, onClose }: { requestId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const update = useUpdateQuote(requestId);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { reason: '' },
    resolver: yupResolver(createDeclineSchema(t)),
  });
  const submitDecline = handleSubmit(async ({ reason }) => {
    try {
      await update.mutateAsync({ status: 'declined', declineReason: reason || null });
      showToast(t('quotes.decline.done'));
      onClose();
    } catch (error) {
      setError('reason', { message: getFieldErrorMessage(error, 'declineReason') });
    }
  });

  return (
    <Sheet
      title={t('quotes.decline.title')}
      onClose={onClose}
      // The header and the footer stay short, which leaves the field visible above a small phone's keyboard.
      footer={
        <Button
          variant="danger"
          label={t('quotes.decline.confirm')}
          busy={formState.isSubmitting}
          onPress={submitDecline}
        />
      }
    >
      <Text tone="secondary">{t('quotes.decline.message')}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('quotes.decline.reason')}
        placeholder={t('quotes.decline.reasonPlaceholder')}
        multiline
      />
    </Sheet>
  );
}
