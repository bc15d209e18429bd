import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect } from 'react';

import { indexById } from '@/domain/indexById';
import type { CachedList, ListPath } from '@/services/apiClient';
import { createListQuery } from '@/services/listQuery';
import { resolveMediaUrl } from '@/utils/mediaUrl';

import { useAccount } from './useAccount';

const selectItems = <Item>(list: CachedList<Item>) => list.items;

function useList<P extends ListPath>(path: P) {
  return useQuery({ ...createListQuery(useAccount().api, path), select: selectItems });
}

// The lists include archived items, which saved work still refers to.
export const useCities = () => useList('/cities');
export const useMaterials = () => useList('/materials');
export const usePlants = () => useList('/plants');
export const useStyles = () => useList('/styles');

export const useMaterialsById = () => indexById(useMaterials().data);
export const usePlantsById = () => indexById(usePlants().data);
export const useStylesById = () => indexById(useStyles().data);

/** Stores every catalog thumbnail on disk, so that lists have pictures offline. */
export function useThumbnailPrefetch(): void {
  useListThumbnailPrefetch(useMaterials());
  useListThumbnailPrefetch(usePlants());
  useListThumbnailPrefetch(useStyles());
}

function useListThumbnailPrefetch({
  data,
  dataUpdatedAt,
}: {
  data: { thumbnailUrl: string | null }[] | undefined;
  dataUpdatedAt: number;
}): void {
  // Every successful fetch changes dataUpdatedAt, which retries the thumbnails that failed earlier.
  useEffect(() => {
    const urls =
      data?.flatMap(({ thumbnailUrl }) => (thumbnailUrl ? [resolveMediaUrl(thumbnailUrl)] : [])) ?? [];
    if (urls.length > 0 && dataUpdatedAt > 0) void Image.prefetch(urls, 'disk');
  }, [data, dataUpdatedAt]);
}
