import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { QuoteRequestDetail } from '@/components/quotes/QuoteRequestDetail';
import { useQuoteRequest } from '@/hooks/useQuotes';
import { getExistingRecord } from '@/services/existingRecord';

export default function QuoteRequestScreen() {
  const { t } = useTranslation();
  const query = useQuoteRequest(useLocalSearchParams<{ id: string }>().id);
  const request = getExistingRecord(query);
  if (!request) return <MissingRecordScreen query={query} title={t('quotes.request')} />;
  return <QuoteRequestDetail request={request} onRefresh={query.refetch} />;
}
