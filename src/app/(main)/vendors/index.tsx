import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { VendorDirectory } from '@/components/vendors/VendorDirectory';
import { useSyncedRecords } from '@/hooks/useSyncedRecords';

export default function VendorsScreen() {
  const { t } = useTranslation();
  const { estimateId } = useLocalSearchParams<{ estimateId?: string }>();
  const estimate = useSyncedRecords('estimates').data?.find(({ id }) => id === estimateId);
  return (
    <Screen header={<TopBar title={t('vendors.title')} />}>
      <VendorDirectory estimate={estimate} />
    </Screen>
  );
}
