import { compareAlternatives, findAlternativeMaterials } from '@/domain/alternatives';
import { CLIMATE_ZONES, ROOM_TYPES, VOC_LEVELS } from '@/domain/enums';
import { calculateCarbonKg, createLineSnapshot } from '@/domain/estimate';

import { getMaterial, materials } from '../support/catalog';
import { buildEstimate } from '../support/estimates';

const SIZE = { lengthM: 4, widthM: 3, heightM: 3 };

function listAlternatives(material, surface, { size = SIZE, ...context } = {}) {
  const line = createLineSnapshot(material, surface);
  const defaults = { materials, roomType: 'bedroom', climateZone: 'composite', lines: [line] };
  return compareAlternatives(line, findAlternativeMaterials(line, { ...defaults, ...context }), size);
}

const listFloorSlugs = (context) =>
  listAlternatives(getMaterial('vitrified-tile'), 'floor', context).map(({ material }) => material.slug);

describe('alternatives for vitrified tiles', () => {
  it('lists three, the largest saving first, with the difference in mid installed price', () => {
    expect(listAlternatives(getMaterial('vitrified-tile'), 'floor')).toMatchObject([
      { material: { slug: 'kota-stone' }, savedCarbonKg: 173, priceDifferenceInr: -2600 },
      { material: { slug: 'kadappa-stone' }, savedCarbonKg: 168, priceDifferenceInr: -6100 },
      { material: { slug: 'red-oxide-floor' }, savedCarbonKg: 115, priceDifferenceInr: -5800 },
    ]);
  });

  it('omits an archived material', () => {
    const catalog = materials.map((material) => ({ ...material, archived: material.slug === 'kota-stone' }));
    expect(listFloorSlugs({ materials: catalog })).not.toContain('kota-stone');
  });

  it('omits a material that the estimate already has on that surface', () => {
    expect(listFloorSlugs({ lines: [{ surface: 'floor', materialId: 'kota-stone' }] })).not.toContain(
      'kota-stone',
    );
  });

  it('lists nothing before the catalog has loaded', () => {
    expect(listFloorSlugs({ materials: [] })).toEqual([]);
  });
});

describe('alternatives over the whole starter catalog', () => {
  const offers = materials.flatMap((current) =>
    current.surfaces.flatMap((surface) =>
      ROOM_TYPES.flatMap((roomType) =>
        CLIMATE_ZONES.flatMap((climateZone) =>
          listAlternatives(current, surface, { roomType, climateZone }).map((alternative, index) => ({
            current,
            surface,
            roomType,
            climateZone,
            index,
            ...alternative,
          })),
        ),
      ),
    ),
  );
  const buildLines = (material, surface) =>
    buildEstimate({ lines: [[material, surface], [getMaterial('mangalore-tile')]] }).lines;
  const getExactCarbonKg = (material, surface) =>
    buildLines(material, surface)[0].unitsNeeded * material.carbonKgPerUnit;

  it('makes offers in every interchangeable category, and none for structure or roofing', () => {
    expect(new Set(offers.map(({ current }) => current.category))).toEqual(
      new Set(['flooring', 'wall_finish', 'paint', 'insulation', 'furniture_board']),
    );
  });

  it.each([
    ['is one of at most three', ({ index }) => index < 3],
    ['has the same category', ({ material, current }) => material.category === current.category],
    ['fits the surface', ({ material, surface }) => material.surfaces.includes(surface)],
    ['suits the climate', ({ material, climateZone }) => material.climates.includes(climateZone)],
    [
      'suits the room',
      ({ material, roomType }) => material.wetAreaSafe || !['bathroom', 'balcony'].includes(roomType),
    ],
    ['is not conventional', ({ material }) => !material.conventional],
    [
      'has no higher VOC level',
      ({ material, current }) =>
        VOC_LEVELS.indexOf(material.vocLevel) <= VOC_LEVELS.indexOf(current.vocLevel),
    ],
    [
      'cuts carbon by at least 30%',
      ({ material, current, surface }) =>
        getExactCarbonKg(material, surface) <= 0.7 * getExactCarbonKg(current, surface),
    ],
    [
      'saves exactly the kg by which the estimate changes',
      ({ material, current, surface, savedCarbonKg }) =>
        savedCarbonKg ===
        calculateCarbonKg(buildLines(current, surface)) - calculateCarbonKg(buildLines(material, surface)),
    ],
  ])('every offer %s', (_, satisfiesRule) => {
    expect(offers.filter((offer) => !satisfiesRule(offer))).toEqual([]);
  });
});

it('drops an alternative whose saving rounds to 0 kg', () => {
  const size = { lengthM: 0.5, widthM: 0.5, heightM: 2 };
  expect(listAlternatives(getMaterial('standard-emulsion'), 'ceiling')).not.toEqual([]);
  expect(listAlternatives(getMaterial('standard-emulsion'), 'ceiling', { size })).toEqual([]);
});
