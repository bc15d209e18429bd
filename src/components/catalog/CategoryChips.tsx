import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/ChipRow';
import { MATERIAL_CATEGORIES } from '@/domain/enums';
import type { MaterialCategory } from '@/types/api';

interface CategoryChipsProps {
  /** Null is All. */
  value: MaterialCategory | null;
  onChange: (category: MaterialCategory | null) => void;
}

export const CategoryChips = memo(function CategoryChips({ value, onChange }: CategoryChipsProps) {
  const { t } = useTranslation();
  const options = MATERIAL_CATEGORIES.map((category) => ({
    value: category,
    label: t(`enums.category.${category}`),
  }));
  return (
    <ChipRow
      label={t('materials.category')}
      options={[{ value: null, label: t('common.all') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
});
