import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { MAX_ESTIMATE_COUNT } from '@/domain/estimate';
import { shareEstimatePdf } from '@/services/estimatePdf';
import { playSuccessHaptic } from '@/services/haptics';
import { showFailure, showToast } from '@/services/toast';
import type { Estimate } from '@/types/api';
import type { NamedEstimate } from '@/utils/estimateDocument';

import { useAccount } from './useAccount';
import { useLengthUnit } from './useRoomSizeFormatter';

/** Each write resolves once it is on the device; it syncs in the background. */
export function useEstimateActions() {
  const { t } = useTranslation();
  const { syncQueue } = useAccount();

  async function saveEstimate(estimate: Omit<Estimate, 'updatedAt'>): Promise<void> {
    await syncQueue.saveRecord('estimates', estimate);
    playSuccessHaptic();
    showToast(t('estimates.save.done'));
  }

  async function deleteEstimate(estimate: Estimate): Promise<void> {
    await syncQueue.deleteRecord('estimates', estimate);
    showToast(t('estimates.menu.deleted'));
  }

  const isAtEstimateLimit = () => syncQueue.getRecords('estimates').length >= MAX_ESTIMATE_COUNT;

  return { saveEstimate, deleteEstimate, isAtEstimateLimit };
}

export function useShareEstimate() {
  const lengthUnit = useLengthUnit();
  return useMutation({
    mutationFn: (estimate: NamedEstimate) => shareEstimatePdf(estimate, lengthUnit),
    onError: showFailure,
  });
}
