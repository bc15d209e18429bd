import { createHomeowner } from './support/api';
import { expect, getButton, getText, openApp, test } from './support/fixtures';
import { createArchivedPlant, listRecords, saveAirKit } from './support/plants';

const expectAirKits = (session, expectedKits) =>
  expect.poll(() => listRecords(session, 'airkits')).toMatchObject(expectedKits);

test('search and filters narrow the plant list', async ({ page, homeowner }) => {
  await openApp(page, homeowner);
  await getButton(page, /^Plants/).click();
  await page.getByRole('searchbox').fill(' PALM ');
  await expect(getText(page, 'Bamboo palm')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Pet safe' }).click();
  await expect(getText(page, 'Bamboo palm')).toBeHidden();
  await expect(getText(page, 'Areca palm')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Low light' }).click();
  await expect(getText(page, 'Areca palm')).toBeHidden();
  await expect(getText(page, 'Rhapis palm')).toBeVisible();
});

test('acceptance check 5: adding a plant twice to one kit gives one item with quantity 2', async ({
  page,
  homeowner,
}) => {
  const plant = await homeowner.findItem('/plants', 'Areca palm');
  const kit = await saveAirKit(homeowner, { name: 'Hall corner' });
  await openApp(page, homeowner, `/plants/${plant.id}`);

  for (let count = 0; count < 2; count++) {
    await getButton(page, 'Add to air kit').click();
    await getButton(page, /^Hall corner/).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.goto(`/air-kits/${kit.id}`);

  await expect(page.getByLabel('Areca palm, quantity 2')).toBeVisible();
  await expectAirKits(homeowner, [{ items: [{ plantId: plant.id, quantity: 2 }] }]);
});

test('a kit created from a plant accepts a name of 40 emoji', async ({ page, homeowner }) => {
  const name = '🌿'.repeat(40);
  const plant = await homeowner.findItem('/plants', 'Tulsi');
  await openApp(page, homeowner, `/plants/${plant.id}`);

  await getButton(page, 'Add to air kit').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('radio', { name: 'Balcony' }).click();
  await getButton(page, 'Create and add').click();

  await expectAirKits(homeowner, [{ name, room: 'balcony', items: [{ plantId: plant.id, quantity: 1 }] }]);
});

test('rapid stepper taps all reach the server', async ({ page, homeowner }) => {
  const kit = await saveAirKit(homeowner, { quantities: { Tulsi: 1 } });
  await openApp(page, homeowner, `/air-kits/${kit.id}`);

  await getButton(page, 'One more Tulsi').click({ clickCount: 12 });
  await getButton(page, 'One less Tulsi').click({ clickCount: 3 });

  await expect(page.getByLabel('Tulsi, quantity 10')).toBeVisible();
  await expectAirKits(homeowner, [{ items: [{ quantity: 10 }] }]);
});

test('a kit with an archived plant stays editable and warns a pet owner', async ({ page }) => {
  const homeowner = await createHomeowner({ hasPets: true });
  const { name } = await createArchivedPlant(`Lily ${homeowner.user.id.slice(0, 8)}`);
  const kit = await saveAirKit(homeowner, { quantities: { [name]: 1, 'Areca palm': 1 } });
  await openApp(page, homeowner, `/air-kits/${kit.id}`);
  await expect(getText(page, 'no longer listed')).toBeVisible();
  await expect(getText(page, `Keep away from pets: ${name}`)).toBeVisible();

  await getButton(page, 'One more Areca palm').click();

  await expectAirKits(homeowner, [{ items: [{ quantity: 1 }, { quantity: 2 }] }]);
});

test('a kit opened from Plants is renamed and then deleted', async ({ page, homeowner }) => {
  await saveAirKit(homeowner, { name: 'Old name' });
  await openApp(page, homeowner, '/plants');
  await getButton(page, 'My air kits').click();
  await getButton(page, /^Old name/).click();

  await getButton(page, 'More options').click();
  await getButton(page, /^Rename/).click();
  await page.getByLabel('Name', { exact: true }).fill('<b>Hall</b> & "puja"');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '<b>Hall</b> & "puja"' })).toBeVisible();
  await expectAirKits(homeowner, [{ name: '<b>Hall</b> & "puja"' }]);

  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete this air kit?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(getText(page, 'No air kits yet')).toBeVisible();
  await expectAirKits(homeowner, []);
});
