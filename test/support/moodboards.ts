import { randomUUID } from 'node:crypto';

import { styles } from './catalog';

const MATERIAL_VARIANTS = [
  ['kota-stone', 'lime-plaster', 'limewash', 'rubberwood-board'],
  ['cork-flooring', 'clay-plaster', 'clay-paint', 'straw-board'],
];

/** A response of POST /moodboards/drafts. Consecutive values of `variantIndex` have different materials. */
export function buildDraft({ roomType = 'bedroom', styleId = 'minimal', variantIndex = 0 } = {}) {
  return {
    roomType,
    styleId,
    palette: styles.find((style) => style.id === styleId).palette,
    materialIds: MATERIAL_VARIANTS[variantIndex % MATERIAL_VARIANTS.length],
    plantIds: ['areca-palm', 'snake-plant', 'spider-plant'],
    variantIndex,
  };
}

export function buildMoodboard(overrides = {}) {
  const timestamp = '2027-01-01T00:00:00.000Z';
  return {
    ...buildDraft(),
    id: randomUUID(),
    name: 'Guest room',
    notes: 'The saved note.',
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  };
}
