import { FavoriteList } from '@/components/favorites/FavoriteList';
import { PlantRow } from '@/components/plants/PlantRow';
import { usePlants } from '@/hooks/useCatalog';

export function SavedPlants() {
  return (
    <FavoriteList
      itemType="plant"
      catalogQuery={usePlants()}
      renderRow={(plant, syncBadge) => <PlantRow plant={plant}>{syncBadge}</PlantRow>}
    />
  );
}
