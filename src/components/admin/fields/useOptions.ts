import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option';
import {
  CARBON_SCORES,
  CLIMATE_ZONES,
  MATERIAL_CATEGORIES,
  MATERIAL_UNITS,
  PLANT_CARE_LEVELS,
  PLANT_LIGHT_LEVELS,
  ROOM_TYPES,
  SURFACES,
  VOC_LEVELS,
} from '@/domain/enums';

function createOptions<Value>(values: readonly Value[], getLabel: (value: Value) => string): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

/** The translated options of each enum that a form offers. */
export function useOptions() {
  const { t } = useTranslation();
  return {
    carbonScores: createOptions(CARBON_SCORES, String),
    careLevels: createOptions(PLANT_CARE_LEVELS, (care) => t(`enums.care.${care}`)),
    categories: createOptions(MATERIAL_CATEGORIES, (category) => t(`enums.category.${category}`)),
    climateZones: createOptions(CLIMATE_ZONES, (zone) => t(`enums.climateZone.${zone}`)),
    lightLevels: createOptions(PLANT_LIGHT_LEVELS, (light) => t(`enums.light.${light}`)),
    roomTypes: createOptions(ROOM_TYPES, (roomType) => t(`enums.roomName.${roomType}`)),
    surfaces: createOptions(SURFACES, (surface) => t(`enums.surface.${surface}`)),
    units: createOptions(MATERIAL_UNITS, (unit) => t(`enums.unit.${unit}`)),
    vocLevels: createOptions(VOC_LEVELS, (level) => t(`enums.vocLevel.${level}`)),
  };
}
