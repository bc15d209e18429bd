import { fireEvent, screen } from '@testing-library/react-native';

import { getMaterial } from '../support/catalog';
import { buildEstimate } from '../support/estimates';
import { buildUser, HttpError } from '../support/fakeServer';
import { sockets } from '../support/fakeSocket';
import { buildRequest, DESCRIPTION, emitQuoteChange, getQuoteBodies, serveRequests } from '../support/quotes';
import { closeApp, fillField, launchApp, press, renderApp, server, setOnline } from '../support/renderApp';

const plaster = { ...getMaterial('lime-plaster'), installedMinInrPerSqft: 100, installedMaxInrPerSqft: 200 };
const estimateSnapshot = buildEstimate({ lines: [[plaster, 'walls'], [getMaterial('bamboo-flooring')]] });
const QUOTE = { status: 'quoted', replyAmountInr: 45000, replyNote: 'Three coats' };

async function openQuotesTab(overrides) {
  const request = buildRequest(overrides);
  serveRequests(server, [request]);
  await renderApp('/quotes');
  await screen.findByText(request.vendor.name);
  return request;
}

async function openInbox(requests, url = '/inbox') {
  serveRequests(server, requests);
  await renderApp(url, { user: buildUser({ role: 'vendor', vendorId: 'listing' }) });
}

async function openInboxRequest(overrides) {
  const request = buildRequest({ status: 'viewed', ...overrides });
  await openInbox([request], `/inbox/${request.id}`);
  await screen.findByText(DESCRIPTION);
  return request;
}

