import { randomUUID } from 'node:crypto';

import {
  chooseImage,
  chooseOption,
  chooseTemplateItems,
  createUniqueName,
  fillFields,
  getDialogButton,
  getField,
  lookUpAccount,
  openAdmin,
} from './support/admin';
import { createHomeowner } from './support/api';
import { API_URL } from './support/environment';
import { addMaterial, createFloorMaterial, fillRoomSize, saveWithName } from './support/estimates';
import { expect, getButton, getText, openApp, test } from './support/fixtures';
import { createListing, createQuoteRequest, createVendor, getCuratorSession } from './support/vendors';

const EXPECTED_TOTAL = '₹14,200 – ₹21,300';

async function createMaterialInApp(page, name) {
  await openAdmin(page);
  await getButton(page, 'Add material').click();
  await chooseImage(page, 'server/seed/images/materials/kota-stone.webp');
  await getButton(page, 'Change image').waitFor();
  await chooseOption(page, 'Category', 'Flooring');
  await fillFields(page, {
    Name: name,
    'Lowest price': '₹ 80',
    'Highest price': 'Rs. 120/-',
    'Carbon per sqft': '0,9',
    Description: 'A grey-green limestone.',
  });
  for (const option of ['4', 'Zero']) await page.getByRole('radio', { name: option, exact: true }).click();
  for (const option of ['Warm-humid', 'Floor']) await page.getByRole('checkbox', { name: option }).click();
  // A conventional material is never offered to other tests as an alternative.
  await page.getByRole('switch', { name: 'Conventional material' }).click();
  await getButton(page, 'Add material').click();
  await expect(getText(page, 'Added')).toBeVisible();
}

/** The alpha channel, from 0 to 255, of the image's top left pixel. */
async function readCornerAlpha(page, imageUrl) {
  const bytes = [...new Uint8Array(await (await fetch(API_URL + imageUrl)).arrayBuffer())];
  return page.evaluate(async (imageBytes) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(await createImageBitmap(new Blob([new Uint8Array(imageBytes)])), 0, 0);
    return context.getImageData(0, 0, 1, 1).data[3];
  }, bytes);
}

test("a curator creates a material with an image, a homeowner estimates with it, the curator archives it, and the saved estimate keeps its total and says 'no longer listed'", async ({
  page,
  secondDevice,
  homeowner,
}) => {
  const name = createUniqueName('Shahabad stone');
  await createMaterialInApp(page, name);
  const { imageUrl } = await homeowner.findItem('/materials', name);
  expect((await fetch(API_URL + imageUrl)).headers.get('content-type')).toBe('image/webp');

  await openApp(secondDevice, homeowner, '/estimates/new');
  await fillRoomSize(secondDevice, '4', '3');
  await addMaterial(secondDevice, name);
  await saveWithName(secondDevice, 'Hall floor');
  await expect.poll(() => homeowner.findItem('/estimates', 'Hall floor')).toBeDefined();

  await page.getByRole('searchbox').fill(name);
  await getButton(page, new RegExp(`^${name}`)).click();
  await fillFields(page, { 'Highest price': '500' });
  await getButton(page, 'Archive').click();
  await getDialogButton(page, 'Archive').click();
  await expect(page.getByRole('radio', { name: 'Archived · 1' })).toBeVisible();

  await secondDevice.goto(`/estimates/${(await homeowner.findItem('/estimates', 'Hall floor')).id}`);
  await expect(getText(secondDevice, /no longer listed/)).toBeVisible();
  await expect(getText(secondDevice, EXPECTED_TOTAL).first()).toBeVisible();
});

test('an uploaded plant image keeps its transparency', async ({ page }) => {
  const name = createUniqueName('Test fern');
  await openAdmin(page, '/plants/new');
  await chooseImage(page, 'server/seed/images/plants/peace-lily.webp');
  await getButton(page, 'Change image').waitFor();
  await chooseOption(page, 'Light', 'Direct sun');
  await chooseOption(page, 'Care', 'Demanding');
  await fillFields(page, {
    Name: name,
    'Botanical name': 'Nephrolepis',
    'Water every': '3 days',
    Size: '४५ cm',
    Description: 'A fern.',
  });
  await getButton(page, 'Add plant').click();
  await expect(getText(page, 'Added')).toBeVisible();

  const plant = await (await getCuratorSession()).findItem('/plants', name);
  expect(await readCornerAlpha(page, plant.imageUrl)).toBe(0);
});

