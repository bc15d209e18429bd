import { useMemo } from 'react';

import { getBrowsablePlants } from '@/domain/plants';

import { usePlants } from './useCatalog';
import { useUser } from './useUser';

/** The plants query without archived plants, in the order that suits the user. */
export function useBrowsablePlants() {
  const { data: plants, error, refetch } = usePlants();
  const { hasPets } = useUser();
  const data = useMemo(() => plants && getBrowsablePlants(plants, hasPets), [plants, hasPets]);
  return { data, error, refetch };
}
