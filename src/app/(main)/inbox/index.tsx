import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { InboxList } from '@/components/quotes/InboxList';
import { NoListingScreen } from '@/components/quotes/NoListingScreen';
import { useUser } from '@/hooks/useUser';

export default function InboxScreen() {
  const { t } = useTranslation();
  const { vendorId } = useUser();
  if (!vendorId) return <NoListingScreen />;
  return (
    <Screen header={<TopBar title={t('quotes.inbox.title')} />}>
      <InboxList vendorId={vendorId} />
    </Screen>
  );
}
