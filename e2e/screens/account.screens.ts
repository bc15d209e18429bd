import { createEmail, SIGN_IN_CODE } from '../support/api';
import { getButton, getText, openApp, test } from '../support/fixtures';

test('sign-in and onboarding', async ({ page, capture }) => {
  await page.goto('/');
  await page.getByLabel('Email', { exact: true }).waitFor();
  await capture('sign-in');
  await getButton(page, 'Email me a code').click();
  await capture('sign-in-invalid-email');
  await page.context().setOffline(true);
  await page.getByRole('status').waitFor();
  await capture('sign-in-offline');
  await page.context().setOffline(false);

  await page.getByLabel('Email', { exact: true }).fill(createEmail());
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').fill('482');
  await capture('sign-in-code');
  await page.getByLabel('6-digit code').fill('482913');
  await getText(page, 'Sign-in failed, try again').waitFor();
  await capture('sign-in-code-refused');

  await page.getByLabel('6-digit code').fill(SIGN_IN_CODE);
  await getButton(page, 'Continue').click();
  await capture('onboarding-incomplete');
  await page.getByLabel('Your name').fill('Meera');
  await getButton(page, /^City/).click();
  await capture('onboarding-cities');
  await page.getByRole('searchbox').fill('Atlantis');
  await capture('onboarding-cities-no-match');
  await page.getByRole('searchbox').fill('pune');
  await page.getByRole('radio', { name: /Pune/ }).click();
  await page.getByRole('switch').click();
  await capture('onboarding');
});

test('profile', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/profile');
  await getButton(page, /^Climate/).waitFor();
  await capture('profile');
  for (const [name, screenshotName] of [
    [/^Meera/, 'profile-name'],
    [/^Climate/, 'profile-climate'],
    [/^Account ID/, 'profile-account-id'],
    ['Sign out', 'profile-sign-out'],
  ]) {
    await getButton(page, name).click();
    await capture(screenshotName);
    await getButton(page, 'Close').click({ position: { x: 10, y: 10 } });
  }
  await getButton(page, 'Delete my account and data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await capture('profile-delete-account');
  await getButton(page, 'Back').click();
  await getButton(page, /^Language/).click();
  await capture('profile-language');
  await page.getByRole('radio', { name: /^हिन्दी/ }).click();
  await getButton(page, 'वापस').click();
  await capture('profile-hindi');
});
