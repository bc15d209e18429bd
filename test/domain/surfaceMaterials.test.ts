import { listSurfaceCategories, listSurfaceMaterials } from '@/domain/surfaceMaterials';

import { getMaterial, materials } from '../support/catalog';

const candidates = ['fly-ash-brick', 'lime-plaster', 'kota-stone', 'limewash'].map(getMaterial);

const listWallSlugs = (filter) =>
  listSurfaceMaterials(candidates, { surface: 'walls', roomType: 'living', category: null, ...filter }).map(
    (material) => material.slug,
  );

describe('listSurfaceMaterials', () => {
  it('lists the materials of the surface, finishes first', () => {
    expect(listWallSlugs()).toEqual(['lime-plaster', 'limewash', 'fly-ash-brick']);
  });

  it('lists materials unsuited to a wet room last', () => {
    expect(listWallSlugs({ roomType: 'bathroom' })).toEqual(['limewash', 'fly-ash-brick', 'lime-plaster']);
  });

  it('filters by category', () => {
    expect(listWallSlugs({ category: 'paint' })).toEqual(['limewash']);
  });
});

it('lists only the categories that the surface has', () => {
  expect(listSurfaceCategories(materials, 'floor')).toEqual(['flooring']);
});
