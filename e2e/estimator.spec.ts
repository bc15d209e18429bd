import { createSession } from './support/api';
import { APP_API_REQUESTS } from './support/environment';
import {
  addMaterial,
  createFloorMaterial,
  fillRoomSize,
  saveEstimate,
  saveWithName,
} from './support/estimates';
import { expect, getButton, getText, openApp, test } from './support/fixtures';

const listEstimates = async (session) => (await session.call('GET', '/estimates')).items;

test('acceptance check 2: a 4 × 3 m floor at ₹80–120 per sqft is 129.2 sqft and totals ₹14,200 – ₹21,300', async ({
  page,
  homeowner,
}) => {
  const floor = await createFloorMaterial();
  await openApp(page, homeowner);
  await getButton(page, /^Estimator/).click();
  await fillRoomSize(page, '4', '3');
  await addMaterial(page, floor.name);

  await expect(getText(page, '129.2 sqft')).toBeVisible();
  await expect(getText(page, '₹14,200 – ₹21,300').first()).toBeVisible();
  await saveWithName(page, 'Hall');
  await expect
    .poll(() => listEstimates(homeowner))
    .toMatchObject([{ name: 'Hall', totalLowInr: 14_200, totalHighInr: 21_300 }]);
});

test('acceptance check 3: a height of 8 m shows an inline error and disables Save', async ({
  page,
  homeowner,
}) => {
  await openApp(page, homeowner, '/estimates/new');
  await fillRoomSize(page, '4', '3');
  await addMaterial(page, 'Kota stone');
  await expect(getButton(page, 'Save')).toBeEnabled();

  await page.getByLabel('Height in metres').fill('8');
  await expect(getText(page, 'Height must be between 2 and 6 m')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('an estimate saved offline survives a restart and then appears on a second device', async ({
  page,
  secondDevice,
  homeowner,
}) => {
  await openApp(page, homeowner, '/saved?tab=estimates');
  await getText(page, 'No estimates yet').waitFor();
  await getButton(page, 'New estimate').click();
  await addMaterial(page, 'Kota stone');
  await page.route(APP_API_REQUESTS, (route) => route.abort());
  await fillRoomSize(page, '4', '3');
  await saveWithName(page, 'Offline room');
  await getText(page, 'Estimate saved').waitFor();

  await page.goto('/saved?tab=estimates');
  await expect(getButton(page, /^Offline room.*Waiting to sync/)).toBeVisible();
  expect(await listEstimates(homeowner)).toEqual([]);

  await page.unroute(APP_API_REQUESTS);
  await page.reload();
  await expect.poll(() => listEstimates(homeowner)).toHaveLength(1);
  await openApp(secondDevice, await createSession(homeowner.user.email), '/saved?tab=estimates');
  await getButton(secondDevice, /^Offline room.*₹7,100 – ₹14,200/).click();
  await expect(secondDevice.getByLabel('Length in metres')).toHaveValue('4');
});

test('a price change leaves a saved total alone until Refresh prices', async ({ page, homeowner }) => {
  const floor = await createFloorMaterial();
  const { id } = await saveEstimate(homeowner, { materials: [floor.name] });
  await floor.update({ priceMinInr: 100, priceMaxInr: 200 });
  await openApp(page, homeowner, `/estimates/${id}`);
  await getText(page, 'The catalog has changed since you saved this.').waitFor();
  await expect(getText(page, '₹14,200 – ₹21,300').first()).toBeVisible();

  await getButton(page, 'Refresh prices').click();
  await expect(page.getByRole('dialog')).toContainText(/₹14,200 – ₹21,300.*₹17,800 – ₹35,500/);
  await getButton(page, 'Use the latest prices').click();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listEstimates(homeowner))
    .toMatchObject([{ totalLowInr: 17_800, totalHighInr: 35_500 }]);
});

test('10 ft 7 in × 12 ft 0 in reopens unchanged on a second device', async ({
  page,
  secondDevice,
  homeowner,
}) => {
  const texts = { 'Length, feet': '10', 'Length, inches': '7', 'Width, feet': '12', 'Width, inches': '0' };
  await openApp(page, homeowner, '/estimates/new', { lengthUnit: 'feet' });
  for (const [label, text] of Object.entries(texts)) await page.getByLabel(label).fill(text);
  await addMaterial(page, 'Kota stone');
  await saveWithName(page, 'In feet');
  await expect.poll(() => listEstimates(homeowner)).toHaveLength(1);

  await openApp(secondDevice, homeowner, page.url(), { lengthUnit: 'feet' });
  for (const [label, text] of Object.entries(texts))
    await expect(secondDevice.getByLabel(label)).toHaveValue(text);
});
