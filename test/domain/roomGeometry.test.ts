import * as fc from 'fast-check';

import { transformPoint } from '@/domain/affine';
import { calculateTileOrigins, calculateTileSize } from '@/domain/roomGeometry';

import { BEDROOM_GEOMETRY, roomGeometryArbitrary, VIEWPORT } from '../support/rooms';

const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) });
const getFarCorner = ({ width, height, matrix }) => transformPoint(matrix, { x: width, y: height });

function measureMargins({ section }) {
  const points = Object.values(section).flat();
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return {
    left: Math.min(...xValues),
    right: VIEWPORT.width - Math.max(...xValues),
    top: Math.min(...yValues),
    bottom: VIEWPORT.height - Math.max(...yValues),
  };
}

describe('calculateRoomGeometry', () => {
  it.each([
    ['length', [1, 0, 0], { x: 0.866, y: 0.36 }],
    ['width', [0, 1, 0], { x: -0.866, y: 0.36 }],
    ['height', [0, 0, 1], { x: 0, y: -1 }],
  ])('projects one metre of %s along its axis', (_name, position, expectedStep) => {
    const { project, pointsPerMetre } = BEDROOM_GEOMETRY;
    const [origin, point] = [project(0, 0, 0), project(...position)];
    const step = { x: (point.x - origin.x) / pointsPerMetre, y: (point.y - origin.y) / pointsPerMetre };
    expect(step).toEqual(matchPoint(expectedStep));
  });

  it('centres every room in the viewport', () => {
    fc.assert(
      fc.property(roomGeometryArbitrary, (geometry) => {
        const { left, right, top, bottom } = measureMargins(geometry);
        expect({ x: left, y: top }).toEqual(matchPoint({ x: right, y: bottom }));
      }),
    );
  });

  it('scales every room until it touches the viewport edge', () => {
    fc.assert(
      fc.property(roomGeometryArbitrary, (geometry) => {
        expect(Math.min(...Object.values(measureMargins(geometry)))).toBeCloseTo(0, 6);
      }),
    );
  });

  it('joins both walls to the floor', () => {
    fc.assert(
      fc.property(roomGeometryArbitrary, ({ size, project, floor, leftWall, rightWall }) => {
        expect(getFarCorner(leftWall)).toEqual(matchPoint(project(0, 0, 0)));
        expect(getFarCorner(rightWall)).toEqual(matchPoint(project(size.lengthM, 0, 0)));
        expect(getFarCorner(floor)).toEqual(matchPoint(project(size.lengthM, size.widthM, 0)));
      }),
    );
  });
});

describe('calculateTileOrigins', () => {
  it('covers a plane whose sides are not multiples of tileSize', () => {
    expect(calculateTileOrigins({ width: 15, height: 11 }, 10)).toEqual([
      { x: 0, y: 0 },
      { x: 10, y: 0 },
      { x: 0, y: 10 },
      { x: 10, y: 10 },
    ]);
  });
});

describe('calculateTileSize', () => {
  it('keeps the true size of 1.2 m when the tiles fit maxTileCount', () => {
    expect(calculateTileSize(BEDROOM_GEOMETRY, 48) / BEDROOM_GEOMETRY.pointsPerMetre).toBeCloseTo(1.2);
  });

  it('keeps every room within maxTileCount', () => {
    fc.assert(
      fc.property(roomGeometryArbitrary, fc.integer({ min: 3, max: 48 }), (geometry, maxTileCount) => {
        const tileSize = calculateTileSize(geometry, maxTileCount);
        const planes = [geometry.floor, geometry.leftWall, geometry.rightWall];
        const tiles = planes.flatMap((plane) => calculateTileOrigins(plane, tileSize));
        expect(tiles.length).toBeLessThanOrEqual(maxTileCount);
      }),
    );
  });
});
