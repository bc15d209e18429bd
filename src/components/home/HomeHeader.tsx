import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CLIMATE_ICONS } from '@/components/profile/climateIcons';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';

export function HomeHeader() {
  const { t } = useTranslation();
  const { city, climateZone } = useUser();
  return (
    <View className="flex-row items-center justify-between gap-3 px-5 py-1.5">
      <Logo />
      {climateZone && (
        <Pressable
          role="button"
          onPress={() => router.navigate('/profile')}
          className="shrink py-[3px] active:opacity-70"
        >
          <View className="min-h-[38px] flex-row items-center gap-1.5 rounded-full border border-ink/15 bg-card px-3">
            <Icon name={CLIMATE_ICONS[climateZone]} size={16} />
            <Text variant="caption" weight="medium" numberOfLines={1} className="shrink">
              {city} · {t(`enums.climateZone.${climateZone}`)}
            </Text>
          </View>
        </Pressable>
      )}
    </View>
  );
}
