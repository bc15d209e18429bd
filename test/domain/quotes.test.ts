import { calculateScalePercents, compareQuote, isOpenRequest } from '@/domain/quotes';

import { getMaterial } from '../support/catalog';
import { buildEstimate } from '../support/estimates';
import { buildRequest, buildVendor } from '../support/quotes';

// The walls of the default 4 × 3 × 3 m room are 384.26 sqft.
const plaster = { ...getMaterial('lime-plaster'), installedMinInrPerSqft: 100, installedMaxInrPerSqft: 200 };
const estimateSnapshot = buildEstimate({ lines: [[getMaterial('bamboo-flooring')], [plaster, 'walls']] });
const compareAmount = (replyAmountInr, overrides) =>
  compareQuote(buildRequest({ replyAmountInr, estimateSnapshot, ...overrides }));

describe('isOpenRequest', () => {
  it.each([
    ['sent', true],
    ['viewed', true],
    ['quoted', false],
    ['declined', false],
    ['withdrawn', false],
  ])('for status %s returns %s', (status, expected) => {
    expect(isOpenRequest({ status })).toBe(expected);
  });
});

describe('compareQuote', () => {
  it('uses only the lines in the vendor’s categories', () => {
    expect(compareAmount(45000)).toMatchObject({ lowInr: 38400, highInr: 76900, surfaces: ['walls'] });
  });

  it('lists each surface of a vendor with several categories', () => {
    const vendor = buildVendor({ categories: ['wall_finish', 'flooring'] });
    expect(compareAmount(45000, { vendor }).surfaces).toEqual(['floor', 'walls']);
  });

  it.each([
    [38399, 'below'],
    [38400, 'within'],
    [76900, 'within'],
    [76901, 'above'],
  ])('classifies %i as %s the range', (amountInr, expected) => {
    expect(compareAmount(amountInr).position).toBe(expected);
  });

  it.each([
    ['there is no quote', null, {}],
    ['there is no estimate', 45000, { estimateSnapshot: null }],
    ['no line is in the vendor’s categories', 45000, { vendor: buildVendor({ categories: ['roofing'] }) }],
  ])('returns null when %s', (_, amountInr, overrides) => {
    expect(compareAmount(amountInr, overrides)).toBeNull();
  });
});

describe('calculateScalePercents', () => {
  it.each([
    [150, { lowPercent: 16, highPercent: 84, amountPercent: 50 }],
    [0, { lowPercent: 50, highPercent: 84, amountPercent: 16 }],
    [300, { lowPercent: 16, highPercent: 50, amountPercent: 84 }],
  ])('fits amount %i and the range 100 to 200 on the scale', (amountInr, expected) => {
    expect(calculateScalePercents({ amountInr, lowInr: 100, highInr: 200 })).toEqual(expected);
  });

  it('centres an amount that equals both ends of the range', () => {
    expect(calculateScalePercents({ amountInr: 100, lowInr: 100, highInr: 100 }).amountPercent).toBe(50);
  });
});
