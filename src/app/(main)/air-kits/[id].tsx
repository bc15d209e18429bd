import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPlantsSheet } from '@/components/airKits/AddPlantsSheet';
import { AirKitCareSummary } from '@/components/airKits/AirKitCareSummary';
import { AirKitHeader } from '@/components/airKits/AirKitHeader';
import { AirKitItems } from '@/components/airKits/AirKitItems';
import { AirKitMenu } from '@/components/airKits/AirKitMenu';
import { Footer } from '@/components/layout/Footer';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { TopBar } from '@/components/layout/TopBar';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAirKitActions, useAirKits } from '@/hooks/useAirKits';
import { navigateBack } from '@/services/navigation';
import { showFailure, showToast } from '@/services/toast';
import type { AirKit } from '@/types/api';

export default function AirKitScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const kitsQuery = useAirKits();
  const { deleteAirKit } = useAirKitActions();
  const [isAddingPlants, setIsAddingPlants] = useState(false);
  // A deleted kit stays rendered during the closing transition, instead of the missing-record state.
  const [deletedKit, setDeletedKit] = useState<AirKit>();
  const kit = deletedKit ?? kitsQuery.data?.find((other) => other.id === id);
  if (!kit) return <MissingRecordScreen query={kitsQuery} />;

  const deleteAndGoBack = () => {
    setDeletedKit(kit);
    navigateBack();
    deleteAirKit(kit).then(() => showToast(t('airKits.deleted')), showFailure);
  };

  return (
    <Screen header={<TopBar actions={<AirKitMenu kit={kit} onDelete={deleteAndGoBack} />} />}>
      <ScreenScroll onRefresh={kitsQuery.refetch}>
        <AirKitHeader kit={kit} />
        <RefusalNotice resource="airkits" recordKey={id} />
        {kit.items.length > 0 ? (
          <AirKitItems kit={kit} />
        ) : (
          <Text tone="secondary" className="px-3 pt-2 text-center">
            {t('airKits.noPlantsMessage')}
          </Text>
        )}
        <AirKitCareSummary kit={kit} />
      </ScreenScroll>
      <Footer>
        <Button
          icon="add"
          label={t('airKits.addPlants')}
          onPress={() => setIsAddingPlants(true)}
          className="flex-1"
        />
      </Footer>
      {isAddingPlants && <AddPlantsSheet kit={kit} onClose={() => setIsAddingPlants(false)} />}
    </Screen>
  );
}
