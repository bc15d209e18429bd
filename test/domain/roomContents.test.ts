import * as fc from 'fast-check';

import { transformPoint } from '@/domain/affine';
import { indexById } from '@/domain/indexById';
import {
  calculatePlantPlacements,
  calculateWindows,
  findVisibleMaterial,
  WINDOW_ASPECT_RATIO,
} from '@/domain/roomContents';
import { calculateRoomGeometry } from '@/domain/roomGeometry';

import { getPlant, materials, plants } from '../support/catalog';
import { BEDROOM_GEOMETRY, roomGeometryArbitrary, VIEWPORT } from '../support/rooms';

const WINDOW_CORNERS = [0, 1].flatMap((x) => [0, WINDOW_ASPECT_RATIO].map((y) => ({ x, y })));

function containsPoint({ width, height, matrix: [a, b, c, d, e, f] }, point) {
  const determinant = a * d - b * c;
  const x = (d * (point.x - e) - c * (point.y - f)) / determinant;
  const y = (a * (point.y - f) - b * (point.x - e)) / determinant;
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

const containsWindow = (plane, matrix) =>
  WINDOW_CORNERS.every((corner) => containsPoint(plane, transformPoint(matrix, corner)));

describe('findVisibleMaterial', () => {
  it.each([
    ['paint over plaster', ['clay-paint', 'lime-plaster'], 'clay-paint'],
    ['plaster over brick', ['lime-plaster', 'fly-ash-brick'], 'lime-plaster'],
    ['brick over insulation', ['fly-ash-brick', 'coir-board'], 'fly-ash-brick'],
    ['the later of two paints', ['clay-paint', 'limewash'], 'limewash'],
    ['nothing for an unknown ID', ['unknown'], undefined],
  ])('returns %s', (_name, materialIds, expectedId) => {
    const lines = materialIds.map((materialId) => ({ surface: 'walls', materialId }));
    expect(findVisibleMaterial(lines, 'walls', indexById(materials))?.id).toBe(expectedId);
  });

  it('ignores the lines of other surfaces', () => {
    const lines = [{ surface: 'ceiling', materialId: 'limewash' }];
    expect(findVisibleMaterial(lines, 'walls', indexById(materials))).toBeUndefined();
  });
});

describe('calculateWindows', () => {
  it('keeps every window within a wall and its sunlight within the floor', () => {
    fc.assert(
      fc.property(roomGeometryArbitrary, (geometry) => {
        for (const { wallMatrix, sunlightMatrix } of calculateWindows(geometry)) {
          expect(
            [geometry.leftWall, geometry.rightWall].some((wall) => containsWindow(wall, wallMatrix)),
          ).toBe(true);
          expect(containsWindow(geometry.floor, sunlightMatrix)).toBe(true);
        }
      }),
    );
  });

  it.each([
    [0.5, 1],
    [4, 1],
    [8, 2],
    [30, 5],
  ])('gives a wall of %d m a window count of %d', (lengthM, expectedCount) => {
    const geometry = calculateRoomGeometry({ lengthM, widthM: 0.5, heightM: 3 }, VIEWPORT);
    expect(calculateWindows(geometry)).toHaveLength(expectedCount);
  });

  it('uses the left wall when the right wall is short', () => {
    const geometry = calculateRoomGeometry({ lengthM: 1, widthM: 4, heightM: 3 }, VIEWPORT);
    expect(containsWindow(geometry.leftWall, calculateWindows(geometry)[0].wallMatrix)).toBe(true);
  });
});

describe('calculatePlantPlacements', () => {
  it('puts the tallest plant at the back, drawn first and largest', () => {
    const [back, front] = calculatePlantPlacements(
      BEDROOM_GEOMETRY,
      ['snake-plant', 'areca-palm'].map(getPlant),
    );
    expect(back.plant.id).toBe('areca-palm');
    expect(back.size).toBeGreaterThan(front.size);
  });

  it('stands three plants at most on the floor of every room', () => {
    fc.assert(
      fc.property(roomGeometryArbitrary, (geometry) => {
        const placements = calculatePlantPlacements(geometry, plants);
        expect(placements.map(({ base }) => containsPoint(geometry.floor, base))).toEqual([true, true, true]);
      }),
    );
  });
});
