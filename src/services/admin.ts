import type { Entry, EntryWrite, Section } from '@/domain/admin/sections';
import type { AdminVendor, User } from '@/types/api';

import type { ApiClient } from './apiClient';
import { ApiError, getErrorMessage } from './apiError';
import { uploadPhoto } from './media';

type SaveRequests = {
  [S in Section]: (
    api: ApiClient,
    options: { path: { id: string }; body: EntryWrite<S> },
  ) => Promise<Entry<S>>;
};

const SAVE_REQUESTS: SaveRequests = {
  materials: (api, options) => api.sendRequest('put', '/admin/materials/{id}', options),
  plants: (api, options) => api.sendRequest('put', '/admin/plants/{id}', options),
  vendors: (api, options) => api.sendRequest('put', '/admin/vendors/{id}', options),
  styles: (api, options) => api.sendRequest('put', '/admin/styles/{id}', options),
  templates: (api, options) => api.sendRequest('put', '/admin/templates/{id}', options),
  cities: (api, options) => api.sendRequest('put', '/admin/cities/{id}', options),
};

/** Creates or replaces the entry, so a repeated call with the same `id` creates no duplicate. */
export function saveEntry<S extends Section>(
  api: ApiClient,
  section: S,
  id: string,
  body: EntryWrite<S>,
): Promise<Entry<S>> {
  return SAVE_REQUESTS[section](api, { path: { id }, body });
}

/** Returns a function that replaces a body's local `imageUrl` with a media URL, uploading each file once. */
export function createImageUploader(api: ApiClient) {
  const urlsByUri = new Map<string, string>();
  return async <Write extends EntryWrite>(body: Write): Promise<Write> => {
    const uri = 'imageUrl' in body ? body.imageUrl : null;
    if (uri === null || uri.startsWith('/')) return body;
    const imageUrl =
      urlsByUri.get(uri) ?? (await uploadPhoto(api, uri, 'catalog').catch(rethrowAsImageError));
    urlsByUri.set(uri, imageUrl);
    return { ...body, imageUrl };
  };
}

/** Attributes the server's refusal of an upload to the `imageUrl` field. */
function rethrowAsImageError(error: unknown): never {
  if (!(error instanceof ApiError) || error.isTransient) throw error;
  const { status, code, message } = error;
  throw new ApiError(status, { code, message, fieldErrors: { imageUrl: getErrorMessage(error) } });
}

export function fetchAccount(api: ApiClient, id: string): Promise<User> {
  return api.sendRequest('get', '/admin/users/{id}', { path: { id } });
}

/** Links the listing to the account, or unlinks it when `userId` is null. */
export function setVendorOwner(
  api: ApiClient,
  vendorId: string,
  userId: string | null,
): Promise<AdminVendor> {
  const path = { id: vendorId };
  return userId === null
    ? api.sendRequest('delete', '/admin/vendors/{id}/owner', { path })
    : api.sendRequest('put', '/admin/vendors/{id}/owner', { path, body: { userId } });
}
