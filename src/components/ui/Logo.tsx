import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/config/theme';

import { Text } from './Text';

export function Logo() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Svg
        width={24}
        height={26}
        viewBox="0 0 48 52"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M4 49V25C4 13 15 10 24 3c9 7 20 10 20 22v24Z" stroke={colors.primary} strokeWidth={3.6} />
        <Path d="M24 48V33" stroke={colors.primary} strokeWidth={2.8} />
        <Path
          d="M24 35c-1-9 3-15 12-15 1 9-3 15-12 15ZM24 41c-8 0-12-5-11-13 8 0 12 5 11 13Z"
          fill={colors.primary}
        />
      </Svg>
      <Text variant="title" tone="primary">
        {t('common.appName')}
      </Text>
    </View>
  );
}
