import { createHomeowner } from '../support/api';
import { getButton, getText, openApp, test } from '../support/fixtures';
import { createArchivedPlant, refuseWrites, saveAirKit } from '../support/plants';

const quantities = { 'Snake plant': 2, 'Areca palm': 1, 'Spider plant': 3 };

test('new air kit', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/air-kits');
  await getButton(page, 'Create an air kit').click();
  await getButton(page, 'Create').click();
  await capture('air-kits-form-invalid');
  await page.getByLabel('Name', { exact: true }).fill('Reading corner');
  await page.getByRole('radio', { name: 'Study' }).click();
  await getButton(page, 'Create').click();
  await getButton(page, 'Add plants').waitFor();
  await capture('air-kits-detail-empty');
  await getButton(page, 'Add plants').click();
  await getButton(page, 'Add Aloe vera').click();
  await capture('air-kits-add-plants');
  await page.getByRole('searchbox').fill('cactus');
  await capture('air-kits-add-plants-no-results');
});

test('air kit detail', async ({ page, capture }) => {
  const homeowner = await createHomeowner({ hasPets: true });
  await saveAirKit(homeowner, { name: 'Morning sun', room: 'balcony' });
  await saveAirKit(homeowner, { name: 'By the desk', room: 'study', quantities: { 'Boston fern': 1 } });
  await saveAirKit(homeowner, { quantities });
  await openApp(page, homeowner, '/air-kits');
  await getText(page, 'Bedroom greens').waitFor();
  await capture('air-kits-list');
  await getButton(page, /^Bedroom greens/).click();
  await getText(page, 'Care summary').waitFor();
  await capture('air-kits-detail');
  await getText(page, /^Light and care/).scrollIntoViewIfNeeded();
  await capture('air-kits-care-summary');
  await page.context().setOffline(true);
  await getButton(page, 'Remove Areca palm').click();
  await capture('air-kits-undo-offline');
  await getButton(page, 'Undo').click();
  await getButton(page, 'More options').click();
  await capture('air-kits-menu');
  await getButton(page, 'Delete').click();
  await capture('air-kits-delete');
});

test('air kit with an archived plant and a refused edit', async ({ page, homeowner, capture }) => {
  const { name } = await createArchivedPlant('Sensation peace lily');
  const kit = await saveAirKit(homeowner, {
    name: 'Everything beside the big west window',
    quantities: { [name]: 20, 'Philodendron oxycardium': 1, 'Boston fern': 1, ...quantities },
  });
  await openApp(page, homeowner, `/air-kits/${kit.id}`);
  await getText(page, 'no longer listed').waitFor();
  await capture('air-kits-archived-plant');
  await refuseWrites(page, 'airkits');
  await getButton(page, 'One more Philodendron oxycardium').click();
  await page
    .getByRole('alert')
    .getByText(/^This change is only/)
    .waitFor();
  await page.reload();
  await getButton(page, 'Discard change').waitFor();
  await capture('air-kits-refused');
  await page.goto('/air-kits/unknown');
  await getText(page, 'This is no longer here').waitFor();
  await capture('air-kits-removed');
});

test('air kit limit', async ({ page, homeowner, capture }) => {
  for (let number = 1; number <= 100; number++)
    await saveAirKit(homeowner, { name: `Kit ${number}`, quantities });
  await openApp(page, homeowner, '/air-kits');
  await getText(page, 'Kit 100').hover();
  await page.mouse.wheel(0, 100_000);
  await getText(page, /^You can keep/).scrollIntoViewIfNeeded();
  await capture('air-kits-limit');
});

test('air kit in Hindi', async ({ page, capture }) => {
  const homeowner = await createHomeowner({ hasPets: true });
  const kit = await saveAirKit(homeowner, { name: 'बेडरूम की हरियाली', quantities });
  await openApp(page, homeowner, `/air-kits/${kit.id}`, { language: 'hi' });
  await getText(page, 'देखभाल एक नज़र में').waitFor();
  await capture('air-kits-detail-hindi');
  await getButton(page, 'पौधे जोड़ें').click();
  await capture('air-kits-add-plants-hindi');
});
