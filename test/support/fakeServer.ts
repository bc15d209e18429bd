import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';

import { cities, materials, plants, styles } from './catalog';

export const SIGN_IN_CODE = '482913';

/** Thrown by a handler to answer with the API's error shape. */
export class HttpError extends Error {
  constructor(status, code, message, fieldErrors = {}) {
    super(message);
    this.response = { status, data: { code, message, fieldErrors } };
  }
}

export function buildUser(overrides = {}) {
  return {
    id: randomUUID(),
    email: 'meera@example.com',
    displayName: 'Meera',
    role: 'homeowner',
    city: 'Pune',
    climateZone: 'warm_humid',
    budgetBand: 'mid',
    hasPets: false,
    vendorId: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** An in-memory API behind axios: accounts, the starter catalog and synced records. Tests add other routes with `on`. */
export class FakeServer {
  isReachable = true;
  /** Every request received: `{ method, path, query, body, headers }`. */
  requests = [];
  routes = [];
  usersByEmail = new Map();
  usersByToken = new Map();
  recordsByCollection = new Map();

  constructor() {
    axios.defaults.adapter = (config) => this.handleRequest(config);
    this.addAccountRoutes();
    for (const [name, items] of Object.entries({ cities, materials, plants, styles })) {
      this.on(`GET /${name}`, () => ({ items }));
    }
    this.on('GET /quotes/counts', () => ({ unreadReplyCount: 0, newRequestCount: 0 }));
    this.on('GET /vendors', () => ({ items: [], nextCursor: null, totalCount: 0 }));
    this.addSyncedRoutes('favorites', '{itemType}/{itemId}');
    for (const resource of ['airkits', 'estimates', 'moodboards']) this.addSyncedRoutes(resource, '{id}');
  }

  /** `on('PUT /estimates/{id}', ({ params, query, body, user }) => responseBody)`. The latest handler wins. */
  on(route, handler) {
    this.routes.unshift({ pattern: new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`), handler });
  }

  createSession(user) {
    const token = randomUUID();
    this.usersByEmail.set(user.email, user);
    this.usersByToken.set(token, user);
    return { token, user };
  }

  /** The user's records of a synced resource, by ID. */
  getRecords(user, resource) {
    const key = `${user.id}/${resource}`;
    if (!this.recordsByCollection.has(key)) this.recordsByCollection.set(key, new Map());
    return this.recordsByCollection.get(key);
  }

  addAccountRoutes() {
    this.on('POST /auth/codes', ({ body }) => ({ challengeId: body.email }));
    this.on('POST /auth/session', ({ body: { challengeId: email, code } }) => {
      if (code !== SIGN_IN_CODE) throw new HttpError(401, 'sign_in_failed', 'Sign-in failed, try again');
      const newUser = buildUser({
        email,
        displayName: null,
        city: null,
        climateZone: null,
        budgetBand: null,
      });
      return this.createSession(this.usersByEmail.get(email) ?? newUser);
    });
    this.on('POST /auth/signout', ({ token }) => void this.usersByToken.delete(token));
    this.on('GET /me', ({ user }) => user);
    this.on('PUT /me', ({ user, body }) => Object.assign(user, body));
    this.on('DELETE /me', ({ user }) => void this.usersByEmail.delete(user.email));
  }

  addSyncedRoutes(resource, keyPath) {
    this.on(`GET /${resource}`, ({ user }) => ({ items: [...this.getRecords(user, resource).values()] }));
    this.on(`PUT /${resource}/${keyPath}`, ({ user, params, body }) => {
      const record = { ...params, ...body };
      this.getRecords(user, resource).set(params.id ?? params.itemId, record);
      return record;
    });
    this.on(`DELETE /${resource}/${keyPath}`, ({ user, params }) => {
      this.getRecords(user, resource).delete(params.id ?? params.itemId);
    });
  }

  async handleRequest(config) {
    if (!this.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers,
    };
    this.requests.push(request);
    try {
      const body = await this.routeRequest(request);
      const headers = { date: new Date().toUTCString() };
      return { status: body === undefined ? 204 : 200, data: JSON.stringify(body), headers, config };
    } catch (error) {
      throw new AxiosError(error.message, undefined, config, undefined, error.response);
    }
  }

  routeRequest(request) {
    const token = request.headers.Authorization?.replace('Bearer ', '');
    const user = this.usersByToken.get(token);
    if (token && !user) throw new HttpError(401, 'unauthorized', 'Sign in again');
    for (const { pattern, handler } of this.routes) {
      const match = pattern.exec(`${request.method} ${request.path}`);
      if (match) return handler({ ...request, params: { ...match.groups }, token, user });
    }
    throw new HttpError(404, 'not_found', 'Not found');
  }
}
