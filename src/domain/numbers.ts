const DEVANAGARI_ZERO = 0x0966;

/** Converts Devanagari and full-width digits to ASCII, and trims. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .trim();
}

/**
 * Parses a non-negative number with a decimal point or comma. Returns null for anything else, including
 * `1,200`, where the comma could also be a thousands separator.
 */
export function parseDecimal(text: string): number | null {
  const digits = normalizeDigits(text);
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) || /^[1-9]\d*,\d{3}$/.test(digits)) return null;
  return Number(digits.replace(',', '.'));
}

/** Parses whole rupees with an optional currency mark and digit grouping. Returns null for anything else. */
export function parseRupees(text: string): number | null {
  const digits = normalizeDigits(text)
    .replace(/^(₹|rs\.?|inr|रु\.?)\s*/i, '')
    .replace(/(\.0{0,2})?\s*(\/-|rs\.?|rupees|₹)?$/i, '');
  if (!/^(\d+|\d{1,3}([, ]\d{2,3})*[, ]\d{3})$/.test(digits)) return null;
  return Number(digits.replace(/[, ]/g, ''));
}
