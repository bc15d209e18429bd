import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { QuoteRequestList } from '@/components/quotes/QuoteRequestList';

export default function QuotesScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<PageTitle title={t('quotes.title')} />}>
      <QuoteRequestList />
    </Screen>
  );
}
