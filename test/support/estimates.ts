import { randomUUID } from 'node:crypto';

import { calculateEstimate, createLineSnapshot } from '@/domain/estimate';

import { getMaterial } from './catalog';

/** A saved estimate. `lines` holds `[material, surface]` pairs; the surface defaults to the material's first. */
export function buildEstimate({
  lines = [[getMaterial('vitrified-tile')], [getMaterial('clay-paint')]],
  roomType = 'bedroom',
  lengthM = 4,
  widthM = 3,
  heightM = 3,
  ...overrides
} = {}) {
  const snapshots = lines.map(([material, surface = material.surfaces[0]]) =>
    createLineSnapshot(material, surface),
  );
  return {
    id: randomUUID(),
    name: 'Guest bedroom',
    updatedAt: '2027-01-04T10:00:00.000Z',
    ...calculateEstimate(roomType, { lengthM, widthM, heightM }, snapshots),
    ...overrides,
  };
}
