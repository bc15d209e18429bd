import type { Estimate, Material, RoomType, Surface } from '@/types/api';

import {
  type DimensionEntries,
  type DimensionEntry,
  EMPTY_DIMENSION_ENTRY,
  parseRoomSize,
} from './dimensionEntry';
import {
  calculateEstimate,
  createLineSnapshot,
  type EstimateContent,
  type LineSnapshot,
  MAX_LINE_COUNT,
} from './estimate';
import { DIMENSION_NAMES, type DimensionName, type RoomSize } from './roomSize';

const DEFAULT_HEIGHT_M = 3;

/** The estimator's form state. */
export interface EstimateDraft {
  roomType: RoomType;
  dimensions: DimensionEntries;
  /** Null while a dimension is missing or invalid. */
  size: RoomSize | null;
  /** Keeps the preview and the lines steady while a dimension is retyped. */
  lastValidSize: RoomSize | null;
  lines: readonly LineSnapshot[];
}

/** Identifies a line: a draft holds each material at most once per surface. */
export type LineKey = Pick<LineSnapshot, 'surface' | 'materialId'>;

export type DraftAction =
  | { type: 'setRoomType'; roomType: RoomType }
  | { type: 'setDimension'; name: DimensionName; entry: DimensionEntry }
  | { type: 'addLine'; line: LineSnapshot; index?: number }
  | { type: 'replaceLine'; target: LineKey; line: LineSnapshot }
  | { type: 'removeLine'; target: LineKey }
  | { type: 'setLines'; lines: readonly LineSnapshot[] };

function isSameLine(first: LineKey, second: LineKey): boolean {
  return first.surface === second.surface && first.materialId === second.materialId;
}

export function hasLine(lines: readonly LineKey[], surface: Surface, materialId: string): boolean {
  return lines.some((line) => isSameLine(line, { surface, materialId }));
}

function addLine(lines: readonly LineSnapshot[], line: LineSnapshot, index = lines.length) {
  if (lines.length >= MAX_LINE_COUNT || hasLine(lines, line.surface, line.materialId)) return lines;
  return [...lines.slice(0, index), line, ...lines.slice(index)];
}

/** Each material becomes a line on its first surface. */
export function createDraft(roomType: RoomType, materials: readonly Material[]): EstimateDraft {
  const lines = materials
    .flatMap((material) =>
      material.surfaces.slice(0, 1).map((surface) => createLineSnapshot(material, surface)),
    )
    .reduce<readonly LineSnapshot[]>((addedLines, line) => addLine(addedLines, line), []);
  return {
    roomType,
    dimensions: { lengthM: EMPTY_DIMENSION_ENTRY, widthM: EMPTY_DIMENSION_ENTRY, heightM: DEFAULT_HEIGHT_M },
    size: null,
    lastValidSize: null,
    lines,
  };
}

export function convertToDraft({ roomType, lengthM, widthM, heightM, lines }: Estimate): EstimateDraft {
  const size = { lengthM, widthM, heightM };
  return { roomType, dimensions: size, size, lastValidSize: size, lines };
}

export function reduceDraft(draft: EstimateDraft, action: DraftAction): EstimateDraft {
  switch (action.type) {
    case 'setRoomType':
      return { ...draft, roomType: action.roomType };
    case 'setDimension': {
      const dimensions = { ...draft.dimensions, [action.name]: action.entry };
      const size = parseRoomSize(dimensions);
      return { ...draft, dimensions, size, lastValidSize: size ?? draft.lastValidSize };
    }
    case 'addLine':
      return { ...draft, lines: addLine(draft.lines, action.line, action.index) };
    case 'replaceLine': {
      const { target, line } = action;
      if (hasLine(draft.lines, line.surface, line.materialId)) return draft;
      return { ...draft, lines: draft.lines.map((other) => (isSameLine(other, target) ? line : other)) };
    }
    case 'removeLine':
      return { ...draft, lines: draft.lines.filter((line) => !isSameLine(line, action.target)) };
    case 'setLines':
      return { ...draft, lines: action.lines };
  }
}

/** Null until the draft has a valid size and a line. */
export function calculateDraft({ roomType, size, lines }: EstimateDraft): EstimateContent | null {
  return size && lines.length > 0 ? calculateEstimate(roomType, size, lines) : null;
}

const SNAPSHOT_FIELDS: readonly (keyof LineSnapshot)[] = [
  'surface',
  'materialId',
  'materialName',
  'category',
  'unit',
  'priceMinInr',
  'priceMaxInr',
  'coveragePerUnitSqft',
  'installedMinInrPerSqft',
  'installedMaxInrPerSqft',
  'carbonKgPerUnit',
];

export function areLinesEqual(first: readonly LineSnapshot[], second: readonly LineSnapshot[]): boolean {
  return (
    first.length === second.length &&
    first.every((line, index) => SNAPSHOT_FIELDS.every((field) => line[field] === second[index]?.[field]))
  );
}

/** Compares valid dimensions by value, so retyping the same length is no change. */
export function areDraftsEqual(first: EstimateDraft, second: EstimateDraft): boolean {
  const [firstDimensions, secondDimensions] = [
    first.size ?? first.dimensions,
    second.size ?? second.dimensions,
  ];
  return (
    first.roomType === second.roomType &&
    DIMENSION_NAMES.every((name) => firstDimensions[name] === secondDimensions[name]) &&
    areLinesEqual(first.lines, second.lines)
  );
}

/** The lines with the catalog's current figures. A material that is no longer listed keeps its stored ones. */
export function refreshLines(
  lines: readonly LineSnapshot[],
  materialsById: ReadonlyMap<string, Material>,
): LineSnapshot[] {
  return lines.map((line) => {
    const material = materialsById.get(line.materialId);
    return material && !material.archived ? createLineSnapshot(material, line.surface) : line;
  });
}
