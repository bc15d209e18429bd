import { createReplySchema, createRequestSchema, draftDescription } from '@/domain/quoteForms';
import { i18n } from '@/i18n';

import { getMaterial } from '../support/catalog';
import { buildEstimate } from '../support/estimates';
import { buildVendor, DESCRIPTION } from '../support/quotes';

const t = i18n.getFixedT('en');

const validateRequest = (overrides) =>
  createRequestSchema(t).validateSync({
    description: DESCRIPTION,
    estimateId: null,
    timeline: 'later',
    contactTime: 'Evenings',
    mobileNumber: '',
    ...overrides,
  });
const validateReply = (overrides) =>
  createReplySchema(t).validateSync({ amount: '1', note: '', ...overrides });

describe('createRequestSchema', () => {
  it.each([
    ['+91 98765-43210', '+919876543210'],
    ['098765 43210', '+919876543210'],
    ['  ', ''],
  ])('converts mobileNumber %j to %j', (mobileNumber, expected) => {
    expect(validateRequest({ mobileNumber }).mobileNumber).toBe(expected);
  });

  it.each([20, 1000])('accepts a description of %i characters', (length) => {
    expect(validateRequest({ description: 'a'.repeat(length) }).description).toHaveLength(length);
  });

  it.each([
    [{ description: `  ${'a'.repeat(19)}  ` }, 'Write at least 20 characters'],
    [{ description: 'a'.repeat(1001) }, 'Keep it to 1000 characters'],
    [{ contactTime: ' ' }, 'Fill this in'],
    [{ contactTime: 'a'.repeat(101) }, 'Keep it to 100 characters'],
    [{ mobileNumber: '98765' }, 'Enter a 10-digit Indian mobile number'],
  ])('rejects invalid input %#', (overrides, expectedMessage) => {
    expect(() => validateRequest(overrides)).toThrow(expectedMessage);
  });
});

describe('createReplySchema', () => {
  it.each([
    ['45,000', '45000'],
    ['₹ 45000', '45000'],
    ['Rs. 1,45,000', '145000'],
    ['४५,०००', '45000'],
    ['45000/-', '45000'],
    ['1,00,00,00,000', '1000000000'],
  ])('converts amount %j to %j', (amount, expected) => {
    expect(validateReply({ amount }).amount).toBe(expected);
  });

  it.each(['', '45k', '45.000', '45,00', '45000.50', '-45000', '40000-45000'])(
    'rejects amount %j',
    (amount) => {
      expect(() => validateReply({ amount })).toThrow('Enter the amount in whole rupees');
    },
  );

  it.each(['0', '1000000001'])('rejects amount %j as out of range', (amount) => {
    expect(() => validateReply({ amount })).toThrow('from ₹1 to ₹100 crore');
  });

  it('rejects a note of more than 1000 characters', () => {
    expect(() => validateReply({ note: 'a'.repeat(1001) })).toThrow('Keep it to 1000 characters');
  });
});

describe('draftDescription', () => {
  const estimate = buildEstimate({
    lines: [
      [getMaterial('bamboo-flooring')],
      [getMaterial('lime-plaster')],
      [getMaterial('clay-paint')],
      [getMaterial('limewash'), 'ceiling'],
    ],
  });

  it('names only the materials in the vendor’s categories', () => {
    expect(draftDescription(t, estimate, buildVendor())).toBe(
      'Bedroom: please quote for Lime plaster and Clay paint on the walls, Limewash (chuna) on the ceiling.',
    );
  });

  it('is empty when the vendor has none of the estimate’s categories', () => {
    expect(draftDescription(t, estimate, buildVendor({ categories: ['roofing'] }))).toBe('');
  });
});
