import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { PlantFilters } from '@/domain/plants';
import { toggleValue } from '@/domain/search';
import type { PlantLight } from '@/types/api';

import { LIGHT_ICONS } from './lightIcons';

interface PlantFilterChipsProps {
  filters: PlantFilters;
  onChange: (filters: PlantFilters) => void;
}

/** The most used filters. PlantFilterSheet has all of them. */
export const PlantFilterChips = memo(function PlantFilterChips({ filters, onChange }: PlantFilterChipsProps) {
  const { t } = useTranslation();
  const renderLightChip = (level: PlantLight) => (
    <Chip
      icon={LIGHT_ICONS[level]}
      label={t(`plants.lightNeed.${level}`)}
      selected={filters.lightLevels.includes(level)}
      onPress={() => onChange({ ...filters, lightLevels: toggleValue(filters.lightLevels, level) })}
    />
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-5"
    >
      <Chip
        icon="paw-outline"
        label={t('plants.petSafe')}
        selected={filters.petSafeOnly}
        onPress={() => onChange({ ...filters, petSafeOnly: !filters.petSafeOnly })}
      />
      {renderLightChip('low')}
      <Chip
        icon="happy-outline"
        label={t('plants.careNeed.easy')}
        selected={filters.careLevels.includes('easy')}
        onPress={() => onChange({ ...filters, careLevels: toggleValue(filters.careLevels, 'easy') })}
      />
      {renderLightChip('bright_indirect')}
      {renderLightChip('direct_sun')}
    </ScrollView>
  );
});
