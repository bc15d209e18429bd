import {
  EMPTY_DIMENSION_ENTRY,
  getDimensionTexts,
  parseDimension,
  setDimensionText,
} from '@/domain/dimensionEntry';
import { convertToFeetAndInches, DIMENSION_LIMITS, DIMENSION_NAMES } from '@/domain/roomSize';

const enterMetres = (text) => setDimensionText(EMPTY_DIMENSION_ENTRY, 'metres', text);
const enterFeet = (feet, inches) =>
  setDimensionText(setDimensionText(EMPTY_DIMENSION_ENTRY, 'feet', String(feet)), 'inches', String(inches));

describe('parseDimension in metres', () => {
  it.each(['3,5', '3.5', ' 3.5 ', '३.५', '3.5 m', '3.5M', '3.5 metres', '३.५ मीटर'])(
    'parses "%s" as 3.5',
    (text) => {
      expect(parseDimension('lengthM', enterMetres(text))).toEqual({ valueM: 3.5, error: null });
    },
  );

  it('accepts a trailing decimal point and keeps it in the text', () => {
    expect(parseDimension('lengthM', enterMetres('3.'))).toEqual({ valueM: 3, error: null });
    expect(getDimensionTexts(enterMetres('3.'), 'metres').metres).toBe('3.');
  });

  it.each(['', ' ', '.', '0.'])('reports "%s" as missing', (text) => {
    expect(parseDimension('lengthM', enterMetres(text)).error).toBe('missing');
  });

  it.each(['abc', '-3', '1e1', '3.5.1', '1,200', '350 cm', '350 mm', '12 ft'])(
    'rejects "%s" as not a number',
    (text) => {
      expect(parseDimension('lengthM', enterMetres(text)).error).toBe('notNumber');
    },
  );

  it.each([
    ['lengthM', '0', 'outOfRange'],
    ['lengthM', '0.49', 'outOfRange'],
    ['lengthM', '0.5', null],
    ['widthM', '30', null],
    ['widthM', '30.01', 'outOfRange'],
    ['heightM', '1.99', 'outOfRange'],
    ['heightM', '2', null],
    ['heightM', '6', null],
    ['heightM', '8', 'outOfRange'],
  ])('gives %s of %s the error %s', (name, text, expectedError) => {
    expect(parseDimension(name, enterMetres(text)).error).toBe(expectedError);
  });
});

describe('parseDimension in feet and inches', () => {
  it.each([
    ['10 ft', '7 in'],
    ['10’', '7”'],
    ['१० फ़ुट', '७ इंच'],
  ])('parses "%s" "%s" as 10 ft 7 in', (feet, inches) => {
    expect(parseDimension('lengthM', enterFeet(feet, inches)).valueM).toBeCloseTo(3.2258, 4);
  });

  it('treats empty inches as 0', () => {
    expect(parseDimension('lengthM', enterFeet(12, ''))).toEqual(parseDimension('lengthM', enterFeet(12, 0)));
  });

  it.each([
    ['', '6', 'missing'],
    ['10.6', '', 'notWhole'],
    ['10', 'x', 'notWhole'],
    ['11', '12', 'tooManyInches'],
    ['99', '0', 'outOfRange'],
  ])('gives "%s" ft "%s" in the error %s', (feet, inches, expectedError) => {
    expect(parseDimension('lengthM', enterFeet(feet, inches)).error).toBe(expectedError);
  });

  it.each(DIMENSION_NAMES)('accepts both limits of %s as the error message states them', (name) => {
    for (const limitM of Object.values(DIMENSION_LIMITS[name])) {
      const { feet, inches } = convertToFeetAndInches(limitM);
      expect(parseDimension(name, enterFeet(feet, inches)).error).toBeNull();
    }
  });
});

describe('getDimensionTexts', () => {
  it('returns the typed feet and inches for every storable length', () => {
    for (let totalInches = 20; totalInches <= 1181; totalInches++) {
      const [feet, inches] = [String(Math.floor(totalInches / 12)), String(totalInches % 12)];
      const { valueM } = parseDimension('lengthM', enterFeet(feet, inches));
      expect(getDimensionTexts(valueM, 'feet')).toMatchObject({ feet, inches });
    }
  });

  it('carries 12 rounded inches into the feet', () => {
    expect(getDimensionTexts(3.65, 'feet')).toMatchObject({ feet: '12', inches: '0' });
  });

  it('converts text typed in the other unit', () => {
    expect(getDimensionTexts(enterFeet(10, 7), 'metres').metres).toBe('3.226');
  });
});

describe('setDimensionText', () => {
  it('keeps the displayed inches when the feet of a stored value are edited', () => {
    expect(setDimensionText(3, 'feet', '10')).toMatchObject({ unit: 'feet', feet: '10', inches: '10' });
  });
});
