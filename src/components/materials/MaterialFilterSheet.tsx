import { useTranslation } from 'react-i18next';

import { FilterSheet } from '@/components/catalog/FilterSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { BUDGET_BANDS, CARBON_SCORES, VOC_LEVELS } from '@/domain/enums';
import { type MaterialFilters, NO_MATERIAL_FILTERS } from '@/domain/materials';

interface MaterialFilterSheetProps {
  filters: MaterialFilters;
  resultCount: number;
  onChange: (filters: MaterialFilters) => void;
  onClose: () => void;
}

export function MaterialFilterSheet({ filters, resultCount, onChange, onClose }: MaterialFilterSheetProps) {
  const { t } = useTranslation();
  return (
    <FilterSheet
      resultLabel={t('materials.show', { count: resultCount })}
      onReset={() => onChange(NO_MATERIAL_FILTERS)}
      onClose={onClose}
    >
      <ChipGroup
        label={t('materials.carbonFilter')}
        options={CARBON_SCORES.map((score) => ({ value: score, label: String(score), icon: 'leaf' }))}
        values={filters.carbonScores}
        onChange={(carbonScores) => onChange({ ...filters, carbonScores })}
      />
      <ChipGroup
        label={t('materials.vocFilter')}
        options={VOC_LEVELS.map((level) => ({ value: level, label: t(`enums.vocLevel.${level}`) }))}
        values={filters.vocLevels}
        onChange={(vocLevels) => onChange({ ...filters, vocLevels })}
      />
      <ChipGroup
        label={t('materials.priceFilter')}
        options={BUDGET_BANDS.map((band) => ({ value: band, label: t(`enums.priceBand.${band}`) }))}
        values={filters.priceBands}
        onChange={(priceBands) => onChange({ ...filters, priceBands })}
      />
    </FilterSheet>
  );
}
