import * as fc from 'fast-check';

import { calculateRoomGeometry } from '@/domain/roomGeometry';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

export const VIEWPORT = { width: 330, height: 240 };

/** The geometry of any room that the estimator accepts. */
export const roomGeometryArbitrary = fc
  .record({ lengthM: createRange(0.5, 30), widthM: createRange(0.5, 30), heightM: createRange(2, 6) })
  .map((size) => calculateRoomGeometry(size, VIEWPORT));

export const BEDROOM_GEOMETRY = calculateRoomGeometry({ lengthM: 4, widthM: 3, heightM: 3 }, VIEWPORT);
