import { randomUUID } from 'node:crypto';

import { calculateEstimate, createLineSnapshot } from '../../src/domain/estimate';
import { getButton } from './fixtures';
import { getCuratorSession } from './vendors';

/** Saves an estimate through the API. `materials` holds catalog names; each goes on its first surface. */
export async function saveEstimate(
  session,
  {
    name = 'Guest bedroom',
    roomType = 'bedroom',
    materials = ['Vitrified tiles', 'Clay paint'],
    ...size
  } = {},
) {
  const { items } = await session.call('GET', '/materials');
  const snapshots = materials
    .map((materialName) => items.find((item) => item.name === materialName))
    .map((material) => createLineSnapshot(material, material.surfaces[0]));
  return session.call('PUT', `/estimates/${randomUUID()}`, {
    ...calculateEstimate(roomType, { lengthM: 4, widthM: 3, heightM: 3, ...size }, snapshots),
    name,
    updatedAt: new Date().toISOString(),
  });
}

/** A floor at ₹80–120 per sqft. It is conventional, so other tests are never offered it as an alternative. */
export async function createFloorMaterial() {
  const curator = await getCuratorSession();
  const fields = {
    name: `Test floor ${randomUUID().slice(0, 8)}`,
    description: 'A floor for the estimator tests.',
    imageUrl: null,
    archived: false,
    category: 'flooring',
    aliases: [],
    carbonScore: 3,
    carbonKgPerUnit: 1,
    vocLevel: 'zero',
    unit: 'sqft',
    priceMinInr: 80,
    priceMaxInr: 120,
    coveragePerUnitSqft: 1,
    installedMinInrPerSqft: null,
    installedMaxInrPerSqft: null,
    climates: ['warm_humid'],
    surfaces: ['floor'],
    wetAreaSafe: true,
    conventional: true,
  };
  const id = randomUUID();
  const update = (changes) => curator.call('PUT', `/admin/materials/${id}`, { ...fields, ...changes });
  return { ...(await update({})), update };
}

export async function fillRoomSize(page, lengthM, widthM) {
  await page.getByLabel('Length in metres').fill(lengthM);
  await page.getByLabel('Width in metres').fill(widthM);
}

export async function addMaterial(page, name) {
  await getButton(page, 'Add material').click();
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

export async function saveWithName(page, name) {
  await getButton(page, 'Save').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
}
