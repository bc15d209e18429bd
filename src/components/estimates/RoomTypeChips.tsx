import { type Dispatch, memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/ChipRow';
import { ROOM_TYPES } from '@/domain/enums';
import type { DraftAction } from '@/domain/estimateDraft';
import type { RoomType } from '@/types/api';

interface RoomTypeChipsProps {
  roomType: RoomType;
  dispatch: Dispatch<DraftAction>;
}

export const RoomTypeChips = memo(function RoomTypeChips({ roomType, dispatch }: RoomTypeChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow
      label={t('estimates.room')}
      options={ROOM_TYPES.map((value) => ({ value, label: t(`enums.roomType.${value}`) }))}
      value={roomType}
      onChange={(value) => dispatch({ type: 'setRoomType', roomType: value })}
    />
  );
});
