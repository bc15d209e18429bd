import {
  filterMaterials,
  findConventionalReference,
  NO_MATERIAL_FILTERS,
  searchMaterials,
  sortMaterials,
} from '@/domain/materials';

import { getMaterial, materials } from '../support/catalog';

const getSlugs = (items) => items.map((item) => item.slug);
const buildMaterial = (slug, overrides) => ({ ...getMaterial('kota-stone'), slug, ...overrides });

describe('searchMaterials', () => {
  it('ignores case and extra spaces', () => {
    expect(getSlugs(searchMaterials(materials, '  KOTA   stone '))).toEqual(['kota-stone']);
  });

  it('matches an alias', () => {
    expect(getSlugs(searchMaterials(materials, 'baans flooring'))).toEqual(['bamboo-flooring']);
  });

  it('matches a category', () => {
    const wallFinishes = materials.filter((material) => material.category === 'wall_finish');
    expect(searchMaterials(materials, 'wall finish')).toEqual(expect.arrayContaining(wallFinishes));
  });
});

it('sortMaterials orders by conventional, then climate, then carbon score', () => {
  const unsorted = [
    buildMaterial('conventional', { conventional: true, climates: ['cold'], carbonScore: 1 }),
    buildMaterial('unsuited', { climates: ['hot_dry'], carbonScore: 1 }),
    buildMaterial('score-3', { climates: ['cold'], carbonScore: 3 }),
    buildMaterial('score-2', { climates: ['cold'], carbonScore: 2 }),
  ];
  expect(getSlugs(sortMaterials(unsorted, 'cold'))).toEqual([
    'score-2',
    'score-3',
    'unsuited',
    'conventional',
  ]);
});

it.each([
  [{ category: 'paint' }, { category: 'paint' }],
  [{ carbonScores: [4, 5] }, { carbonScore: 5 }],
  [{ vocLevels: ['medium'] }, { vocLevel: 'medium' }],
  [{ priceBands: ['premium'] }, { priceBand: 'premium' }],
])('filterMaterials applies %j', (filters, matchingFields) => {
  const candidates = [buildMaterial('other'), buildMaterial('match', matchingFields)];
  expect(getSlugs(filterMaterials(candidates, { ...NO_MATERIAL_FILTERS, ...filters }))).toEqual(['match']);
});

describe('findConventionalReference', () => {
  it('returns the first conventional material of the category by name', () => {
    expect(findConventionalReference(getMaterial('kota-stone'), materials).slug).toBe('vinyl-plank');
  });

  it('does not compare a material with itself', () => {
    expect(findConventionalReference(getMaterial('vinyl-plank'), materials)).toBeUndefined();
  });
});
