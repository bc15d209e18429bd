import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { colors, fontFamilies } from '@/config/theme';

const ARCH_PATH = 'M1 46V27A26 26 0 0 1 27 1H39A26 26 0 0 1 65 27V46a7 7 0 0 1-7 7H8a7 7 0 0 1-7-7Z';

/** Arched swatches, five to a row. Each hex value scales with its swatch, so it fits at any width. */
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
        <View key={index} className="aspect-square w-1/5">
          <Svg width="100%" height="100%" viewBox="-2 0 70 70">
            <Path d={ARCH_PATH} fill={color} stroke={colors.line} />
            <SvgText
              x={33}
              y={68}
              textAnchor="middle"
              fontFamily={fontFamilies.inter}
              fontSize={12}
              fill={colors.muted}
            >
              {color}
            </SvgText>
          </Svg>
        </View>
      ))}
    </View>
  );
}
