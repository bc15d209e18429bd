import { APP_API_REQUESTS, APP_API_URL } from '../support/environment';
import {
  addMaterial,
  createFloorMaterial,
  fillRoomSize,
  saveEstimate,
  saveWithName,
} from '../support/estimates';
import { getButton, getText, openApp, test } from '../support/fixtures';

const closeSheet = (page) => getButton(page, 'Close').click({ position: { x: 10, y: 10 } });

async function saveExamples(homeowner) {
  await saveEstimate(homeowner, {
    name: 'Balcony',
    roomType: 'balcony',
    lengthM: 3,
    widthM: 1.5,
    materials: ['Terracotta floor tiles', 'Terracotta wall cladding'],
  });
  await saveEstimate(homeowner, {
    name: 'Living room with the puja corner and the reading nook',
    roomType: 'living',
    lengthM: 12,
    widthM: 8.25,
    materials: ['Reclaimed teak flooring', 'Araish plaster'],
  });
  return saveEstimate(homeowner);
}

test('new estimate', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/estimates/new?roomType=bedroom');
  await getButton(page, /^Floor/).waitFor();
  await capture('estimates-new');
  await getButton(page, /^Walls/).click();
  await getButton(page, /per sqft/)
    .first()
    .waitFor();
  await capture('estimates-picker');
  await page.getByRole('searchbox').fill('unobtainium');
  await capture('estimates-picker-no-results');
  await closeSheet(page);
  await addMaterial(page, 'Vitrified tiles');
  await capture('estimates-unmeasured');
  await addMaterial(page, 'Clay paint');
  await fillRoomSize(page, '4', '3');
  await page.getByRole('radio', { name: 'Bedroom' }).click();
  await capture('estimates-form');
  await page.getByLabel('Height in metres').fill('8');
  await capture('estimates-invalid-height');
  await page.getByRole('radio', { name: 'ft' }).click();
  await page.getByLabel('Height, feet').focus();
  await capture('estimates-feet');
  await page.getByRole('radio', { name: 'm', exact: true }).click();
  await page.getByLabel('Height in metres').fill('3');
  await getButton(page, /^Contractors typically/).click();
  await capture('estimates-breakdown');
  await closeSheet(page);
  await getButton(page, /^Swap to save/)
    .first()
    .click();
  await capture('estimates-alternatives');
  await getButton(page, 'Use this floor').click();
  await capture('estimates-swapped');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Options for Clay paint').click();
  await capture('estimates-line-menu');
  await closeSheet(page);
  await getButton(page, 'Back').click();
  await capture('estimates-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await capture('estimates-name');
  await closeSheet(page);
  await saveWithName(page, 'Guest bedroom');
  await getButton(page, 'More options').click();
  await capture('estimates-menu');
  await getButton(page, 'Delete').click();
  await capture('estimates-delete');
});

test('catalog changes', async ({ page, homeowner, capture }) => {
  const [repricedFloor, archivedFloor] = [await createFloorMaterial(), await createFloorMaterial()];
  const { id } = await saveEstimate(homeowner, { materials: [repricedFloor.name, archivedFloor.name] });
  await repricedFloor.update({ priceMinInr: 95, priceMaxInr: 140 });
  await archivedFloor.update({ archived: true });
  await openApp(page, homeowner, `/estimates/${id}`);
  await getText(page, 'no longer listed').waitFor();
  await capture('estimates-outdated');
  await getButton(page, 'Get quotes').scrollIntoViewIfNeeded();
  await capture('estimates-no-longer-listed');
  await getButton(page, 'Refresh prices').click();
  await capture('estimates-refresh');
});

test('saved estimates', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/saved?tab=estimates');
  await getText(page, 'No estimates yet').waitFor();
  await capture('estimates-list-empty');
  await saveExamples(homeowner);
  await page.reload();
  await getText(page, 'Guest bedroom').waitFor();
  await capture('estimates-list');
  await page.context().setOffline(true);
  await getButton(page, 'Options for Guest bedroom').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await capture('estimates-list-offline');
  await getText(page, 'Guest bedroom').click();
  await getText(page, 'Estimate saved').waitFor({ state: 'hidden' });
  await capture('estimates-saved-offline');
});

test('unavailable estimate', async ({ page, homeowner, capture }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(APP_API_REQUESTS, (route) => failure.then(() => route.abort()));
  await openApp(page, homeowner, '/estimates/unknown');
  await page.getByRole('progressbar').first().waitFor();
  await capture('estimates-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await capture('estimates-error');
  await page.unroute(APP_API_REQUESTS);
  await getButton(page, 'Retry').click();
  await getText(page, 'This is no longer here').waitFor();
  await capture('estimates-removed');
});

test('refused edit', async ({ page, homeowner, capture }) => {
  const { id } = await saveEstimate(homeowner);
  const refusal = { code: 'limit_reached', message: 'You can keep up to 200 estimates', fieldErrors: {} };
  await page.route(`${APP_API_URL}/estimates/*`, (route) => route.fulfill({ status: 409, json: refusal }));
  await openApp(page, homeowner, `/estimates/${id}`);
  await fillRoomSize(page, '5', '3');
  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').waitFor();
  await page.getByText(refusal.message, { exact: true }).waitFor({ state: 'hidden' });
  await capture('estimates-refused');
});

test('estimate deleted during an edit', async ({ page, homeowner, capture }) => {
  const { id } = await saveEstimate(homeowner);
  await openApp(page, homeowner, `/estimates/${id}`);
  await fillRoomSize(page, '5', '3');
  await page.context().setOffline(true);
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  await homeowner.call('DELETE', `/estimates/${id}?updatedAt=${new Date().toISOString()}`);
  await page.context().setOffline(false);
  await page.getByText(/^This estimate was deleted/).waitFor();
  await capture('estimates-removed-while-editing');
});

test('estimate limit', async ({ page, homeowner, capture }) => {
  const { id, ...estimate } = await saveEstimate(homeowner);
  for (let count = 1; count < 200; count++)
    await homeowner.call('PUT', `/estimates/${crypto.randomUUID()}`, estimate);
  await openApp(page, homeowner, `/estimates/${id}`);
  await getButton(page, 'More options').click();
  await getButton(page, /^Duplicate/).click();
  await capture('estimates-limit');
});

test('estimates in Hindi', async ({ page, homeowner, capture }) => {
  await saveExamples(homeowner);
  await openApp(page, homeowner, '/saved?tab=estimates', { language: 'hi', lengthUnit: 'feet' });
  await getText(page, 'Guest bedroom').waitFor();
  await capture('estimates-hindi-list');
  await getText(page, 'Guest bedroom').click();
  await capture('estimates-hindi-form');
  await getButton(page, /^बदलकर/)
    .first()
    .click();
  await capture('estimates-hindi-alternatives');
  await page.getByRole('button', { name: 'यह फ़र्श चुनें' }).click();
  await getButton(page, /^ठेकेदारों/).click();
  await capture('estimates-hindi-breakdown');
});
