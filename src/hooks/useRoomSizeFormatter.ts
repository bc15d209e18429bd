import type { LengthUnit } from '@/domain/roomSize';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { type FloorOrRoomSize, formatRoomSize } from '@/utils/formatRoomSize';

export function useLengthUnit(): LengthUnit {
  return usePreferencesStore((state) => state.lengthUnit);
}

/** Formats a room size in the unit that the user chose in the estimator. */
export function useRoomSizeFormatter(): (size: FloorOrRoomSize) => string {
  const unit = useLengthUnit();
  return (size) => formatRoomSize(size, unit);
}
