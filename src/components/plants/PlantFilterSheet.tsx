import { useTranslation } from 'react-i18next';

import { FilterSheet } from '@/components/catalog/FilterSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PLANT_CARE_LEVELS, PLANT_LIGHT_LEVELS } from '@/domain/enums';
import { NO_PLANT_FILTERS, type PlantFilters } from '@/domain/plants';

import { LIGHT_ICONS } from './lightIcons';

interface PlantFilterSheetProps {
  filters: PlantFilters;
  resultCount: number;
  onChange: (filters: PlantFilters) => void;
  onClose: () => void;
}

export function PlantFilterSheet({ filters, resultCount, onChange, onClose }: PlantFilterSheetProps) {
  const { t } = useTranslation();
  return (
    <FilterSheet
      resultLabel={t('plants.showResults', { count: resultCount })}
      onReset={() => onChange(NO_PLANT_FILTERS)}
      onClose={onClose}
    >
      <ChipGroup
        label={t('plants.light')}
        options={PLANT_LIGHT_LEVELS.map((level) => ({
          value: level,
          label: t(`enums.light.${level}`),
          icon: LIGHT_ICONS[level],
        }))}
        values={filters.lightLevels}
        onChange={(lightLevels) => onChange({ ...filters, lightLevels })}
      />
      <ChipGroup
        label={t('plants.care')}
        options={PLANT_CARE_LEVELS.map((level) => ({ value: level, label: t(`enums.care.${level}`) }))}
        values={filters.careLevels}
        onChange={(careLevels) => onChange({ ...filters, careLevels })}
      />
      <SwitchRow
        icon="paw-outline"
        label={t('plants.petSafeOnly')}
        value={filters.petSafeOnly}
        onChange={(petSafeOnly) => onChange({ ...filters, petSafeOnly })}
      />
    </FilterSheet>
  );
}
