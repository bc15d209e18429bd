import { useMutation, useQuery } from '@tanstack/react-query';

import type { ProfileUpdate, User } from '@/types/api';

import { useAccount } from './useAccount';

export const USER_QUERY_KEY = ['/me'];

export function useUser(): User {
  const { api, session } = useAccount();
  return useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: () => api.sendRequest('get', '/me'),
    initialData: session.user,
    meta: { persist: true },
  }).data;
}

export function useUpdateProfile() {
  const { api, queryClient } = useAccount();
  return useMutation({
    // One scope sends quick successive changes in order, so an earlier response cannot undo a later one.
    scope: { id: 'profile' },
    mutationFn: (body: ProfileUpdate) => api.sendRequest('put', '/me', { body }),
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
      queryClient.setQueryData(USER_QUERY_KEY, user);
    },
  });
}
