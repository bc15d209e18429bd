import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import {
  type AirKitDetails,
  canIncrementQuantity,
  createItems,
  decrementQuantity,
  getQuantity,
  incrementQuantity,
  MAX_AIR_KIT_COUNT,
  MAX_ITEM_COUNT,
  MAX_QUANTITY,
  truncateAirKitName,
} from '@/domain/airKits';
import { findByIds } from '@/domain/indexById';
import { ApiError } from '@/services/apiError';
import { showFailure, showToast } from '@/services/toast';
import type { AirKit, Plant } from '@/types/api';

import { useAccount } from './useAccount';
import { usePlantsById } from './useCatalog';
import { useSyncedRecords } from './useSyncedRecords';

export const useAirKits = () => useSyncedRecords('airkits');

/** The kit's plants in item order, without those that the cached catalog lacks. */
export function useAirKitPlants(kit: AirKit): Plant[] {
  return findByIds(
    usePlantsById(),
    kit.items.map((item) => item.plantId),
  );
}

/** The server's limits are checked on the device too, so that an offline edit is not refused later. */
function createLimitError(message: string): ApiError {
  return new ApiError(409, { code: 'air_kit_limit', message, fieldErrors: {} });
}

/** Each action reads the kit from the sync queue, not from a render, so that taps between renders add up. */
export function useAirKitActions() {
  const { t } = useTranslation();
  const { syncQueue } = useAccount();
  const findAirKit = (kitId: string) => syncQueue.getRecords('airkits').find((kit) => kit.id === kitId);

  /** Resolves with the new kit's ID. Rejects at MAX_AIR_KIT_COUNT. */
  async function createAirKit({ name, room, plantIds }: AirKitDetails & { plantIds: readonly string[] }) {
    if (syncQueue.getRecords('airkits').length >= MAX_AIR_KIT_COUNT) {
      throw createLimitError(t('airKits.kitLimit', { maxCount: MAX_AIR_KIT_COUNT }));
    }
    const kit = { id: randomUUID(), name: truncateAirKitName(name), room, items: createItems(plantIds) };
    await syncQueue.saveRecord('airkits', kit);
    return kit.id;
  }

  /** Does nothing for a deleted kit, which a write would restore. */
  async function updateAirKit(kitId: string, changes: Partial<AirKit>) {
    const kit = findAirKit(kitId);
    if (kit) await syncQueue.saveRecord('airkits', { ...kit, ...changes });
  }

  /** Adds one of the plant; a new item is inserted at `index`. Rejects at MAX_QUANTITY and MAX_ITEM_COUNT. */
  async function incrementPlant(kitId: string, plantId: string, index?: number) {
    const items = findAirKit(kitId)?.items ?? [];
    if (!canIncrementQuantity(items, plantId)) {
      throw createLimitError(
        t('airKits.itemLimit', { maxItemCount: MAX_ITEM_COUNT, maxQuantity: MAX_QUANTITY }),
      );
    }
    await updateAirKit(kitId, { items: incrementQuantity(items, plantId, index) });
  }

  /** Takes one of the plant out. Removing the last one offers Undo. */
  async function decrementPlant(kitId: string, plantId: string, plantName: string) {
    const items = findAirKit(kitId)?.items ?? [];
    await updateAirKit(kitId, { items: decrementQuantity(items, plantId) });
    if (getQuantity(items, plantId) !== 1) return;
    const index = items.findIndex((item) => item.plantId === plantId);
    showToast(t('airKits.removed', { name: plantName }), {
      label: t('common.undo'),
      onPress: () => incrementPlant(kitId, plantId, index).catch(showFailure),
    });
  }

  const deleteAirKit = (kit: AirKit) => syncQueue.deleteRecord('airkits', kit);

  return { createAirKit, updateAirKit, deleteAirKit, incrementPlant, decrementPlant };
}
