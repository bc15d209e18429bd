import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { RequestForm } from '@/components/quotes/RequestForm';
import { useSyncedRecords } from '@/hooks/useSyncedRecords';
import { useUser } from '@/hooks/useUser';
import { useVendor } from '@/hooks/useVendors';
import { getExistingRecord } from '@/services/existingRecord';

export default function NewQuoteRequestScreen() {
  const { t } = useTranslation();
  const { vendorId, estimateId } = useLocalSearchParams<{ vendorId: string; estimateId?: string }>();
  const isOwnListing = useUser().vendorId === vendorId;
  const vendorQuery = useVendor(vendorId);
  const estimatesQuery = useSyncedRecords('estimates');
  const vendor = getExistingRecord(vendorQuery);
  const estimates = estimatesQuery.data;

  if (!vendor) return <MissingRecordScreen query={vendorQuery} title={t('quotes.form.title')} />;
  // The vendor's screen explains why it takes no request from this user.
  if (isOwnListing || !vendor.acceptsRequests) return <Redirect href={`/vendors/${vendorId}`} />;
  if (estimateId && !estimates)
    return <MissingRecordScreen query={estimatesQuery} title={t('quotes.form.title')} />;
  return (
    <RequestForm
      vendor={vendor}
      estimates={estimates ?? []}
      initialEstimate={estimates?.find(({ id }) => id === estimateId)}
    />
  );
}
