import { randomUUID } from 'node:crypto';

import { createHomeowner, createSession, CURATOR_EMAIL } from './api';

export const REQUEST_DESCRIPTION =
  'Lime plaster and limewash for one bedroom. The west wall gets damp in the monsoon.';

let curatorSession;

/** Signs in once per worker. */
export const getCuratorSession = () => (curatorSession ??= createSession(CURATOR_EMAIL));

/** A new, uniquely named listing without an account. */
export async function createListing(fields = {}) {
  const id = randomUUID();
  const curator = await getCuratorSession();
  return curator.call('PUT', `/admin/vendors/${id}`, {
    name: `Chuna Works ${id.slice(0, 6)}`,
    // The sample vendors' cities stay as seeded, so that their lists fit on one screen.
    city: 'Nagpur',
    categories: ['wall_finish', 'paint'],
    rating: 4.9,
    phoneNumber: '+919822012345',
    imageUrl: null,
    active: true,
    ...fields,
  });
}

/** A session of a new account that owns a new listing, which is the result's `listing`. */
export async function createVendor(fields = {}) {
  const [curator, session, { id }] = await Promise.all([
    getCuratorSession(),
    createHomeowner({ displayName: 'Sanjay' }),
    createListing(fields),
  ]);
  const listing = await curator.call('PUT', `/admin/vendors/${id}/owner`, { userId: session.user.id });
  return { ...session, user: await session.call('GET', '/me'), listing };
}

export function createQuoteRequest(homeowner, listing, fields = {}) {
  return homeowner.call('POST', '/quotes', {
    id: randomUUID(),
    vendorId: listing.id,
    description: REQUEST_DESCRIPTION,
    timeline: '1_to_3_months',
    contactTime: 'Weekdays after 6 pm',
    ...fields,
  });
}

export function sendQuote(vendor, requestId, replyAmountInr, replyNote = null) {
  return vendor.call('PATCH', `/quotes/${requestId}`, { status: 'quoted', replyAmountInr, replyNote });
}
