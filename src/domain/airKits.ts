import type { TFunction } from 'i18next';
import { object, string } from 'yup';

import type { AirKit, AirKitItem, Plant, PlantCare, PlantLight } from '@/types/api';

import { PLANT_CARE_LEVELS, PLANT_LIGHT_LEVELS, ROOM_TYPES } from './enums';
import { createTextSchema } from './textSchema';

export const MAX_AIR_KIT_COUNT = 100;
const MAX_AIR_KIT_NAME_LENGTH = 40;
export const MAX_ITEM_COUNT = 100;
export const MAX_QUANTITY = 20;

export type AirKitDetails = Pick<AirKit, 'name' | 'room'>;

export interface CareSummary {
  minWaterEveryDays: number;
  maxWaterEveryDays: number;
  /** The highest level among the plants. */
  light: PlantLight;
  /** The highest level among the plants. */
  care: PlantCare;
}

export function createAirKitSchema(t: TFunction) {
  return object({
    name: createTextSchema(t, { maxLength: MAX_AIR_KIT_NAME_LENGTH }),
    room: string().oneOf(ROOM_TYPES).required(),
  });
}

/** Truncates by code points, for a name that comes from a record with a higher limit. */
export function truncateAirKitName(name: string): string {
  return [...name].slice(0, MAX_AIR_KIT_NAME_LENGTH).join('').trim();
}

export function getQuantity(items: AirKitItem[], plantId: string): number {
  return items.find((item) => item.plantId === plantId)?.quantity ?? 0;
}

export function sumQuantities(items: AirKitItem[]): number {
  return items.reduce((sum, item) => sum + item.quantity, 0);
}

export function canIncrementQuantity(items: AirKitItem[], plantId: string): boolean {
  const quantity = getQuantity(items, plantId);
  return quantity === 0 ? items.length < MAX_ITEM_COUNT : quantity < MAX_QUANTITY;
}

/** A plant that is not in `items` is inserted at `index`, by default last. At a limit, `items` is returned. */
export function incrementQuantity(items: AirKitItem[], plantId: string, index = items.length): AirKitItem[] {
  if (!canIncrementQuantity(items, plantId)) return items;
  if (getQuantity(items, plantId) > 0) return addToQuantity(items, plantId, 1);
  return [...items.slice(0, index), { plantId, quantity: 1 }, ...items.slice(index)];
}

/** An item whose quantity reaches 0 is removed. */
export function decrementQuantity(items: AirKitItem[], plantId: string): AirKitItem[] {
  return addToQuantity(items, plantId, -1).filter((item) => item.quantity > 0);
}

function addToQuantity(items: AirKitItem[], plantId: string, delta: number): AirKitItem[] {
  return items.map((item) =>
    item.plantId === plantId ? { plantId, quantity: item.quantity + delta } : item,
  );
}

/** A repeated ID becomes one item with a higher quantity. */
export function createItems(plantIds: readonly string[]): AirKitItem[] {
  return plantIds.reduce<AirKitItem[]>((items, plantId) => incrementQuantity(items, plantId), []);
}

/** Returns null when `plants` is empty. */
export function summarizeCare(plants: readonly Plant[]): CareSummary | null {
  const light = PLANT_LIGHT_LEVELS.filter((level) => plants.some((plant) => plant.light === level)).pop();
  const care = PLANT_CARE_LEVELS.filter((level) => plants.some((plant) => plant.care === level)).pop();
  if (!light || !care) return null;
  const intervals = plants.map((plant) => plant.waterEveryDays);
  return {
    minWaterEveryDays: Math.min(...intervals),
    maxWaterEveryDays: Math.max(...intervals),
    light,
    care,
  };
}
