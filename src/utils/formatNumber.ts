// Hermes delegates Intl to the operating system, which does not guarantee lakh grouping.

/** Indian digit grouping, without trailing zeros: 1234567.5 is `12,34,567.5`. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  const [whole = '', fraction] = String(Number(value.toFixed(maxFractionDigits))).split('.');
  const groupedWhole = whole.replace(/(\d)(?=(\d{2})*\d{3}$)/g, '$1,');
  return fraction ? `${groupedWhole}.${fraction}` : groupedWhole;
}

export function formatRupees(amountInr: number): string {
  return `₹${formatNumber(amountInr)}`;
}

/** For totals: `₹12,800 – ₹38,500`. */
export function formatRupeeRange(lowInr: number, highInr: number): string {
  return lowInr === highInr ? formatRupees(lowInr) : `${formatRupees(lowInr)} – ${formatRupees(highInr)}`;
}

/** For unit prices: `₹60–150`. */
export function formatPriceRange(minInr: number, maxInr: number): string {
  return minInr === maxInr ? formatRupees(minInr) : `${formatRupees(minInr)}–${formatNumber(maxInr)}`;
}
