import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { useSessionStore } from '@/stores/sessionStore';

import { getMaterial } from '../support/catalog';
import { buildEstimate } from '../support/estimates';
import { buildUser, HttpError } from '../support/fakeServer';
import {
  buildRequest,
  buildVendor,
  DESCRIPTION,
  getQuoteBodies,
  serveRequests,
  serveVendors,
} from '../support/quotes';
import { fillField, press, renderApp, server, setOnline } from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const limeVendor = buildVendor();
const floorVendor = buildVendor({ name: 'Mitti Floors', categories: ['flooring'], rating: 0 });
const unlinkedVendor = buildVendor({
  name: 'Kasba Rang Ghar',
  categories: ['paint'],
  acceptsRequests: false,
});
const vendors = [
  limeVendor,
  floorVendor,
  unlinkedVendor,
  buildVendor({ name: 'Pink City Lime', city: 'Jaipur' }),
];
const estimate = buildEstimate({ lines: [[getMaterial('lime-plaster')]] });
const FORM_URL = `/quotes/new?vendorId=${limeVendor.id}`;

beforeEach(() => {
  serveVendors(server, vendors);
  serveRequests(server, [], vendors);
});

async function chooseCity(name) {
  await press(/^City/);
  await fillField('Search cities', name);
  await press(new RegExp(name), 'radio');
}

async function chooseEstimate(name) {
  await press(/^Related estimate/);
  await press(name, 'radio');
}

async function fillRequestForm() {
  await fillField('What do you need done?', DESCRIPTION);
  await fillField('Best time to contact you', 'Evenings');
}

function failRoute(route, status, code, message, fieldErrors) {
  server.on(route, () => {
    throw new HttpError(status, code, message, fieldErrors);
  });
}

/** Saves the estimate on the device only, and attaches it to the open form. */
async function attachQueuedEstimate() {
  failRoute('PUT /estimates/{id}', 503, 'service_unavailable', 'Unavailable');
  const { syncQueue } = useSessionStore.getState().account;
  await act(() => syncQueue.saveRecord('estimates', estimate).then(() => syncQueue.flush()));
  await chooseEstimate(/Guest bedroom/);
}

describe('vendor list', () => {
  it('starts on the user’s city and shows each rating', async () => {
    await renderApp('/vendors');
    expect(await screen.findByRole('button', { name: /Sahyadri/ })).toHaveTextContent(
      /Wall finish, paint · Pune.*4\.8/,
    );
    expect(screen.getByRole('button', { name: /Mitti/ })).toHaveTextContent(/Not rated/);
    expect(screen.queryByText('Pink City Lime')).toBeNull();
  });

  it('filters a loaded city by category while offline', async () => {
    await renderApp('/vendors');
    await screen.findByText('Sahyadri Lime Works');
    await setOnline(false);
    await press('Flooring', 'radio');
    expect(screen.getByText('Mitti Floors')).toBeOnTheScreen();
    expect(screen.queryByText('Sahyadri Lime Works')).toBeNull();
  });

  it('asks the server for a category when the city has more pages', async () => {
    const painters = Array.from({ length: 90 }, (_, index) => buildVendor({ name: `Painter ${index}` }));
    serveVendors(server, [...painters, floorVendor]);
    await renderApp('/vendors');
    await screen.findByText('Painter 0');
    await press('Flooring', 'radio');
    expect(await screen.findByText('Mitti Floors')).toBeOnTheScreen();
  });

  it('lists the vendors of another city', async () => {
    await renderApp('/vendors');
    await chooseCity('Jaipur');
    expect(await screen.findByText('Pink City Lime')).toBeOnTheScreen();
  });

  it('says that a city has no vendors, also under a category filter', async () => {
    await renderApp('/vendors');
    await press('Flooring', 'radio');
    await chooseCity('Agra');
    expect(await screen.findByText('No vendors in this city yet')).toBeOnTheScreen();
  });

  it('clears a filter that matches no vendor', async () => {
    await renderApp('/vendors');
    await press('Roofing', 'radio');
    await press('Clear filters');
    expect(await screen.findByText('Mitti Floors')).toBeOnTheScreen();
  });

  it('lists only the vendors of an estimate’s categories', async () => {
    await renderApp(`/vendors?estimateId=${estimate.id}`, { records: { estimates: [estimate] } });
    await screen.findByText(/“Guest bedroom” goes with your request/);
    expect(screen.getByText('Sahyadri Lime Works')).toBeOnTheScreen();
    expect(screen.queryByText('Mitti Floors')).toBeNull();
  });
});

