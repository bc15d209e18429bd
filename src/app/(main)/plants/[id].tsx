import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddToAirKitSheet } from '@/components/airKits/AddToAirKitSheet';
import { AskButton } from '@/components/catalog/AskButton';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { Footer } from '@/components/layout/Footer';
import { HeroScreen } from '@/components/layout/HeroScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { PlantHero } from '@/components/plants/PlantHero';
import { PlantSummary } from '@/components/plants/PlantSummary';
import { Pollutants } from '@/components/plants/Pollutants';
import { RefusalNotice } from '@/components/sync/RefusalNotice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { usePlants, usePlantsById } from '@/hooks/useCatalog';

export default function PlantScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const plantsQuery = usePlants();
  const plant = usePlantsById().get(id);
  const [isKitSheetOpen, setIsKitSheetOpen] = useState(false);
  if (!plant) return <MissingRecordScreen query={plantsQuery} />;

  return (
    <HeroScreen
      title={plant.name}
      hero={<PlantHero plant={plant} />}
      actions={<FavoriteButton variant="outline" itemType="plant" itemId={id} itemName={plant.name} />}
      footer={
        !plant.archived && (
          <Footer>
            <AskButton itemId={id} />
            <Button
              label={t('airKits.addToKit')}
              onPress={() => setIsKitSheetOpen(true)}
              className="flex-1"
            />
          </Footer>
        )
      }
    >
      <RefusalNotice resource="favorites" recordKey={id} />
      <PlantSummary plant={plant} />
      <Pollutants pollutants={plant.pollutants} />
      <Text tone="secondary">{plant.description}</Text>
      {plant.aliases.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('plants.aliases', { names: plant.aliases.join(', ') })}
        </Text>
      )}
      {isKitSheetOpen && <AddToAirKitSheet plant={plant} onClose={() => setIsKitSheetOpen(false)} />}
    </HeroScreen>
  );
}
