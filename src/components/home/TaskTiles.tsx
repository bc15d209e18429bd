import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pictures } from '@/config/pictures';
import { useSyncedRecords } from '@/hooks/useSyncedRecords';
import { useUser } from '@/hooks/useUser';
import { useVendorCount } from '@/hooks/useVendors';

import { IconTile } from './IconTile';

export function TaskTiles() {
  const { t } = useTranslation();
  const { city } = useUser();
  const vendorCount = useVendorCount(city);
  const estimateCount = useSyncedRecords('estimates').data?.length;
  const boardCount = useSyncedRecords('moodboards').data?.length;
  const savedSummary = [
    estimateCount && t('home.saved.estimates', { count: estimateCount }),
    boardCount && t('home.saved.boards', { count: boardCount }),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View className="flex-row gap-2.5">
      <IconTile
        title={t('home.vendors.title')}
        caption={
          vendorCount ? t('home.vendors.countInCity', { vendorCount, city }) : t('home.vendors.caption')
        }
        icon="storefront-outline"
        texture={pictures.rammedEarth}
        onPress={() => router.navigate('/vendors')}
      />
      <IconTile
        title={t('home.saved.title')}
        caption={savedSummary || t('home.saved.caption')}
        icon="bookmark-outline"
        texture={pictures.greenPaint}
        onPress={() => router.navigate('/saved')}
      />
    </View>
  );
}
