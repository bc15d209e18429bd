import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAirKit } from '../support/airKits';
import { getPlant, plants } from '../support/catalog';
import { buildUser, HttpError } from '../support/fakeServer';
import { fillField, press, renderApp, server, setOnline } from '../support/renderApp';

const listRecords = (user, resource) => [...server.getRecords(user, resource).values()];
const expectAirKits = (user, expectedKits) =>
  waitFor(() => expect(listRecords(user, 'airkits')).toMatchObject(expectedKits));

function archivePlant(slug) {
  server.on('GET /plants', () => ({
    items: plants.map((plant) => ({ ...plant, archived: plant.slug === slug })),
  }));
}

async function renderAirKit(quantities, user = buildUser()) {
  const kit = buildAirKit({ quantities });
  const app = await renderApp(`/air-kits/${kit.id}`, { user, records: { airkits: [kit] } });
  await screen.findByRole('button', { name: 'Add plants' });
  return app;
}

/** Presses repeatedly without a render in between. */
async function pressRapidly(name, pressCount) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    for (let index = 0; index < pressCount; index++) fireEvent.press(button);
  });
}

describe('plant list', () => {
  it('finds a plant by alias and opens it', async () => {
    const app = await renderApp('/plants');
    await fillField('Search plants', ' holy  BASIL');
    expect(await screen.findByText('1 plant')).toBeOnTheScreen();
    await press(/^Tulsi,/);
    expect(app.getPathname()).toBe('/plants/tulsi');
  });

  it('combines the chips with the filter sheet', async () => {
    await renderApp('/plants');
    await press('Pet safe', 'checkbox');
    await press(/^Filters/);
    await press('Demanding', 'checkbox');
    await press('Show 2 plants');
    expect(screen.getByText('Boston fern')).toBeOnTheScreen();
    expect(screen.getByText('Gerbera')).toBeOnTheScreen();
  });

  it('clears the search text and the filters from the no-results state', async () => {
    await renderApp('/plants');
    await press('Low light', 'checkbox');
    await fillField('Search plants', 'tulsi');
    await press('Clear filters');
    expect(screen.getByText('24 plants')).toBeOnTheScreen();
  });

  it('loads the catalog on Retry after a failure', async () => {
    server.on('GET /plants', () => {
      throw new HttpError(400, 'bad_request', 'Bad request');
    });
    await renderApp('/plants');
    await screen.findByText('Couldn’t load this');
    server.on('GET /plants', () => ({ items: plants }));
    await press('Retry');
    expect(await screen.findByText('24 plants')).toBeOnTheScreen();
  });

  it('treats a double tap on a heart as add and remove', async () => {
    await renderApp('/plants');
    await pressRapidly('Add Snake plant to favorites', 2);
    await waitFor(() => expect(server.requests.at(-1).method).toBe('DELETE'));
    expect(screen.getByRole('button', { name: 'Add Snake plant to favorites' })).toBeOnTheScreen();
  });
});

