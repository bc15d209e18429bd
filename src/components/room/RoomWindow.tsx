import { G, Path } from 'react-native-svg';

import { WINDOW_ASPECT_RATIO, type WindowPlacement } from '@/domain/roomContents';

import { roomColors } from './roomColors';

// The paths are in hundredths of the window's width: native renderers flatten curves coarsely at unit scale.
const PATH_SCALE = 'scale(0.01)';
const HEIGHT = WINDOW_ASPECT_RATIO * 100;
const ARCH_PATH = `M0 ${HEIGHT}V50a50 50 0 0 1 100 0V${HEIGHT}Z`;
const GLAZING_BARS_PATH = `M50 0V${HEIGHT}M0 62H100`;
const SILL_PATH = `M-7 ${HEIGHT + 2}H107`;
const PANES_PATH = `M0 59V50A50 50 0 0 1 47 0V59ZM53 59V0A50 50 0 0 1 100 50V59ZM0 65H47V${HEIGHT}H0ZM53 65H100V${HEIGHT}H53Z`;

/** An arched window and the sunlight that it casts on the floor. */
export function RoomWindow({ placement, skyFill }: { placement: WindowPlacement; skyFill: string }) {
  return (
    <>
      <Path
        d={PANES_PATH}
        transform={`matrix(${placement.sunlightMatrix.join(' ')}) ${PATH_SCALE}`}
        fill={roomColors.sunlight}
        fillOpacity={0.3}
      />
      <G
        transform={`matrix(${placement.wallMatrix.join(' ')}) ${PATH_SCALE}`}
        stroke={roomColors.windowFrame}
      >
        <Path d={ARCH_PATH} fill={skyFill} strokeWidth={7} strokeLinejoin="round" />
        <Path d={GLAZING_BARS_PATH} fill="none" strokeWidth={3.5} />
        <Path d={SILL_PATH} fill="none" strokeWidth={8} strokeLinecap="round" />
      </G>
    </>
  );
}
