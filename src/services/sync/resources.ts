import type { AirKit, Estimate, Favorite, Moodboard } from '@/types/api';

import type { ApiClient } from '../apiClient';

export interface SyncedRecords {
  favorites: Favorite;
  airkits: AirKit;
  estimates: Estimate;
  moodboards: Moodboard;
}

export type SyncedResource = keyof SyncedRecords;

interface ResourceDefinition<Item> {
  getKey: (record: Item) => string;
  put: (api: ApiClient, record: Item) => Promise<Item>;
  delete: (api: ApiClient, record: Item) => Promise<void>;
}

export const SYNCED_RESOURCES: { [R in SyncedResource]: ResourceDefinition<SyncedRecords[R]> } = {
  favorites: {
    getKey: ({ itemId }) => itemId,
    put: (api, { updatedAt, ...path }) =>
      api.sendRequest('put', '/favorites/{itemType}/{itemId}', { path, body: { updatedAt } }),
    delete: (api, { updatedAt, ...path }) =>
      api.sendRequest('delete', '/favorites/{itemType}/{itemId}', { path, query: { updatedAt } }),
  },
  airkits: {
    getKey: ({ id }) => id,
    put: (api, { id, ...body }) => api.sendRequest('put', '/airkits/{id}', { path: { id }, body }),
    delete: (api, { id, updatedAt }) =>
      api.sendRequest('delete', '/airkits/{id}', { path: { id }, query: { updatedAt } }),
  },
  estimates: {
    getKey: ({ id }) => id,
    put: (api, { id, ...body }) => api.sendRequest('put', '/estimates/{id}', { path: { id }, body }),
    delete: (api, { id, updatedAt }) =>
      api.sendRequest('delete', '/estimates/{id}', { path: { id }, query: { updatedAt } }),
  },
  moodboards: {
    getKey: ({ id }) => id,
    put: (api, { id, ...body }) => api.sendRequest('put', '/moodboards/{id}', { path: { id }, body }),
    delete: (api, { id, updatedAt }) =>
      api.sendRequest('delete', '/moodboards/{id}', { path: { id }, query: { updatedAt } }),
  },
};