test('a retry after a lost response creates one vendor', async ({ page }) => {
  const name = createUniqueName('Mitti Studio');
  await openAdmin(page, '/vendors/new');
  await fillFields(page, { Name: name, 'Phone number': '098765 43210' });
  await getButton(page, /^City:/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Pune');
  await page.getByRole('radio', { name: /^Pune/ }).click();
  await page.getByRole('checkbox', { name: 'Roofing' }).click();
  await page.route(
    '**/admin/vendors/*',
    async (route) => {
      await route.fetch({ url: API_URL + new URL(route.request().url()).pathname });
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Add vendor').click();
  await expect(getText(page, /Can’t reach Aangan/)).toBeVisible();
  await getButton(page, 'Add vendor').click();
  await expect(getText(page, 'Added')).toBeVisible();

  const { items } = await (await getCuratorSession()).call('GET', '/admin/vendors');
  expect(items.filter((vendor) => vendor.name === name)).toMatchObject([{ phoneNumber: '+919876543210' }]);
});

test.describe('vendor linking', () => {
  test('shows whose account it is, then makes that account a vendor', async ({ page }) => {
    const [listing, account] = await Promise.all([
      createListing(),
      createHomeowner({ displayName: 'Sanjay' }),
    ]);
    await openAdmin(page, `/vendors/${listing.id}`);
    await getButton(page, 'Link an account').click();
    await lookUpAccount(page, ` My ID is ${account.user.id.toUpperCase()} `);
    await expect(page.getByRole('dialog')).toContainText(`Sanjay${account.user.email}`);
    expect(await account.call('GET', '/me')).toMatchObject({ role: 'homeowner' });

    await getButton(page, 'Link account').click();
    await expect(getButton(page, 'Unlink')).toBeVisible();
    expect(await account.call('GET', '/me')).toMatchObject({ role: 'vendor', vendorId: listing.id });
  });

  test('unlinking warns about open requests, then declines them', async ({ page, homeowner }) => {
    const vendor = await createVendor();
    await createQuoteRequest(homeowner, vendor.listing);
    await openAdmin(page, `/vendors/${vendor.listing.id}`);
    await getButton(page, 'Unlink').click();
    await expect(page.getByRole('dialog')).toContainText('Open requests are declined');
    await getDialogButton(page, 'Unlink').click();

    await expect(getButton(page, 'Link an account')).toBeVisible();
    expect((await homeowner.call('GET', '/quotes')).items).toMatchObject([{ status: 'declined' }]);
    expect(await vendor.call('GET', '/me')).toMatchObject({ role: 'homeowner', vendorId: null });
  });

  test('reports an unknown account ID at the field', async ({ page }) => {
    await openAdmin(page, `/vendors/${(await createListing()).id}`);
    await getButton(page, 'Link an account').click();
    await lookUpAccount(page, randomUUID());
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('No account has this ID');
  });
});

test.describe('field errors', () => {
  test("scrolls to the server's refusal of a second template for a style and room", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openAdmin(page, '/templates/new');
    await chooseOption(page, 'Style', 'Minimal');
    await chooseOption(page, 'Room', 'Bedroom');
    await chooseTemplateItems(page, 'materials', ['Kota stone', 'Araish plaster', 'Clay paint']);
    await chooseTemplateItems(page, 'plants', ['Snake plant', 'Peace lily']);
    await expect(getButton(page, /^Room:/)).not.toBeInViewport();
    await getButton(page, 'Add template').click();

    await expect(getText(page, /This style already has a template for this room/)).toBeInViewport();
    await expect(getButton(page, 'Room: Bedroom')).toBeInViewport();
  });

  test("shows the server's refusal of a duplicate city in Hindi", async ({ page }) => {
    await openAdmin(page, '/cities/new', { language: 'hi' });
    await fillFields(page, { नाम: ' pune ', राज्य: 'Maharashtra' });
    await chooseOption(page, 'मौसम', 'ठंडा');
    await getButton(page, 'शहर जोड़ें').click();
    await expect(getText(page, 'यह शहर पहले से लिस्ट में है')).toBeVisible();
  });

  test('scrolls to the topmost of several errors', async ({ page }) => {
    await openAdmin(page, `/materials/${(await createFloorMaterial()).id}`);
    await chooseOption(page, 'Sold by', 'litre');
    await fillFields(page, { 'Area covered by one litre': '0', 'Lowest price': '500', Description: '' });
    await getField(page, 'Other names').scrollIntoViewIfNeeded();
    await getButton(page, 'Save changes').click();

    await expect(getText(page, 'Must be at least 0.01')).toBeInViewport();
    await expect(getText(page, 'The maximum can’t be below the minimum')).toBeInViewport();
  });
});

test('a homeowner who opens /admin is sent Home', async ({ page, homeowner }) => {
  await openApp(page, homeowner, '/admin');
  await expect(getText(page, 'What shall we plan, Meera?')).toBeVisible();
  await expect(page).toHaveURL('/');
});
