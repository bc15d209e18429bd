import { FavoriteList } from '@/components/favorites/FavoriteList';
import { MaterialRow } from '@/components/materials/MaterialRow';
import { useMaterials } from '@/hooks/useCatalog';

export function SavedMaterials() {
  return (
    <FavoriteList
      itemType="material"
      catalogQuery={useMaterials()}
      renderRow={(material, syncBadge) => <MaterialRow material={material}>{syncBadge}</MaterialRow>}
    />
  );
}
