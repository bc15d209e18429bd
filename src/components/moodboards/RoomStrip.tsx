import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PictureTile } from '@/components/ui/PictureTile';
import { roomPictures } from '@/config/pictures';
import { ROOM_TYPES } from '@/domain/enums';
import { playSelectionHaptic } from '@/services/haptics';
import type { RoomType } from '@/types/api';

export function RoomStrip({ value, onChange }: { value: RoomType; onChange: (roomType: RoomType) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('moodboards.room')} className="-mx-5">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-5">
        {ROOM_TYPES.map((roomType) => (
          <PictureTile
            key={roomType}
            size="small"
            source={roomPictures[roomType]}
            fit="room"
            title={t(`enums.roomType.${roomType}`)}
            selected={roomType === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(roomType);
            }}
            className="min-w-[106px]"
            pictureClassName="h-[74px]"
          />
        ))}
      </ScrollView>
    </View>
  );
}
