import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { colors } from '@/config/theme';

const ARCH_PATH = 'M1 46V27A26 26 0 0 1 27 1H39A26 26 0 0 1 65 27V46a7 7 0 0 1-7 7H8a7 7 0 0 1-7-7Z';

/** Arched swatches with their hex values, five to a row. */
export function PaletteSwatches({ palette }: { palette: readonly string[] }) {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      accessible
      aria-label={t('moodboards.paletteLabel', { colors: palette.join(', ') })}
      className="-mx-0.5 flex-row flex-wrap justify-center gap-y-2"
    >
      {palette.map((color, index) => (
        <View key={index} className="w-1/5 gap-1">
          <View className="mx-0.5 aspect-[66/54]">
            <Svg width="100%" height="100%" viewBox="0 0 66 54">
              <Path d={ARCH_PATH} fill={color} stroke={colors.line} />
            </Svg>
          </View>
          <Text variant="micro" tone="muted" numberOfLines={1} adjustsFontSizeToFit className="text-center">
            {color}
          </Text>
        </View>
      ))}
    </View>
  );
}
