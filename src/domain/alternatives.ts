import type { ClimateZone, EstimateLine, Material, MaterialCategory, RoomType } from '@/types/api';

import { VOC_LEVELS } from './enums';
import {
  calculateCarbonKg,
  calculateInstalledCost,
  calculateLine,
  createLineSnapshot,
  type LineSnapshot,
  roundToTotalStep,
} from './estimate';
import { hasLine, type LineKey } from './estimateDraft';
import { getCarbonPerSqft, suitsClimate, suitsRoom } from './materials';
import type { RoomSize } from './roomSize';

const MAX_ALTERNATIVE_COUNT = 3;
const MIN_CARBON_REDUCTION = 0.3;

/** Materials in these categories are not interchangeable. */
const CATEGORIES_WITHOUT_ALTERNATIVES: readonly MaterialCategory[] = ['structure', 'roofing'];

export interface AlternativeContext {
  materials: readonly Material[];
  roomType: RoomType;
  climateZone: ClimateZone | null;
  /** The estimate's lines; their materials are not offered again for the same surface. */
  lines: readonly LineKey[];
}

export interface Alternative {
  material: Material;
  savedCarbonKg: number;
  /** The change in mid installed price, to the nearest ₹100. Negative is cheaper. */
  priceDifferenceInr: number;
}

/** Lowest carbon first. The result does not depend on the room size, so it survives a dimension edit. */
export function findAlternativeMaterials(
  line: LineSnapshot,
  { materials, roomType, climateZone, lines }: AlternativeContext,
): Material[] {
  const currentMaterial = materials.find((material) => material.id === line.materialId);
  if (!currentMaterial || CATEGORIES_WITHOUT_ALTERNATIVES.includes(line.category)) return [];
  const maxCarbonPerSqft = (line.carbonKgPerUnit / line.coveragePerUnitSqft) * (1 - MIN_CARBON_REDUCTION);

  return materials
    .filter(
      (material) =>
        material.category === line.category &&
        material.surfaces.includes(line.surface) &&
        !material.archived &&
        !material.conventional &&
        suitsClimate(material, climateZone) &&
        suitsRoom(material, roomType) &&
        VOC_LEVELS.indexOf(material.vocLevel) <= VOC_LEVELS.indexOf(currentMaterial.vocLevel) &&
        getCarbonPerSqft(material) <= maxCarbonPerSqft &&
        !hasLine(lines, line.surface, material.id),
    )
    .sort((first, second) => getCarbonPerSqft(first) - getCarbonPerSqft(second))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

function calculateMidInstalledPrice(line: EstimateLine): number {
  const { lowInr, highInr } = calculateInstalledCost(line);
  return (lowInr + highInr) / 2;
}

/** What each material would change in a room of this size. A saving that rounds to 0 kg is dropped. */
export function compareAlternatives(
  snapshot: LineSnapshot,
  materials: readonly Material[],
  size: RoomSize,
): Alternative[] {
  const currentLine = calculateLine(snapshot, size);
  return materials
    .map((material) => {
      const line = calculateLine(createLineSnapshot(material, snapshot.surface), size);
      return {
        material,
        savedCarbonKg: calculateCarbonKg([currentLine]) - calculateCarbonKg([line]),
        priceDifferenceInr: roundToTotalStep(
          calculateMidInstalledPrice(line) - calculateMidInstalledPrice(currentLine),
        ),
      };
    })
    .filter(({ savedCarbonKg }) => savedCarbonKg > 0);
}
