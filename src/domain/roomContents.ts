/** Chooses a room preview's visible materials, and positions its windows and plants. */
import type { Material, MaterialCategory, Plant, Surface } from '@/types/api';

import type { Matrix, Point } from './affine';
import type { RoomGeometry } from './roomGeometry';

/** From the innermost layer of a surface to the outermost. */
const LAYER_ORDER: readonly MaterialCategory[] = [
  'insulation',
  'structure',
  'roofing',
  'furniture_board',
  'wall_finish',
  'flooring',
  'paint',
];

export const WINDOW_ASPECT_RATIO = 1.42;
const WALL_LENGTH_PER_WINDOW_M = 3.6;
const MAX_WINDOW_COUNT = 5;
const MIN_WINDOW_WALL_LENGTH_M = 1.6;

/** Fractions of the room's length and width, for the tallest plant first. */
const PLANT_POSITIONS = [
  [0.17, 0.2],
  [0.17, 0.86],
  [0.89, 0.16],
] as const;
const MIN_PLANT_SIZE_M = 0.8;
const PLANT_SCALE = 1.05;

export interface SurfaceLine {
  surface: Surface;
  materialId: string;
}

/** The outermost material on `surface`: paint covers plaster. Within a category the later line wins. */
export function findVisibleMaterial(
  lines: readonly SurfaceLine[],
  surface: Surface,
  materialsById: ReadonlyMap<string, Material>,
): Material | undefined {
  return lines
    .flatMap((line) => (line.surface === surface && materialsById.get(line.materialId)) || [])
    .sort((first, second) => LAYER_ORDER.indexOf(first.category) - LAYER_ORDER.indexOf(second.category))
    .at(-1);
}

/** Both matrices map a window that is 1 wide and WINDOW_ASPECT_RATIO high, with its origin at the top left. */
export interface WindowPlacement {
  wallMatrix: Matrix;
  sunlightMatrix: Matrix;
}

/** Windows go on the right wall, unless it is short and the left wall is longer. */
export function calculateWindows({ size, project }: RoomGeometry): WindowPlacement[] {
  const isOnLeftWall = size.lengthM < MIN_WINDOW_WALL_LENGTH_M && size.widthM > size.lengthM;
  const [wallLengthM, roomDepthM] = isOnLeftWall ? [size.widthM, size.lengthM] : [size.lengthM, size.widthM];
  const locate = (alongWallM: number, fromWallM: number, aboveFloorM: number) =>
    isOnLeftWall ? project(fromWallM, alongWallM, aboveFloorM) : project(alongWallM, fromWallM, aboveFloorM);

  const count = Math.min(MAX_WINDOW_COUNT, Math.max(1, Math.floor(wallLengthM / WALL_LENGTH_PER_WINDOW_M)));
  const bayLengthM = wallLengthM / count;
  const windowWidthM = Math.min(bayLengthM * 0.42, (size.heightM * 0.52) / WINDOW_ASPECT_RATIO);
  const sillM = size.heightM * 0.33;
  const topM = sillM + windowWidthM * WINDOW_ASPECT_RATIO;
  const sunlightEndM = Math.min(roomDepthM * 0.8, topM * 0.9);
  const sunlightStartM = sunlightEndM * 0.3;
  const sunlightShiftM = windowWidthM * 0.3;

  return Array.from({ length: count }, (_, index) => {
    const startM = (index + 0.5) * bayLengthM - windowWidthM / 2;
    const endM = startM + windowWidthM;
    return {
      wallMatrix: createWindowMatrix(
        locate(startM, 0, topM),
        locate(endM, 0, topM),
        locate(startM, 0, sillM),
      ),
      sunlightMatrix: createWindowMatrix(
        locate(startM - sunlightShiftM, sunlightEndM, 0),
        locate(endM - sunlightShiftM, sunlightEndM, 0),
        locate(startM, sunlightStartM, 0),
      ),
    };
  });
}

function createWindowMatrix(topLeft: Point, topRight: Point, bottomLeft: Point): Matrix {
  return [
    topRight.x - topLeft.x,
    topRight.y - topLeft.y,
    (bottomLeft.x - topLeft.x) / WINDOW_ASPECT_RATIO,
    (bottomLeft.y - topLeft.y) / WINDOW_ASPECT_RATIO,
    topLeft.x,
    topLeft.y,
  ];
}

export interface PlantPlacement {
  plant: Plant;
  /** Where the pot touches the floor. */
  base: Point;
  /** The side of the plant's square picture. */
  size: number;
}

/** The three tallest plants, scaled by `sizeCm`, in back-to-front order. */
export function calculatePlantPlacements(
  { size, project, pointsPerMetre }: RoomGeometry,
  plants: readonly Plant[],
): PlantPlacement[] {
  const plantsByHeight = [...plants].sort((first, second) => second.sizeCm - first.sizeCm);
  return PLANT_POSITIONS.flatMap(([lengthFraction, widthFraction], index) => {
    const plant = plantsByHeight[index];
    if (!plant) return [];
    const sizeM = Math.min(
      size.heightM * 0.66,
      Math.max(MIN_PLANT_SIZE_M, (plant.sizeCm / 100) * PLANT_SCALE),
    );
    const base = project(size.lengthM * lengthFraction, size.widthM * widthFraction, 0);
    return { plant, base, size: sizeM * pointsPerMetre };
  }).sort((first, second) => first.base.y - second.base.y);
}
