import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useUpdateQuote } from '@/hooks/useQuotes';
import { showFailure, showToast } from '@/services/toast';
import type { QuoteRequest } from '@/types/api';

export function WithdrawSheet({ request, onClose }: { request: QuoteRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const update = useUpdateQuote(request.id);
  const withdrawRequest = () =>
    update
      .mutateAsync({ status: 'withdrawn' })
      .then(() => showToast(t('quotes.withdraw.done')), showFailure)
      .finally(onClose);

  return (
    <ConfirmSheet
      title={t('quotes.withdraw.title')}
      message={t('quotes.withdraw.message', { vendorName: request.vendor.name })}
      confirmLabel={t('quotes.withdraw.confirm')}
      cancelLabel={t('quotes.withdraw.keep')}
      busy={update.isPending}
      onConfirm={withdrawRequest}
      onClose={onClose}
    />
  );
}
