import { screen, waitFor } from '@testing-library/react-native';

import { buildAirKit } from '../support/airKits';
import { getPlant, plants } from '../support/catalog';
import { HttpError } from '../support/fakeServer';
import { archivePlant, expectAirKits, pressRapidly } from '../support/plantScreens';
import { fillField, press, renderApp, server } from '../support/renderApp';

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
    await waitFor(() => expect(server.requests.map(({ method }) => method)).toContain('DELETE'));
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

  it('opens the kit from the confirmation toast', async () => {
    const kit = buildAirKit();
    const app = await renderApp('/plants/tulsi', { records: { airkits: [kit] } });
    await press('Add to air kit');
    await press(/^Bedroom greens/);
    await press('Open');
    expect(app.getPathname()).toBe(`/air-kits/${kit.id}`);
  });

  it('names the limit when the kit already has 20 of the plant', async () => {
    await renderApp('/plants/tulsi', { records: { airkits: [buildAirKit({ quantities: { tulsi: 20 } })] } });
    await press('Add to air kit');
    await press(/^Bedroom greens/);
    expect(await screen.findByText(/20 of each/)).toBeOnTheScreen();
  });
});
