import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { captureRef } from 'react-native-view-shot';

import { shareFile } from '@/services/sharing';

import { materials, plants, styles } from '../support/catalog';
import { buildUser } from '../support/fakeServer';
import { buildMoodboard } from '../support/moodboards';
import { fillField, press, renderApp, server, setOnline } from '../support/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@/services/sharing', () => ({ shareFile: jest.fn() }));

const board = buildMoodboard();

async function openBoard(user = buildUser()) {
  const app = await renderApp('/saved?tab=moodboards', { user, records: { moodboards: [board] } });
  await press(/Guest room/);
  await screen.findByText('The saved note.');
  return app;
}

function archiveCatalogItems(...itemIds) {
  for (const [name, items] of Object.entries({ materials, plants, styles })) {
    server.on(`GET /${name}`, () => ({
      items: items.map((item) => ({ ...item, archived: itemIds.includes(item.id) })),
    }));
  }
}

describe('the Saved tab', () => {
  it('prompts for a first moodboard', async () => {
    const { getPathname } = await renderApp('/saved?tab=moodboards');
    await screen.findByText('No moodboards yet');
    await press('New moodboard');
    expect(getPathname()).toBe('/moodboards/new');
  });

  it('drops a board after Delete is confirmed', async () => {
    const { user } = await openBoard();
    await press('More options');
    await press('Delete');
    await press('Delete');
    expect(await screen.findByText('No moodboards yet')).toBeOnTheScreen();
    await waitFor(() => expect(server.getRecords(user, 'moodboards').size).toBe(0));
  });
});

describe('a saved board', () => {
  it('draws the room with the thumbnails of its floor, walls and plants', async () => {
    await openBoard();
    const preview = screen.getByRole('img', { name: /Floor: Kota stone. Walls: Limewash/ });
    const layoutView = preview.find((node) => node.props.onLayout);
    await act(async () =>
      fireEvent(layoutView, 'layout', { nativeEvent: { layout: { width: 330, height: 240 } } }),
    );

    const drawnIds = preview
      .findAllByType(Image)
      .map(({ props }) => /media\/(.+)\?size=thumbnail/.exec(props.source)[1]);
    expect(new Set(drawnIds)).toEqual(new Set(['kota-stone', 'limewash', 'lime-plaster', ...board.plantIds]));
  });

  it.each([
    [/^Kota stone/, '/materials/kota-stone'],
    ['Snake plant', '/plants/snake-plant'],
  ])('opens the detail of %s', async (name, expectedPathname) => {
    const { getPathname } = await openBoard();
    await press(name);
    expect(getPathname()).toBe(expectedPathname);
  });

  it('queues a rename while offline and sends it on reconnect', async () => {
    const { user } = await openBoard();
    await setOnline(false);
    await press('More options');
    await press('Rename');
    await fillField('Name', '<b>Hall</b> & "puja"');
    await press('Save');
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();

    await setOnline(true);
    await waitFor(() =>
      expect(server.getRecords(user, 'moodboards').get(board.id).name).toBe('<b>Hall</b> & "puja"'),
    );
  });

  it('warns a pet owner about its unsafe plants', async () => {
    await openBoard(buildUser({ hasPets: true }));
    expect(screen.getByText(/pets.*Snake plant|Snake plant.*pets/)).toBeOnTheScreen();
  });

  it('marks archived items', async () => {
    archiveCatalogItems('limewash', 'snake-plant');
    await openBoard();
    expect(screen.getByRole('button', { name: 'Limewash (chuna), no longer listed' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Snake plant, no longer listed' })).toBeOnTheScreen();
  });

  it('disables Regenerate when its style is archived', async () => {
    archiveCatalogItems('minimal');
    await openBoard();
    expect(screen.getByRole('button', { name: 'Regenerate' })).toBeDisabled();
    expect(screen.getByText(/Minimal is no longer listed/)).toBeOnTheScreen();
  });

  it('shows the removed state for an unknown ID', async () => {
    await renderApp('/moodboards/unknown');
    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('next steps', () => {
  it('opens the estimator with the listed floor and wall materials', async () => {
    archiveCatalogItems('limewash');
    const { getSearchParams } = await openBoard();
    await press(/^Estimate this room/);
    expect(getSearchParams()).toEqual({
      id: 'new',
      roomType: 'bedroom',
      materialIds: 'kota-stone,lime-plaster',
    });
  });

  it('makes an air kit of the listed plants and opens it', async () => {
    archiveCatalogItems('snake-plant');
    const { user, getPathname } = await openBoard();
    await press(/^Make an air kit/);
    await waitFor(() => expect(server.getRecords(user, 'airkits').size).toBe(1));

    const [kit] = server.getRecords(user, 'airkits').values();
    const items = ['areca-palm', 'spider-plant'].map((plantId) => ({ plantId, quantity: 1 }));
    expect(kit).toMatchObject({ name: 'Guest room', room: 'bedroom', items });
    expect(getPathname()).toBe(`/air-kits/${kit.id}`);
  });

  it('shares the captured image', async () => {
    captureRef.mockResolvedValue('file:///cache/board.jpg');
    await openBoard();
    await press('Share');
    await press('Share image');
    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith('file:///cache/board.jpg', {
        mimeType: 'image/jpeg',
        title: 'Guest room',
      }),
    );
  });

  it('keeps the share sheet open when the capture fails', async () => {
    captureRef.mockRejectedValue(new Error('Failed to snapshot view'));
    await openBoard();
    await press('Share');
    await press('Share image');
    expect(await screen.findByText('Something went wrong, try again')).toBeOnTheScreen();
    expect(screen.getByText('Share this board')).toBeOnTheScreen();
  });
});
