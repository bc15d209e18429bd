import type { TFunction } from 'i18next';

import { suitsClimate, suitsRoom } from '@/domain/materials';
import type { ClimateZone, Material, RoomType } from '@/types/api';

/** Why the material may be a poor choice for this room. */
export function getMaterialWarnings(
  t: TFunction,
  material: Material,
  roomType: RoomType,
  climateZone: ClimateZone | null,
): string[] {
  if (material.archived) return [t('common.noLongerListed')];
  return [
    ...(suitsRoom(material, roomType) ? [] : [t('estimates.lines.notForWetRoom')]),
    ...(suitsClimate(material, climateZone) ? [] : [t('materials.unsuitedToClimate')]),
  ];
}
