import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasAnyCategory } from '@/domain/vendors';
import { selectPagedItems } from '@/services/pagedQuery';
import { createVendorListQuery, createVendorQuery } from '@/services/vendors';
import type { MaterialCategory } from '@/types/api';

import { useAccount } from './useAccount';
import { useUser } from './useUser';

/** The device keeps one list only: the user's own city, unfiltered. */
function useVendorListOptions(city: string, categories: readonly MaterialCategory[] = []) {
  const { api } = useAccount();
  const persist = city === useUser().city && categories.length === 0;
  return { ...createVendorListQuery(api, city, categories), meta: { persist } };
}

/** Undefined until it is known. */
export function useVendorCount(city: string | null): number | undefined {
  return useInfiniteQuery({
    ...useVendorListOptions(city ?? ''),
    enabled: city !== null,
    select: ({ pages }) => pages[0]?.totalCount,
  }).data;
}

/** A fully loaded city is filtered on the device, which is immediate and works offline; any other on the server. */
export function useVendors(city: string, categories: readonly MaterialCategory[]) {
  const cityQuery = useInfiniteQuery({ ...useVendorListOptions(city), select: selectPagedItems });
  const isFilteredOnServer = categories.length > 0 && cityQuery.hasNextPage;
  const filteredQuery = useInfiniteQuery({
    ...useVendorListOptions(city, categories),
    enabled: isFilteredOnServer,
    select: selectPagedItems,
  });
  const query = isFilteredOnServer ? filteredQuery : cityQuery;
  const vendors = useMemo(
    () => query.data?.filter((vendor) => categories.length === 0 || hasAnyCategory(vendor, categories)),
    [query.data, categories],
  );
  return { query, vendors, isCityEmpty: cityQuery.data?.length === 0 };
}

export function useVendor(id: string) {
  const { api, queryClient } = useAccount();
  return useQuery(createVendorQuery(api, queryClient, id));
}
