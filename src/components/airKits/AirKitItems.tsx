import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { usePlantsById } from '@/hooks/useCatalog';
import type { AirKit } from '@/types/api';

import { AirKitItemRow } from './AirKitItemRow';

const openPlant = (plantId: string) => router.navigate(`/plants/${plantId}`);

export function AirKitItems({ kit }: { kit: AirKit }) {
  const { t } = useTranslation();
  const plantsById = usePlantsById();
  return (
    <ListGroup>
      {kit.items.map(({ plantId, quantity }) => {
        const plant = plantsById.get(plantId);
        return (
          <View key={plantId} className="px-2.5">
            <AirKitItemRow
              kitId={kit.id}
              plantId={plantId}
              plant={plant}
              quantity={quantity}
              caption={plant && t('plants.watering', { count: plant.waterEveryDays })}
              warning={plant?.archived ? t('common.noLongerListed') : undefined}
              onOpen={openPlant}
            />
          </View>
        );
      })}
    </ListGroup>
  );
}
