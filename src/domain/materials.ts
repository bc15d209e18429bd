import type { BudgetBand, ClimateZone, Material, MaterialCategory, RoomType, VocLevel } from '@/types/api';

import { createSearchMatcher, matchesFilter } from './search';

const WET_ROOM_TYPES: readonly RoomType[] = ['bathroom', 'balcony'];

/** An empty list, or a null category, does not filter. */
export interface MaterialFilters {
  category: MaterialCategory | null;
  carbonScores: number[];
  vocLevels: VocLevel[];
  priceBands: BudgetBand[];
}

export const NO_MATERIAL_FILTERS: MaterialFilters = {
  category: null,
  carbonScores: [],
  vocLevels: [],
  priceBands: [],
};

export function suitsClimate(material: Material, climateZone: ClimateZone | null): boolean {
  return climateZone === null || material.climates.includes(climateZone);
}

export function suitsRoom(material: Material, roomType: RoomType): boolean {
  return material.wetAreaSafe || !WET_ROOM_TYPES.includes(roomType);
}

export function getCarbonPerSqft(material: Material): number {
  return material.carbonKgPerUnit / material.coveragePerUnitSqft;
}

/** Conventional materials last, then those that suit the climate first, then by carbon score. Ties keep their order. */
export function sortMaterials(materials: readonly Material[], climateZone: ClimateZone | null): Material[] {
  return [...materials].sort(
    (first, second) =>
      Number(first.conventional) - Number(second.conventional) ||
      Number(suitsClimate(second, climateZone)) - Number(suitsClimate(first, climateZone)) ||
      first.carbonScore - second.carbonScore,
  );
}

/** Matches names, aliases and categories; `getCategoryLabel` adds the category's translated name. */
export function searchMaterials(
  materials: readonly Material[],
  searchText: string,
  getCategoryLabel: (category: MaterialCategory) => string = () => '',
): Material[] {
  const matchesSearch = createSearchMatcher(searchText);
  return materials.filter(({ name, aliases, category }) =>
    matchesSearch([name, ...aliases, category, getCategoryLabel(category)]),
  );
}

export function filterMaterials(materials: readonly Material[], filters: MaterialFilters): Material[] {
  return materials.filter(
    (material) =>
      (filters.category === null || filters.category === material.category) &&
      matchesFilter(filters.carbonScores, material.carbonScore) &&
      matchesFilter(filters.vocLevels, material.vocLevel) &&
      matchesFilter(filters.priceBands, material.priceBand),
  );
}

/** The first listed conventional material of the category by name, unless that is `material` itself. */
export function findConventionalReference(
  material: Material,
  materials: readonly Material[],
): Material | undefined {
  const [reference] = materials
    .filter((other) => other.conventional && !other.archived && other.category === material.category)
    .sort((first, second) => first.name.localeCompare(second.name));
  return reference?.id === material.id ? undefined : reference;
}
