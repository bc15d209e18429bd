import type { Material, MaterialCategory, RoomType, Surface } from '@/types/api';

import { MATERIAL_CATEGORIES } from './enums';
import { suitsRoom } from './materials';

/** What a renovation usually needs, as opposed to structure, roofing, insulation and boards. */
const FINISH_CATEGORIES: readonly MaterialCategory[] = ['flooring', 'wall_finish', 'paint'];

interface SurfaceFilter {
  surface: Surface;
  roomType: RoomType;
  /** Null does not filter. */
  category: MaterialCategory | null;
}

/** Materials that suit the room first, then finishes. Ties keep their order. */
export function listSurfaceMaterials(
  materials: readonly Material[],
  { surface, roomType, category }: SurfaceFilter,
): Material[] {
  const isFinish = (material: Material) => FINISH_CATEGORIES.includes(material.category);
  return materials
    .filter(
      (material) =>
        material.surfaces.includes(surface) && (category === null || material.category === category),
    )
    .sort(
      (first, second) =>
        Number(suitsRoom(second, roomType)) - Number(suitsRoom(first, roomType)) ||
        Number(isFinish(second)) - Number(isFinish(first)),
    );
}

/** The categories that have a listed material for the surface. */
export function listSurfaceCategories(materials: readonly Material[], surface: Surface): MaterialCategory[] {
  return MATERIAL_CATEGORIES.filter((category) =>
    materials.some(
      (material) =>
        !material.archived && material.category === category && material.surfaces.includes(surface),
    ),
  );
}
