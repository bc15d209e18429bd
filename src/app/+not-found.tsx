import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { pictures } from '@/config/pictures';
import { useSessionStore } from '@/stores/sessionStore';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.account !== null);
  return (
    <Screen>
      <EmptyState
        picture={pictures.courtyard}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{
          label: t('common.notFound.goHome'),
          onPress: () => router.dismissTo(isSignedIn ? '/' : '/sign-in'),
        }}
      />
    </Screen>
  );
}
