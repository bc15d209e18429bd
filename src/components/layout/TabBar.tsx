import { clsx } from 'clsx';
import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { colors, sizes } from '@/config/theme';
import { playSelectionHaptic } from '@/services/haptics';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <BlurView tint="light" intensity={60} className="absolute bottom-0 left-0 right-0">
      <View
        role="tablist"
        className="flex-row border-t border-line bg-glass"
        style={{ paddingBottom: insets.bottom }}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const focused = state.index === index;
          const tone = focused ? 'primary' : 'muted';
          const newCount = Number(tabBarBadge ?? 0);
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={newCount > 0 ? `${title}, ${t('common.newCount', { count: newCount })}` : title}
              aria-selected={focused}
              onPress={() => {
                playSelectionHaptic();
                navigation.navigate(route.name);
              }}
              className="flex-1 items-center justify-center pt-1 active:opacity-60"
              style={{ minHeight: sizes.tabBar }}
            >
              {tabBarIcon?.({ focused, color: colors[tone], size: 23 })}
              <Text
                variant="micro"
                weight={focused ? 'semibold' : 'medium'}
                tone={tone}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
              <View className={clsx('mt-0.5 h-0.5 w-[18px] rounded-full', focused && 'bg-primary')} />
              <CountBadge count={newCount} className="absolute left-1/2 top-1 ml-1" />
            </Pressable>
          );
        })}
      </View>
    </BlurView>
  );
}
