import type { Material, Plant } from '@/types/api';

import { useMaterialsById, usePlantsById } from './useCatalog';

export type CatalogItem = ({ itemType: 'material' } & Material) | ({ itemType: 'plant' } & Plant);

/** The materials and plants with the given IDs, in that order; unknown IDs are skipped. */
export function useCatalogItems(ids: readonly string[]): CatalogItem[] {
  const materialsById = useMaterialsById();
  const plantsById = usePlantsById();
  return ids.flatMap((id): CatalogItem[] => {
    const material = materialsById.get(id);
    if (material) return [{ itemType: 'material', ...material }];
    const plant = plantsById.get(id);
    return plant ? [{ itemType: 'plant', ...plant }] : [];
  });
}
