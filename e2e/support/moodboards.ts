import { randomUUID } from 'node:crypto';

import { getButton } from './fixtures';

export const NOTE_REQUESTS = '**/moodboards/notes';

/** Generates a board on the open New moodboard screen. */
export async function generateBoard(page, roomName, styleName) {
  await page.getByRole('radio', { name: roomName, exact: true }).click();
  await page.getByRole('radio', { name: styleName, exact: true }).click();
  await getButton(page, 'Generate').click();
  await getButton(page, 'Regenerate').waitFor();
}

/** Generates and saves a board through the API. */
export async function createMoodboard(session, styleName, roomType, overrides = {}) {
  const style = await session.findItem('/styles', styleName);
  const draft = await session.call('POST', '/moodboards/drafts', { roomType, styleId: style.id });
  const timestamp = new Date().toISOString();
  return session.call('PUT', `/moodboards/${randomUUID()}`, {
    ...draft,
    name: styleName,
    notes: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    ...overrides,
  });
}

export const listMoodboards = async (session) => (await session.call('GET', '/moodboards')).items;

/** Holds the page's note requests until the returned function is called. */
export async function holdNoteRequests(page) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(NOTE_REQUESTS, (route) => release.then(() => route.continue()));
  return releaseRequests;
}
