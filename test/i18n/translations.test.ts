import { readdirSync, readFileSync } from 'node:fs';

import { i18n, resolveLanguage } from '@/i18n';
import { en } from '@/i18n/en';
import { hi } from '@/i18n/hi';
import { getRefusalMessage } from '@/services/apiError';

function flattenStrings(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function findServerErrorCodes() {
  return readdirSync('server/aangan', { recursive: true })
    .filter((path) => path.endsWith('.py'))
    .flatMap((path) => [
      ...readFileSync(`server/aangan/${path}`, 'utf8').matchAll(/\(\s*[45]\d\d,\s*"(\w+)"/g),
    ])
    .map(([, code]) => code);
}

const getPlaceholders = (text = '') => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
const englishStrings = new Map(flattenStrings(en));
const hindiStrings = new Map(flattenStrings(hi));

it('has a Hindi string for every English key', () => {
  expect([...englishStrings.keys()].filter((key) => !hindiStrings.get(key))).toEqual([]);
});

// In English a refusal shows the server's own message, so `errors` has more Hindi keys.
it('has an English string for every Hindi key outside errors', () => {
  expect(
    [...hindiStrings.keys()].filter((key) => !key.startsWith('errors.') && !englishStrings.get(key)),
  ).toEqual([]);
});

it('uses the same placeholders in both languages', () => {
  const mismatchedKeys = [...englishStrings.keys()].filter(
    (key) =>
      String(getPlaceholders(englishStrings.get(key))) !== String(getPlaceholders(hindiStrings.get(key))),
  );
  expect(mismatchedKeys).toEqual([]);
});

it('has a Hindi string for every error code of the server', () => {
  const codes = findServerErrorCodes();
  expect(codes).toContain('open_request_exists');
  expect(codes.filter((code) => !hindiStrings.has(`errors.${code}`))).toEqual([]);
});

it.each([
  [['hi', 'en'], 'hi'],
  [['mr', 'hi'], 'hi'],
  [['ta', null], 'en'],
])('resolveLanguage maps the phone languages %j to %s', (languageCodes, expectedLanguage) => {
  expect(resolveLanguage(languageCodes)).toBe(expectedLanguage);
});

describe('getRefusalMessage in Hindi', () => {
  beforeEach(() => i18n.changeLanguage('hi'));

  it('translates a known code', () => {
    expect(getRefusalMessage({ code: 'open_request_exists', message: 'Open' })).toBe(
      hi.errors.open_request_exists,
    );
  });

  it('falls back to the server message for an unknown code', () => {
    expect(getRefusalMessage({ code: 'new_code', message: 'From the server' })).toBe('From the server');
  });
});
