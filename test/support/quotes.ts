import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';

import { HttpError } from './fakeServer';
import { sockets } from './fakeSocket';

const PAGE_SIZE = 30;

export const DESCRIPTION = 'Lime plaster for one bedroom with a damp wall';

export function buildVendor(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Sahyadri Lime Works',
    city: 'Pune',
    categories: ['wall_finish', 'paint'],
    rating: 4.8,
    phoneNumber: '+919822012345',
    imageUrl: null,
    thumbnailUrl: null,
    acceptsRequests: true,
    ...overrides,
  };
}

/** A request with the fields of both the homeowner's and the vendor's view. */
export function buildRequest(overrides = {}) {
  return {
    id: randomUUID(),
    status: 'sent',
    description: DESCRIPTION,
    timeline: '1_to_3_months',
    contactTime: 'Evenings',
    mobileNumber: null,
    replyAmountInr: null,
    previousAmountInr: null,
    replyNote: null,
    declineReason: null,
    vendor: buildVendor(),
    estimateId: null,
    estimateSnapshot: null,
    homeownerReadAt: null,
    hasUnreadReply: false,
    homeownerName: 'Farhan',
    homeownerCity: 'Pune',
    createdAt: '2027-01-04T10:00:00.000Z',
    updatedAt: '2027-01-04T10:00:00.000Z',
    ...overrides,
  };
}

function findOrThrow(items, id) {
  const item = items.find((other) => other.id === id);
  if (!item) throw new HttpError(404, 'not_found', 'Not found');
  return item;
}

const matchesAny = (list, values) => !list || list.split(',').some((value) => values.includes(value));

function buildPage(items, cursor = '0') {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? `${endIndex}` : null,
  };
}

export function serveVendors(server, vendors) {
  server.on('GET /vendors', ({ query }) => {
    const matches = vendors.filter(
      (vendor) => vendor.city === query.city && matchesAny(query.category, vendor.categories),
    );
    return { ...buildPage(matches, query.cursor), totalCount: matches.length };
  });
  server.on('GET /vendors/{id}', ({ params }) => findOrThrow(vendors, params.id));
}

/** Serves `requests` as both the user's own requests and their inbox. A test may change the array later. */
export function serveRequests(server, requests, vendors = []) {
  const findRequest = ({ params }) => findOrThrow(requests, params.id);
  server.on('GET /quotes', ({ query }) => buildPage(requests, query.cursor));
  server.on('GET /quotes/{id}', findRequest);
  server.on('GET /quotes/inbox', ({ query }) =>
    buildPage(requests.filter(({ status }) => matchesAny(query.status, [status]))),
  );
  server.on('GET /quotes/inbox/{id}', findRequest);
  server.on('GET /quotes/counts', () => ({
    unreadReplyCount: requests.filter((request) => request.hasUnreadReply).length,
    newRequestCount: requests.filter((request) => request.status === 'sent').length,
  }));
  server.on('POST /quotes', ({ body }) => {
    requests.unshift(buildRequest({ ...body, vendor: findOrThrow(vendors, body.vendorId) }));
    return requests[0];
  });
  server.on('POST /quotes/{id}/read', (call) => Object.assign(findRequest(call), { hasUnreadReply: false }));
  server.on('PATCH /quotes/{id}', (call) => {
    const request = findRequest(call);
    return Object.assign(request, { previousAmountInr: request.replyAmountInr }, call.body);
  });
}

/** The bodies of the requests with that method, to paths that start with /quotes. */
export function getQuoteBodies(server, method) {
  return server.requests
    .filter((request) => request.method === method && request.path.startsWith('/quotes'))
    .map((request) => request.body);
}

export function emitQuoteChange() {
  return act(async () => sockets.at(-1).emit('resourceChanged', { resource: 'quotes' }));
}
