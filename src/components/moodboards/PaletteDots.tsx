import Svg, { Circle } from 'react-native-svg';

import { colors } from '@/config/theme';

const DIAMETER = 22;
const STEP = 16;

/** A decorative row of overlapping colours. */
export function PaletteDots({ palette }: { palette: readonly string[] }) {
  return (
    <Svg width={DIAMETER + STEP * (palette.length - 1)} height={DIAMETER} aria-hidden>
      {palette.map((color, index) => (
        <Circle
          key={index}
          cx={DIAMETER / 2 + index * STEP}
          cy={DIAMETER / 2}
          r={DIAMETER / 2 - 1}
          fill={color}
          stroke={colors.card}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