describe('vendor detail', () => {
  it('offers a call instead of a request for an unlinked listing', async () => {
    await renderApp(`/vendors/${unlinkedVendor.id}`);
    await press('Call +91 98220 12345');
    expect(openURL).toHaveBeenCalledWith('tel:+919822012345');
    expect(screen.getByText(/takes no requests in Aangan yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request quote' })).toBeNull();
  });

  it('replaces the form of the user’s own listing with its detail', async () => {
    await renderApp(FORM_URL, { user: buildUser({ role: 'vendor', vendorId: limeVendor.id }) });
    expect(await screen.findByText(/This is your listing/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request quote' })).toBeNull();
  });

  it('shows a listed vendor as removed once the server answers 404', async () => {
    await renderApp('/vendors');
    failRoute('GET /vendors/{id}', 404, 'not_found', 'Not found');
    await press(/Sahyadri/);
    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('request form', () => {
  it.each(['+91 98765-43210', '098765 43210'])('sends mobile number %j in its clean form', async (text) => {
    await renderApp(FORM_URL);
    await fillRequestForm();
    await press('Later', 'radio');
    await fillField('Mobile number (optional)', text);
    await press('Send request');

    await screen.findByText('Quote requests');
    expect(getQuoteBodies(server, 'POST')).toEqual([
      {
        id: expect.any(String),
        vendorId: limeVendor.id,
        estimateId: null,
        description: DESCRIPTION,
        timeline: 'later',
        contactTime: 'Evenings',
        mobileNumber: '+919876543210',
      },
    ]);
  });

  it('carries the estimate from the list, and drafts the description', async () => {
    await renderApp(`/vendors?estimateId=${estimate.id}`, { records: { estimates: [estimate] } });
    await press(/Sahyadri/);
    await press('Request quote');
    await fillField('Best time to contact you', 'Evenings');
    await press('Send request');

    await screen.findByText('Quote requests');
    expect(getQuoteBodies(server, 'POST')).toMatchObject([
      { estimateId: estimate.id, description: 'Bedroom: please quote for Lime plaster on the walls.' },
    ]);
  });

  it('drafts the description again for each chosen estimate', async () => {
    const hall = buildEstimate({ name: 'Hall', roomType: 'study', lines: [[getMaterial('lime-plaster')]] });
    await renderApp(FORM_URL, { records: { estimates: [estimate, hall] } });
    await chooseEstimate(/Guest bedroom/);
    await chooseEstimate(/Hall/);
    expect(screen.getByLabelText('What do you need done?')).toHaveDisplayValue(/^Study: please quote/);
  });

  it('keeps a typed description when an estimate is chosen', async () => {
    await renderApp(FORM_URL, { records: { estimates: [estimate] } });
    await fillRequestForm();
    await chooseEstimate(/Guest bedroom/);
    expect(screen.getByLabelText('What do you need done?')).toHaveDisplayValue(DESCRIPTION);
  });

  it('starts with the latest request’s contact time, and without its number', async () => {
    serveRequests(server, [buildRequest({ contactTime: 'Sundays', mobileNumber: '+919876543210' })]);
    await renderApp('/vendors');
    await press(/Sahyadri/);
    await press('Request quote');
    expect(await screen.findByLabelText('Best time to contact you')).toHaveDisplayValue('Sundays');
    expect(screen.getByLabelText('Mobile number (optional)')).toHaveDisplayValue('');
  });

  it('shows each invalid field’s error and sends nothing', async () => {
    await renderApp(FORM_URL);
    await fillField('Mobile number (optional)', '12345');
    await press('Send request');
    expect(await screen.findAllByRole('alert')).toHaveLength(3);
    expect(getQuoteBodies(server, 'POST')).toEqual([]);
  });

  it('disables Send request while offline', async () => {
    await renderApp(FORM_URL);
    await fillRequestForm();
    await setOnline(false);
    expect(screen.getByText('Offline – requests need a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it('keeps its text after a refusal', async () => {
    failRoute('POST /quotes', 409, 'open_request_exists', 'You already have an open request');
    await renderApp(FORM_URL);
    await fillRequestForm();
    await press('Send request');
    expect(await screen.findByText('You already have an open request')).toBeOnTheScreen();
    expect(screen.getByLabelText('What do you need done?')).toHaveDisplayValue(DESCRIPTION);
  });

  it('warns of an open request before anything is typed', async () => {
    serveRequests(server, [buildRequest({ vendor: limeVendor, status: 'viewed' })]);
    await renderApp(FORM_URL);
    expect(await screen.findByText('You already have an open request')).toBeOnTheScreen();
  });

  it('drops the refusal once the open request is withdrawn', async () => {
    serveRequests(server, [buildRequest({ vendor: limeVendor })]);
    failRoute('POST /quotes', 409, 'open_request_exists', 'You already have an open request');
    await renderApp(FORM_URL);
    await fillRequestForm();
    await press('Send request');
    await press('View request');
    await press('Withdraw request');
    await screen.findByRole('button', { name: 'Keep request' });
    await press('Withdraw request');
    await screen.findByText('You withdrew this request.');
    await press('Back');
    await screen.findByRole('button', { name: 'Send request' });
    expect(screen.queryByText('You already have an open request')).toBeNull();
  });

  it('repeats the ID when a failed request is sent again', async () => {
    failRoute('POST /quotes', 503, 'gateway_failure', 'Try again soon');
    await renderApp(FORM_URL);
    await fillRequestForm();
    await press('Send request');
    await screen.findByText('Try again soon');
    serveRequests(server, [], vendors);
    await press('Send request');

    await screen.findByText('Quote requests');
    const [firstBody, secondBody] = getQuoteBodies(server, 'POST');
    expect(secondBody.id).toBe(firstBody.id);
  });

  it('finishes when the list confirms a request whose response was lost', async () => {
    server.on('POST /quotes', ({ body }) => {
      serveRequests(server, [buildRequest(body)]);
      throw new Error('Response lost');
    });
    await renderApp(FORM_URL);
    await fillRequestForm();
    await press('Send request');
    expect(await screen.findByText('Quote requests')).toBeOnTheScreen();
  });

  it('syncs a queued estimate before it sends the request', async () => {
    const { user } = await renderApp(FORM_URL);
    await fillRequestForm();
    await attachQueuedEstimate();
    server.addSyncedRoutes('estimates', '{id}');
    let wasEstimateSynced;
    server.on('POST /quotes', ({ body }) => {
      wasEstimateSynced = server.getRecords(user, 'estimates').has(body.estimateId);
      return buildRequest(body);
    });
    await press('Send request');
    await waitFor(() => expect(wasEstimateSynced).toBe(true));
  });

  it('sends nothing when the queued estimate cannot sync', async () => {
    await renderApp(FORM_URL);
    await fillRequestForm();
    await attachQueuedEstimate();
    await press('Send request');
    expect(await screen.findByText(/Your estimate couldn’t sync/)).toBeOnTheScreen();
    expect(getQuoteBodies(server, 'POST')).toEqual([]);
  });

  it('asks before discarding typed text', async () => {
    await renderApp(FORM_URL);
    await fillRequestForm();
    await press('Back');
    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});
