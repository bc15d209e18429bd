import { getButton, getText, openApp, test } from '../support/fixtures';
import {
  createArchivedPlant,
  refuseWrites,
  saveAirKit,
  saveFavorite,
  selectSavedTab,
} from '../support/plants';

const FAVORITES_REQUEST = 'http://localhost:5100/favorites';

test('empty Saved', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/saved');
  await getText(page, 'No favorite materials yet').waitFor();
  await capture('saved-materials-empty');
  await selectSavedTab(page, 'Plants');
  await capture('saved-plants-empty');
  await selectSavedTab(page, 'Air kits');
  await capture('saved-air-kits-empty');
});

test('Saved without data', async ({ page, homeowner, capture }) => {
  await page.route(FAVORITES_REQUEST, () => {});
  await openApp(page, homeowner, '/saved');
  await page.getByRole('progressbar').waitFor();
  await capture('saved-loading');
  await page.route(FAVORITES_REQUEST, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await capture('saved-error');
});

test('Saved with records', async ({ page, homeowner, capture }) => {
  const archivedPlant = await createArchivedPlant('Picasso peace lily');
  for (const name of ['Kota stone', 'Lime plaster', 'Athangudi tiles'])
    await saveFavorite(homeowner, 'material', name);
  for (const name of [archivedPlant.name, 'Snake plant', 'Areca palm'])
    await saveFavorite(homeowner, 'plant', name);
  await saveAirKit(homeowner, { quantities: { 'Areca palm': 1, 'Spider plant': 3 } });
  await openApp(page, homeowner, '/saved');
  await getText(page, 'Athangudi tiles').waitFor();
  await capture('saved-materials');
  await selectSavedTab(page, 'Air kits');
  await capture('saved-air-kits');
  await selectSavedTab(page, 'Plants');
  await capture('saved-plants');
});

test('unsynced and refused favorites', async ({ page, homeowner, capture }) => {
  await refuseWrites(page, 'favorites');
  await openApp(page, homeowner, '/plants');
  await getButton(page, 'Add Aglaonema to favorites').click();
  await page.getByRole('alert').waitFor();
  await page.route(`${FAVORITES_REQUEST}/**`, (route) => route.abort());
  await getButton(page, 'Add Aloe vera to favorites').click();
  await page.goto('/saved?tab=plants');
  await getText(page, 'Waiting to sync').waitFor();
  await capture('saved-unsynced');
  await page.context().setOffline(true);
  await capture('saved-offline');
});

test('Saved in Hindi', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/saved?tab=airKits', { language: 'hi' });
  await getText(page, 'अभी कोई एयर किट नहीं').waitFor();
  await capture('saved-air-kits-empty-hindi');
});
