import { APP_API_REQUESTS } from './support/environment';
import { saveEstimate } from './support/estimates';
import { expect, getButton, getText, openApp, test } from './support/fixtures';
import {
  createListing,
  createQuoteRequest,
  createVendor,
  getCuratorSession,
  REQUEST_DESCRIPTION,
  sendQuote,
} from './support/vendors';

// Outside the default city, whose vendor list other tests browse.
const LISTING = { city: 'Indore' };

async function sendRequestForm(page) {
  await getButton(page, 'Request quote').click();
  await page.getByLabel('What do you need done?').fill(REQUEST_DESCRIPTION);
  await page.getByLabel('Best time to contact you').fill('Weekdays after 6 pm');
  await getButton(page, 'Send request').click();
}

const listRequests = async (homeowner) => (await homeowner.call('GET', '/quotes')).items;

test('acceptance check 10: a second request to a vendor with an open request is blocked', async ({
  page,
  homeowner,
}) => {
  const { listing } = await createVendor(LISTING);
  await openApp(page, homeowner, `/vendors/${listing.id}`);
  await sendRequestForm(page);
  await expect(getButton(page, new RegExp(listing.name))).toContainText('Sent');

  await page.goto(`/vendors/${listing.id}`);
  const refusal = page.waitForResponse((response) => response.request().method() === 'POST');
  await sendRequestForm(page);

  expect((await refusal).status()).toBe(409);
  await expect(getText(page, 'You already have an open request')).toBeVisible();
  await expect(page.getByLabel('What do you need done?')).toHaveValue(REQUEST_DESCRIPTION);
  expect(await listRequests(homeowner)).toHaveLength(1);
});

test('acceptance check 11: a reply of ₹45,000 appears on the homeowner’s open screen', async ({
  page,
  secondDevice,
  homeowner,
}) => {
  const vendor = await createVendor(LISTING);
  await createQuoteRequest(homeowner, vendor.listing);
  await openApp(page, homeowner, '/quotes');
  const card = getButton(page, new RegExp(vendor.listing.name));
  await expect(card).toContainText('Sent');

  await openApp(secondDevice, vendor);
  await getButton(secondDevice, /^Inbox.*1 new/).click();
  await getButton(secondDevice, /Meera/).click();
  await expect(card).toContainText('Viewed');
  await secondDevice.getByLabel('Amount').fill('45,000');
  await secondDevice.getByLabel('Note').fill('Three coats with limewash');
  await getButton(secondDevice, 'Send quote').click();

  await expect(card).toContainText('Quoted');
  await expect(card).toContainText('₹45,000');
  await expect(card).toContainText('Three coats with limewash');
});

test('the vendor sees an attached estimate’s quantities and no price', async ({
  page,
  secondDevice,
  homeowner,
}) => {
  const vendor = await createVendor(LISTING);
  const name = '<b>Hall</b> & "puja"';
  const estimate = await saveEstimate(homeowner, { name, materials: ['Lime plaster'] });
  await openApp(secondDevice, vendor, '/inbox');
  await getText(secondDevice, 'No requests yet').waitFor();

  await openApp(page, homeowner, `/vendors/${vendor.listing.id}?estimateId=${estimate.id}`);
  await getButton(page, 'Request quote').click();
  await page.getByLabel('Best time to contact you').fill('Evenings');
  await page.getByLabel('Mobile number (optional)').fill('098765 43210');
  await getButton(page, 'Send request').click();

  await getButton(secondDevice, /Meera/).click();
  await expect(getButton(secondDevice, 'Call +91 98765 43210')).toBeVisible();
  await expect(getText(secondDevice, name)).toBeVisible();
  await getButton(secondDevice, /See quantities/).click();
  await expect(secondDevice.getByRole('dialog')).toContainText('Walls · 384.3 sqft');
  await expect(getText(secondDevice, /₹\s?\d/)).toHaveCount(0);
});

test('a withdrawal removes the reply form and the number from the vendor’s open screen', async ({
  page,
  secondDevice,
  homeowner,
}) => {
  const vendor = await createVendor(LISTING);
  const request = await createQuoteRequest(homeowner, vendor.listing, { mobileNumber: '9876543210' });
  await openApp(secondDevice, vendor, `/inbox/${request.id}`);
  await getButton(secondDevice, 'Call +91 98765 43210').waitFor();

  await openApp(page, homeowner, '/quotes');
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw request').click();

  await expect(getText(secondDevice, /The homeowner withdrew this request/)).toBeVisible();
  await expect(getButton(secondDevice, /^Call|Send quote/)).toHaveCount(0);
});