describe('plant detail', () => {
  it('shows care facts, pet safety and pollutants with their caveat', async () => {
    await renderApp('/plants/snake-plant');
    expect(await screen.findByLabelText('Water every 14 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Grows to 90 cm')).toBeOnTheScreen();
    expect(screen.getByText('Keep away from pets')).toBeOnTheScreen();
    expect(screen.getByText('Benzene')).toBeOnTheScreen();
    expect(screen.getByText(/small, sealed lab chambers/)).toBeOnTheScreen();
  });

  it('shows an untranslated pollutant as the curator typed it', async () => {
    server.on('GET /plants', () => ({ items: [{ ...getPlant('tulsi'), pollutants: ['PM2.5'] }] }));
    await renderApp('/plants/tulsi');
    expect(await screen.findByText('PM2.5')).toBeOnTheScreen();
  });

  it('opens a chat about the plant from Ask', async () => {
    const app = await renderApp('/plants/tulsi');
    await press('Ask');
    expect(app.getPathname()).toBe('/assistant/new');
    expect(app.getSearchParams()).toMatchObject({ focusItemId: 'tulsi' });
  });

  it('does not offer an archived plant for a kit', async () => {
    archivePlant('tulsi');
    await renderApp('/plants/tulsi');
    expect(await screen.findByText(/no longer listed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add to air kit' })).toBeNull();
  });

  it('keeps one item with quantity 2 when the plant is added twice', async () => {
    const { user } = await renderApp('/plants/tulsi');
    await press('Add to air kit');
    await fillField('Name', ' Morning sun ');
    await press('Balcony', 'radio');
    await press('Create and add');
    await press('Add to air kit');
    await press(/^Morning sun/);
    await expectAirKits(user, [
      { name: 'Morning sun', room: 'balcony', items: [{ plantId: 'tulsi', quantity: 2 }] },
    ]);
  });

  it('names the limit when the kit already has 20 of the plant', async () => {
    await renderApp('/plants/tulsi', { records: { airkits: [buildAirKit({ quantities: { tulsi: 20 } })] } });
    await press('Add to air kit');
    await press(/^Bedroom greens/);
    expect(await screen.findByText(/20 of each/)).toBeOnTheScreen();
  });
});

describe('air kits', () => {
  it('creates a kit and adds a plant from the picker', async () => {
    const { user } = await renderApp('/air-kits');
    await press('Create an air kit');
    await fillField('Name', 'Hall');
    await press('Create');
    await press('Add plants');
    await fillField('Search plants', 'jade');
    await press('Add Jade plant');
    await expectAirKits(user, [{ name: 'Hall', items: [{ plantId: 'jade-plant', quantity: 1 }] }]);
  });

  it('replaces the create button with the limit at 100 kits', async () => {
    await renderApp('/air-kits', { records: { airkits: Array.from({ length: 100 }, () => buildAirKit()) } });
    expect(await screen.findByText(/You can keep 100 air kits/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create an air kit' })).toBeNull();
  });

  it('counts every rapid stepper tap', async () => {
    const { user } = await renderAirKit({ tulsi: 1 });
    await pressRapidly('One more Tulsi', 7);
    await expectAirKits(user, [{ items: [{ quantity: 8 }] }]);
  });

  it('disables the increment button at quantity 20', async () => {
    await renderAirKit({ tulsi: 19 });
    await press('One more Tulsi');
    expect(screen.getByRole('button', { name: 'One more Tulsi' })).toBeDisabled();
  });

  it('restores a removed plant at its index on Undo, keeping later edits', async () => {
    const { user } = await renderAirKit({ tulsi: 1, 'zz-plant': 1 });
    await press('Remove Tulsi');
    await press('One more ZZ plant');
    await expectAirKits(user, [{ items: [{ plantId: 'zz-plant' }] }]);
    await press('Undo');
    await expectAirKits(user, [
      {
        items: [
          { plantId: 'tulsi', quantity: 1 },
          { plantId: 'zz-plant', quantity: 2 },
        ],
      },
    ]);
  });

  it('does not restore a deleted kit on Undo', async () => {
    const { user } = await renderAirKit({ tulsi: 1 });
    await press('Remove Tulsi');
    const undoButton = await screen.findByRole('button', { name: 'Undo' });
    await press('More options');
    await press('Delete');
    const deleteButton = screen.getByRole('button', { name: 'Delete' });
    await act(async () => {
      fireEvent.press(deleteButton);
      fireEvent.press(undoButton);
    });
    await expectAirKits(user, []);
  });

  it('summarizes care and warns a pet owner', async () => {
    await renderAirKit({ 'snake-plant': 2, 'areca-palm': 1 }, buildUser({ hasPets: true }));
    expect(await screen.findByLabelText('Water every 5–14 days')).toBeOnTheScreen();
    expect(screen.getByText('Bedroom · 3 plants')).toBeOnTheScreen();
    expect(screen.getByText('Keep away from pets: Snake plant')).toBeOnTheScreen();
  });

  it('shows no pet warning to a user without pets', async () => {
    await renderAirKit({ 'snake-plant': 2 });
    await screen.findByText('Care summary');
    expect(screen.queryByText(/Keep away from pets/)).toBeNull();
  });

  it('marks an archived plant in the kit and omits it from the picker', async () => {
    archivePlant('tulsi');
    await renderAirKit({ tulsi: 1 });
    expect(await screen.findByText('no longer listed')).toBeOnTheScreen();
    await press('Add plants');
    await fillField('Search plants', 'tulsi');
    expect(screen.getByText('Nothing matches')).toBeOnTheScreen();
  });

  it('rejects a name of 41 characters', async () => {
    await renderAirKit({});
    await press('More options');
    await press(/^Rename/);
    await fillField('Name', 'a'.repeat(41));
    await press('Save');
    expect(screen.getByText('Keep it to 40 characters')).toBeOnTheScreen();
  });

  it('marks an offline rename and syncs it on reconnect', async () => {
    const { user } = await renderAirKit({ tulsi: 3 });
    await setOnline(false);
    await press('More options');
    await press(/^Rename/);
    await fillField('Name', 'Puja corner');
    await press('Save');
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
    await setOnline(true);
    await expectAirKits(user, [{ name: 'Puja corner', items: [{ quantity: 3 }] }]);
  });
});
