import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PetSafetyBadge } from '@/components/plants/PetSafetyBadge';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { PressableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAirKitPlants } from '@/hooks/useAirKits';
import { useUser } from '@/hooks/useUser';
import type { AirKit } from '@/types/api';

import { AirKitPicture } from './AirKitPicture';
import { describeAirKit } from './describeAirKit';

export const AirKitRow = memo(function AirKitRow({ kit }: { kit: AirKit }) {
  const { t } = useTranslation();
  const { hasPets } = useUser();
  const plants = useAirKitPlants(kit);
  const hasUnsafePlant = plants.some((plant) => !plant.petSafe);
  // A plant that the cached catalog lacks may be unsafe.
  const isPetSafetyKnown = hasUnsafePlant || (plants.length > 0 && plants.length === kit.items.length);
  return (
    <PressableCard onPress={() => router.navigate(`/air-kits/${kit.id}`)} className="flex-row gap-3 p-[5px]">
      <AirKitPicture kit={kit} layout="thumbnail" />
      <View className="flex-1 justify-center gap-1 py-1.5">
        <Text variant="label">{kit.name}</Text>
        <Text variant="caption" tone="muted">
          {describeAirKit(t, kit)}
        </Text>
        <View className="flex-row flex-wrap gap-1.5">
          {hasPets && isPetSafetyKnown && <PetSafetyBadge petSafe={!hasUnsafePlant} />}
          <SyncBadge resource="airkits" recordKey={kit.id} />
        </View>
      </View>
    </PressableCard>
  );
});
