import { Stack } from 'expo-router';

import { AccountProvider } from '@/components/layout/AccountProvider';
import { STACK_OPTIONS } from '@/components/layout/stackOptions';
import { Onboarding } from '@/components/profile/Onboarding';
import { getProfile } from '@/domain/profile';
import { useThumbnailPrefetch } from '@/hooks/useCatalog';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useUser } from '@/hooks/useUser';
import { useSessionStore } from '@/stores/sessionStore';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout() {
  const account = useSessionStore((state) => state.account);
  if (!account) return null;
  return (
    <AccountProvider key={account.session.token} account={account}>
      <MainStack />
    </AccountProvider>
  );
}

function MainStack() {
  const isOnboarded = getProfile(useUser()) !== null;
  useThumbnailPrefetch();
  useLiveUpdates();
  return isOnboarded ? <Stack screenOptions={STACK_OPTIONS} /> : <Onboarding />;
}
