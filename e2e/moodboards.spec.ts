import { createHomeowner } from './support/api';
import { APP_API_REQUESTS } from './support/environment';
import { expect, getButton, getText, openApp, test } from './support/fixtures';
import {
  createMoodboard,
  generateBoard,
  holdNoteRequests,
  listMoodboards,
  NOTE_REQUESTS,
} from './support/moodboards';

const SAMPLE_NOTE = /^This is a sample note/;

async function findItems(session, path, itemIds) {
  return (await session.call('GET', path)).items.filter((item) => itemIds.includes(item.id));
}

async function saveBoard(page, session) {
  await getButton(page, 'Save').click();
  await expect.poll(() => listMoodboards(session)).toHaveLength(1);
  return (await listMoodboards(session))[0];
}

test('acceptance check 9: a generated Minimal bedroom lists its palette, materials and plants, and appears in Saved', async ({
  page,
  homeowner,
}) => {
  await openApp(page, homeowner, '/saved?tab=moodboards');
  await expect(getText(page, 'No moodboards yet')).toBeVisible();
  await getButton(page, 'New moodboard').click();
  await generateBoard(page, 'Bedroom', 'Minimal');
  const board = await saveBoard(page, homeowner);

  const { palette } = await homeowner.findItem('/styles', 'Minimal');
  const materials = await findItems(homeowner, '/materials', board.materialIds);
  const plants = await findItems(homeowner, '/plants', board.plantIds);
  expect(materials.length).toBeGreaterThanOrEqual(3);
  expect(plants).toHaveLength(3);
  for (const text of [...palette, ...[...materials, ...plants].map((item) => item.name)]) {
    await expect(getText(page, text)).toBeVisible();
  }

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Generate')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Minimal Bedroom/)).toBeVisible();
});

test('a board saved before its note receives the note after its screen has closed', async ({
  page,
  homeowner,
}) => {
  const releaseNotes = await holdNoteRequests(page);
  await openApp(page, homeowner, '/moodboards/new');
  await generateBoard(page, 'Study', 'Rustic Earthy');
  expect((await saveBoard(page, homeowner)).notes).toBeNull();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Generate')).toBeVisible();

  releaseNotes();
  await expect.poll(async () => (await listMoodboards(homeowner))[0].notes ?? '').toMatch(SAMPLE_NOTE);
});

test('a board is saved without a note when the note request fails', async ({ page, homeowner }) => {
  await page.route(NOTE_REQUESTS, (route) => route.abort());
  await openApp(page, homeowner, '/moodboards/new');
  await generateBoard(page, 'Kitchen', 'Tropical Modern');
  await expect(getText(page, /^No note this time/)).toBeVisible();
  expect(await saveBoard(page, homeowner)).toMatchObject({ roomType: 'kitchen', notes: null });
});

test('Regenerate changes a saved board only on Save', async ({ page, homeowner }) => {
  const board = await createMoodboard(homeowner, 'Kerala Courtyard', 'living');
  await openApp(page, homeowner, `/moodboards/${board.id}`);
  await getButton(page, 'Regenerate').click();
  await expect(getText(page, SAMPLE_NOTE)).toBeVisible();
  expect(await listMoodboards(homeowner)).toEqual([board]);

  await getButton(page, 'Save').click();
  await expect.poll(() => listMoodboards(homeowner)).toMatchObject([{ id: board.id, variantIndex: 1 }]);
  expect((await listMoodboards(homeowner))[0].materialIds).not.toEqual(board.materialIds);
});

test('a saved board opens after a restart without the server', async ({ page, homeowner }) => {
  const board = await createMoodboard(homeowner, 'Minimal', 'bedroom', { notes: 'Keep it quiet.' });
  await openApp(page, homeowner, `/moodboards/${board.id}`);
  await expect(getText(page, 'Keep it quiet.')).toBeVisible();

  await page.route(APP_API_REQUESTS, (route) => route.abort());
  await page.reload();
  await expect(getText(page, 'Keep it quiet.')).toBeVisible();
  await expect(getButton(page, /, Flooring$/)).toBeVisible();
});

test('the board of a pet owner becomes an air kit of three pet-safe plants', async ({ page }) => {
  const petOwner = await createHomeowner({ hasPets: true });
  await openApp(page, petOwner, '/moodboards/new');
  await generateBoard(page, 'Living', 'Tropical Modern');
  await getButton(page, /^Make an air kit/).click();
  await expect(page).toHaveURL(/air-kits/);

  const listAirKits = async () => (await petOwner.call('GET', '/airkits')).items;
  await expect.poll(listAirKits).toMatchObject([{ name: 'Tropical Modern', room: 'living' }]);
  const [{ items }] = await listAirKits();
  const plants = await findItems(
    petOwner,
    '/plants',
    items.map((item) => item.plantId),
  );
  expect(plants.map((plant) => plant.petSafe)).toEqual([true, true, true]);
});
