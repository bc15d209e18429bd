import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenList } from '@/components/layout/ScreenList';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import type { Material } from '@/types/api';

import { MaterialRow } from './MaterialRow';

const getMaterialId = (material: Material) => material.id;
const renderMaterial = ({ item }: { item: Material }) => <MaterialRow material={item} />;

interface MaterialListProps {
  materials: Material[];
  /** The list returns to its top when this changes. */
  queryKey: string;
}

export const MaterialList = memo(function MaterialList({ materials, queryKey }: MaterialListProps) {
  const { t } = useTranslation();
  const { refresh } = useAccount();

  return (
    <ScreenList
      scrollResetKey={queryKey}
      data={materials}
      keyExtractor={getMaterialId}
      renderItem={renderMaterial}
      onRefresh={refresh}
      ListHeaderComponent={
        <Text variant="caption" tone="muted" aria-live="polite" className="pb-2">
          {t('materials.count', { count: materials.length })}
        </Text>
      }
    />
  );
});
