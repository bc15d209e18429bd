import {
  calculateAreaSqft,
  calculateCarbonKg,
  calculateContractorRange,
  calculateLabour,
  calculateUnitsToBuy,
} from '@/domain/estimate';
import { convertToMetres } from '@/domain/roomSize';

import { getMaterial, materials } from '../support/catalog';
import { buildEstimate } from '../support/estimates';

const SIZE = { lengthM: 4, widthM: 3, heightM: 3 };
const TEN_BY_TWELVE_FEET = {
  lengthM: convertToMetres({ feet: 10, inches: 0 }),
  widthM: convertToMetres({ feet: 12, inches: 0 }),
};

const buildFloor = (overrides) => ({
  ...getMaterial('kota-stone'),
  priceMinInr: 80,
  priceMaxInr: 120,
  installedMinInrPerSqft: null,
  installedMaxInrPerSqft: null,
  ...overrides,
});

describe('calculateAreaSqft', () => {
  it.each(['floor', 'ceiling'])('returns length × width for the %s', (surface) => {
    expect(calculateAreaSqft(surface, SIZE)).toBeCloseTo(129.1638, 4);
  });

  it('deducts 15% of the walls for doors and windows', () => {
    expect(calculateAreaSqft('walls', SIZE)).toBeCloseTo(384.2623, 4);
  });
});

describe('calculateEstimate', () => {
  it('totals ₹14,200 – ₹21,300 for a 4 × 3 m floor at ₹80–120', () => {
    expect(buildEstimate({ lines: [[buildFloor()]] })).toMatchObject({
      lines: [{ lowInr: 11_366, highInr: 17_050 }],
      totalLowInr: 14_200,
      totalHighInr: 21_300,
    });
  });

  it('divides the area with wastage by the coverage, unrounded', () => {
    const [line] = buildEstimate({ lines: [[getMaterial('clay-paint')]] }).lines;
    expect(line.unitsNeeded).toBeCloseTo(10.5672, 4);
  });

  it('rounds a line of exactly half a rupee up', () => {
    const floor = buildFloor({ coveragePerUnitSqft: 40, priceMinInr: 15, priceMaxInr: 25 });
    const [line] = buildEstimate({ ...TEN_BY_TWELVE_FEET, lines: [[floor]] }).lines;
    expect(line).toMatchObject({ lowInr: 50, highInr: 83 });
  });

  it('rounds a total that ends in ₹50 up', () => {
    const floor = buildFloor({ priceMinInr: 10, priceMaxInr: 30 });
    expect(buildEstimate({ ...TEN_BY_TWELVE_FEET, lines: [[floor]] })).toMatchObject({
      totalLowInr: 1700,
      totalHighInr: 5000,
    });
  });

  it('adds labour to the sum of the lines', () => {
    const estimate = buildEstimate();
    expect(calculateLabour(estimate.lines)).toEqual({ lowInr: 2569, highInr: 7706 });
    expect(estimate).toMatchObject({ totalLowInr: 12_800, totalHighInr: 38_500 });
  });
});

describe('calculateContractorRange', () => {
  it('sums area × installed rate', () => {
    expect(calculateContractorRange(buildEstimate().lines)).toEqual({ lowInr: 23_800, highInr: 56_000 });
  });

  it.each([
    ['missing', {}],
    ['below the formula', { installedMinInrPerSqft: 81, installedMaxInrPerSqft: 121 }],
  ])('equals the total when the installed rates are %s', (_, rates) => {
    const { lines } = buildEstimate({ lines: [[buildFloor(rates)]] });
    expect(calculateContractorRange(lines)).toEqual({ lowInr: 14_200, highInr: 21_300 });
  });

  it('is never below the total for a starter material', () => {
    for (const material of materials) {
      const { lines, totalLowInr, totalHighInr } = buildEstimate({ lines: [[material]] });
      expect(calculateContractorRange(lines).lowInr).toBeGreaterThanOrEqual(totalLowInr);
      expect(calculateContractorRange(lines).highInr).toBeGreaterThanOrEqual(totalHighInr);
    }
  });
});

describe('calculateCarbonKg', () => {
  it('returns the sum of the whole kg shown for each line', () => {
    const { lines } = buildEstimate();
    expect(lines.map((line) => calculateCarbonKg([line]))).toEqual([216, 8]);
    expect(calculateCarbonKg(lines)).toBe(224);
  });
});

describe('calculateUnitsToBuy', () => {
  it.each([
    ['litre', 10.1, 11],
    ['piece', 120 * 1.1, 132],
    ['sqft', 142.08, 142.08],
  ])('converts %s × %d to %d', (unit, unitsNeeded, expected) => {
    expect(calculateUnitsToBuy({ unit, unitsNeeded })).toBe(expected);
  });
});
