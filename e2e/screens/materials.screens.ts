import { APP_API_REQUESTS } from '../support/environment';
import { getButton, getText, openApp, test } from '../support/fixtures';

test('materials list', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/materials');
  await getButton(page, /^Add .* to favorites/)
    .first()
    .click();
  await capture('materials-list');
  await getButton(page, 'Filters').click();
  for (const name of ['1', '2', 'Zero']) await page.getByRole('checkbox', { name, exact: true }).click();
  await capture('materials-filters');
  await getButton(page, /^Show \d+ materials/).click();
  await page.getByRole('searchbox').fill('titanium');
  await capture('materials-no-results');
  await getButton(page, 'Clear filters').click();
  await page.getByRole('searchbox').fill('tiles');
  await page.context().setOffline(true);
  await capture('materials-offline');
});

test('materials loading and error', async ({ page, homeowner, capture }) => {
  await page.route(APP_API_REQUESTS, () => {});
  await openApp(page, homeowner, '/materials');
  await page.getByRole('progressbar').waitFor();
  await capture('materials-loading');
  await page.route(APP_API_REQUESTS, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await capture('materials-error');
});

test('material detail', async ({ page, homeowner, capture }) => {
  const { id } = await homeowner.findItem('/materials', 'Athangudi tiles');
  await openApp(page, homeowner, `/materials/${id}`);
  await getButton(page, 'Use in estimate').waitFor();
  await capture('materials-detail');
  await getText(page, /figures are indicative/).scrollIntoViewIfNeeded();
  await capture('materials-detail-facts');
  await page.goto('/materials/unknown');
  await getButton(page, 'Go back').waitFor();
  await capture('materials-removed');
});

test('materials in Hindi', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/materials', { language: 'hi' });
  await page.getByRole('searchbox').fill('paint');
  await getText(page, 'Clay paint').waitFor();
  await capture('materials-list-hindi');
  await getText(page, 'Clay paint').click();
  await capture('materials-detail-hindi');
});
