import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { openAccount } from '../../src/services/account';
import { createApiClient } from '../../src/services/apiClient';
import { ApiError } from '../../src/services/apiError';
import { openSyncClock } from '../../src/services/sync/clock';
import { API_URL } from './environment';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

const createNetworkError = () =>
  new ApiError(null, { code: 'network_error', message: 'Simulated', fieldErrors: {} });

export const buildAirKit = (overrides = {}) => ({
  id: randomUUID(),
  name: 'Kit',
  room: 'bedroom',
  items: [],
  ...overrides,
});

/** The app's own cache, clock and queue, without screens, talking to the real server over a faulty network. */
export class Device {
  /** `online`, `offline`, `loses_responses` (the server handles the request) or `holds_responses`. */
  network = 'online';
  heldResponses = [];
  refusals = [];
  storage = createMemoryStorage();

  constructor(session, getDeviceTimeMs = () => Date.now()) {
    this.session = { token: session.token, user: session.user };
    this.getDeviceTimeMs = getDeviceTimeMs;
  }

  static async open(session, getDeviceTimeMs) {
    const device = new Device(session, getDeviceTimeMs);
    await device.restart();
    await device.account.refresh();
    return device;
  }

  /** Drops everything in memory, as when the app is killed. */
  async restart() {
    this.account?.close();
    const clock = await openSyncClock(this.storage, this.getDeviceTimeMs);
    const client = createApiClient({
      baseUrl: API_URL,
      token: this.session.token,
      onServerDate: clock.observeServerDate,
    });
    this.account = await openAccount({
      session: this.session,
      api: {
        sendRequest: (...parameters) => this.transmit(() => client.sendRequest(...parameters)),
        fetchList: (...parameters) => this.transmit(() => client.fetchList(...parameters)),
      },
      deviceStorage: this.storage,
      clock,
      onRefusal: (refusal) => this.refusals.push(refusal.code),
    });
    this.queue = this.account.syncQueue;
  }

  async transmit(sendRequest) {
    const { network } = this;
    if (network === 'offline') throw createNetworkError();
    const response = sendRequest();
    await response.catch(() => undefined);
    if (network === 'loses_responses') throw createNetworkError();
    if (this.network === 'holds_responses') await new Promise((release) => this.heldResponses.push(release));
    return response;
  }

  setNetwork(network) {
    this.network = network;
    for (const release of this.heldResponses.splice(0)) release();
  }

  waitForHeldResponse() {
    return expect.poll(() => this.heldResponses.length, { intervals: [10] }).toBeGreaterThan(0);
  }

  getUnsentMutations() {
    return Object.values(this.account.mutations.state.getState());
  }

  /** Goes online, sends the queue and fetches every list anew. */
  async synchronize() {
    this.setNetwork('online');
    await this.queue.flush();
    // The first flush may have been running already, with a request that was bound to fail.
    await this.queue.flush();
    await this.account.queryClient.cancelQueries();
    await this.account.refresh();
  }
}
