import { t } from 'i18next';

import { convertToFeetAndInches, type LengthUnit, type RoomSize } from '@/domain/roomSize';

import { formatNumber } from './formatNumber';

export type FloorOrRoomSize = Omit<RoomSize, 'heightM'> & Partial<RoomSize>;

/** `10 ft 7 in`, or `12 ft`, with no-break spaces. */
export function formatFeetAndInches(valueM: number): string {
  const { feet, inches } = convertToFeetAndInches(valueM);
  const inchWords = inches === 0 ? [] : [inches, t('estimates.units.inches')];
  return [feet, t('estimates.units.feet'), ...inchWords].join('\u00A0');
}

/** `4 × 3 m` or `10 ft 7 in × 12 ft`; with `heightM`, the height comes third. */
export function formatRoomSize({ lengthM, widthM, heightM }: FloorOrRoomSize, unit: LengthUnit): string {
  const valuesM = heightM === undefined ? [lengthM, widthM] : [lengthM, widthM, heightM];
  if (unit === 'feet') return valuesM.map(formatFeetAndInches).join(' × ');
  const metresText = valuesM.map((valueM) => formatNumber(valueM, 2)).join(' × ');
  return `${metresText} ${t('estimates.units.metres')}`;
}
