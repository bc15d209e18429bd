import { randomUUID } from 'node:crypto';

import { getCuratorSession } from './vendors';

/** A new archived plant with the starter peace lily's fields. It never appears in browsing. */
export async function createArchivedPlant(name) {
  const curator = await getCuratorSession();
  const { id, slug, thumbnailUrl, ...fields } = await curator.findItem('/plants', 'Peace lily');
  return curator.call('PUT', `/admin/plants/${randomUUID()}`, { ...fields, name, archived: true });
}

/** `quantities` maps a plant's name to its quantity. */
export async function saveAirKit(
  session,
  { name = 'Bedroom greens', room = 'bedroom', quantities = {} } = {},
) {
  const { items: plants } = await session.call('GET', '/plants');
  const items = Object.entries(quantities).map(([plantName, quantity]) => ({
    plantId: plants.find((plant) => plant.name === plantName).id,
    quantity,
  }));
  return session.call('PUT', `/airkits/${randomUUID()}`, {
    name,
    room,
    items,
    updatedAt: new Date().toISOString(),
  });
}

export async function saveFavorite(session, itemType, name) {
  const { id } = await session.findItem(`/${itemType}s`, name);
  return session.call('PUT', `/favorites/${itemType}/${id}`, { updatedAt: new Date().toISOString() });
}

export const listRecords = async (session, resource) => (await session.call('GET', `/${resource}`)).items;

export const selectSavedTab = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Answers the page's writes to the resource with a validation error. */
export function refuseWrites(page, resource) {
  const json = { code: 'validation_failed', message: 'Some details need a correction', fieldErrors: {} };
  return page.route(`http://localhost:5100/${resource}/**`, (route) => route.fulfill({ status: 422, json }));
}
