import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CLIMATE_ZONES } from '@/domain/enums';
import { playSelectionHaptic } from '@/services/haptics';
import type { ClimateZone } from '@/types/api';

import { CLIMATE_ICONS } from './climateIcons';

// Three columns fit the longest climate name from this window width on, at the default font scale.
const MIN_THREE_COLUMN_WIDTH = 380;

interface ClimateGridProps {
  value: ClimateZone | undefined;
  onChange: (climateZone: ClimateZone) => void;
}

export function ClimateGrid({ value, onChange }: ClimateGridProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const cellClasses = width / fontScale >= MIN_THREE_COLUMN_WIDTH ? 'w-[33.3%] p-1' : 'w-1/2 p-1';
  return (
    <View role="radiogroup" aria-label={t('profile.climate')} className="-m-1 flex-row flex-wrap">
      {CLIMATE_ZONES.map((climateZone) => (
        <View key={climateZone} className={cellClasses}>
          <PressableCard
            aria-label={t(`enums.climateZone.${climateZone}`)}
            selected={climateZone === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(climateZone);
            }}
            className="grow gap-2 p-3"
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
