import { Stack } from 'expo-router';

import { STACK_OPTIONS } from '@/components/layout/stackOptions';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
