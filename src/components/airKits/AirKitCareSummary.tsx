import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CareTiles } from '@/components/plants/CareTiles';
import { LIGHT_ICONS } from '@/components/plants/lightIcons';
import { PetWarning } from '@/components/plants/PetWarning';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { summarizeCare } from '@/domain/airKits';
import { useAirKitPlants } from '@/hooks/useAirKits';
import type { AirKit } from '@/types/api';

export function AirKitCareSummary({ kit }: { kit: AirKit }) {
  const { t } = useTranslation();
  const plants = useAirKitPlants(kit);
  const summary = summarizeCare(plants);
  if (!summary) return null;

  const { minWaterEveryDays: minDays, maxWaterEveryDays: maxDays, light, care } = summary;
  const wateringInterval =
    minDays === maxDays ? t('plants.days', { count: minDays }) : t('plants.dayRange', { minDays, maxDays });
  return (
    <View className="gap-2.5">
      <SectionHeader title={t('airKits.careSummary')} />
      <CareTiles
        tiles={[
          { icon: 'water-outline', label: t('plants.waterEvery'), value: wateringInterval },
          { icon: LIGHT_ICONS[light], label: t('plants.light'), value: t(`enums.light.${light}`) },
          { icon: 'hand-left-outline', label: t('plants.care'), value: t(`enums.care.${care}`) },
        ]}
      />
      <PetWarning plants={plants} />
      {plants.length > 1 && (
        <Text variant="caption" tone="muted">
          {t('airKits.careSummaryNote')}
        </Text>
      )}
    </View>
  );
}
