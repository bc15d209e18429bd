import { Redirect, Stack } from 'expo-router';
import { useEffect } from 'react';

import { STACK_OPTIONS } from '@/components/layout/stackOptions';
import { useAccount } from '@/hooks/useAccount';
import { useUser } from '@/hooks/useUser';

export const unstable_settings = { anchor: 'index' };

export default function AdminLayout() {
  const { refresh } = useAccount();
  // A save replaces the whole entry, so editing must not start from a stale list.
  useEffect(() => void refresh(), [refresh]);
  return useUser().role === 'curator' ? <Stack screenOptions={STACK_OPTIONS} /> : <Redirect href="/" />;
}
