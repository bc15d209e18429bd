import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/ChipRow';
import { MATERIAL_CATEGORIES } from '@/domain/enums';
import type { MaterialCategory } from '@/types/api';

interface CategoryChipsProps {
  categories?: readonly MaterialCategory[];
  /** Null is All. */
  value: MaterialCategory | null;
  onChange: (category: MaterialCategory | null) => void;
}

export const CategoryChips = memo(function CategoryChips({
  categories = MATERIAL_CATEGORIES,
  value,
  onChange,
}: CategoryChipsProps) {
  const { t } = useTranslation();
  const options = categories.map((category) => ({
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