test('a retry after a lost response creates no second request', async ({ page, homeowner }) => {
  const { listing } = await createVendor(LISTING);
  let attemptCount = 0;
  // The list fails too until the retry, so the app cannot learn from it that the first attempt arrived.
  await page.route(APP_API_REQUESTS, async (route) => {
    const request = route.request();
    if (request.method() === 'POST') attemptCount++;
    if (new URL(request.url()).pathname !== '/quotes' || attemptCount > 1) return route.fallback();
    if (request.method() === 'POST') await homeowner.call('POST', '/quotes', request.postDataJSON());
    return route.abort();
  });
  await openApp(page, homeowner, `/vendors/${listing.id}`);
  await sendRequestForm(page);
  await getText(page, /Can’t reach Aangan/).waitFor();

  await getButton(page, 'Send request').click();

  await expect(getButton(page, new RegExp(listing.name))).toContainText('Sent');
  expect(await listRequests(homeowner)).toHaveLength(1);
});

test('the Quotes tab counts a reply and its correction until each is shown', async ({ page, homeowner }) => {
  const vendor = await createVendor(LISTING);
  const request = await createQuoteRequest(homeowner, vendor.listing);
  await openApp(page, homeowner);

  for (const amountInr of [48000, 45000]) {
    await page.getByRole('tab', { name: 'Home' }).click();
    await sendQuote(vendor, request.id, amountInr);
    await page.getByRole('tab', { name: 'Quotes, 1 new' }).click();
    await expect(page.getByRole('tab', { name: 'Quotes', exact: true })).toBeVisible();
  }

  await expect(getText(page, 'Was ₹48,000')).toBeVisible();
});

test('every reply on screen becomes read, and one below it only after scrolling', async ({
  page,
  homeowner,
}) => {
  const requestIds = [];
  for (let index = 0; index < 7; index++) {
    const vendor = await createVendor(LISTING);
    const { id } = await createQuoteRequest(homeowner, vendor.listing);
    await sendQuote(vendor, id, 45000);
    requestIds.unshift(id);
  }
  const isUnread = async (id) => (await homeowner.call('GET', `/quotes/${id}`)).hasUnreadReply;
  await openApp(page, homeowner, '/quotes');

  await expect.poll(() => isUnread(requestIds[1])).toBe(false);
  expect(await isUnread(requestIds.at(-1))).toBe(true);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
  await expect.poll(() => isUnread(requestIds.at(-1))).toBe(false);
});

test('requests work with the socket down', async ({ page, homeowner }) => {
  const vendor = await createVendor(LISTING);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await openApp(page, homeowner, `/vendors/${vendor.listing.id}`);
  await sendRequestForm(page);
  await getButton(page, 'Withdraw').waitFor();

  await page.getByRole('tab', { name: 'Home' }).click();
  await sendQuote(vendor, (await listRequests(homeowner))[0].id, 45000);
  await page.getByRole('tab', { name: /^Quotes/ }).click();

  await expect(getText(page, '₹45,000')).toBeVisible();
});

test('a revoked session is signed out without a user action', async ({ page, homeowner }) => {
  await openApp(page, homeowner, '/quotes');
  await getButton(page, 'Find a vendor').waitFor();
  await homeowner.call('POST', '/auth/signout');
  await expect(getButton(page, 'Email me a code')).toBeVisible();
});

test('a listing without an account shows its number and takes no request', async ({ page, homeowner }) => {
  const listing = await createListing(LISTING);
  await openApp(page, homeowner, `/vendors/${listing.id}`);
  await expect(getButton(page, 'Call +91 98220 12345')).toBeVisible();
  await expect(getButton(page, 'Request quote')).toHaveCount(0);
});

test('unlinking a listing ends the account’s inbox and declines its open request', async ({
  page,
  secondDevice,
  homeowner,
}) => {
  const vendor = await createVendor(LISTING);
  await createQuoteRequest(homeowner, vendor.listing);
  await openApp(page, homeowner, '/quotes');
  await openApp(secondDevice, vendor, '/inbox');
  await getButton(secondDevice, /Meera/).waitFor();

  await (await getCuratorSession()).call('DELETE', `/admin/vendors/${vendor.listing.id}/owner`);

  await expect(getButton(page, new RegExp(vendor.listing.name))).toContainText('Declined');
  await expect(getText(secondDevice, 'The inbox is for vendors')).toBeVisible();
});
