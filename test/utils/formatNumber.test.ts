import { formatNumber, formatRupeeRange, formatRupees } from '@/utils/formatNumber';

it.each([
  [0, '₹0'],
  [999, '₹999'],
  [45000, '₹45,000'],
  [145000, '₹1,45,000'],
  [12345600, '₹1,23,45,600'],
])('formatRupees formats %d as %s', (amount, expectedText) => {
  expect(formatRupees(amount)).toBe(expectedText);
});

it('formatRupeeRange shows one amount when both bounds are equal', () => {
  expect(formatRupeeRange(500, 500)).toBe('₹500');
});

it.each([
  [129.1638, '129.2'],
  [4, '4'],
  [123456.78, '1,23,456.8'],
])('formatNumber formats %d to one decimal as %s', (value, expectedText) => {
  expect(formatNumber(value, 1)).toBe(expectedText);
});
