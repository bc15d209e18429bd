import type {
  BudgetBand,
  ClimateZone,
  MaterialCategory,
  MaterialUnit,
  PlantCare,
  PlantLight,
  RoomType,
  Surface,
  VocLevel,
} from '@/types/api';

// The API's enum values in display order. Ordered scales run from lowest to highest.
export const CLIMATE_ZONES: readonly ClimateZone[] = [
  'hot_dry',
  'warm_humid',
  'composite',
  'temperate',
  'cold',
];
export const BUDGET_BANDS: readonly BudgetBand[] = ['economy', 'mid', 'premium'];
export const ROOM_TYPES: readonly RoomType[] = [
  'living',
  'bedroom',
  'kitchen',
  'bathroom',
  'balcony',
  'study',
];
export const SURFACES: readonly Surface[] = ['floor', 'walls', 'ceiling'];
export const MATERIAL_CATEGORIES: readonly MaterialCategory[] = [
  'flooring',
  'wall_finish',
  'paint',
  'roofing',
  'structure',
  'insulation',
  'furniture_board',
];
export const MATERIAL_UNITS: readonly MaterialUnit[] = ['sqft', 'litre', 'piece'];
export const VOC_LEVELS: readonly VocLevel[] = ['zero', 'low', 'medium'];
export const CARBON_SCORES: readonly number[] = [1, 2, 3, 4, 5];
export const PLANT_LIGHT_LEVELS: readonly PlantLight[] = ['low', 'medium', 'bright_indirect', 'direct_sun'];
export const PLANT_CARE_LEVELS: readonly PlantCare[] = ['easy', 'moderate', 'demanding'];
