import { createHomeowner } from '../support/api';
import { getButton, getText, openApp, test } from '../support/fixtures';
import { createArchivedPlant, saveAirKit, saveFavorite } from '../support/plants';

const PLANTS_REQUEST = 'http://localhost:5100/plants';

test('plant list', async ({ page, homeowner, capture }) => {
  await saveFavorite(homeowner, 'plant', 'Areca palm');
  await openApp(page, homeowner, '/plants');
  await getText(page, 'Aglaonema').waitFor();
  await capture('plants-list');
  await page.getByRole('checkbox', { name: 'Pet safe' }).click();
  await getButton(page, /^Filters/).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Medium' }).click();
  await capture('plants-filters');
  await getButton(page, /^Show/).click();
  await page.context().setOffline(true);
  await capture('plants-offline');
  await page.context().setOffline(false);
  await page.getByRole('searchbox').fill('cactus');
  await capture('plants-no-results');
});

test('plant list without data', async ({ page, homeowner, capture }) => {
  await page.route(PLANTS_REQUEST, () => {});
  await openApp(page, homeowner, '/plants');
  await page.getByRole('progressbar').waitFor();
  await capture('plants-loading');
  await page.route(PLANTS_REQUEST, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await capture('plants-error');
  await page.route(PLANTS_REQUEST, async (route) => route.fulfill({ json: { items: [] } }));
  await getButton(page, 'Retry').click();
  await getText(page, 'No plants listed yet').waitFor();
  await capture('plants-empty');
});

test('plant detail', async ({ page, capture }) => {
  const homeowner = await createHomeowner({ hasPets: true });
  await saveAirKit(homeowner, { quantities: { 'Snake plant': 2, 'Areca palm': 1 } });
  await saveAirKit(homeowner, { name: 'Morning sun', room: 'balcony' });
  await openApp(page, homeowner, '/plants');
  await getButton(page, /^Areca palm/).click();
  await getText(page, 'Known to reduce').waitFor();
  await capture('plants-detail');
  await getButton(page, 'Back').click();
  await page.getByRole('searchbox').fill('snake');
  await getButton(page, /^Snake plant/).click();
  await getButton(page, 'Add to air kit').click();
  await capture('plants-add-to-kit');
  await getButton(page, 'Create an air kit').click();
  await capture('plants-add-to-new-kit');
  await page.getByLabel('Name', { exact: true }).fill('Hall corner');
  await getButton(page, 'Create and add').click();
  await getText(page, /^Also called/).scrollIntoViewIfNeeded();
  await capture('plants-added');
});

test('unlisted plants', async ({ page, homeowner, capture }) => {
  const plant = await createArchivedPlant('Domino peace lily');
  await openApp(page, homeowner, `/plants/${plant.id}`);
  await getText(page, /no longer listed/).waitFor();
  await capture('plants-archived');
  await page.goto('/plants/unknown');
  await getText(page, 'This is no longer here').waitFor();
  await capture('plants-removed');
});

test('plants in Hindi', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/plants', { language: 'hi' });
  await getText(page, 'Aglaonema').waitFor();
  await capture('plants-list-hindi');
  await getButton(page, /^Anthurium,/).click();
  await getText(page, 'इन्हें कम करता है').waitFor();
  await capture('plants-detail-hindi');
});
