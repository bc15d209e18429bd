import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '@/components/layout/ScreenList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { roomPictures } from '@/config/pictures';
import { useSyncedRecords } from '@/hooks/useSyncedRecords';

import { EstimateCard } from './EstimateCard';
import { EstimateMenu } from './EstimateMenu';

export function SavedEstimates() {
  const { t } = useTranslation();
  const query = useSyncedRecords('estimates');
  const [menu, setMenu] = useState<{ estimateId: string; isOpen: boolean } | null>(null);
  const openMenu = useCallback((estimateId: string) => setMenu({ estimateId, isOpen: true }), []);
  const menuEstimate = query.data?.find((estimate) => estimate.id === menu?.estimateId);
  const createAction = {
    label: t('estimates.list.create'),
    icon: 'add',
    onPress: () => router.navigate('/estimates/new'),
  } as const;

  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        picture={roomPictures.living}
        pictureFit="room"
        title={t('estimates.list.emptyTitle')}
        message={t('estimates.list.emptyMessage')}
        action={createAction}
      />
    );
  }
  return (
    <>
      <ScreenList
        data={query.data}
        keyExtractor={(estimate) => estimate.id}
        renderItem={({ item }) => <EstimateCard estimate={item} onOpenMenu={openMenu} />}
        ListFooterComponent={<Button variant="secondary" className="mt-3.5" {...createAction} />}
        onRefresh={query.refetch}
      />
      {menu && menuEstimate && (
        <EstimateMenu
          estimate={menuEstimate}
          content={menuEstimate}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onDuplicated={(copyId) => router.navigate(`/estimates/${copyId}`)}
        />
      )}
    </>
  );
}
