import { createEmail, createSession } from './support/api';
import { buildAirKit } from './support/device';
import { expect, getButton, getText, openApp, signInThroughScreens, test } from './support/fixtures';

async function completeOnboarding(page, name) {
  await page.getByLabel('Your name').fill(name);
  await getButton(page, /^City/).click();
  await page.getByRole('searchbox').fill('Bangalore');
  await page.getByRole('radio', { name: /Bengaluru/ }).click();
  await getButton(page, 'Continue').click();
  await expect(getText(page, `What shall we plan, ${name}?`)).toBeVisible();
}

async function deleteAccount(page) {
  await getButton(page, 'Delete my account and data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
}

test('a new user signs in with a padded address, answers onboarding and stays signed in', async ({
  page,
}) => {
  await page.goto('/');
  await signInThroughScreens(page, ` ${createEmail().toUpperCase()}`);
  await completeOnboarding(page, 'Arjun');

  await page.reload();

  await expect(getText(page, 'Bengaluru · Temperate')).toBeVisible();
});

test('acceptance check 12: deleting the account signs out, and the next sign-in is empty', async ({
  page,
  homeowner,
}) => {
  const { id, ...kit } = buildAirKit();
  await homeowner.call('PUT', `/airkits/${id}`, { ...kit, updatedAt: new Date().toISOString() });
  await openApp(page, homeowner, '/profile');

  await deleteAccount(page);
  await signInThroughScreens(page, homeowner.user.email);
  await completeOnboarding(page, 'Meera');

  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('radio', { name: 'Air kits' }).click();
  await expect(getText(page, 'No air kits yet')).toBeVisible();
});

test('deleting the account signs out its other devices', async ({ page, secondDevice, homeowner }) => {
  await openApp(secondDevice, await createSession(homeowner.user.email));
  await expect(getText(secondDevice, 'What shall we plan, Meera?')).toBeVisible();
  await openApp(page, homeowner, '/profile');

  await deleteAccount(page);
  await secondDevice.reload();

  await expect(getButton(secondDevice, 'Email me a code')).toBeVisible();
});

test.describe('on a phone set to Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test('the app opens in Hindi', async ({ page }) => {
    await page.goto('/');
    await expect(getButton(page, 'मुझे कोड भेजें')).toBeVisible();
  });
});
