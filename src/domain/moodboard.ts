import type { Material, MoodboardDraft, RoomType } from '@/types/api';

import type { SurfaceLine } from './roomContents';
import type { RoomSize } from './roomSize';

export const MAX_MOODBOARD_COUNT = 200;
export const MAX_MOODBOARD_NAME_LENGTH = 60;

/** A board has no dimensions, so its preview shows a typical room of its type. */
export const TYPICAL_ROOM_SIZES: Record<RoomType, RoomSize> = {
  living: { lengthM: 4.8, widthM: 4.4, heightM: 2.9 },
  bedroom: { lengthM: 4.2, widthM: 3.9, heightM: 2.8 },
  kitchen: { lengthM: 4, widthM: 3.2, heightM: 2.7 },
  bathroom: { lengthM: 3.2, widthM: 2.7, heightM: 2.5 },
  balcony: { lengthM: 4.4, widthM: 2.4, heightM: 2.6 },
  study: { lengthM: 3.7, widthM: 3.4, heightM: 2.7 },
};

/** A line for each floor and wall material. Furniture boards cover no surface of the room. */
export function getSurfaceLines(materials: readonly Material[]): SurfaceLine[] {
  return materials.flatMap(({ id, category }): SurfaceLine[] => {
    if (category === 'flooring') return [{ surface: 'floor', materialId: id }];
    return category === 'wall_finish' || category === 'paint' ? [{ surface: 'walls', materialId: id }] : [];
  });
}

/** The generated fields of a draft or of a saved board. */
export function extractDraft(board: MoodboardDraft): MoodboardDraft {
  const { roomType, styleId, palette, materialIds, plantIds, variantIndex } = board;
  return { roomType, styleId, palette, materialIds, plantIds, variantIndex };
}

export function isSameDraft(first: MoodboardDraft, second: MoodboardDraft): boolean {
  return JSON.stringify(extractDraft(first)) === JSON.stringify(extractDraft(second));
}

/** The colour behind the room preview. `palette` holds `#RRGGBB` values, in any order. */
export function findLightestColor(palette: readonly string[]): string | undefined {
  return [...palette].sort((first, second) => calculateLuma(second) - calculateLuma(first))[0];
}

function calculateLuma(hexColor: string): number {
  const readChannel = (offset: number) => parseInt(hexColor.slice(offset, offset + 2), 16);
  return 0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5);
}
