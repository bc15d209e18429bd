import { randomUUID } from 'node:crypto';

const UPDATED_AT = '2027-01-01T00:00:00.000Z';

/** `quantities` maps a plant's slug to its quantity. */
export function buildAirKit({ quantities = {}, ...overrides } = {}) {
  const items = Object.entries(quantities).map(([plantId, quantity]) => ({ plantId, quantity }));
  return {
    id: randomUUID(),
    name: 'Bedroom greens',
    room: 'bedroom',
    items,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export const buildFavorite = (itemType, itemId) => ({ itemType, itemId, updatedAt: UPDATED_AT });
