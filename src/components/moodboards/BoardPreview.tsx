import { clsx } from 'clsx';
import { View } from 'react-native';

import { RoomPreview } from '@/components/room/RoomPreview';
import { findByIds } from '@/domain/indexById';
import { findLightestColor, getSurfaceLines, TYPICAL_ROOM_SIZES } from '@/domain/moodboard';
import { useMaterialsById } from '@/hooks/useCatalog';
import type { MoodboardDraft } from '@/types/api';

interface BoardPreviewProps {
  board: MoodboardDraft;
  compact?: boolean;
  /** Size, padding and corner radius. */
  className: string;
}

/** The board's room, on the lightest colour of its palette. One wall shows the finish that paint would hide. */
export function BoardPreview({ board, compact, className }: BoardPreviewProps) {
  const materials = findByIds(useMaterialsById(), board.materialIds);
  const wallFinish = materials.find((material) => material.category === 'wall_finish');
  return (
    <View
      className={clsx('overflow-hidden border border-ink/5', className)}
      style={{ backgroundColor: findLightestColor(board.palette) }}
    >
      <RoomPreview
        {...TYPICAL_ROOM_SIZES[board.roomType]}
        lines={getSurfaceLines(materials)}
        plantIds={board.plantIds}
        accentMaterial={wallFinish}
        compact={compact}
        className="flex-1"
      />
    </View>
  );
}
