import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { roomPictures } from '@/config/pictures';
import { gradients } from '@/config/theme';

export function EstimatorHero() {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={`${t('home.estimator.title')}, ${t('home.estimator.caption')}`}
      onPress={() => router.navigate('/estimates/new')}
      className="active:opacity-90"
    >
      <Picture source={roomPictures.living} fit="room" className="min-h-[196px] justify-end rounded-card">
        <LinearGradient
          colors={gradients.pictureCaption}
          locations={[0, 0.8]}
          className="flex-row items-end gap-3 p-4 pt-14"
        >
          <View className="flex-1">
            <Text variant="headline" tone="inverse">
              {t('home.estimator.title')}
            </Text>
            <Text variant="caption" weight="medium" tone="inverse">
              {t('home.estimator.caption')}
            </Text>
          </View>
          <View className="h-10 w-10 items-center justify-center rounded-full bg-card">
            <Icon name="arrow-forward" />
          </View>
        </LinearGradient>
      </Picture>
    </Pressable>
  );
}
