import { type Control, Controller } from 'react-hook-form';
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
  return (
    <>
      <Controller
        control={control}
        name="amount"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('quotes.reply.amount')}
            prefix="₹"
            autoFocus={autoFocus}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={() => field.onChange(formatAmountText(field.value))}
            inputMode="numeric"
            enterKeyHint="done"
            weight="semibold"
            style={AMOUNT_STYLE}
          />
        )}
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
