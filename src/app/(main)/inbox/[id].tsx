import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { InboxRequestDetail } from '@/components/quotes/InboxRequestDetail';
import { NoListingScreen } from '@/components/quotes/NoListingScreen';
import { useInboxRequest } from '@/hooks/useQuotes';
import { useUser } from '@/hooks/useUser';
import { getExistingRecord } from '@/services/existingRecord';

export default function InboxRequestScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useUser().vendorId ? <ListingRequest id={id} /> : <NoListingScreen />;
}

function ListingRequest({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useInboxRequest(id);
  const request = getExistingRecord(query);
  if (!request) return <MissingRecordScreen query={query} title={t('quotes.request')} />;
  return <InboxRequestDetail request={request} onRefresh={query.refetch} />;
}
