import { randomUUID } from 'node:crypto';

import { cities, materials, plants, styles } from './catalog';
import { buildUser, HttpError } from './fakeServer';

export function buildAdminVendor(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Chuna Works',
    city: 'Pune',
    categories: ['paint'],
    rating: 4.5,
    phoneNumber: '+919822012345',
    imageUrl: null,
    thumbnailUrl: null,
    acceptsRequests: false,
    active: true,
    ownerUserId: null,
    ...overrides,
  };
}

/** The curator routes, over copies of the starter catalog. `lists` holds each section's entries. */
export class FakeAdmin {
  users = [];

  constructor(server) {
    this.server = server;
    this.lists = structuredClone({ materials, plants, styles, cities, vendors: [], templates: [] });
    for (const section of Object.keys(this.lists)) {
      const isAdminList = section === 'vendors' || section === 'templates';
      server.on(`GET ${isAdminList ? '/admin' : ''}/${section}`, () => ({ items: this.lists[section] }));
      server.on(`PUT /admin/${section}/{id}`, ({ params, body }) => this.saveEntry(section, params.id, body));
    }
    server.on('PUT /admin/vendors/{id}/owner', ({ params, body }) =>
      this.saveEntry('vendors', params.id, { ownerUserId: body.userId }),
    );
    server.on('DELETE /admin/vendors/{id}/owner', ({ params }) =>
      this.saveEntry('vendors', params.id, { ownerUserId: null }),
    );
    server.on('GET /admin/users/{id}', ({ params }) => {
      const user = this.users.find(({ id }) => id === params.id);
      if (!user) throw new HttpError(404, 'not_found', 'No account has this ID');
      return user;
    });
    server.on('POST /media', () => ({ url: '/media/uploaded' }));
  }

  findEntry(section, id) {
    return this.lists[section].find((entry) => entry.id === id);
  }

  saveEntry(section, id, fields) {
    if (!this.findEntry(section, id)) this.lists[section].push({ id });
    return Object.assign(this.findEntry(section, id), fields);
  }

  addUser(overrides) {
    this.users.push(buildUser({ displayName: 'Sanjay', email: 'sanjay@example.com', ...overrides }));
    return this.users.at(-1);
  }

  getWrites() {
    return this.server.requests.filter(({ method }) => method !== 'GET');
  }
}
