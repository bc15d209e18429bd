export const FEET_PER_METRE = 3.2808;
export const INCHES_PER_FOOT = 12;

export type LengthUnit = 'metres' | 'feet';

export interface RoomSize {
  lengthM: number;
  widthM: number;
  heightM: number;
}

export type DimensionName = keyof RoomSize;

export const DIMENSION_NAMES: readonly DimensionName[] = ['lengthM', 'widthM', 'heightM'];

export const DIMENSION_LIMITS = {
  lengthM: { minM: 0.5, maxM: 30 },
  widthM: { minM: 0.5, maxM: 30 },
  heightM: { minM: 2, maxM: 6 },
} as const;

export interface FeetAndInches {
  feet: number;
  inches: number;
}

/** Rounds to the nearest inch before splitting, so `inches` is never 12. */
export function convertToFeetAndInches(valueM: number): FeetAndInches {
  const totalInches = Math.round(valueM * FEET_PER_METRE * INCHES_PER_FOOT);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Uses the area formula's factor, unrounded, so a 10 × 12 ft room measures 120 sqft. */
export function convertToMetres({ feet, inches }: FeetAndInches): number {
  return (feet + inches / INCHES_PER_FOOT) / FEET_PER_METRE;
}
