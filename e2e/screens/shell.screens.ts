import { createSession, CURATOR_EMAIL } from '../support/api';
import { getButton, openApp, test } from '../support/fixtures';

test('home of a homeowner', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner);
  await getButton(page, /^Vendors, \d+ in Pune/).waitFor();
  await capture('home');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await capture('home-end');
  await page.context().setOffline(true);
  await page.mouse.wheel(0, -2000);
  await capture('home-offline');
});

test('home in Hindi', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/', { language: 'hi' });
  await getButton(page, /^वेंडर/).waitFor();
  await capture('home-hindi');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await capture('home-end-hindi');
});

for (const [role, email, tileName] of [
  ['vendor', 'vendor@example.test', /^Inbox/],
  ['curator', CURATOR_EMAIL, /^Admin/],
]) {
  test(`home of a ${role}`, async ({ page, capture }) => {
    await openApp(page, await createSession(email));
    await getButton(page, tileName).waitFor();
    await capture(`home-${role}`);
  });
}

test('unknown link', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/no/such/page');
  await getButton(page, 'Go to Home').waitFor();
  await capture('home-not-found');
});
