import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { QuoteComparison } from '@/domain/quotes';
import type { QuoteState } from '@/types/api';
import { formatRupees } from '@/utils/formatNumber';

import { QuoteScale } from './QuoteScale';

interface ReplyPanelProps {
  request: QuoteState;
  comparison?: QuoteComparison | null;
  /** Truncates the note or the reason. */
  maxLineCount?: number;
}

/** The vendor's quote or reason for declining. Renders nothing when the request has neither. */
export function ReplyPanel({ request, comparison, maxLineCount }: ReplyPanelProps) {
  const { t } = useTranslation();
  const { replyAmountInr, previousAmountInr } = request;
  const text = request.replyNote ?? request.declineReason;
  if (replyAmountInr === null && !text) return null;

  return (
    <View className="gap-1.5 rounded-field bg-fill p-3.5">
      {replyAmountInr === null ? (
        <Text variant="caption" weight="semibold" tone="muted">
          {t('quotes.reason')}
        </Text>
      ) : (
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Text variant="headline">{formatRupees(replyAmountInr)}</Text>
          {previousAmountInr !== null && (
            <Text variant="caption" tone="muted">
              {t('quotes.previousAmount', { amount: formatRupees(previousAmountInr) })}
            </Text>
          )}
        </View>
      )}
      {text ? (
        <Text tone="secondary" numberOfLines={maxLineCount}>
          {text}
        </Text>
      ) : null}
      {comparison && <QuoteScale comparison={comparison} />}
    </View>
  );
}
