import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { TextField } from '@/components/ui/TextField';
import { typeScale } from '@/config/theme';
import { parseRupees } from '@/domain/numbers';
import type { ReplyFormValues } from '@/domain/quoteForms';
import { formatNumber } from '@/utils/formatNumber';

const AMOUNT_STYLE = { fontSize: typeScale.headline.size };

/** Adds digit grouping, which makes a missing or extra zero easy to see. Text that is no amount stays as typed. */
function formatAmountText(text: string): string {
  const amountInr = parseRupees(text);
  return amountInr === null ? text : formatNumber(amountInr);
}

interface ReplyFieldsProps {
  control: Control<ReplyFormValues>;
  autoFocus: boolean;
}

export function ReplyFields({ control, autoFocus }: ReplyFieldsProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'amount' });
  // The amount is edited as typed: the numeric keypad has no comma with which to repair the grouping.
  const [isAmountFocused, setIsAmountFocused] = useState(false);
  return (
    <>
      <TextField
        ref={ref}
        label={t('quotes.reply.amount')}
        prefix="₹"
        autoFocus={autoFocus}
        value={isAmountFocused ? value : formatAmountText(value)}
        error={fieldState.error?.message}
        onChangeText={onChange}
        onFocus={() => setIsAmountFocused(true)}
        onBlur={() => setIsAmountFocused(false)}
        inputMode="numeric"
        enterKeyHint="done"
        weight="semibold"
        style={AMOUNT_STYLE}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('quotes.reply.note')}
        placeholder={t('quotes.reply.notePlaceholder')}
        multiline
      />
    </>
  );
}
