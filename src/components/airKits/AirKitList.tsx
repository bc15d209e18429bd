import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '@/components/layout/ScreenList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { pictures } from '@/config/pictures';
import type { AirKitDetails } from '@/domain/airKits';
import { useAirKitActions, useAirKits } from '@/hooks/useAirKits';
import type { AirKit } from '@/types/api';

import { AirKitFormSheet } from './AirKitFormSheet';
import { AirKitRow } from './AirKitRow';
import { CreateAirKitButton } from './CreateAirKitButton';

const renderAirKit = ({ item }: { item: AirKit }) => <AirKitRow kit={item} />;

export function AirKitList() {
  const { t } = useTranslation();
  const kitsQuery = useAirKits();
  const { createAirKit } = useAirKitActions();
  const [isCreating, setIsCreating] = useState(false);
  const kits = kitsQuery.data;
  if (!kits) return <QueryFallback query={kitsQuery} />;

  const openForm = () => setIsCreating(true);

  async function createAndOpenAirKit(details: AirKitDetails) {
    const kitId = await createAirKit({ ...details, plantIds: [] });
    setIsCreating(false);
    router.navigate(`/air-kits/${kitId}`);
  }

  return (
    <>
      {kits.length === 0 ? (
        <EmptyState
          picture={pictures.moneyPlant}
          pictureFit="cutout"
          title={t('airKits.emptyTitle')}
          message={t('airKits.emptyMessage')}
          action={{ label: t('airKits.create'), icon: 'add', onPress: openForm }}
        />
      ) : (
        <ScreenList
          data={kits}
          keyExtractor={(kit) => kit.id}
          renderItem={renderAirKit}
          onRefresh={kitsQuery.refetch}
          ListFooterComponent={<CreateAirKitButton kitCount={kits.length} onPress={openForm} />}
          ListFooterComponentStyle={{ paddingTop: 14 }}
        />
      )}
      {isCreating && (
        <AirKitFormSheet
          title={t('airKits.form.createTitle')}
          submitLabel={t('airKits.form.create')}
          onSubmit={createAndOpenAirKit}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
