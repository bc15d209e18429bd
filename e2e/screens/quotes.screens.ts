import { randomUUID } from 'node:crypto';

import { createHomeowner } from '../support/api';
import { APP_API_REQUESTS } from '../support/environment';
import { saveEstimate } from '../support/estimates';
import { getButton, getText, openApp, test } from '../support/fixtures';
import { createQuoteRequest, createVendor, REQUEST_DESCRIPTION, sendQuote } from '../support/vendors';

const ESTIMATE = { materials: ['Lime plaster', 'Limewash (chuna)', 'Bamboo flooring'] };
const NOTE = 'Three coats with limewash, damp treatment included. About nine days’ work.';

const closeSheet = (page) => getButton(page, 'Close').click({ position: { x: 10, y: 10 } });

/** Captures `path` while its request is pending, and again after that request has failed. */
async function captureFallbacks(page, session, capture, { path, apiPath, name }) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(APP_API_REQUESTS, async (route) => {
    if (new URL(route.request().url()).pathname !== apiPath) return route.fallback();
    await failure;
    return route.abort();
  });
  await openApp(page, session, path);
  await page.getByRole('progressbar').last().waitFor();
  await capture(`${name}-loading`);
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await capture(`${name}-error`);
}

/** One request of each status, from the homeowner to vendors of their own. */
async function createRequestHistory(homeowner) {
  const estimate = await saveEstimate(homeowner, ESTIMATE);
  const history = [];
  for (const name of ['Narmada Roofing', 'Malwa Earth Builders', 'Rajwada Floors', 'Indore Lime Works']) {
    const vendor = await createVendor({ name, city: 'Indore' });
    const { id } = await createQuoteRequest(homeowner, vendor.listing, {
      estimateId: estimate.id,
      mobileNumber: '9876543210',
    });
    history.push({ vendor, id });
  }
  const [withdrawn, declined, viewed, quoted] = history;
  await homeowner.call('PATCH', `/quotes/${withdrawn.id}`, { status: 'withdrawn' });
  await declined.vendor.call('PATCH', `/quotes/${declined.id}`, {
    status: 'declined',
    declineReason: 'We are booked until March.',
  });
  await viewed.vendor.call('PATCH', `/quotes/${viewed.id}`, { status: 'viewed' });
  await sendQuote(quoted.vendor, quoted.id, 48000, NOTE);
  await sendQuote(quoted.vendor, quoted.id, 45000, NOTE);
}

/** A vendor with a withdrawn, a quoted and a new request. */
async function createInbox() {
  const vendor = await createVendor({ name: 'Holkar Lime Works', city: 'Indore' });
  const requests = [];
  for (const displayName of ['Farhan Qureshi', 'Lakshmi Venkataraman', 'Meera']) {
    const homeowner = await createHomeowner({ displayName });
    const estimate = await saveEstimate(homeowner, ESTIMATE);
    const fields = { estimateId: estimate.id, mobileNumber: '9876543210' };
    requests.push({ homeowner, ...(await createQuoteRequest(homeowner, vendor.listing, fields)) });
  }
  await requests[0].homeowner.call('PATCH', `/quotes/${requests[0].id}`, { status: 'withdrawn' });
  await sendQuote(vendor, requests[1].id, 145000, NOTE);
  return vendor;
}

test('vendors', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/vendors');
  await getButton(page, /Mitti Floors/).waitFor();
  await capture('vendors-list');
  await getButton(page, /Sahyadri/).click();
  await capture('vendors-detail');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Paint' }).click();
  await page.context().setOffline(true);
  await capture('vendors-filtered-offline');
  await page.context().setOffline(false);
  await getButton(page, /Kasba/).click();
  await capture('vendors-unlinked');
  await getButton(page, 'Back').click();
  for (const city of ['Mumbai', 'Agra']) {
    await getButton(page, /^City/).click();
    await page.getByRole('searchbox').fill(city);
    await page.getByRole('radio', { name: new RegExp(`^${city}`) }).click();
    await page.getByRole('radio', { name: 'Insulation' }).click();
    await getText(page, /^No vendor/).waitFor();
    await capture(city === 'Agra' ? 'vendors-empty' : 'vendors-no-results');
  }
  await page.goto(`/vendors/${randomUUID()}`);
  await getButton(page, 'Go back').waitFor();
  await capture('vendors-removed');
});

