import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Estimator } from '@/components/estimates/Estimator';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { ROOM_TYPES } from '@/domain/enums';
import { convertToDraft, createDraft } from '@/domain/estimateDraft';
import { findByIds, indexById } from '@/domain/indexById';
import { useMaterials } from '@/hooks/useCatalog';
import { useEstimateDraft } from '@/hooks/useEstimateDraft';
import { useSyncedRecords } from '@/hooks/useSyncedRecords';
import { navigateBack } from '@/services/navigation';

/** `/estimates/new` takes an optional `roomType` and comma-separated `materialIds`. */
export default function EstimateRoute() {
  const { t } = useTranslation();
  const { id, roomType, materialIds } = useLocalSearchParams<{
    id: string;
    roomType?: string;
    materialIds?: string;
  }>();
  const estimatesQuery = useSyncedRecords('estimates');
  const materialsQuery = useMaterials();
  const [isDeleted, setIsDeleted] = useState(false);
  const estimate = estimatesQuery.data?.find((other) => other.id === id);
  const materials = materialsQuery.data;

  const baseDraft = useMemo(() => {
    if (estimate) return convertToDraft(estimate);
    return createDraft(
      ROOM_TYPES.find((value) => value === roomType) ?? 'living',
      findByIds(indexById(materials), materialIds?.split(',') ?? []),
    );
  }, [estimate, roomType, materials, materialIds]);
  const form = useEstimateDraft(baseDraft);
  const isMissing = id !== 'new' && !estimate;

  // Leaves after the form has unmounted, so that its unsaved-changes guard does not ask.
  useEffect(() => {
    if (isDeleted) navigateBack();
  }, [isDeleted]);

  if (isDeleted) return <Screen>{null}</Screen>;
  if (isMissing && !form.hasChanges)
    return <MissingRecordScreen query={estimatesQuery} title={t('estimates.title')} />;
  if (materialIds && !materials)
    return <MissingRecordScreen query={materialsQuery} title={t('estimates.title')} />;
  return (
    <Estimator
      estimate={estimate}
      form={form}
      isRemoved={isMissing}
      onCreated={(estimateId) => router.setParams({ id: estimateId })}
      onDelete={() => setIsDeleted(true)}
    />
  );
}
