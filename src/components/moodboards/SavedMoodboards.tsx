import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '@/components/layout/ScreenList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { pictures } from '@/config/pictures';
import { useSyncedRecords } from '@/hooks/useSyncedRecords';

import { MoodboardCard } from './MoodboardCard';

export function SavedMoodboards() {
  const { t } = useTranslation();
  const query = useSyncedRecords('moodboards');
  const createAction = {
    label: t('moodboards.newBoard'),
    icon: 'sparkles',
    onPress: () => router.navigate('/moodboards/new'),
  } as const;

  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        picture={pictures.haveli}
        title={t('moodboards.empty.title')}
        message={t('moodboards.empty.message')}
        action={createAction}
      />
    );
  }
  return (
    <ScreenList
      data={query.data}
      keyExtractor={(board) => board.id}
      renderItem={({ item }) => <MoodboardCard board={item} />}
      ListFooterComponent={<Button variant="secondary" className="mt-3.5" {...createAction} />}
      onRefresh={query.refetch}
    />
  );
}
