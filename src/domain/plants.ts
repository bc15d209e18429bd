import type { Plant, PlantCare, PlantLight } from '@/types/api';

import { createSearchMatcher, matchesFilter } from './search';

/** An empty list matches every level. */
export interface PlantFilters {
  lightLevels: PlantLight[];
  careLevels: PlantCare[];
  petSafeOnly: boolean;
}

export const NO_PLANT_FILTERS: PlantFilters = { lightLevels: [], careLevels: [], petSafeOnly: false };

/** The unarchived plants in catalog order; with `hasPets`, the pet-safe ones come first. */
export function getBrowsablePlants(plants: readonly Plant[], hasPets: boolean): Plant[] {
  const listedPlants = plants.filter((plant) => !plant.archived);
  if (!hasPets) return listedPlants;
  return [
    ...listedPlants.filter((plant) => plant.petSafe),
    ...listedPlants.filter((plant) => !plant.petSafe),
  ];
}

export function searchPlants(plants: readonly Plant[], query: string): Plant[] {
  const matchesQuery = createSearchMatcher(query);
  return plants.filter((plant) => matchesQuery([plant.name, plant.botanicalName, ...plant.aliases]));
}

export function filterPlants(
  plants: readonly Plant[],
  { lightLevels, careLevels, petSafeOnly }: PlantFilters,
): Plant[] {
  return plants.filter(
    (plant) =>
      matchesFilter(lightLevels, plant.light) &&
      matchesFilter(careLevels, plant.care) &&
      (!petSafeOnly || plant.petSafe),
  );
}

export function countPlantFilters({ lightLevels, careLevels, petSafeOnly }: PlantFilters): number {
  return lightLevels.length + careLevels.length + Number(petSafeOnly);
}
