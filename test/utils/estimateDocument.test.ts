import { i18n } from '@/i18n';
import { buildEstimateFileName, buildEstimateHtml } from '@/utils/estimateDocument';

import { getMaterial } from '../support/catalog';
import { buildEstimate } from '../support/estimates';

const DATE = new Date(2027, 0, 10);

const buildHtml = (fields, lengthUnit = 'metres') =>
  buildEstimateHtml(buildEstimate(fields), lengthUnit, DATE).replaceAll('\u00A0', ' ');

afterEach(() => i18n.changeLanguage('en'));

describe('buildEstimateHtml', () => {
  it.each([
    ['the room size', '4 × 3 × 3 m'],
    ['litres rounded up', '11 litres'],
    ['the rate', '₹300–900 per litre'],
    ['labour', '₹2,569 – ₹7,706'],
    ['the total', '₹12,800 – ₹38,500'],
    ['the contractor range', '₹23,800 – ₹56,000'],
    ['carbon', '224 kg CO₂e'],
    ['the exclusions', 'GST and demolition are extra'],
    ['the date', '10 January 2027'],
  ])('contains %s', (_, expectedText) => {
    expect(buildHtml()).toContain(expectedText);
  });

  it('writes the size in feet and inches', () => {
    expect(buildHtml({ lengthM: 3.2258, widthM: 3.6576 }, 'feet')).toContain(
      '10 ft 7 in × 12 ft × 9 ft 10 in',
    );
  });

  it.each(['en', 'hi'])('groups rupees in lakhs and crores in %s', async (language) => {
    await i18n.changeLanguage(language);
    expect(buildHtml({ totalHighInr: 12_345_600 })).toContain('₹1,23,45,600');
  });

  it('escapes markup in the estimate name and in material names', () => {
    const name = '<b>Hall</b> & "puja"';
    const markup = buildHtml({ name, lines: [[{ ...getMaterial('kota-stone'), name }]] });
    expect(markup).not.toContain('<b>Hall');
    expect(markup.split('&#60;b&#62;Hall&#60;/b&#62; &#38; &#34;puja&#34;')).toHaveLength(4);
  });
});

describe('buildEstimateFileName', () => {
  it.each([
    ['Guest bedroom', 'Guest bedroom estimate.pdf'],
    ['../Hall: 50% #2?', 'Hall 50 2 estimate.pdf'],
    ['पूजा घर', 'पूजा घर estimate.pdf'],
    ['🏠', 'Aangan estimate.pdf'],
  ])('converts "%s" to "%s"', (name, expectedFileName) => {
    expect(buildEstimateFileName(name)).toBe(expectedFileName);
  });

  it('stays within 255 bytes for the longest name', async () => {
    await i18n.changeLanguage('hi');
    expect(Buffer.byteLength(buildEstimateFileName('𠀀'.repeat(60)))).toBeLessThanOrEqual(255);
  });
});
