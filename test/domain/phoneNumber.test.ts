import { formatPhoneNumber, parseMobileNumber, parsePhoneNumber } from '@/domain/phoneNumber';

describe('parseMobileNumber', () => {
  it.each([
    '9876543210',
    '+91 98765-43210',
    '098765 43210',
    '91 9876543210',
    '0091 (98765) 43210',
    '+91 098765 43210',
    '९८७६५ ४३२१०',
    '\u202a+91\u00a098765\u201143210\u202c',
  ])('normalizes %j', (text) => {
    expect(parseMobileNumber(text)).toBe('+919876543210');
  });

  it('keeps a leading 91 that is part of a 10-digit number', () => {
    expect(parseMobileNumber('9198765432')).toBe('+919198765432');
  });

  it.each(['', '+91', '98765 4321', '98765 432100', '+1 987 654 3210', '020 2612 3456', '98765abcde'])(
    'rejects %j',
    (text) => {
      expect(parseMobileNumber(text)).toBeNull();
    },
  );
});

describe('parsePhoneNumber', () => {
  it('accepts a landline with its STD code', () => {
    expect(parsePhoneNumber('020-2612 3456')).toBe('+912026123456');
  });

  it('rejects a landline without its STD code', () => {
    expect(parsePhoneNumber('2612 3456')).toBeNull();
  });
});

describe('formatPhoneNumber', () => {
  it('splits the number into two groups of five', () => {
    expect(formatPhoneNumber('+919876543210')).toBe('+91 98765 43210');
  });
});
