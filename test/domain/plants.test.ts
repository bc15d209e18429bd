import {
  countPlantFilters,
  filterPlants,
  getBrowsablePlants,
  NO_PLANT_FILTERS,
  searchPlants,
} from '@/domain/plants';

import { getPlant, plants } from '../support/catalog';

const getSlugs = (results) => results.map((plant) => plant.slug);

describe('getBrowsablePlants', () => {
  const catalog = ['snake-plant', 'areca-palm', 'tulsi', 'spider-plant'].map(getPlant);

  it('omits archived plants', () => {
    const archivedPlant = { ...getPlant('zz-plant'), archived: true };
    expect(getBrowsablePlants([archivedPlant, ...catalog], false)).toEqual(catalog);
  });

  it('orders pet-safe plants first when hasPets is true', () => {
    expect(getSlugs(getBrowsablePlants(catalog, true))).toEqual([
      'areca-palm',
      'spider-plant',
      'snake-plant',
      'tulsi',
    ]);
  });
});

describe('searchPlants', () => {
  it.each([
    ['  SNAKE   plant ', 'snake-plant'],
    ['dypsis', 'areca-palm'],
    ['ghritkumari', 'aloe-vera'],
    ['mother in law’s tongue', 'snake-plant'],
  ])('matches %j to %s', (query, expectedSlug) => {
    expect(getSlugs(searchPlants(plants, query))).toEqual([expectedSlug]);
  });

  it('returns every plant for a blank query', () => {
    expect(searchPlants(plants, '  ')).toEqual(plants);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchPlants(plants, '.*(')).toEqual([]);
  });
});

describe('filterPlants', () => {
  it('returns every plant without filters', () => {
    expect(filterPlants(plants, NO_PLANT_FILTERS)).toEqual(plants);
  });

  it('matches any selected level of a filter, and every filter', () => {
    const filters = { lightLevels: ['low', 'medium'], careLevels: ['easy'], petSafeOnly: true };
    expect(getSlugs(filterPlants(plants, filters))).toEqual(['spider-plant', 'lady-palm']);
  });
});

it('countPlantFilters counts each selected value', () => {
  expect(countPlantFilters({ lightLevels: ['low', 'medium'], careLevels: ['easy'], petSafeOnly: true })).toBe(
    4,
  );
});
