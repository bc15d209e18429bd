/** Projects a room onto the screen. Names that end in `M` are metres; other lengths are screen points. */
import type { Matrix, Point } from './affine';
import type { RoomSize } from './roomSize';

const HORIZONTAL_STEP = 0.866;
const VERTICAL_STEP = 0.36;
const WALL_THICKNESS_RATIO = 0.015;
const TEXTURE_SIZE_M = 1.2;
const TILE_GROWTH_FACTOR = 1.1;

export interface Viewport {
  width: number;
  height: number;
}

/** A rectangle of `width` × `height`, which `matrix` skews onto the screen. */
export interface Plane {
  width: number;
  height: number;
  matrix: Matrix;
}

export interface RoomGeometry {
  size: RoomSize;
  pointsPerMetre: number;
  /** The screen position of a point, measured from the floor's back corner. */
  project: (alongLengthM: number, alongWidthM: number, aboveFloorM: number) => Point;
  floor: Plane;
  leftWall: Plane;
  rightWall: Plane;
  /** The cut faces of the walls and the floor slab, as polygons. */
  section: { top: Point[]; left: Point[]; right: Point[] };
}

/** The largest projection that fits `viewport`, centred in it. */
export function calculateRoomGeometry(size: RoomSize, viewport: Viewport): RoomGeometry {
  const { lengthM, widthM, heightM } = size;
  const thicknessM = ((lengthM + widthM) / 2 + heightM) * WALL_THICKNESS_RATIO;
  const outerSpanM = lengthM + widthM + 2 * thicknessM;
  const extentM = { x: outerSpanM * HORIZONTAL_STEP, y: outerSpanM * VERTICAL_STEP + heightM + thicknessM };
  const pointsPerMetre = Math.min(viewport.width / extentM.x, viewport.height / extentM.y);
  const originM = {
    x: (widthM + thicknessM) * HORIZONTAL_STEP - extentM.x / 2,
    y: heightM + 2 * thicknessM * VERTICAL_STEP - extentM.y / 2,
  };

  const project: RoomGeometry['project'] = (alongLengthM, alongWidthM, aboveFloorM) => ({
    x: viewport.width / 2 + (originM.x + (alongLengthM - alongWidthM) * HORIZONTAL_STEP) * pointsPerMetre,
    y:
      viewport.height / 2 +
      (originM.y + (alongLengthM + alongWidthM) * VERTICAL_STEP - aboveFloorM) * pointsPerMetre,
  });
  const createPlane = (origin: Point, xAxis: Point, yAxis: Point, xSpanM: number, ySpanM: number): Plane => ({
    width: xSpanM * pointsPerMetre,
    height: ySpanM * pointsPerMetre,
    matrix: [xAxis.x, xAxis.y, yAxis.x, yAxis.y, origin.x, origin.y],
  });
  const lengthAxis = { x: HORIZONTAL_STEP, y: VERTICAL_STEP };
  const widthAxis = { x: -HORIZONTAL_STEP, y: VERTICAL_STEP };
  const reversedWidthAxis = { x: HORIZONTAL_STEP, y: -VERTICAL_STEP };
  const downAxis = { x: 0, y: 1 };

  return {
    size,
    pointsPerMetre,
    project,
    floor: createPlane(project(0, 0, 0), lengthAxis, widthAxis, lengthM, widthM),
    leftWall: createPlane(project(0, widthM, heightM), reversedWidthAxis, downAxis, widthM, heightM),
    rightWall: createPlane(project(0, 0, heightM), lengthAxis, downAxis, lengthM, heightM),
    section: calculateSection(size, thicknessM, project),
  };
}

function calculateSection(
  { lengthM, widthM, heightM }: RoomSize,
  thicknessM: number,
  project: RoomGeometry['project'],
): RoomGeometry['section'] {
  const outerM = -thicknessM;
  // Each face is an L: [outer corner, end of one arm (twice), inner corner, end of the other arm (twice)].
  const traceFace = (firstEndM: number, secondEndM: number, locate: (u: number, v: number) => Point) => [
    locate(outerM, outerM),
    locate(firstEndM, outerM),
    locate(firstEndM, 0),
    locate(0, 0),
    locate(0, secondEndM),
    locate(outerM, secondEndM),
  ];
  return {
    top: traceFace(lengthM, widthM, (u, v) => project(u, v, heightM)),
    left: traceFace(lengthM, heightM, (u, v) => project(u, widthM, v)),
    right: traceFace(widthM, heightM, (u, v) => project(lengthM, u, v)),
  };
}

/** The top-left corners of the square tiles that cover the plane. */
export function calculateTileOrigins({ width, height }: Plane, tileSize: number): Point[] {
  const columnCount = Math.ceil(width / tileSize);
  return Array.from({ length: columnCount * Math.ceil(height / tileSize) }, (_, index) => ({
    x: (index % columnCount) * tileSize,
    y: Math.floor(index / columnCount) * tileSize,
  }));
}

/** A texture's true size, enlarged until the three planes need at most `maxTileCount` (3 or more) tiles. */
export function calculateTileSize(geometry: RoomGeometry, maxTileCount: number): number {
  const planes = [geometry.floor, geometry.leftWall, geometry.rightWall];
  let tileSize = TEXTURE_SIZE_M * geometry.pointsPerMetre;
  while (planes.flatMap((plane) => calculateTileOrigins(plane, tileSize)).length > maxTileCount) {
    tileSize *= TILE_GROWTH_FACTOR;
  }
  return tileSize;
}
