import { parseDecimal, parseRupees } from '@/domain/numbers';

describe('parseDecimal', () => {
  it.each(['3.5', '3,5', ' 3.5 ', '३.५', '３.５'])('parses %j as 3.5', (text) => {
    expect(parseDecimal(text)).toBe(3.5);
  });

  it('parses a number whose fraction is not typed yet', () => {
    expect(parseDecimal('3.')).toBe(3);
  });

  it('parses three digits after a comma as a fraction when the whole part is 0', () => {
    expect(parseDecimal('0,125')).toBe(0.125);
  });

  it.each(['', '.', '-3', '3.5.1', '1e3', 'three', '1,200'])('returns null for %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parseRupees', () => {
  it.each([
    ['45,000', 45000],
    ['₹ 45000', 45000],
    ['Rs. 1,45,000', 145000],
    ['145,000', 145000],
    ['45 000', 45000],
    ['45,000.00', 45000],
    ['45000/-', 45000],
    ['४५,०००', 45000],
  ])('parses %j as %d', (text, expectedAmount) => {
    expect(parseRupees(text)).toBe(expectedAmount);
  });

  it.each(['', '45.000', '45,00', '45.5', '45k', '-45', '40000-45000'])('returns null for %j', (text) => {
    expect(parseRupees(text)).toBeNull();
  });
});
