import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PictureTile } from '@/components/ui/PictureTile';
import { playSelectionHaptic } from '@/services/haptics';
import type { Style } from '@/types/api';

import { PaletteDots } from './PaletteDots';
import { TwoColumnGrid } from './TwoColumnGrid';

interface StyleGridProps {
  styles: readonly Style[];
  selectedId: string;
  onChange: (styleId: string) => void;
}

export function StyleGrid({ styles, selectedId, onChange }: StyleGridProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('moodboards.style')}>
      <TwoColumnGrid>
        {styles.map((style) => (
          <PictureTile
            key={style.id}
            size="small"
            source={style.thumbnailUrl}
            fit="room"
            title={style.name}
            selected={style.id === selectedId}
            onPress={() => {
              playSelectionHaptic();
              onChange(style.id);
            }}
            className="grow"
            pictureClassName="aspect-[13/10]"
          >
            <View className="absolute bottom-1.5 left-1.5">
              <PaletteDots palette={style.palette} />
            </View>
          </PictureTile>
        ))}
      </TwoColumnGrid>
    </View>
  );
}
