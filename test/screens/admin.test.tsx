import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pickPhoto } from '@/services/photos';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAdminVendor, FakeAdmin } from '../support/admin';
import { expectText, openAdmin } from '../support/adminScreens';
import { buildUser, HttpError } from '../support/fakeServer';
import { fillField, press, renderApp, server, setOnline } from '../support/renderApp';

jest.mock('@/services/photos', () => ({ ...jest.requireActual('@/services/photos'), pickPhoto: jest.fn() }));

const KOTA_STONE_PATH = '/materials/kota-stone';

let admin;

beforeEach(() => {
  admin = new FakeAdmin(server);
});

function failRequests(route, ...errorArguments) {
  server.on(route, () => {
    throw new HttpError(...errorArguments);
  });
}

async function fillNewStyle() {
  await openAdmin('/styles/new');
  await fillField('Name', 'Konkan');
  await fillField('Description', 'Laterite and tile.');
  await fillField('Colour 1', 'a4513a');
}

async function chooseImage() {
  pickPhoto.mockResolvedValue('file:///cache/konkan.webp');
  await press('Add image');
  await screen.findByRole('button', { name: 'Change image' });
}

/** Changes Kota stone on the server, as another curator would, and waits until the open form shows it. */
async function receivePriceChange(priceMaxInr) {
  admin.findEntry('materials', 'kota-stone').priceMaxInr = priceMaxInr;
  await act(() => useSessionStore.getState().account.refresh());
  await screen.findByDisplayValue(String(priceMaxInr));
}

describe('access', () => {
  it.each([
    ['homeowner', '/admin'],
    ['vendor', '/admin/vendors/new'],
  ])('redirects a %s from %s to Home', async (role, path) => {
    const app = await renderApp(path, { user: buildUser({ role }) });
    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(server.requests.filter((request) => request.path.startsWith('/admin'))).toEqual([]);
  });
});

describe('lists', () => {
  it('counts the listed and archived matches of a search', async () => {
    admin.findEntry('materials', 'kota-stone').archived = true;
    await openAdmin();
    await fillField('Search materials', ' KOTA  stone');
    await expectText('Listed · 0');
    await press('Archived · 1', 'radio');
    await expectText('Kota stone');
  });

  it('offers to add the first entry of an empty section', async () => {
    await openAdmin();
    await press('Vendors', 'radio');
    await expectText('No vendors listed');
  });

  it('loads the list on Retry after a failure', async () => {
    failRequests('GET /admin/vendors', 400, 'test_failure', 'No list');
    await openAdmin();
    await press('Vendors', 'radio');
    await screen.findByText('No list');
    server.on('GET /admin/vendors', () => ({ items: [buildAdminVendor()] }));
    await press('Retry');
    await expectText('Chuna Works');
  });
});

describe('saving', () => {
  it("shows an edit in the curator's own catalog", async () => {
    const app = await openAdmin(KOTA_STONE_PATH);
    await fillField('Name', 'Kota blue');
    await press('Save changes');
    await waitFor(() => expect(app.getPathname()).toBe('/admin'));
    await act(async () => router.push(KOTA_STONE_PATH));
    await expectText('Kota blue');
  });

  it("keeps another curator's edit to a field that this form has not changed", async () => {
    await openAdmin(KOTA_STONE_PATH);
    await fillField('Name', 'Kota blue');
    await receivePriceChange(999);
    await press('Save changes');
    await screen.findByText('Changes saved');
    expect(admin.findEntry('materials', 'kota-stone')).toMatchObject({ name: 'Kota blue', priceMaxInr: 999 });
  });

  it('keeps a shortened list and a removed image when the entry is refetched', async () => {
    await openAdmin(KOTA_STONE_PATH);
    await press('Temperate', 'checkbox');
    await press('Remove image');
    await receivePriceChange(999);
    expect(screen.getByRole('checkbox', { name: 'Temperate' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Add image' })).toBeOnTheScreen();
    await press('Back');
    await expectText('Leave without saving?');
  });

  it('reuses the entry ID and the uploaded image on a retry', async () => {
    failRequests('PUT /admin/styles/{id}', 503, 'test_failure', 'Try later');
    await fillNewStyle();
    await chooseImage();
    await press('Add style');
    await screen.findByText('Try later');
    await press('Add style');
    await waitFor(() => expect(admin.getWrites()).toHaveLength(3));

    const [upload, firstAttempt, secondAttempt] = admin.getWrites();
    expect(upload.path).toBe('/media');
    expect(secondAttempt).toMatchObject({ path: firstAttempt.path, body: { imageUrl: '/media/uploaded' } });
  });

  it('saves the items of a template in the chosen order', async () => {
    const template = {
      id: 'template-1',
      styleId: 'minimal',
      roomType: 'study',
      imageUrl: null,
      archived: false,
    };
    admin.lists.templates.push({ ...template, materialIds: ['kota-stone'], plantIds: ['snake-plant'] });
    await openAdmin('/templates/template-1');
    await press('Choose materials');
    await fillField('Search materials', 'clay paint');
    await press(/^Clay paint/, 'checkbox');
    await press('Done · 2 chosen');
    await press('Move Clay paint up');
    await press('Save changes');
    await screen.findByText('Changes saved');
    expect(admin.lists.templates[0].materialIds).toEqual(['clay-paint', 'kota-stone']);
  });

  it('asks before discarding changes', async () => {
    const app = await openAdmin(KOTA_STONE_PATH);
    await fillField('Name', 'Kota blue');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByDisplayValue('Kota blue')).toBeOnTheScreen();
    await press('Back');
    await press('Discard changes');
    expect(app.getPathname()).toBe('/admin');
  });

  it('disables Save while offline', async () => {
    await openAdmin(KOTA_STONE_PATH);
    await screen.findByLabelText('Name');
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });
});

describe('errors', () => {
  it('clears the error of the maximum when the minimum is corrected', async () => {
    await openAdmin(KOTA_STONE_PATH);
    await fillField('Lowest price', '5,000');
    await press('Save changes');
    await screen.findByText('The maximum can’t be below the minimum');
    await fillField('Lowest price', '5');
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  it("shows each of the server's field errors", async () => {
    const fieldErrors = { name: 'Name refused', palette: 'Palette refused' };
    failRequests('PUT /admin/styles/{id}', 422, 'validation_failed', 'Check the form', fieldErrors);
    await fillNewStyle();
    await press('Add style');
    await expectText('Name refused');
    await expectText('Palette refused');
  });

  it('shows the whole error when the form does not show its field', async () => {
    failRequests('PUT /admin/styles/{id}', 422, 'test_failure', 'Check the form', { archived: 'Refused' });
    await fillNewStyle();
    await press('Add style');
    await expectText('Check the form');
  });

  it('shows a refused upload and saves nothing', async () => {
    failRequests('POST /media', 422, 'test_failure', 'Not an image');
    await fillNewStyle();
    await chooseImage();
    await press('Add style');
    await expectText('Not an image');
    expect(admin.getWrites().map(({ path }) => path)).toEqual(['/media']);
  });

  it('reports an image that cannot be decoded', async () => {
    pickPhoto.mockRejectedValue(new Error('Decoding failed'));
    await openAdmin('/styles/new');
    await press('Add image');
    await expectText(/Couldn’t open that image/);
  });
});

describe('archiving', () => {
  it('restores an archived plant', async () => {
    const plant = Object.assign(admin.findEntry('plants', 'snake-plant'), { archived: true });
    await openAdmin('/plants/snake-plant');
    await press('Restore');
    await waitFor(() => expect(plant.archived).toBe(false));
  });
});
