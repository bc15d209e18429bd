import { extractDraft, findLightestColor, getSurfaceLines, isSameDraft } from '@/domain/moodboard';

import { getMaterial } from '../support/catalog';
import { buildDraft, buildMoodboard } from '../support/moodboards';

it('getSurfaceLines maps flooring to the floor, finish and paint to the walls, and omits furniture boards', () => {
  expect(getSurfaceLines(buildDraft().materialIds.map(getMaterial))).toEqual([
    { surface: 'floor', materialId: 'kota-stone' },
    { surface: 'walls', materialId: 'lime-plaster' },
    { surface: 'walls', materialId: 'limewash' },
  ]);
});

it('extractDraft omits the fields that saving adds', () => {
  expect(extractDraft(buildMoodboard())).toEqual(buildDraft());
});

describe('isSameDraft', () => {
  it('is true for a saved board and the draft that it came from', () => {
    expect(isSameDraft(buildMoodboard({ name: 'Renamed' }), buildDraft())).toBe(true);
  });

  it('is false for another variantIndex with equal items', () => {
    expect(isSameDraft(buildDraft({ variantIndex: 2 }), buildDraft())).toBe(false);
  });
});

it('findLightestColor compares perceived brightness, not position or channel sum', () => {
  expect(findLightestColor(['#38231A', '#FF00FF', '#00F000'])).toBe('#00F000');
});
