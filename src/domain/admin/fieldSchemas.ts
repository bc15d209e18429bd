/** Schemas that convert a form field's value to the API's. The limits equal the server's. */
import type { TFunction } from 'i18next';
import { array, boolean, mixed, number, string } from 'yup';

import { parseRupees } from '@/domain/numbers';
import { countCharacters, createTextSchema } from '@/domain/textSchema';
import { formatNumber } from '@/utils/formatNumber';

import { parseQuantity, parseTerms, type QuantityUnit } from './parsing';

export const MAX_NAME_LENGTH = 80;
export const MAX_TERM_LENGTH = 60;
const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_TERM_COUNT = 20;
const MAX_CHOICE_COUNT = 50;
const MAX_PRICE_INR = 1_000_000;

interface NumberRange {
  min: number;
  max: number;
}

/** Empty text becomes null, which is an error unless the caller adds `nullable()`. */
function createNumberSchema(t: TFunction, parse: (text: string) => number | null, { min, max }: NumberRange) {
  return number()
    .transform((_, text: string) => (text.trim() === '' ? null : (parse(text) ?? NaN)))
    .min(min, t('admin.validation.min', { limit: formatNumber(min, 2) }))
    .max(max, t('admin.validation.max', { limit: formatNumber(max) }))
    .required(t('common.validation.required'));
}

export function createPriceSchema(t: TFunction) {
  return createNumberSchema(t, parseRupees, { min: 0, max: MAX_PRICE_INR }).typeError(
    t('admin.validation.rupees'),
  );
}

export function createQuantitySchema(t: TFunction, unit: QuantityUnit, range: NumberRange) {
  return createNumberSchema(t, (text) => parseQuantity(text, unit), range).typeError(
    t('admin.validation.number'),
  );
}

export function createWholeQuantitySchema(t: TFunction, unit: QuantityUnit, range: NumberRange) {
  const message = t('admin.validation.wholeNumber');
  return createQuantitySchema(t, unit, range).integer(message).typeError(message);
}

export function createChoiceSchema<Value extends string | number>(t: TFunction) {
  return mixed<Value>().required(t('admin.validation.chooseOne'));
}

export function createChoicesSchema<Value extends string>(t: TFunction) {
  return array(string<Value>().defined())
    .defined()
    .min(1, t('admin.validation.chooseSome'))
    .max(MAX_CHOICE_COUNT, t('admin.validation.tooMany', { maxCount: MAX_CHOICE_COUNT }));
}

/** Converts comma-separated text to a list, which may be empty. */
export function createTermsSchema(t: TFunction) {
  return array(string().defined())
    .transform((_, text: string) => parseTerms(text))
    .defined()
    .max(MAX_TERM_COUNT, t('admin.validation.tooMany', { maxCount: MAX_TERM_COUNT }))
    .test('termLength', t('admin.validation.termTooLong', { maxLength: MAX_TERM_LENGTH }), (terms) =>
      terms.every((term) => countCharacters(term) <= MAX_TERM_LENGTH),
    );
}

export const imageUrlSchema = string().nullable().defined();
export const flagSchema = boolean().defined();

/** The fields that materials, plants and styles share. */
export function createCatalogItemShape(t: TFunction) {
  return {
    name: createTextSchema(t, { maxLength: MAX_NAME_LENGTH }),
    description: createTextSchema(t, { maxLength: MAX_DESCRIPTION_LENGTH }),
    imageUrl: imageUrlSchema,
    archived: flagSchema,
  };
}
