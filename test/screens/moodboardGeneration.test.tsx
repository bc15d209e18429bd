import { notifyManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { materials, styles } from '../support/catalog';
import { HttpError } from '../support/fakeServer';
import { buildDraft, buildMoodboard } from '../support/moodboards';
import { fillField, press, renderApp, server, setOnline } from '../support/renderApp';

// With the default timer, a draft would render after the act() of the press that caused it.
notifyManager.setScheduler(queueMicrotask);

let noteResolvers;

beforeEach(() => {
  noteResolvers = [];
  server.on('POST /moodboards/drafts', ({ body }) => buildDraft(body));
  server.on('POST /moodboards/notes', () => new Promise((resolve) => noteResolvers.push(resolve)));
});

const resolveNote = (requestIndex, notes) => act(async () => noteResolvers[requestIndex]({ notes }));
const getServerBoards = (user) => [...server.getRecords(user, 'moodboards').values()];
const expectServerBoard = (user, fields) =>
  waitFor(() => expect(getServerBoards(user)).toEqual([expect.objectContaining(fields)]));

async function generateBoard(options) {
  const app = await renderApp('/moodboards/new', options);
  await press('Bedroom', 'radio');
  await press('Minimal', 'radio');
  await press('Generate');
  await screen.findByText('Kota stone');
  return app;
}

async function regenerateBoard() {
  await press('Regenerate');
  await screen.findByText('Cork flooring');
}

async function openSavedBoard(board = buildMoodboard()) {
  return { board, ...(await renderApp(`/moodboards/${board.id}`, { records: { moodboards: [board] } })) };
}

describe('generating', () => {
  it('saves the chosen room and style with the note, named after the style', async () => {
    const { user } = await generateBoard();
    await resolveNote(0, 'Keep it quiet.');
    await press('Save');
    await expectServerBoard(user, { ...buildDraft(), name: 'Minimal', notes: 'Keep it quiet.' });
    expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  it('saves the name that was given before Save', async () => {
    const { user } = await generateBoard();
    await press('More options');
    await press('Rename');
    await fillField('Name', ' Puja room ');
    await press('Save');
    await screen.findByRole('heading', { name: 'Puja room' });
    expect(getServerBoards(user)).toEqual([]);
    await press('Save');
    await expectServerBoard(user, { name: 'Puja room' });
  });

  it('disables Generate while offline', async () => {
    await renderApp('/moodboards/new');
    await screen.findByRole('button', { name: 'Generate' });
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
    expect(screen.getByText('Offline – generating needs a connection')).toBeOnTheScreen();
  });

  it('stays on the form when the draft request fails', async () => {
    server.on('POST /moodboards/drafts', () => Promise.reject(new Error('Connection reset')));
    const { getPathname } = await renderApp('/moodboards/new');
    await press('Generate');
    expect(await screen.findByText(/Can’t reach Aangan/)).toBeOnTheScreen();
    expect(getPathname()).toBe('/moodboards/new');
  });

  it('reports a style that was archived after the form opened', async () => {
    server.on('POST /moodboards/drafts', () => {
      throw new HttpError(422, 'validation_failed', 'Invalid', { styleId: 'Refused' });
    });
    await renderApp('/moodboards/new');
    await press('Generate');
    expect(await screen.findByText('This style is no longer listed')).toBeOnTheScreen();
  });

  it('shows a material that is newer than the cached catalog', async () => {
    server.on('GET /materials', () => ({ items: materials.filter(({ id }) => id !== 'kota-stone') }));
    server.on('POST /moodboards/drafts', ({ body }) => {
      server.on('GET /materials', () => ({ items: materials }));
      return buildDraft(body);
    });
    await generateBoard();
    expect(screen.getByRole('button', { name: 'Kota stone, Flooring' })).toBeOnTheScreen();
  });

  it('does not offer an archived style', async () => {
    server.on('GET /styles', () => ({
      items: styles.map((style) => ({ ...style, archived: style.id === 'minimal' })),
    }));
    await renderApp('/moodboards/new');
    await screen.findByRole('radio', { name: 'Rustic Earthy' });
    expect(screen.queryByRole('radio', { name: 'Minimal' })).toBeNull();
  });

  it('refuses a 201st board and keeps it on screen', async () => {
    const moodboards = Array.from({ length: 200 }, () => buildMoodboard());
    const { user } = await generateBoard({ records: { moodboards } });
    await press('Save');
    expect(await screen.findByText(/You can keep up to 200 moodboards/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect(getServerBoards(user)).toHaveLength(200);
  });
});

describe('the note', () => {
  it('follows the board', async () => {
    await generateBoard();
    expect(screen.getByText('Writing a note…')).toBeOnTheScreen();
    await resolveNote(0, 'Keep it quiet.');
    expect(await screen.findByText('Keep it quiet.')).toBeOnTheScreen();
  });

  it('is discarded when it arrives after Regenerate', async () => {
    const { user } = await generateBoard();
    await regenerateBoard();
    await press('Save');
    await resolveNote(0, 'Late note.');
    await resolveNote(1, null);
    await screen.findByText(/No note this time/);
    await expectServerBoard(user, { variantIndex: 1, notes: null });
  });

  it('reaches a board that was saved meanwhile, after its screen has closed', async () => {
    const { user, getPathname } = await generateBoard();
    await press('Save');
    await screen.findByRole('button', { name: 'Saved' });
    await press('Back');
    expect(getPathname()).toBe('/moodboards/new');
    await resolveNote(0, 'Late note.');
    await expectServerBoard(user, { notes: 'Late note.' });
  });

  it('reaches the saved board, not the unsaved draft that followed it', async () => {
    const { user } = await generateBoard();
    await press('Save');
    await regenerateBoard();
    await resolveNote(0, 'Late note.');
    await expectServerBoard(user, { variantIndex: 0, notes: 'Late note.' });
    expect(screen.queryByText('Late note.')).toBeNull();
  });

  it('does not restore a board that was deleted meanwhile', async () => {
    const { user } = await generateBoard();
    await press('Save');
    await screen.findByRole('button', { name: 'Saved' });
    await press('More options');
    await press('Delete');
    await press('Delete');
    await screen.findByText('Moodboard deleted');
    await resolveNote(0, 'Late note.');
    expect(getServerBoards(user)).toEqual([]);
  });

  it('is left out of the saved board when the daily limit is reached', async () => {
    server.on('POST /moodboards/notes', () => {
      throw new HttpError(429, 'daily_limit_reached', 'Daily limit reached, resets at midnight IST');
    });
    const { user } = await generateBoard();
    await screen.findByText('Daily limit reached, resets at midnight IST');
    await press('Save');
    await expectServerBoard(user, { notes: null });
    expect(server.requests.filter(({ path }) => path === '/moodboards/notes')).toHaveLength(1);
  });

  it('can be requested for a board that was saved without one', async () => {
    const { user } = await openSavedBoard(buildMoodboard({ notes: null }));
    await press('Ask for a note');
    await resolveNote(0, 'Keep it quiet.');
    await expectServerBoard(user, { notes: 'Keep it quiet.' });
  });
});

describe('regenerating a saved board', () => {
  it('changes the record only on Save, keeping its name and creation time', async () => {
    const { user, board } = await openSavedBoard();
    await regenerateBoard();
    await resolveNote(0, 'The new note.');
    await screen.findByText('The new note.');
    expect(getServerBoards(user)).toEqual([board]);

    await press('Save');
    const { id, name, createdAt } = board;
    await expectServerBoard(user, {
      ...buildDraft({ variantIndex: 1 }),
      id,
      name,
      createdAt,
      notes: 'The new note.',
    });
  });

  it('can be reverted', async () => {
    await openSavedBoard();
    await regenerateBoard();
    await press('Show the saved board');
    expect(await screen.findByText('The saved note.')).toBeOnTheScreen();
  });

  it('asks before leaving, and reopens as it was saved', async () => {
    await renderApp('/saved?tab=moodboards', { records: { moodboards: [buildMoodboard()] } });
    await press(/Guest room/);
    await regenerateBoard();
    await press('Back');
    await press('Discard changes');
    await press(/Guest room/);
    expect(await screen.findByText('Kota stone')).toBeOnTheScreen();
  });
});
