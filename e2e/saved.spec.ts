import { createSession } from './support/api';
import { APP_API_REQUESTS } from './support/environment';
import { saveEstimate } from './support/estimates';
import { expect, getButton, getText, openApp, test } from './support/fixtures';
import { createMoodboard } from './support/moodboards';
import { listRecords, saveAirKit, saveFavorite, selectSavedTab } from './support/plants';

const openSaved = (page) => page.getByRole('tab', { name: 'Saved' }).click();

async function expectSavedTexts(page, expectedTextsByTab) {
  for (const [tab, expectedText] of Object.entries(expectedTextsByTab)) {
    await selectSavedTab(page, tab);
    await expect(getText(page, expectedText)).toBeVisible();
  }
}

function waitUntilCached(page, listPaths) {
  return page.waitForFunction(
    (paths) => paths.every((path) => Object.keys(localStorage).some((key) => key.includes(`"${path}"`))),
    listPaths,
  );
}

test('acceptance check 1: every Saved tab of a new account shows its empty prompt', async ({
  page,
  homeowner,
}) => {
  await openApp(page, homeowner);
  await openSaved(page);
  await expectSavedTexts(page, {
    Materials: 'No favorite materials yet',
    Plants: 'No favorite plants yet',
    Estimates: 'No estimates yet',
    Moodboards: 'No moodboards yet',
    'Air kits': 'No air kits yet',
  });
});

test('acceptance check 4: a favorite survives a restart and appears on a second device', async ({
  page,
  secondDevice,
  homeowner,
}) => {
  const material = await homeowner.findItem('/materials', 'Lime plaster');
  await openApp(page, homeowner, `/materials/${material.id}`);

  await getButton(page, 'Add Lime plaster to favorites').click();
  await page.reload();

  await expect(getButton(page, 'Remove Lime plaster from favorites')).toBeVisible();
  await expect.poll(() => listRecords(homeowner, 'favorites')).toHaveLength(1);
  await openApp(secondDevice, await createSession(homeowner.user.email), '/saved');
  await expect(getButton(secondDevice, 'Remove Lime plaster from favorites')).toBeVisible();
});

test('with the server unreachable, a restarted app opens on Home and shows the catalog and all saved items', async ({
  page,
  homeowner,
}) => {
  await saveFavorite(homeowner, 'material', 'Kota stone');
  await saveFavorite(homeowner, 'plant', 'Tulsi');
  await saveEstimate(homeowner, { name: 'Guest bedroom' });
  await createMoodboard(homeowner, 'Minimal', 'bedroom', { name: 'Calm bedroom' });
  await saveAirKit(homeowner, { name: 'Window sill', quantities: { Tulsi: 2 } });
  await openApp(page, homeowner);
  await waitUntilCached(page, [
    '/materials',
    '/plants',
    '/styles',
    '/favorites',
    '/estimates',
    '/moodboards',
    '/airkits',
  ]);

  await page.route(APP_API_REQUESTS, (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('heading', { name: /Meera/ })).toBeVisible();
  for (const [tile, expectedName] of [
    [/^Materials/, 'Bamboo flooring'],
    [/^Plants/, 'Areca palm'],
  ]) {
    await getButton(page, tile).click();
    await page.getByRole('searchbox').fill(expectedName);
    await expect(getText(page, expectedName)).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await openSaved(page);
  await expectSavedTexts(page, {
    Materials: 'Kota stone',
    Plants: 'Tulsi',
    Estimates: 'Guest bedroom',
    Moodboards: 'Calm bedroom',
    'Air kits': 'Window sill',
  });
});

test('a favorite added while the server is unreachable is marked, and syncs later', async ({
  page,
  homeowner,
}) => {
  const plant = await homeowner.findItem('/plants', 'Tulsi');
  await openApp(page, homeowner, `/plants/${plant.id}`);
  await waitUntilCached(page, ['/plants', '/favorites']);
  await page.route(APP_API_REQUESTS, (route) => route.abort());

  await getButton(page, 'Add Tulsi to favorites').click();
  await page.goto('/saved?tab=plants');
  await expect(getText(page, 'Waiting to sync')).toBeVisible();

  await page.unroute(APP_API_REQUESTS);
  await expect(getText(page, 'Waiting to sync')).toBeHidden();
  expect(await listRecords(homeowner, 'favorites')).toMatchObject([{ itemId: plant.id }]);
});
