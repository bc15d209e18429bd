import { setDimensionText } from '@/domain/dimensionEntry';
import { createLineSnapshot } from '@/domain/estimate';
import {
  areDraftsEqual,
  calculateDraft,
  convertToDraft,
  createDraft,
  reduceDraft,
  refreshLines,
} from '@/domain/estimateDraft';
import { indexById } from '@/domain/indexById';

import { getMaterial, materials } from '../support/catalog';
import { buildEstimate } from '../support/estimates';

const kotaStone = getMaterial('kota-stone');
const limewash = getMaterial('limewash');

const enterLength = (draft, text) =>
  reduceDraft(draft, {
    type: 'setDimension',
    name: 'lengthM',
    entry: setDimensionText(draft.dimensions.lengthM, 'metres', text),
  });

describe('createDraft', () => {
  it('starts at a height of 3 m, without a total', () => {
    const draft = createDraft('living', [kotaStone]);
    expect(draft.dimensions.heightM).toBe(3);
    expect(calculateDraft(draft)).toBeNull();
  });

  it('adds each material once, on its first surface', () => {
    expect(createDraft('living', [kotaStone, limewash, kotaStone]).lines).toMatchObject([
      { materialId: 'kota-stone', surface: 'floor' },
      { materialId: 'limewash', surface: 'walls' },
    ]);
  });

  it('keeps at most 10 lines', () => {
    expect(createDraft('living', materials).lines).toHaveLength(10);
  });
});

describe('reduceDraft', () => {
  const savedDraft = convertToDraft(buildEstimate());

  it('recalculates with the stored prices when a dimension changes', () => {
    const draft = convertToDraft(
      buildEstimate({ lines: [[{ ...kotaStone, priceMinInr: 10, priceMaxInr: 20 }]] }),
    );
    expect(calculateDraft(enterLength(draft, '8')).lines).toMatchObject([{ lowInr: 2842, highInr: 5683 }]);
  });

  it('keeps the last valid size, but no total, while a dimension is invalid', () => {
    const draft = enterLength(savedDraft, '400');
    expect(draft.lastValidSize.lengthM).toBe(4);
    expect(calculateDraft(draft)).toBeNull();
  });

  it('accepts one material on two surfaces', () => {
    const draft = reduceDraft(createDraft('living', [limewash]), {
      type: 'addLine',
      line: createLineSnapshot(limewash, 'ceiling'),
    });
    expect(draft.lines.map((line) => line.surface)).toEqual(['walls', 'ceiling']);
  });

  it('restores a removed line at its index', () => {
    const [line] = savedDraft.lines;
    const draft = reduceDraft(savedDraft, { type: 'removeLine', target: line });
    expect(reduceDraft(draft, { type: 'addLine', line, index: 0 }).lines).toEqual(savedDraft.lines);
  });

  it('ignores a replacement that would duplicate a line', () => {
    const draft = createDraft('living', [kotaStone, getMaterial('linoleum')]);
    expect(reduceDraft(draft, { type: 'replaceLine', target: draft.lines[1], line: draft.lines[0] })).toBe(
      draft,
    );
  });
});

describe('areDraftsEqual', () => {
  it.each([
    ['4.0', true],
    ['4.1', false],
    ['', false],
  ])('compares a length of "%s" with a stored 4 m as %s', (text, expected) => {
    const draft = convertToDraft(buildEstimate());
    expect(areDraftsEqual(enterLength(draft, text), draft)).toBe(expected);
  });
});

describe('refreshLines', () => {
  const lines = [createLineSnapshot(kotaStone, 'floor')];

  it('copies the current figures of the material', () => {
    const changes = { priceMaxInr: 99, carbonKgPerUnit: 0.5, installedMaxInrPerSqft: 300 };
    expect(refreshLines(lines, indexById([{ ...kotaStone, ...changes }]))).toMatchObject([changes]);
  });

  it('keeps the stored figures of an archived material', () => {
    expect(refreshLines(lines, indexById([{ ...kotaStone, priceMaxInr: 99, archived: true }]))).toEqual(
      lines,
    );
  });
});
