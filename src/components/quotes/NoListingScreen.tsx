import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/services/navigation';

/** Replaces the inbox's screens for an account without a vendor listing. */
export function NoListingScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('quotes.inbox.title')} />}>
      <EmptyState
        icon="storefront-outline"
        title={t('quotes.inbox.noListing.title')}
        message={t('quotes.inbox.noListing.message')}
        action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
      />
    </Screen>
  );
}
