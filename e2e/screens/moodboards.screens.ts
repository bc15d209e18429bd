import { createHomeowner } from '../support/api';
import { getButton, getText, openApp, test } from '../support/fixtures';
import { createMoodboard, generateBoard, holdNoteRequests, NOTE_REQUESTS } from '../support/moodboards';

const closeSheet = (page) => getButton(page, 'Close').click({ position: { x: 10, y: 10 } });
const scrollToEnd = (page, text = /^About /) => getText(page, text).scrollIntoViewIfNeeded();

test('new moodboard', async ({ page, homeowner, capture }) => {
  const releaseNotes = await holdNoteRequests(page);
  await openApp(page, homeowner, '/moodboards/new');
  await getButton(page, 'Generate').waitFor();
  await capture('moodboards-new');
  await generateBoard(page, 'Living', 'Chettinad Heritage');
  await capture('moodboards-board');
  await scrollToEnd(page);
  await capture('moodboards-board-note-pending');
  releaseNotes();
  await getText(page, 'Writing a note…').waitFor({ state: 'hidden' });
  await getText(page, 'The assistant’s note').evaluate((heading) =>
    heading.scrollIntoView({ block: 'center' }),
  );
  await capture('moodboards-board-note');
  await getButton(page, 'Share').click();
  await capture('moodboards-share');
  await closeSheet(page);

  await getButton(page, 'Save').click();
  await getButton(page, 'More options').click();
  await capture('moodboards-menu');
  await getButton(page, 'Rename').click();
  await capture('moodboards-rename');
  await closeSheet(page);
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete').click();
  await capture('moodboards-delete');
  await getButton(page, 'Cancel').click();

  await page.route(NOTE_REQUESTS, (route) => route.abort());
  await getButton(page, 'Regenerate').click();
  await getButton(page, 'Show the saved board').waitFor();
  await scrollToEnd(page);
  await capture('moodboards-board-note-failed');
  await getText(page, 'Living room').scrollIntoViewIfNeeded();
  await capture('moodboards-board-regenerated');
  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await getText(page, 'Moodboard saved').waitFor();
  await getText(page, 'Moodboard saved').waitFor({ state: 'hidden' });
  await capture('moodboards-board-offline');
  await getButton(page, 'Back').click();
  await capture('moodboards-new-offline');
});

test('new moodboard without styles', async ({ page, homeowner, capture }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/styles', (route) => failure.then(() => route.abort()));
  await openApp(page, homeowner, '/moodboards/new');
  await page.getByRole('progressbar').waitFor();
  await capture('moodboards-new-loading');
  failRequests();
  await getButton(page, 'Retry').waitFor();
  await capture('moodboards-new-error');
  await page.route('**/styles', (route) => route.fulfill({ json: { items: [] } }));
  await getButton(page, 'Retry').click();
  await getText(page, 'No styles yet').waitFor();
  await capture('moodboards-new-no-styles');
});

test('saved moodboards', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/saved?tab=moodboards');
  await getText(page, 'No moodboards yet').waitFor();
  await capture('moodboards-saved-empty');
  await createMoodboard(homeowner, 'Minimal', 'study');
  await createMoodboard(homeowner, 'Tropical Modern', 'balcony');
  await createMoodboard(homeowner, 'Rajasthani Haveli', 'bathroom');
  await createMoodboard(homeowner, 'Kerala Courtyard', 'bedroom', {
    name: 'Amma and Appa’s room, after the monsoon',
  });
  await page.reload();
  await getButton(page, /^Minimal/).waitFor({ state: 'attached' });
  await capture('moodboards-saved');
  await page.goto('/moodboards/removed');
  await getText(page, 'This is no longer here').waitFor();
  await capture('moodboards-removed');
});

test('moodboard that the server refuses', async ({ page, homeowner, capture }) => {
  const json = { code: 'limit_reached', message: 'You can save up to 200 moodboards', fieldErrors: {} };
  await page.route('**/moodboards/*-*', (route) => route.fulfill({ status: 422, json }));
  await openApp(page, homeowner, '/moodboards/new');
  await generateBoard(page, 'Bedroom', 'Minimal');
  await getButton(page, 'Save').click();
  await getButton(page, /^Discard/).waitFor();
  await capture('moodboards-board-refused');
});

test('moodboard with archived items and a pet warning', async ({ page, capture }) => {
  const petOwner = await createHomeowner({ hasPets: true });
  const plantNames = ['Philodendron oxycardium', 'Rubber plant', 'Spider plant'];
  const plants = await Promise.all(plantNames.map((name) => petOwner.findItem('/plants', name)));
  const board = await createMoodboard(petOwner, 'Rustic Earthy', 'kitchen', {
    plantIds: plants.map(({ id }) => id),
  });
  const archivedIds = [board.styleId, board.materialIds[2], board.plantIds[2]];
  for (const path of ['/styles', '/materials', '/plants']) {
    const { items } = await petOwner.call('GET', path);
    const json = { items: items.map((item) => ({ ...item, archived: archivedIds.includes(item.id) })) };
    await page.route(`**${path}`, (route) => route.fulfill({ json }));
  }
  await openApp(page, petOwner, `/moodboards/${board.id}`);
  await getButton(page, 'Regenerate').waitFor();
  await capture('moodboards-board-archived');
  await getText(page, 'Plants').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await capture('moodboards-board-pets');
});

test('moodboards in Hindi', async ({ page, homeowner, capture }) => {
  await openApp(page, homeowner, '/moodboards/new', { language: 'hi' });
  await page.getByRole('radio', { name: 'Himalayan Lodge' }).waitFor();
  await capture('moodboards-hindi-new');
  await getButton(page, 'बनाएँ').click();
  await getButton(page, 'फिर बनाएँ').waitFor();
  await capture('moodboards-hindi-board');
  await scrollToEnd(page, /के बारे में/);
  await capture('moodboards-hindi-board-note');
  await getButton(page, /शेयर/).click();
  await capture('moodboards-hindi-share');
});
