import { screen, waitFor } from '@testing-library/react-native';

import { buildAirKit, buildFavorite } from '../support/airKits';
import { getPlant } from '../support/catalog';
import { HttpError } from '../support/fakeServer';
import { press, renderApp, server, setOnline } from '../support/renderApp';

const favorites = [buildFavorite('material', 'kota-stone'), buildFavorite('plant', 'tulsi')];

async function addFavoriteFromSaved(name) {
  await press('Browse plants');
  await press(`Add ${name} to favorites`);
  await press('Back');
}

it('shows the empty prompt of every tab to a new account', async () => {
  await renderApp('/saved');
  for (const [tab, expectedTitle] of [
    ['Materials', 'No favorite materials yet'],
    ['Plants', 'No favorite plants yet'],
    ['Estimates', 'No estimates yet'],
    ['Moodboards', 'No moodboards yet'],
    ['Air kits', 'No air kits yet'],
  ]) {
    await press(tab, 'radio');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  }
});

it('opens the tab named by the tab parameter', async () => {
  await renderApp('/saved?tab=airKits', {
    records: { airkits: [buildAirKit({ quantities: { tulsi: 2 } })] },
  });
  expect(await screen.findByText('Bedroom · 2 plants')).toBeOnTheScreen();
});

it('opens Materials for an unknown tab parameter, with material favorites only', async () => {
  await renderApp('/saved?tab=unknown', { records: { favorites } });
  expect(await screen.findByText('Kota stone')).toBeOnTheScreen();
  expect(screen.queryByText('Tulsi')).toBeNull();
});

it('removes a favorite through its heart', async () => {
  const { user } = await renderApp('/saved?tab=plants', { records: { favorites } });
  await press('Remove Tulsi from favorites');
  expect(screen.getByText('No favorite plants yet')).toBeOnTheScreen();
  await waitFor(() => expect([...server.getRecords(user, 'favorites').keys()]).toEqual(['kota-stone']));
});

it('keeps an archived favorite, marked', async () => {
  server.on('GET /plants', () => ({ items: [{ ...getPlant('tulsi'), archived: true }] }));
  await renderApp('/saved?tab=plants', { records: { favorites } });
  expect(await screen.findByText('no longer listed')).toBeOnTheScreen();
});

it('lists a favorite that the cached catalog lacks', async () => {
  await renderApp('/saved?tab=plants', { records: { favorites: [buildFavorite('plant', 'new-plant')] } });
  expect(await screen.findByText('Plant details not loaded yet')).toBeOnTheScreen();
});

it('marks an offline favorite until it syncs', async () => {
  await renderApp('/saved?tab=plants');
  await screen.findByText('No favorite plants yet');
  await setOnline(false);
  await addFavoriteFromSaved('Snake plant');
  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  await setOnline(true);
  await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
  expect(screen.getByText('Snake plant')).toBeOnTheScreen();
});

it('marks a refused favorite and discards it', async () => {
  server.on('PUT /favorites/{itemType}/{itemId}', () => {
    throw new HttpError(422, 'unknown_item', 'No such plant');
  });
  await renderApp('/saved?tab=plants');
  await addFavoriteFromSaved('Snake plant');
  expect(await screen.findByText('Couldn’t sync')).toBeOnTheScreen();
  await press('Discard change');
  await press('Discard change');
  expect(await screen.findByText('No favorite plants yet')).toBeOnTheScreen();
});
