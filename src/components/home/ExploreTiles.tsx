import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { PictureTile } from '@/components/ui/PictureTile';
import { pictures, roomPictures } from '@/config/pictures';

export function ExploreTiles() {
  const { t } = useTranslation();
  const getTileProps = (feature: 'materials' | 'plants' | 'moodboards' | 'assistant') => ({
    title: t(`home.${feature}.title`),
    caption: t(`home.${feature}.caption`),
    className: 'flex-1',
  });

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <PictureTile
          {...getTileProps('materials')}
          source={pictures.materials}
          onPress={() => router.navigate('/materials')}
        />
        <PictureTile
          {...getTileProps('plants')}
          source={pictures.peaceLily}
          fit="cutout"
          onPress={() => router.navigate('/plants')}
        />
      </View>
      <View className="flex-row gap-2.5">
        <PictureTile
          {...getTileProps('moodboards')}
          source={pictures.haveli}
          onPress={() => router.navigate('/moodboards/new')}
        />
        <PictureTile
          {...getTileProps('assistant')}
          source={roomPictures.study}
          onPress={() => router.navigate('/assistant')}
        >
          <View className="absolute bottom-1.5 left-1.5 right-1 flex-row">
            <Badge tone="white" icon="camera" label={t('home.assistant.badge')} />
          </View>
        </PictureTile>
      </View>
    </View>
  );
}
