import {
  createAirKitSchema,
  createItems,
  decrementQuantity,
  incrementQuantity,
  sumQuantities,
  summarizeCare,
  truncateAirKitName,
} from '@/domain/airKits';
import { i18n } from '@/i18n';

import { buildAirKit } from '../support/airKits';
import { getPlant } from '../support/catalog';

const buildItems = (quantities) => buildAirKit({ quantities }).items;

describe('incrementQuantity', () => {
  it('appends a new plant with quantity 1', () => {
    expect(incrementQuantity(buildItems({ fern: 2 }), 'palm')).toEqual(buildItems({ fern: 2, palm: 1 }));
  });

  it('inserts a new plant at index', () => {
    expect(incrementQuantity(buildItems({ fern: 2, ivy: 1 }), 'palm', 1)).toEqual(
      buildItems({ fern: 2, palm: 1, ivy: 1 }),
    );
  });

  it('raises the quantity of an existing item', () => {
    expect(incrementQuantity(buildItems({ fern: 19, ivy: 1 }), 'fern')).toEqual(
      buildItems({ fern: 20, ivy: 1 }),
    );
  });

  it('stops at quantity 20', () => {
    expect(incrementQuantity(buildItems({ fern: 20 }), 'fern')).toEqual(buildItems({ fern: 20 }));
  });

  it('accepts only existing plants at 100 items', () => {
    const items = createItems(Array.from({ length: 100 }, (_, index) => `plant-${index}`));
    expect(incrementQuantity(items, 'fern')).toHaveLength(100);
    expect(sumQuantities(incrementQuantity(items, 'plant-0'))).toBe(101);
  });
});

describe('decrementQuantity', () => {
  it('lowers the quantity', () => {
    expect(decrementQuantity(buildItems({ fern: 2 }), 'fern')).toEqual(buildItems({ fern: 1 }));
  });

  it('removes an item with quantity 1', () => {
    expect(decrementQuantity(buildItems({ fern: 1, ivy: 1 }), 'fern')).toEqual(buildItems({ ivy: 1 }));
  });

  it('ignores an absent plant', () => {
    expect(decrementQuantity(buildItems({ ivy: 1 }), 'fern')).toEqual(buildItems({ ivy: 1 }));
  });
});

it('createItems merges repeated IDs', () => {
  expect(createItems(['fern', 'ivy', 'fern'])).toEqual(buildItems({ fern: 2, ivy: 1 }));
});

describe('summarizeCare', () => {
  it('returns the watering range and the highest light and care levels', () => {
    expect(summarizeCare(['areca-palm', 'boston-fern', 'snake-plant'].map(getPlant))).toEqual({
      minWaterEveryDays: 3,
      maxWaterEveryDays: 14,
      light: 'bright_indirect',
      care: 'demanding',
    });
  });

  it('returns null without plants', () => {
    expect(summarizeCare([])).toBeNull();
  });
});

describe('air kit names', () => {
  it.each([
    ['1 character', 'a', true],
    ['40 emoji', '🌿'.repeat(40), true],
    ['40 characters between spaces', ` ${'a'.repeat(40)} `, true],
    ['41 characters', 'a'.repeat(41), false],
    ['only spaces', '   ', false],
  ])('validates %s', (_description, name, expectedValidity) => {
    expect(createAirKitSchema(i18n.t).isValidSync({ name, room: 'study' })).toBe(expectedValidity);
  });

  it('truncates without splitting a surrogate pair', () => {
    expect(truncateAirKitName(`a${'🌿'.repeat(45)}`)).toBe(`a${'🌿'.repeat(39)}`);
  });
});
