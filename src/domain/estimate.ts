import type { Estimate, EstimateLine, Material, Surface } from '@/types/api';

import { FEET_PER_METRE, type RoomSize } from './roomSize';

export const MAX_ESTIMATE_COUNT = 200;
export const MAX_LINE_COUNT = 10;
export const MAX_ESTIMATE_NAME_LENGTH = 60;

/** The share of the walls that doors and windows leave. */
const WALL_COVERAGE_FACTOR = 0.85;
const WASTAGE_FACTOR = 1.1;
const LABOUR_FACTOR = 1.25;
const TOTAL_STEP_INR = 100;

/** The part of a line that is copied from its material, and does not depend on the room size. */
export type LineSnapshot = Omit<EstimateLine, 'areaSqft' | 'unitsNeeded' | 'lowInr' | 'highInr'>;

export type EstimateContent = Omit<Estimate, 'id' | 'name' | 'updatedAt'>;

export interface RupeeRange {
  lowInr: number;
  highInr: number;
}

/** Removes binary floating-point error before rounding: 120 × 1.1 evaluates to 132.00000000000003. */
function removeFloatError(value: number): number {
  return Number(value.toFixed(6));
}

export function roundHalfUp(value: number, step = 1): number {
  return Math.round(removeFloatError(value / step)) * step;
}

export function roundToTotalStep(amountInr: number): number {
  return roundHalfUp(amountInr, TOTAL_STEP_INR);
}

function sumRanges(ranges: readonly RupeeRange[]): RupeeRange {
  return {
    lowInr: ranges.reduce((sum, range) => sum + range.lowInr, 0),
    highInr: ranges.reduce((sum, range) => sum + range.highInr, 0),
  };
}

export function createLineSnapshot(material: Material, surface: Surface): LineSnapshot {
  return {
    surface,
    materialId: material.id,
    materialName: material.name,
    category: material.category,
    unit: material.unit,
    priceMinInr: material.priceMinInr,
    priceMaxInr: material.priceMaxInr,
    coveragePerUnitSqft: material.coveragePerUnitSqft,
    installedMinInrPerSqft: material.installedMinInrPerSqft,
    installedMaxInrPerSqft: material.installedMaxInrPerSqft,
    carbonKgPerUnit: material.carbonKgPerUnit,
  };
}

export function calculateAreaSqft(surface: Surface, { lengthM, widthM, heightM }: RoomSize): number {
  const areaSqm =
    surface === 'walls' ? 2 * (lengthM + widthM) * heightM * WALL_COVERAGE_FACTOR : lengthM * widthM;
  return areaSqm * FEET_PER_METRE ** 2;
}

export function calculateLine(snapshot: LineSnapshot, size: RoomSize): EstimateLine {
  const areaSqft = calculateAreaSqft(snapshot.surface, size);
  const unitsNeeded = (areaSqft * WASTAGE_FACTOR) / snapshot.coveragePerUnitSqft;
  return {
    ...snapshot,
    areaSqft,
    unitsNeeded,
    lowInr: roundHalfUp(unitsNeeded * snapshot.priceMinInr),
    highInr: roundHalfUp(unitsNeeded * snapshot.priceMaxInr),
  };
}

export function calculateEstimate(
  roomType: Estimate['roomType'],
  size: RoomSize,
  snapshots: readonly LineSnapshot[],
): EstimateContent {
  const lines = snapshots.map((snapshot) => calculateLine(snapshot, size));
  const { lowInr, highInr } = sumRanges(lines);
  return {
    roomType,
    lengthM: size.lengthM,
    widthM: size.widthM,
    heightM: size.heightM,
    lines,
    totalLowInr: roundToTotalStep(lowInr * LABOUR_FACTOR),
    totalHighInr: roundToTotalStep(highInr * LABOUR_FACTOR),
  };
}

export function calculateLabour(lines: readonly EstimateLine[]): RupeeRange {
  const { lowInr, highInr } = sumRanges(lines);
  return {
    lowInr: roundHalfUp(lowInr * (LABOUR_FACTOR - 1)),
    highInr: roundHalfUp(highInr * (LABOUR_FACTOR - 1)),
  };
}

/** Area × installed rate, unrounded, and never below the line's cost with labour. */
export function calculateInstalledCost(line: EstimateLine): RupeeRange {
  return {
    lowInr: Math.max(line.areaSqft * (line.installedMinInrPerSqft ?? 0), line.lowInr * LABOUR_FACTOR),
    highInr: Math.max(line.areaSqft * (line.installedMaxInrPerSqft ?? 0), line.highInr * LABOUR_FACTOR),
  };
}

export function calculateContractorRange(lines: readonly EstimateLine[]): RupeeRange {
  const { lowInr, highInr } = sumRanges(lines.map(calculateInstalledCost));
  return { lowInr: roundToTotalStep(lowInr), highInr: roundToTotalStep(highInr) };
}

/** Each line rounds to a whole kg first, so the displayed lines, total and savings add up. */
export function calculateCarbonKg(lines: readonly EstimateLine[]): number {
  return lines.reduce((sum, line) => sum + roundHalfUp(line.unitsNeeded * line.carbonKgPerUnit), 0);
}

/** Litres and pieces are sold whole. */
export function calculateUnitsToBuy({
  unit,
  unitsNeeded,
}: Pick<EstimateLine, 'unit' | 'unitsNeeded'>): number {
  return unit === 'sqft' ? unitsNeeded : Math.ceil(removeFloatError(unitsNeeded));
}
