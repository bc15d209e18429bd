import { getLineCategories, selectSampleMaterials } from '@/domain/vendors';

import { getMaterial, materials } from '../support/catalog';
import { buildVendor } from '../support/quotes';

describe('getLineCategories', () => {
  it('returns each category once, in display order', () => {
    const lines = [{ category: 'paint' }, { category: 'flooring' }, { category: 'paint' }];
    expect(getLineCategories(lines)).toEqual(['flooring', 'paint']);
  });
});

describe('selectSampleMaterials', () => {
  it('takes three materials from the vendor’s categories in turn', () => {
    const samples = selectSampleMaterials(buildVendor(), materials);
    expect(samples.map((material) => material.category)).toEqual(['wall_finish', 'paint', 'wall_finish']);
  });

  it('selects different materials for two vendors of one category', () => {
    const [first, second] = ['Floors A', 'Floors B'].map((name) =>
      selectSampleMaterials({ name, categories: ['flooring'] }, materials),
    );
    expect(first).not.toEqual(second);
  });

  it('omits archived, conventional and pictureless materials, and repeats none', () => {
    const catalog = [
      getMaterial('limewash'),
      getMaterial('standard-emulsion'),
      { ...getMaterial('clay-paint'), archived: true },
      { ...getMaterial('lime-plaster'), imageUrl: null },
    ];
    expect(selectSampleMaterials(buildVendor(), catalog)).toEqual([getMaterial('limewash')]);
  });
});
