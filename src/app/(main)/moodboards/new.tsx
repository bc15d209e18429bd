import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { NewMoodboardForm } from '@/components/moodboards/NewMoodboardForm';
import { NewMoodboardSkeleton } from '@/components/moodboards/NewMoodboardSkeleton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { useStyles } from '@/hooks/useCatalog';

export default function NewMoodboardScreen() {
  const { t } = useTranslation();
  const stylesQuery = useStyles();
  return (
    <Screen header={<TopBar title={t('moodboards.newBoard')} />} offlineMessage={t('moodboards.offline')}>
      {stylesQuery.data ? (
        <NewMoodboardForm styles={stylesQuery.data} />
      ) : (
        <QueryFallback query={stylesQuery} skeleton={<NewMoodboardSkeleton />} />
      )}
    </Screen>
  );
}
