import type { Material, MaterialCategory } from '@/types/api';

const BOARD_CATEGORIES: readonly MaterialCategory[] = ['flooring', 'wall_finish', 'paint', 'furniture_board'];

/** Whether the server's moodboard generation can select the material. */
export function isBoardMaterial(material: Material): boolean {
  return !material.conventional && BOARD_CATEGORIES.includes(material.category);
}

/** Appends `id`, or removes it if it is present. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** Swaps `id` with its predecessor, if it has one. */
export function moveIdUp(ids: readonly string[], id: string): string[] {
  const newIndex = Math.max(0, ids.indexOf(id) - 1);
  const otherIds = ids.filter((otherId) => otherId !== id);
  return [...otherIds.slice(0, newIndex), id, ...otherIds.slice(newIndex)];
}
