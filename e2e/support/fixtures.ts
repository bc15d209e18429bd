import { test as base } from '@playwright/test';

import { createHomeowner, SIGN_IN_CODE } from './api';
import { APP_URL } from './environment';

export { expect } from '@playwright/test';

const SAFE_AREA_INSETS = { 393: { top: 59, bottom: 34 }, 320: { top: 20, bottom: 0 } };

async function preparePage(page) {
  // Under `expo start`, a file change would otherwise reload the page in the middle of a test.
  if (process.env.E2E_APP_URL) await page.routeWebSocket(/\/(hot|message)$/, () => {});
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS[page.viewportSize().width],
  });
  return page;
}

/** Opens the app at `path`, signed in with `session`. A later `page.reload()` restarts the app. */
export async function openApp(page, { token, user }, path = '/', preferences = {}) {
  const storagePageUrl = `${APP_URL}/storage-setup`;
  await page.route(storagePageUrl, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(storagePageUrl);
  await page.evaluate((entries) => Object.assign(localStorage, entries) && undefined, {
    'aangan/v1/session': JSON.stringify({ token, user }),
    'aangan/v1/preferences': JSON.stringify({ state: preferences, version: 0 }),
  });
  await page.goto(path);
}

export const getButton = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens below the top of the stack stay in the document, so this matches visible text only. */
export const getText = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

export async function signInThroughScreens(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').fill(SIGN_IN_CODE);
}

export const test = base.extend({
  page: async ({ page }, provide) => provide(await preparePage(page)),

  /** A page with its own storage. */
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await preparePage(await context.newPage()));
    await context.close();
  },

  homeowner: async ({}, provide) => provide(await createHomeowner()),

  /** `capture('materials-list')` writes screenshots/<width>/materials-list.png once the pictures have loaded. */
  capture: async ({ page }, provide) =>
    provide(async (name, target = page) => {
      await target.waitForTimeout(400);
      await target.waitForFunction(() =>
        [...document.images].every((image) => {
          const { top, left, bottom, right } = image.getBoundingClientRect();
          return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
        }),
      );
      await target.screenshot({ path: `screenshots/${target.viewportSize().width}/${name}.png` });
    }),
});
