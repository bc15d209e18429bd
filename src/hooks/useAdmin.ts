import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Entry, EntryWrite, Section } from '@/domain/admin/sections';
import { createImageUploader, fetchAccount, saveEntry, setVendorOwner } from '@/services/admin';
import type { CachedList } from '@/services/apiClient';

import { useAccount } from './useAccount';

// Materials, plants, styles and cities use the lists that every user reads.
const LIST_QUERY_KEYS: Record<Section, [string]> = {
  materials: ['/materials'],
  plants: ['/plants'],
  vendors: ['/admin/vendors'],
  styles: ['/styles'],
  templates: ['/admin/templates'],
  cities: ['/cities'],
};

const selectItems = <Item>(list: { items: Item[] }) => list.items;

export function useAdminVendors() {
  const { api } = useAccount();
  return useQuery({
    queryKey: LIST_QUERY_KEYS.vendors,
    queryFn: () => api.sendRequest('get', '/admin/vendors'),
    select: selectItems,
  });
}

export function useTemplates() {
  const { api } = useAccount();
  return useQuery({
    queryKey: LIST_QUERY_KEYS.templates,
    queryFn: () => api.sendRequest('get', '/admin/templates'),
    select: selectItems,
  });
}

export function useLinkedAccount(userId: string) {
  const { api } = useAccount();
  return useQuery({ queryKey: ['/admin/users', userId], queryFn: () => fetchAccount(api, userId) });
}

/** A mutation, so that the account's current link is read from the server on every attempt. */
export function useAccountLookup() {
  const { api } = useAccount();
  return useMutation({ mutationFn: (userId: string) => fetchAccount(api, userId) });
}

async function storeEntry(queryClient: QueryClient, section: Section, entry: Entry): Promise<void> {
  const queryKey = LIST_QUERY_KEYS[section];
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<CachedList<Entry>>(
    queryKey,
    (list) => list && { etag: null, items: [...list.items.filter(({ id }) => id !== entry.id), entry] },
  );
  // One write can affect any query: a city's name is in vendors and profiles, and unlinking declines requests.
  void queryClient.invalidateQueries();
}

/** The body's `imageUrl` may be a local file, which is uploaded first. */
export function useSaveEntry<S extends Section>(section: S, id: string) {
  const { api, queryClient } = useAccount();
  const [uploadImage] = useState(() => createImageUploader(api));
  return useMutation({
    mutationFn: async (body: EntryWrite<S>) => saveEntry(api, section, id, await uploadImage(body)),
    onSuccess: (entry) => storeEntry(queryClient, section, entry),
  });
}

/** The mutation takes the account's ID, or null to unlink. */
export function useSetVendorOwner(vendorId: string) {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (userId: string | null) => setVendorOwner(api, vendorId, userId),
    onSuccess: (vendor) => storeEntry(queryClient, 'vendors', vendor),
  });
}
