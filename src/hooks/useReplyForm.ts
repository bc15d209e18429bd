import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createReplySchema, type ReplyFormValues } from '@/domain/quoteForms';
import { isOpenRequest } from '@/domain/quotes';
import { playSuccessHaptic } from '@/services/haptics';
import { showFailure, showToast } from '@/services/toast';
import type { InboxRequest } from '@/types/api';

import { useUpdateQuote } from './useQuotes';

/** The state of the vendor's form, which sends the first quote and its corrections. */
export function useReplyForm(request: InboxRequest) {
  const { t } = useTranslation();
  const update = useUpdateQuote(request.id);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm<ReplyFormValues>({
    defaultValues: { amount: '', note: '' },
    resolver: yupResolver(createReplySchema(t)),
  });

  const submitReply = handleSubmit(async ({ amount, note }) => {
    try {
      await update.mutateAsync({ status: 'quoted', replyAmountInr: Number(amount), replyNote: note || null });
      playSuccessHaptic();
      showToast(isCorrecting ? t('quotes.reply.corrected') : t('quotes.reply.sent'));
      setIsCorrecting(false);
    } catch (error) {
      showFailure(error);
    }
  });

  return {
    control,
    formState,
    submitReply,
    isCorrecting,
    isEditing: isCorrecting || isOpenRequest(request),
    startCorrection() {
      reset({ amount: String(request.replyAmountInr), note: request.replyNote ?? '' });
      setIsCorrecting(true);
    },
    cancelCorrection: () => setIsCorrecting(false),
  };
}
