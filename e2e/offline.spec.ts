import { createHomeowner } from './support/api';
import { API_URL, APP_API_REQUESTS, APP_API_URL } from './support/environment';
import { addMaterial, fillRoomSize, saveEstimate, saveWithName } from './support/estimates';
import { expect, getButton, getText, openApp, signInThroughScreens, test } from './support/fixtures';
import { listRecords, selectSavedTab } from './support/plants';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const leaveUnanswered = () => {};

/** Opens Saved with one estimate, and waits until it and the materials are in device storage. */
async function openWithCachedEstimate(page, session) {
  await saveEstimate(session, { name: 'Guest bedroom' });
  await openApp(page, session, '/saved?tab=estimates');
  await page.waitForFunction(() =>
    ['Guest bedroom', 'Kota stone'].every((text) =>
      Object.values(localStorage).some((value) => value.includes(text)),
    ),
  );
}

test('an estimate whose response never arrives exists once after a restart', async ({ page, homeowner }) => {
  await openApp(page, homeowner, '/estimates/new');
  await addMaterial(page, 'Kota stone');
  await fillRoomSize(page, '4', '3');
  await page.route(
    `${APP_API_URL}/estimates/*`,
    (route) => route.fetch({ url: route.request().url().replace(APP_API_URL, API_URL) }),
    { times: 1 },
  );
  await saveWithName(page, 'Hall');
  await expect.poll(() => listRecords(homeowner, 'estimates')).toHaveLength(1);

  const replay = page.waitForResponse((response) => response.request().method() === 'PUT' && response.ok());
  await page.goto('/saved?tab=estimates');
  await replay;

  await expect(getButton(page, /^Hall/)).toHaveCount(1);
  await expect(getText(page, 'Waiting to sync')).toHaveCount(0);
  expect(await listRecords(homeowner, 'estimates')).toHaveLength(1);
});

test('a late response for one user does not reach the next user', async ({ page, homeowner }) => {
  await saveEstimate(homeowner, { name: 'Private room' });
  const nextUser = await createHomeowner({ displayName: 'Arjun' });
  let heldRoute;
  await page.route(`${APP_API_URL}/estimates`, (route) => (heldRoute = route), { times: 1 });
  await openApp(page, homeowner, '/profile');
  await expect.poll(() => heldRoute).toBeDefined();
  const lateResponse = await heldRoute.fetch({ url: `${API_URL}/estimates` });
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInThroughScreens(page, nextUser.user.email);
  await page.getByRole('tab', { name: 'Saved' }).click();

  await heldRoute.fulfill({ response: lateResponse });

  await selectSavedTab(page, 'Estimates');
  await expect(getText(page, 'No estimates yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Private room');
});

test('with a server that never answers, the cache shows and edits queue', async ({ page, homeowner }) => {
  await openWithCachedEstimate(page, homeowner);
  await page.route(APP_API_REQUESTS, leaveUnanswered);
  await page.goto('/materials');

  await page.getByRole('searchbox').fill('Kota stone');
  await getButton(page, 'Add Kota stone to favorites').click();
  await page.goto('/saved');

  await expect(getText(page, 'Kota stone')).toBeVisible();
  await expect(getText(page, 'Waiting to sync')).toBeVisible();
});

test('an edit that a proxy answers with an HTML page stays queued', async ({ page, homeowner }) => {
  await openWithCachedEstimate(page, homeowner);
  let attemptCount = 0;
  await page.route(`${APP_API_URL}/estimates/*`, (route) => {
    attemptCount++;
    return route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to the Wi-Fi</h1>' });
  });
  await getButton(page, 'Options for Guest bedroom').click();
  await getButton(page, 'Rename').click();

  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => attemptCount).toBeGreaterThan(1);
  await expect(getText(page, 'Waiting to sync')).toBeVisible();
});

test('after a week without a connection the app opens signed in, with its data', async ({
  page,
  homeowner,
}) => {
  await openWithCachedEstimate(page, homeowner);
  await page.route(APP_API_REQUESTS, (route) => route.abort());
  await page.clock.setSystemTime(Date.now() + WEEK_MS);

  await page.reload();

  await expect(getButton(page, /^Guest bedroom/)).toBeVisible();
  await page.goto('/materials');
  await expect(getText(page, 'Kota stone')).toBeVisible();
});
