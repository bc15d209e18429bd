import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { VendorDetail } from '@/components/vendors/VendorDetail';
import { useVendor } from '@/hooks/useVendors';
import { getExistingRecord } from '@/services/existingRecord';

export default function VendorScreen() {
  const { id, estimateId } = useLocalSearchParams<{ id: string; estimateId?: string }>();
  const query = useVendor(id);
  const vendor = getExistingRecord(query);
  return vendor ? (
    <VendorDetail vendor={vendor} estimateId={estimateId} />
  ) : (
    <MissingRecordScreen query={query} />
  );
}
