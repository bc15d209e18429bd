import { parseAccountId, parseHexColor, parseQuantity, parseTerms } from '@/domain/admin/parsing';

const ACCOUNT_ID = '3f2a9c1e-7b4d-4e8f-9a06-5c2d1e0f8b7a';

describe('parseQuantity', () => {
  it.each([
    ['90 cm', 'cm', 90],
    ['९० सेमी', 'cm', 90],
    ['7 Days', 'days', 7],
    ['2,5 sq. ft.', 'sqft', 2.5],
    ['40 वर्ग फ़ुट', 'sqft', 40],
    ['1.07 kg CO₂e', 'kg', 1.07],
    ['4.5 / 5', 'stars', 4.5],
    ['2 m', 'cm', null],
    ['2 weeks', 'days', null],
    ['1,200', 'sqft', null],
    ['-1', 'kg', null],
  ])('parses %j in %s as %s', (text, unit, expected) => {
    expect(parseQuantity(text, unit)).toBe(expected);
  });
});

describe('parseTerms', () => {
  it('drops empty terms, extra spaces and repeats', () => {
    expect(parseTerms(' Chuna,, lime  wash;\nchuna, चूना,')).toEqual(['Chuna', 'lime wash', 'चूना']);
  });
});

describe('parseHexColor', () => {
  it.each([
    [' a4513a ', '#A4513A'],
    ['#fa0', '#FFAA00'],
    ['#A4513', null],
    ['#A4513AFF', null],
    ['beige', null],
  ])('parses %j as %s', (text, expected) => {
    expect(parseHexColor(text)).toBe(expected);
  });
});

describe('parseAccountId', () => {
  it.each([
    ` ${ACCOUNT_ID.toUpperCase()}\n`,
    `My ID is ${ACCOUNT_ID}, thanks`,
    `ID - ${ACCOUNT_ID}`,
    ACCOUNT_ID.replace('-', '-\n'),
    ACCOUNT_ID.replaceAll('-', '–'),
  ])('finds the ID in %j', (text) => {
    expect(parseAccountId(text)).toBe(ACCOUNT_ID);
  });

  it.each([ACCOUNT_ID.slice(0, -1), `${ACCOUNT_ID}0`, `${ACCOUNT_ID} or ${ACCOUNT_ID.replace('3', '4')}`])(
    'returns null for %j',
    (text) => {
      expect(parseAccountId(text)).toBeNull();
    },
  );
});
