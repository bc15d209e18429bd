import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CLIMATE_ZONES } from '@/domain/enums';
import { playSelectionHaptic } from '@/services/haptics';
import type { ClimateZone } from '@/types/api';

import { CLIMATE_ICONS } from './climateIcons';

interface ClimateGridProps {
  value: ClimateZone | undefined;
  onChange: (climateZone: ClimateZone) => void;
}

export function ClimateGrid({ value, onChange }: ClimateGridProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('profile.climate')} className="-m-1 flex-row flex-wrap">
      {CLIMATE_ZONES.map((climateZone) => (
        <View key={climateZone} className="min-w-[33.3%] p-1">
          <PressableCard
            aria-label={t(`enums.climateZone.${climateZone}`)}
            selected={climateZone === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(climateZone);
            }}
            className="gap-2 p-3"
          >
            <Icon name={CLIMATE_ICONS[climateZone]} size={24} color="primary" />
            <Text variant="caption" weight="semibold">
              {t(`enums.climateZone.${climateZone}`)}
            </Text>
          </PressableCard>
        </View>
      ))}
    </View>
  );
}
