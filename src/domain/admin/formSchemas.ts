/** Each schema validates a form's values and converts them to the request body. */
import type { TFunction } from 'i18next';
import { array, object, type ObjectSchema, string, type TestConfig } from 'yup';

import { parsePhoneNumber } from '@/domain/phoneNumber';
import { createTextSchema } from '@/domain/textSchema';
import type {
  CityWrite,
  ClimateZone,
  MaterialCategory,
  MaterialUnit,
  MaterialWrite,
  PlantCare,
  PlantLight,
  PlantWrite,
  RoomType,
  StyleWrite,
  Surface,
  TemplateWrite,
  VendorWrite,
  VocLevel,
} from '@/types/api';

import {
  createCatalogItemShape,
  createChoiceSchema,
  createChoicesSchema,
  createPriceSchema,
  createQuantitySchema,
  createTermsSchema,
  createWholeQuantitySchema,
  flagSchema,
  imageUrlSchema,
  MAX_NAME_LENGTH,
  MAX_TERM_LENGTH,
} from './fieldSchemas';
import { parseHexColor } from './parsing';

function createNotBelowTest(t: TFunction, minimumName: keyof MaterialWrite): TestConfig<number | null> {
  return {
    name: 'notBelowMinimum',
    message: t('admin.validation.belowMinimum'),
    // The comparison is false for an unparsable minimum (NaN), which has its own error.
    test: (maximum, { parent }) => maximum === null || !(maximum < parent[minimumName]),
  };
}

function createPairedRateSchema(t: TFunction, otherRateName: keyof MaterialWrite) {
  return createPriceSchema(t)
    .nullable()
    .test(
      'bothRates',
      t('admin.validation.bothRates'),
      (rate, { parent }) => rate !== null || parent[otherRateName] === null,
    );
}

export function createMaterialSchema(t: TFunction): ObjectSchema<MaterialWrite> {
  return object({
    ...createCatalogItemShape(t),
    aliases: createTermsSchema(t),
    category: createChoiceSchema<MaterialCategory>(t),
    unit: createChoiceSchema<MaterialUnit>(t),
    priceMinInr: createPriceSchema(t),
    priceMaxInr: createPriceSchema(t).test(createNotBelowTest(t, 'priceMinInr')),
    coveragePerUnitSqft: createQuantitySchema(t, 'sqft', { min: 0.01, max: 10_000 }).when('unit', {
      is: 'sqft',
      then: (schema) => schema.transform(() => 1),
    }),
    installedMinInrPerSqft: createPairedRateSchema(t, 'installedMaxInrPerSqft'),
    installedMaxInrPerSqft: createPairedRateSchema(t, 'installedMinInrPerSqft').test(
      createNotBelowTest(t, 'installedMinInrPerSqft'),
    ),
    carbonScore: createChoiceSchema<number>(t),
    carbonKgPerUnit: createQuantitySchema(t, 'kg', { min: 0, max: 100_000 }),
    vocLevel: createChoiceSchema<VocLevel>(t),
    climates: createChoicesSchema<ClimateZone>(t),
    surfaces: createChoicesSchema<Surface>(t),
    wetAreaSafe: flagSchema,
    conventional: flagSchema,
  });
}

export function createPlantSchema(t: TFunction): ObjectSchema<PlantWrite> {
  return object({
    ...createCatalogItemShape(t),
    botanicalName: createTextSchema(t, { maxLength: MAX_NAME_LENGTH }),
    aliases: createTermsSchema(t),
    light: createChoiceSchema<PlantLight>(t),
    care: createChoiceSchema<PlantCare>(t),
    waterEveryDays: createWholeQuantitySchema(t, 'days', { min: 1, max: 365 }),
    sizeCm: createWholeQuantitySchema(t, 'cm', { min: 1, max: 1000 }),
    petSafe: flagSchema,
    pollutants: createTermsSchema(t),
  });
}

export function createStyleSchema(t: TFunction): ObjectSchema<StyleWrite> {
  return object({
    ...createCatalogItemShape(t),
    palette: array(string().defined())
      .transform((texts: string[]) =>
        texts.filter((text) => text.trim() !== '').map((text) => parseHexColor(text) ?? text),
      )
      .defined()
      .min(1, t('admin.validation.noColor'))
      .test('hexColor', t('admin.validation.hexColor'), (colors) => colors.every(parseHexColor)),
  });
}

export function createTemplateSchema(t: TFunction): ObjectSchema<TemplateWrite> {
  return object({
    styleId: createChoiceSchema<string>(t),
    roomType: createChoiceSchema<RoomType>(t),
    materialIds: createChoicesSchema<string>(t),
    plantIds: createChoicesSchema<string>(t),
    imageUrl: imageUrlSchema,
    archived: flagSchema,
  });
}

export function createVendorSchema(t: TFunction): ObjectSchema<VendorWrite> {
  return object({
    name: createTextSchema(t, { maxLength: MAX_NAME_LENGTH }),
    city: createChoiceSchema<string>(t),
    categories: createChoicesSchema<MaterialCategory>(t),
    phoneNumber: string()
      .transform((text: string) => parsePhoneNumber(text))
      .required(t('admin.validation.phoneNumber')),
    rating: createQuantitySchema(t, 'stars', { min: 0, max: 5 }).transform((rating) => rating ?? 0),
    imageUrl: imageUrlSchema,
    active: flagSchema,
  });
}

export function createCitySchema(t: TFunction): ObjectSchema<CityWrite> {
  return object({
    name: createTextSchema(t, { maxLength: MAX_TERM_LENGTH }),
    state: createTextSchema(t, { maxLength: MAX_TERM_LENGTH }),
    aliases: createTermsSchema(t),
    climateZone: createChoiceSchema<ClimateZone>(t),
  });
}
