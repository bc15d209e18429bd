import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { AccountSettings } from '@/components/profile/AccountSettings';
import { HomeSettings } from '@/components/profile/HomeSettings';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { getProfile } from '@/domain/profile';
import { useAccount } from '@/hooks/useAccount';
import { useUser } from '@/hooks/useUser';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { refresh } = useAccount();
  const user = useUser();
  const profile = getProfile(user);
  if (!profile) return null;

  return (
    <Screen header={<PageTitle title={t('common.tabs.profile')} />}>
      <ScreenScroll onRefresh={refresh} className="gap-3 px-5 pt-1">
        <IdentityCard profile={profile} email={user.email} />
        <HomeSettings savedProfile={profile} />
        <AccountSettings />
      </ScreenScroll>
    </Screen>
  );
}
