import { normalizeDigits, parseDecimal } from '@/domain/numbers';

const UNIT_SUFFIXES = {
  sqft: /(sq\.?\s*f(ee)?t\.?|sft|वर्ग\s*फ़?ुट)$/i,
  kg: /(kgs?|किलो)(\s*co2e?)?$/i,
  days: /(days?|दिन)$/i,
  cm: /(cms?|सेमी)$/i,
  stars: /(\/\s*5|stars?|★)$/i,
};

export type QuantityUnit = keyof typeof UNIT_SUFFIXES;

/** Parses a number that may be followed by `unit`. Returns null for any other unit: `2 m` is not 2 cm. */
export function parseQuantity(text: string, unit: QuantityUnit): number | null {
  return parseDecimal(normalizeDigits(text).replace(UNIT_SUFFIXES[unit], ''));
}

/** Splits text at commas, semicolons and line breaks, without empty terms or case-insensitive repeats. */
export function parseTerms(text: string): string[] {
  const terms = text.split(/[,;\n]/).map((term) => term.trim().replace(/\s+/g, ' '));
  const lowerCaseTerms = terms.map((term) => term.toLowerCase());
  return terms.filter((term, index) => term !== '' && lowerCaseTerms.indexOf(term.toLowerCase()) === index);
}

export function formatTerms(terms: readonly string[] = []): string {
  return terms.join(', ');
}

/** Parses 3 or 6 hex digits, with or without `#`, to `#RRGGBB`. Returns null for anything else. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?\s*([0-9A-F]{3}|[0-9A-F]{6})$/.exec(normalizeDigits(text).toUpperCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Finds the UUID in pasted text, such as a whole chat message. Returns null unless there is exactly one. */
export function parseAccountId(text: string): string | null {
  const ids = text
    .toLowerCase()
    .replace(/\s*[-\u2010-\u2015]\s*/g, '-')
    .match(/\b[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\b/g);
  return ids && new Set(ids).size === 1 ? ids[0] : null;
}