test('request form', async ({ page, homeowner, capture }) => {
  const estimate = await saveEstimate(homeowner, ESTIMATE);
  await openApp(page, homeowner, `/vendors?estimateId=${estimate.id}`);
  await getText(page, /goes with your request/).waitFor();
  await capture('vendors-for-estimate');
  await getButton(page, /Sahyadri/).click();
  await getButton(page, 'Request quote').click();
  await capture('quotes-form-drafted');
  await page.getByLabel('What do you need done?').fill('Plaster');
  await page.getByLabel('Mobile number (optional)').fill('12345');
  await getButton(page, 'Send request').click();
  await capture('quotes-form-invalid');
  await getButton(page, /^Related estimate/).click();
  await capture('quotes-form-estimates');
  await closeSheet(page);
  await page.getByLabel('Mobile number (optional)').fill('');
  await page.getByLabel('Best time to contact you').fill('Weekdays after 6 pm');
  await page.getByLabel('What do you need done?').fill(REQUEST_DESCRIPTION);
  await capture('quotes-form');
  await page.context().setOffline(true);
  await capture('quotes-form-offline');
  await page.context().setOffline(false);
  await createQuoteRequest(homeowner, await homeowner.findItem('/vendors?city=Pune', 'Sahyadri Lime Works'));
  await getButton(page, 'Send request').click();
  await getButton(page, 'View request').waitFor();
  await capture('quotes-form-open-request');
});

test('quote requests', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/quotes');
  await getButton(page, 'Find a vendor').waitFor();
  await capture('quotes-empty');
  await createRequestHistory(homeowner);
  await getText(page, '₹45,000').waitFor();
  await capture('quotes-list');
  await getButton(page, 'Withdraw').click();
  await capture('quotes-withdraw');
  await closeSheet(page);
  for (const [name, status] of [
    [/Indore Lime/, 'quoted'],
    [/Rajwada/, 'viewed'],
    [/Malwa/, 'declined'],
  ]) {
    await getButton(page, name).click();
    await capture(`quotes-detail-${status}`);
    await getButton(page, 'Back').click();
  }
  await page.context().setOffline(true);
  await capture('quotes-list-offline');
});

test('inbox', async ({ page, capture }) => {
  const vendor = await createInbox();
  await openApp(page, vendor, '/inbox');
  await getButton(page, /Meera/).waitFor();
  await capture('inbox-list');
  await getButton(page, /Farhan/).click();
  await capture('inbox-withdrawn');
  await getButton(page, 'Back').click();
  await getButton(page, /Meera/).click();
  await page.getByLabel('Amount').fill('45000');
  await page.getByLabel('Note').fill('Three coats with limewash, damp treatment included.');
  await capture('inbox-reply');
  await getButton(page, /See quantities/).click();
  await capture('inbox-quantities');
  await closeSheet(page);
  await getButton(page, 'Decline').click();
  await capture('inbox-decline');
  await closeSheet(page);
  await getButton(page, 'Send quote').click();
  await getText(page, 'Quote sent').waitFor();
  await getText(page, 'Quote sent').waitFor({ state: 'hidden' });
  await capture('inbox-quoted');
  await getButton(page, 'Correct quote').click();
  await page.getByLabel('Amount').fill('45k');
  await getButton(page, 'Send correction').click();
  await capture('inbox-correction-invalid');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'To answer' }).click();
  await getButton(page, 'Clear filters').waitFor();
  await capture('inbox-no-results');
});

test('empty inbox and own listing', async ({ page, capture }) => {
  await openApp(page, await createVendor({ name: 'Sarafa Paints', city: 'Indore', rating: 0 }), '/inbox');
  await getButton(page, 'See your listing').waitFor();
  await capture('inbox-empty');
  await getButton(page, 'See your listing').click();
  await getButton(page, 'Open inbox').waitFor();
  await capture('vendors-own-listing');
});

test('inbox without a listing', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/inbox');
  await getButton(page, 'Go back').waitFor();
  await capture('inbox-no-listing');
});

for (const [name, apiPath] of [
  ['vendors', '/vendors'],
  ['quotes', '/quotes'],
  ['inbox', '/quotes/inbox'],
]) {
  test(`${name} while loading and after a failure`, async ({ page, homeowner, capture }) => {
    const session = name === 'inbox' ? await createVendor({ city: 'Indore' }) : homeowner;
    await captureFallbacks(page, session, capture, { path: `/${name}`, apiPath, name });
  });
}

test('homeowner in Hindi', async ({ page, homeowner, capture }) => {
  await createRequestHistory(homeowner);
  await openApp(page, homeowner, '/quotes', { language: 'hi' });
  await getText(page, '₹45,000').waitFor();
  await capture('quotes-hindi-list');
  await getButton(page, /Indore Lime/).click();
  await capture('quotes-hindi-detail');
  await getButton(page, 'दूसरे वेंडर से पूछें').click();
  await getButton(page, /Sahyadri/).waitFor();
  await capture('quotes-hindi-vendors');
  await getButton(page, /Sahyadri/).click();
  await capture('quotes-hindi-vendor');
  await getButton(page, 'कोटेशन माँगें').click();
  await capture('quotes-hindi-form');
});

test('vendor in Hindi', async ({ page, capture }) => {
  await openApp(page, await createInbox(), '/inbox', { language: 'hi' });
  await getButton(page, /Meera/).waitFor();
  await capture('quotes-hindi-inbox');
  await getButton(page, /Meera/).click();
  await capture('quotes-hindi-reply');
  await getButton(page, /मात्रा देखें/).click();
  await capture('quotes-hindi-quantities');
});
