import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MATERIAL_CATEGORIES } from '@/domain/enums';
import { searchMaterials, sortMaterials } from '@/domain/materials';
import type { Material } from '@/types/api';

import { useMaterials } from './useCatalog';
import { useUser } from './useUser';

/** The listed materials that match the text, best for the user first. Undefined until the catalog is known. */
export function useMaterialSearch(searchText: string): Material[] | undefined {
  const { t } = useTranslation();
  const { climateZone } = useUser();
  const { data: materials } = useMaterials();
  const listedMaterials = useMemo(
    () =>
      materials &&
      sortMaterials(
        materials.filter((material) => !material.archived),
        climateZone,
      ),
    [materials, climateZone],
  );

  return useMemo(() => {
    const categoryLabels = new Map(
      MATERIAL_CATEGORIES.map((category) => [category, t(`enums.category.${category}`)]),
    );
    return (
      listedMaterials &&
      searchMaterials(listedMaterials, searchText, (category) => categoryLabels.get(category) ?? '')
    );
  }, [listedMaterials, searchText, t]);
}
