import { fillRoomSize } from './support/estimates';
import { expect, getButton, getText, openApp, test } from './support/fixtures';
import { generateBoard } from './support/moodboards';
import { createVendor } from './support/vendors';

test('a generated board becomes an estimate, a swap, a request and a quote without a typed material name', async ({
  page,
  secondDevice: vendorPage,
  homeowner,
}) => {
  const vendor = await createVendor({
    city: 'Pune',
    categories: ['flooring', 'wall_finish', 'paint'],
    rating: 5,
  });
  const sheet = page.getByRole('dialog');
  const boardWallMaterials = ['Lime plaster', 'Limewash (chuna)'];
  const [boardFloor, swappedFloor] = ['Athangudi tiles', 'Kota stone'];

  await test.step('the board fills in the estimate', async () => {
    await openApp(page, homeowner);
    await getButton(page, /^Moodboards/).click();
    await generateBoard(page, 'Living', 'Chettinad Heritage');
    await getButton(page, /^Estimate this room/).click();
    await fillRoomSize(page, '5', '4');
    for (const name of [boardFloor, ...boardWallMaterials]) await expect(getText(page, name)).toBeVisible();
  });

  await test.step('a lower-carbon floor replaces the floor of the board', async () => {
    await getButton(page, /Swap to save/)
      .first()
      .click();
    await sheet.getByRole('radio', { name: swappedFloor }).click();
    await getButton(page, 'Use this floor').click();
    await expect(getText(page, swappedFloor)).toBeVisible();
    await expect(getText(page, boardFloor)).toHaveCount(0);
  });

  await test.step('the saved estimate goes to a vendor', async () => {
    await getButton(page, 'Save').click();
    await sheet.getByRole('button', { name: 'Save' }).click();
    await expect(getButton(page, 'Saved')).toBeDisabled();
    await getButton(page, /^Contractors typically quote/).click();
    await sheet.getByRole('button', { name: 'Get quotes' }).click();
    await getButton(page, new RegExp(vendor.listing.name)).click();
    await getButton(page, 'Request quote').click();
    await expect(page.getByLabel('What do you need done?')).toHaveValue(new RegExp(swappedFloor));
    await page.getByLabel('Best time to contact you').fill('Evenings');
    await getButton(page, 'Send request').click();
    await expect(getButton(page, new RegExp(`${vendor.listing.name}.*Sent`))).toBeVisible();
  });

  await test.step('the vendor sees the materials and quotes', async () => {
    await openApp(vendorPage, vendor, '/inbox');
    await getButton(vendorPage, /Meera/).click();
    await vendorPage.getByLabel('Amount').fill('95,000');
    await getButton(vendorPage, /See quantities/).click();
    for (const name of [swappedFloor, ...boardWallMaterials]) {
      await expect(vendorPage.getByRole('dialog')).toContainText(name);
    }
    await getButton(vendorPage, 'Done').click();
    await getButton(vendorPage, 'Send quote').click();
  });

  const quoteCard = getButton(page, new RegExp(`${vendor.listing.name}.*Quoted`));
  await expect(quoteCard).toContainText('₹95,000');
  await expect(quoteCard).toContainText(/the typical ₹.* for your floor and walls/);
});
