import { screen } from '@testing-library/react-native';

import { getMaterial, materials } from '../support/catalog';
import { HttpError } from '../support/fakeServer';
import { fillField, press, renderApp, server } from '../support/renderApp';

function serveMaterials(...items) {
  server.on('GET /materials', () => ({ items }));
}

describe('materials list', () => {
  it('finds a material by a word in its name', async () => {
    await renderApp('/materials');
    await fillField(/^Search lime/, ' ATHANGUDI ');
    expect(await screen.findByText('1 material')).toBeOnTheScreen();
    expect(screen.getByText('Athangudi tiles')).toBeOnTheScreen();
  });

  it('counts the results of the category and the sheet filters together', async () => {
    const expectedCount = materials.filter(
      (item) => item.category === 'flooring' && item.carbonScore <= 2,
    ).length;
    await renderApp('/materials');
    await press('Flooring', 'radio');
    await press('Filters');
    await press('1', 'checkbox');
    await press('2', 'checkbox');
    expect(await screen.findByText(`Show ${expectedCount} materials`)).toBeOnTheScreen();
  });

  it('restores the list when Clear filters is pressed', async () => {
    await renderApp('/materials');
    await fillField(/^Search lime/, 'titanium');
    await press('Clear filters');
    expect(await screen.findByText(/^54 materials/)).toBeOnTheScreen();
  });

  it('leaves out an archived material', async () => {
    serveMaterials(getMaterial('limewash'), { ...getMaterial('kota-stone'), archived: true });
    await renderApp('/materials');
    expect(await screen.findByText('1 material')).toBeOnTheScreen();
    expect(screen.queryByText('Kota stone')).toBeNull();
  });

  it('loads the list when Retry is pressed after an error', async () => {
    server.on('GET /materials', () => {
      throw new HttpError(500, 'internal_error', 'Failed');
    });
    await renderApp('/materials');
    await screen.findByText('Couldn’t load this');
    serveMaterials(getMaterial('kota-stone'));
    await press('Retry');
    expect(await screen.findByText('Kota stone')).toBeOnTheScreen();
  });
});

describe('material detail', () => {
  it('compares carbon with the conventional material of the category', async () => {
    await renderApp('/materials/limewash');
    expect(await screen.findByText('Regular emulsion paint')).toBeOnTheScreen();
  });

  it('opens the estimator with the material on a line', async () => {
    const app = await renderApp('/materials/kota-stone');
    await press('Use in estimate');
    expect(app.getPathname()).toBe('/estimates/new');
    expect(await screen.findByText('Kota stone')).toBeOnTheScreen();
  });

  it('offers no estimate for an archived material', async () => {
    serveMaterials({ ...getMaterial('kota-stone'), archived: true });
    await renderApp('/materials/kota-stone');
    expect(await screen.findByText('This material is no longer listed.')).toBeOnTheScreen();
    expect(screen.queryByText('Use in estimate')).toBeNull();
  });

  it('shows the removed state for an unknown ID', async () => {
    await renderApp('/materials/unknown');
    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});