describe('Quotes tab', () => {
  it('leads to Vendors when there is no request', async () => {
    serveRequests(server, []);
    const { getPathname } = await renderApp('/quotes');
    await press('Find a vendor');
    expect(getPathname()).toBe('/vendors');
  });

  it('shows a corrected quote with its note, previous amount and the vendor’s number', async () => {
    await openQuotesTab({ ...QUOTE, previousAmountInr: 12345600 });
    expect(screen.getByRole('button', { name: /Sahyadri/ })).toHaveTextContent(
      /Quoted.*₹45,000.*Was ₹1,23,45,600.*Three coats/,
    );
    expect(screen.getByRole('button', { name: 'Call +91 98220 12345' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Withdraw' })).toBeNull();
  });

  it('compares a quote with the contractor range of the vendor’s lines', async () => {
    await openQuotesTab({ ...QUOTE, estimateSnapshot });
    expect(screen.getByText('Within the typical ₹38,400 – ₹76,900 for your walls')).toBeOnTheScreen();
  });

  it('shows the reason for a decline', async () => {
    await openQuotesTab({ status: 'declined', declineReason: 'Booked until March' });
    expect(screen.getByText('Booked until March')).toBeOnTheScreen();
  });

  it('withdraws a request after confirmation', async () => {
    await openQuotesTab();
    await press('Withdraw');
    await press('Withdraw request');
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('shows the quote when it won the race against a withdrawal', async () => {
    const request = await openQuotesTab();
    server.on('PATCH /quotes/{id}', () => {
      Object.assign(request, QUOTE);
      throw new HttpError(409, 'request_already_quoted', 'This request was already quoted');
    });
    await press('Withdraw');
    await press('Withdraw request');
    expect(await screen.findByText('₹45,000')).toBeOnTheScreen();
    expect(screen.getByText(/already quoted/)).toBeOnTheScreen();
  });

  it('counts an unread reply until the tab shows it, and labels it until the user leaves', async () => {
    serveRequests(server, [buildRequest({ ...QUOTE, hasUnreadReply: true })]);
    await renderApp();
    await press('Quotes, 1 new', 'tab');
    await screen.findByLabelText('Quotes');
    expect(screen.getByText('New reply')).toBeOnTheScreen();

    await press('Home', 'tab');
    await press('Quotes', 'tab');
    expect(screen.queryByText('New reply')).toBeNull();
  });

  it('opens a request from the device after a restart without a connection', async () => {
    await openQuotesTab(QUOTE);
    await closeApp();
    server.isReachable = false;
    await launchApp('/quotes');
    await press(/Sahyadri/);
    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it('shows a reply when the socket reports a change', async () => {
    Object.assign(await openQuotesTab(), QUOTE);
    await emitQuoteChange();
    expect(await screen.findByText('₹45,000')).toBeOnTheScreen();
  });

  it('reopens a request with the reply that arrived since its last opening', async () => {
    const request = await openQuotesTab();
    await press(/Sahyadri/);
    await screen.findByText('Your request');
    await press('Back');
    Object.assign(request, QUOTE);
    await emitQuoteChange();
    await screen.findByText('₹45,000');
    server.isReachable = false;
    await press(/Sahyadri/);
    await screen.findByText('Your request');
    expect(screen.getByText('₹45,000')).toBeOnTheScreen();
  });

  it('leaves a reply unread while another tab is shown', async () => {
    const request = await openQuotesTab();
    await press('Home', 'tab');
    Object.assign(request, QUOTE, { hasUnreadReply: true });
    await emitQuoteChange();
    await screen.findByRole('tab', { name: 'Quotes, 1 new' });
    expect(getQuoteBodies(server, 'POST')).toEqual([]);
  });

  it('shows a reply on returning to the tab when the socket is down', async () => {
    const request = await openQuotesTab();
    await press('Home', 'tab');
    Object.assign(request, QUOTE);
    await press('Quotes', 'tab');
    expect(await screen.findByText('₹45,000')).toBeOnTheScreen();
  });

  it('opens one socket for the session and closes it at sign-out', async () => {
    sockets.length = 0;
    await openQuotesTab();
    await press('Profile', 'tab');
    await press('Sign out');
    await press('Sign out');
    await screen.findByLabelText('Email');
    expect(sockets).toHaveLength(1);
    expect(sockets[0].disconnect).toHaveBeenCalledTimes(1);
  });
});

describe('inbox', () => {
  it.each(['/inbox', '/inbox/request'])('guards %s for an account without a listing', async (url) => {
    await renderApp(url);
    expect(await screen.findByText('The inbox is for vendors')).toBeOnTheScreen();
    expect(server.requests.filter(({ path }) => path.startsWith('/quotes/inbox'))).toEqual([]);
  });

  it('lists sent and viewed requests under To answer', async () => {
    await openInbox(
      ['sent', 'viewed', 'declined'].map((status) => buildRequest({ status, homeownerName: status })),
    );
    await screen.findByText('declined');
    await press('To answer', 'radio');
    expect(await screen.findByText('sent')).toBeOnTheScreen();
    expect(screen.getByText('viewed')).toBeOnTheScreen();
    expect(screen.queryByText('declined')).toBeNull();
  });

  it('marks a request viewed when it is opened', async () => {
    await openInbox([buildRequest()]);
    await press(/Farhan/);
    expect(await screen.findByText('Viewed')).toBeOnTheScreen();
    expect(getQuoteBodies(server, 'PATCH')).toEqual([{ status: 'viewed' }]);
  });

  it('shows the estimate’s quantities to buy', async () => {
    await openInboxRequest({ estimateSnapshot });
    await press(/See quantities/);
    expect(await screen.findByText('Floor · 129.2 sqft')).toBeOnTheScreen();
    expect(screen.getByText('142.1 sqft')).toBeOnTheScreen();
  });

  it.each([
    ['45,000', 45000, '₹45,000'],
    ['₹ 45000', 45000, '₹45,000'],
    ['Rs. 1,45,000', 145000, '₹1,45,000'],
  ])('sends amount %j as %i', async (text, replyAmountInr, expectedText) => {
    await openInboxRequest();
    await fillField('Amount', text);
    await press('Send quote');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(getQuoteBodies(server, 'PATCH')).toEqual([{ status: 'quoted', replyAmountInr, replyNote: null }]);
  });

  it('groups the amount’s digits only while the field is not focused', async () => {
    await openInboxRequest();
    await fillField('Amount', '145000');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,45,000');
    fireEvent(screen.getByLabelText('Amount'), 'focus');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('145000');
  });

  it('sends nothing for an ambiguous amount', async () => {
    await openInboxRequest();
    await fillField('Amount', '45.000');
    await press('Send quote');
    expect(await screen.findByText(/Enter the amount in whole rupees/)).toBeOnTheScreen();
    expect(getQuoteBodies(server, 'PATCH')).toEqual([]);
  });

  it('keeps the reply’s text when sending fails', async () => {
    await openInboxRequest();
    await fillField('Amount', '45000');
    await fillField('Note', 'Three coats');
    server.isReachable = false;
    await press('Send quote');
    expect(await screen.findByText(/Can’t reach Aangan/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Three coats');
  });

  it('shows a sent quote even when the refetch fails', async () => {
    await openInboxRequest();
    server.on('GET /quotes/inbox/{id}', () => {
      throw new HttpError(503, 'service_unavailable', 'Unavailable');
    });
    await fillField('Amount', '45000');
    await press('Send quote');
    expect(await screen.findByText('₹45,000')).toBeOnTheScreen();
  });

  it('corrects a quote, keeping its note', async () => {
    await openInboxRequest(QUOTE);
    await press('Correct quote');
    await fillField('Amount', '42,500');
    await press('Send correction');
    expect(await screen.findByText('Was ₹45,000')).toBeOnTheScreen();
    expect(getQuoteBodies(server, 'PATCH')).toEqual([{ ...QUOTE, replyAmountInr: 42500 }]);
  });

  it('declines with a reason', async () => {
    await openInboxRequest();
    await press('Decline');
    await fillField('Reason (optional)', ' Booked until March ');
    await press('Decline request');
    expect(await screen.findByText('Declined')).toBeOnTheScreen();
    expect(getQuoteBodies(server, 'PATCH')).toEqual([
      { status: 'declined', declineReason: 'Booked until March' },
    ]);
  });

  it('removes the form and the number when the homeowner withdraws', async () => {
    const request = await openInboxRequest({ mobileNumber: '+919876543210' });
    expect(screen.getByRole('button', { name: 'Call +91 98765 43210' })).toBeOnTheScreen();
    Object.assign(request, { status: 'withdrawn', mobileNumber: null });
    await emitQuoteChange();
    await screen.findByText(/The homeowner withdrew this request/);
    expect(screen.queryByLabelText('Amount')).toBeNull();
    expect(screen.queryByText(/98765/)).toBeNull();
  });

  it('disables both replies while offline', async () => {
    await openInboxRequest();
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Send quote' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decline' })).toBeDisabled();
  });
});
