import { number } from 'yup';

import { normalizeDigits, parseDecimal } from './numbers';
import {
  convertToFeetAndInches,
  convertToMetres,
  DIMENSION_LIMITS,
  type DimensionName,
  INCHES_PER_FOOT,
  type LengthUnit,
  type RoomSize,
} from './roomSize';

/** One text input of a dimension. */
export type DimensionPart = 'metres' | 'feet' | 'inches';

export const DIMENSION_PARTS: Record<LengthUnit, readonly DimensionPart[]> = {
  metres: ['metres'],
  feet: ['feet', 'inches'],
};

type DimensionTexts = Record<DimensionPart, string>;

/**
 * A stored value in metres, or the text as typed with the unit it was typed in. The display unit is not
 * part of an entry, so switching it cannot change a dimension.
 */
export type DimensionEntry = number | (DimensionTexts & { unit: LengthUnit });

export type DimensionEntries = Record<DimensionName, DimensionEntry>;

/** `missing` covers empty text and a number that is still being typed; it shows no inline error. */
export type DimensionError = 'missing' | 'notNumber' | 'notWhole' | 'tooManyInches' | 'outOfRange';

export interface ParsedDimension {
  /** Set whenever the text is a length, including one that is out of range. */
  valueM: number | null;
  error: DimensionError | null;
}

const EMPTY_TEXTS: DimensionTexts = { metres: '', feet: '', inches: '' };

export const EMPTY_DIMENSION_ENTRY: DimensionEntry = { unit: 'metres', ...EMPTY_TEXTS };

const METRE_FRACTION_DIGITS = 3;

const UNIT_SUFFIXES: Record<DimensionPart, RegExp> = {
  metres: /\s*(m|mtrs?|metres?|meters?|मी|मीटर)\.?$/i,
  feet: /\s*(ft|foot|feet|['’′]|फ़?ुट|फ़?ीट)\.?$/i,
  inches: /\s*(in|inch|inches|["”]|['’′]{2}|इंच)\.?$/i,
};

const INCOMPLETE_NUMBER = /^(0?[.,])?$/;

function createRangeSchema(name: DimensionName) {
  const { minM, maxM } = DIMENSION_LIMITS[name];
  return number().min(minM).max(maxM);
}

const RANGE_SCHEMAS = {
  lengthM: createRangeSchema('lengthM'),
  widthM: createRangeSchema('widthM'),
  heightM: createRangeSchema('heightM'),
};

function getNumberText(texts: DimensionTexts, part: DimensionPart): string {
  return normalizeDigits(texts[part]).replace(UNIT_SUFFIXES[part], '');
}

function parseMetres(texts: DimensionTexts): number | DimensionError {
  const text = getNumberText(texts, 'metres');
  return INCOMPLETE_NUMBER.test(text) ? 'missing' : (parseDecimal(text) ?? 'notNumber');
}

function parseFeetAndInches(texts: DimensionTexts): number | DimensionError {
  const feetText = getNumberText(texts, 'feet');
  if (feetText === '') return 'missing';
  const feet = parseDecimal(feetText);
  const inches = parseDecimal(getNumberText(texts, 'inches') || '0');
  // A fraction is ambiguous: people write 10.6 for both 10.6 ft and 10 ft 6 in.
  if (feet === null || inches === null || !Number.isInteger(feet) || !Number.isInteger(inches)) {
    return 'notWhole';
  }
  return inches < INCHES_PER_FOOT ? convertToMetres({ feet, inches }) : 'tooManyInches';
}

function parseEntry(entry: DimensionEntry): number | DimensionError {
  if (typeof entry === 'number') return entry;
  return entry.unit === 'metres' ? parseMetres(entry) : parseFeetAndInches(entry);
}

export function parseDimension(name: DimensionName, entry: DimensionEntry): ParsedDimension {
  const result = parseEntry(entry);
  if (typeof result !== 'number') return { valueM: null, error: result };
  return { valueM: result, error: RANGE_SCHEMAS[name].isValidSync(result) ? null : 'outOfRange' };
}

/** Null unless all three dimensions are valid. */
export function parseRoomSize(entries: DimensionEntries): RoomSize | null {
  const parseValidValue = (name: DimensionName) => {
    const { valueM, error } = parseDimension(name, entries[name]);
    return error ? null : valueM;
  };
  const lengthM = parseValidValue('lengthM');
  const widthM = parseValidValue('widthM');
  const heightM = parseValidValue('heightM');
  return lengthM && widthM && heightM ? { lengthM, widthM, heightM } : null;
}

/** The texts to display in `unit`: as typed, or converted from the entry's value. */
export function getDimensionTexts(entry: DimensionEntry, unit: LengthUnit): DimensionTexts {
  if (typeof entry !== 'number' && entry.unit === unit) return entry;
  const valueM = parseEntry(entry);
  if (typeof valueM !== 'number') return EMPTY_TEXTS;
  const { feet, inches } = convertToFeetAndInches(valueM);
  return {
    metres: String(Number(valueM.toFixed(METRE_FRACTION_DIGITS))),
    feet: String(feet),
    inches: String(inches),
  };
}

export function setDimensionText(entry: DimensionEntry, part: DimensionPart, text: string): DimensionEntry {
  const unit = part === 'metres' ? 'metres' : 'feet';
  return { ...getDimensionTexts(entry, unit), unit, [part]: text };
}
