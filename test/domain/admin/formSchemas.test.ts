import {
  createCitySchema,
  createMaterialSchema,
  createPlantSchema,
  createStyleSchema,
  createVendorSchema,
} from '@/domain/admin/formSchemas';
import {
  getCityValues,
  getMaterialValues,
  getPlantValues,
  getStyleValues,
  getVendorValues,
} from '@/domain/admin/formValues';
import { i18n } from '@/i18n';

import { buildAdminVendor } from '../../support/admin';
import { cities, getMaterial, materials, plants, styles } from '../../support/catalog';

const FORMS = {
  material: [createMaterialSchema, getMaterialValues, [getMaterial('clay-paint'), ...materials]],
  plant: [createPlantSchema, getPlantValues, plants],
  style: [createStyleSchema, getStyleValues, styles],
  city: [createCitySchema, getCityValues, cities],
  vendor: [createVendorSchema, getVendorValues, [buildAdminVendor(), buildAdminVendor({ rating: 0 })]],
};

/** Validates the values of the form's first entry with `changes` applied. */
function validateChanges(formName, changes) {
  const [createSchema, getValues, [entry]] = FORMS[formName];
  return createSchema(i18n.t).validate({ ...getValues(entry), ...changes }, { abortEarly: false });
}

async function collectErrors(formName, changes) {
  const error = await validateChanges(formName, changes).catch((reason) => reason);
  return error.inner?.map(({ path, message }) => [path, message]);
}

it.each(Object.keys(FORMS))('converts an unedited %s form back to its entry', async (formName) => {
  const [createSchema, getValues, entries] = FORMS[formName];
  for (const entry of entries) {
    expect(entry).toMatchObject(await createSchema(i18n.t).validate(getValues(entry)));
  }
});

it.each([
  ['material', { priceMaxInr: 'Rs. 1,45,000' }, { priceMaxInr: 145000 }],
  ['material', { priceMinInr: '₹ ८०' }, { priceMinInr: 80 }],
  ['material', { unit: 'sqft', coveragePerUnitSqft: 'none' }, { coveragePerUnitSqft: 1 }],
  [
    'material',
    { installedMinInrPerSqft: '', installedMaxInrPerSqft: ' ' },
    { installedMinInrPerSqft: null, installedMaxInrPerSqft: null },
  ],
  ['style', { palette: ['a4513a', '', '#fff'] }, { palette: ['#A4513A', '#FFFFFF'] }],
  ['vendor', { rating: '4,5', phoneNumber: '098765 43210' }, { rating: 4.5, phoneNumber: '+919876543210' }],
])('converts the %s input %j', async (formName, changes, expectedBody) => {
  expect(await validateChanges(formName, changes)).toMatchObject(expectedBody);
});

it.each([
  ['material', { priceMinInr: '5000' }, 'priceMaxInr', 'The maximum can’t be below the minimum'],
  ['material', { priceMinInr: '80.50' }, 'priceMinInr', 'Enter whole rupees, like 1,200'],
  ['material', { priceMinInr: '' }, 'priceMinInr', 'Fill this in'],
  ['material', { priceMaxInr: '1000001' }, 'priceMaxInr', 'Must be at most 10,00,000'],
  ['material', { coveragePerUnitSqft: '0' }, 'coveragePerUnitSqft', 'Must be at least 0.01'],
  [
    'material',
    { installedMinInrPerSqft: '' },
    'installedMinInrPerSqft',
    'Enter both installed rates, or neither',
  ],
  ['material', { category: null }, 'category', 'Choose one'],
  ['material', { climates: [] }, 'climates', 'Choose at least one'],
  ['plant', { waterEveryDays: '2.5' }, 'waterEveryDays', 'Enter a whole number, like 7'],
  ['plant', { aliases: 'x'.repeat(61) }, 'aliases', 'Keep each to 60 characters, with commas between them'],
  ['style', { palette: ['#A4513A', 'beige'] }, 'palette', 'Use hex colours such as #A4513A'],
  ['style', { palette: [''] }, 'palette', 'Add at least one colour'],
  ['vendor', { rating: '6' }, 'rating', 'Must be at most 5'],
  ['vendor', { rating: 'good' }, 'rating', 'Enter a number like 2.5 or 1200'],
  [
    'vendor',
    { phoneNumber: '12345' },
    'phoneNumber',
    'Enter a 10-digit mobile number, or a landline with its STD code',
  ],
])('rejects the %s input %j at %s only', async (formName, changes, expectedPath, expectedMessage) => {
  expect(await collectErrors(formName, changes)).toEqual([[expectedPath, expectedMessage]]);
});
