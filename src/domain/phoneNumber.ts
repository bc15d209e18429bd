import { normalizeDigits } from './numbers';

// Whitespace, punctuation, Unicode dashes, and the directional marks that contact apps insert.
const SEPARATOR_PATTERN = /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
const PHONE_NUMBER_PATTERN = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/;
const MOBILE_PREFIX_PATTERN = /^\+91[6-9]/;

/** An Indian mobile number, or a landline with its STD code, as `+91XXXXXXXXXX`. Returns null for anything else. */
export function parsePhoneNumber(text: string): string | null {
  const nationalNumber = PHONE_NUMBER_PATTERN.exec(normalizeDigits(text).replace(SEPARATOR_PATTERN, ''))?.[1];
  return nationalNumber ? `+91${nationalNumber}` : null;
}

/** An Indian mobile number as `+91XXXXXXXXXX`. Returns null for anything else. */
export function parseMobileNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumber(text);
  return phoneNumber && MOBILE_PREFIX_PATTERN.test(phoneNumber) ? phoneNumber : null;
}

/** `+919876543210` is `+91 98765 43210`. */
export function formatPhoneNumber(phoneNumber: string): string {
  return phoneNumber.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
