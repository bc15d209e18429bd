import { randomUUID } from 'node:crypto';

import {
  chooseImage,
  chooseOption,
  chooseTemplateItems,
  fillFields,
  getDialogButton,
  getField,
  lookUpAccount,
  openAdmin,
} from '../support/admin';
import { createFloorMaterial } from '../support/estimates';
import { getButton, getText, test } from '../support/fixtures';
import { createListing, createVendor, getCuratorSession } from '../support/vendors';

const selectSection = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

async function openEntry(page, section, name, preferences) {
  const entry = await (await getCuratorSession()).findItem(`/${section}`, name);
  await openAdmin(page, `/${section}/${entry.id}`, preferences);
  await page.getByRole('textbox').first().waitFor();
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
}

test('lists', async ({ page, capture }) => {
  await openAdmin(page);
  await getButton(page, /^AAC/).waitFor();
  await capture('admin-list-materials');
  await page.getByRole('searchbox').fill('unobtainium');
  await capture('admin-list-no-results');
  for (const section of ['Plants', 'Vendors', 'Styles', 'Cities', 'Templates']) {
    await selectSection(page, section);
    await capture(`admin-list-${section.toLowerCase()}`);
  }
  await page.getByRole('radio', { name: /^Archived/ }).click();
  await capture('admin-list-archived-empty');
});

test('list states', async ({ page, capture }) => {
  let releaseResponse;
  const responseGate = new Promise((resolve) => (releaseResponse = resolve));
  await page.route('**/admin/vendors', (route) => responseGate.then(() => route.abort()));
  await openAdmin(page);
  await selectSection(page, 'Vendors');
  await capture('admin-state-loading');
  releaseResponse();
  await getButton(page, 'Retry').waitFor();
  await capture('admin-state-error');
  await page.route('**/admin/vendors', (route) =>
    route.fulfill({ json: { items: [] }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await getButton(page, 'Retry').click();
  await getText(page, 'No vendors listed').waitFor();
  await capture('admin-state-empty');
  await openAdmin(page, `/materials/${randomUUID()}`);
  await getButton(page, 'Go back').waitFor();
  await capture('admin-state-removed');
});

test('material form', async ({ page, capture }) => {
  await openEntry(page, 'materials', 'Kota stone');
  await capture('admin-material-top');
  await scrollTo(getText(page, 'Suitable climates'));
  await capture('admin-material-middle');
  await scrollTo(getField(page, 'Other names'));
  await capture('admin-material-bottom');
  await chooseOption(page, 'Sold by', 'litre');
  await fillFields(page, { 'Area covered by one litre': '0', 'Lowest price': '1,200' });
  await getButton(page, 'Save changes').click();
  await capture('admin-material-errors');
  await getButton(page, 'Archive').click();
  await capture('admin-material-archive');
  await getDialogButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await capture('admin-material-discard');
  await getButton(page, 'Keep editing').click();
  await page.context().setOffline(true);
  await capture('admin-state-offline');
});

test('new and archived material', async ({ page, capture }) => {
  const material = await createFloorMaterial();
  await material.update({ archived: true });
  await openAdmin(page, `/materials/${material.id}`);
  await getButton(page, 'Restore').waitFor();
  await capture('admin-material-archived');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: /^Archived/ }).click();
  await capture('admin-list-archived');
  await getButton(page, 'Add material').click();
  await capture('admin-material-new');
  await chooseImage(page, { name: 'floor.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await capture('admin-material-image-error');
  await getButton(page, 'Add material').last().click();
  await capture('admin-material-new-errors');
});

test('plant, style and city forms', async ({ page, capture }) => {
  await openEntry(page, 'plants', 'Snake plant');
  await capture('admin-form-plant');
  await openEntry(page, 'styles', 'Contemporary Indian');
  await capture('admin-form-style');
  await getField(page, 'Colour 2').fill('beige');
  await getButton(page, 'Save changes').click();
  await capture('admin-form-style-error');
  await openEntry(page, 'cities', 'Bengaluru');
  await getField(page, 'Name').fill('pune');
  await getButton(page, 'Save changes').click();
  await getText(page, 'This city is already in the list').waitFor();
  await capture('admin-form-city');
});

test('template form', async ({ page, capture }) => {
  await openAdmin(page, '/templates/new');
  await getButton(page, 'Choose plants').waitFor();
  await capture('admin-form-template-new');
  await chooseOption(page, 'Style', 'Minimal');
  await chooseOption(page, 'Room', 'Bedroom');
  await chooseTemplateItems(page, 'materials', ['Kota stone', 'Araish plaster', 'Clay paint']);
  await chooseTemplateItems(page, 'plants', ['Snake plant']);
  await getButton(page, 'Choose materials').click();
  await capture('admin-form-template-picker');
  await getButton(page, /^Done/).click();
  await getButton(page, 'Add template').click();
  await getText(page, /already has a template/).waitFor();
  await capture('admin-form-template-error');
});

test('vendor linking', async ({ page, homeowner, capture }) => {
  const [listing, otherVendor] = await Promise.all([createListing(), createVendor()]);
  await openAdmin(page, `/vendors/${listing.id}`);
  await getField(page, 'Name').waitFor();
  await capture('admin-vendor-form');
  await scrollTo(getButton(page, 'Link an account'));
  await capture('admin-vendor-unlinked');
  await getButton(page, 'Link an account').click();
  await lookUpAccount(page, randomUUID());
  await getText(page, 'No account has this ID').waitFor();
  await capture('admin-vendor-unknown-account');
  await lookUpAccount(page, otherVendor.user.id);
  await getText(page, /Unlink it there first/).waitFor();
  await capture('admin-vendor-account-in-use');
  await getButton(page, 'Use another ID').click();
  await lookUpAccount(page, homeowner.user.id);
  await getButton(page, 'Link account').waitFor();
  await capture('admin-vendor-confirm');
  await getButton(page, 'Link account').click();
  await scrollTo(getButton(page, 'Unlink'));
  await capture('admin-vendor-linked');
  await getButton(page, 'Unlink').click();
  await capture('admin-vendor-unlink');
});

test('Hindi', async ({ page, homeowner, capture }) => {
  await openEntry(page, 'materials', 'Clay paint', { language: 'hi' });
  await capture('admin-hindi-material');
  await getField(page, 'सबसे कम दाम').fill('५०००');
  await getButton(page, 'बदलाव सेव करें').click();
  await capture('admin-hindi-material-error');
  await getButton(page, 'वापस').click();
  await getButton(page, 'बदलाव छोड़ दें').click();
  await capture('admin-hindi-list');
  const { listing } = await createVendor();
  await openAdmin(page, `/vendors/${listing.id}`, { language: 'hi' });
  await scrollTo(getButton(page, 'अकाउंट बदलें'));
  await capture('admin-hindi-vendor');
  await getButton(page, 'अकाउंट बदलें').click();
  await getField(page, 'अकाउंट ID').fill(homeowner.user.id);
  await getButton(page, 'अकाउंट खोजें').click();
  await getButton(page, 'हाँ, जोड़ें').waitFor();
  await capture('admin-hindi-vendor-replace');
});
