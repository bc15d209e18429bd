import { clsx } from 'clsx';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { roomPictures } from '@/config/pictures';
import { useAirKitPlants } from '@/hooks/useAirKits';
import type { AirKit } from '@/types/api';

const LAYOUTS = {
  banner: { className: 'h-[150px] rounded-card px-4', maxPlantCount: 5, maxPlantHeight: 134 },
  thumbnail: {
    className: 'min-h-[88px] w-[96px] rounded-[15px] px-1.5',
    maxPlantCount: 2,
    maxPlantHeight: 72,
  },
} as const;

// True proportions would make a 30 cm plant beside a 180 cm one unrecognizable.
const MIN_PLANT_SCALE = 0.5;
// The images are square, with transparent margins that neighbours can share.
const OVERLAP_RATIO = 0.1;

/** The kit's first plants side by side, scaled by `sizeCm`; for an empty kit, its room. */
export function AirKitPicture({ kit, layout }: { kit: AirKit; layout: keyof typeof LAYOUTS }) {
  const { className, maxPlantCount, maxPlantHeight } = LAYOUTS[layout];
  const plants = useAirKitPlants(kit).slice(0, maxPlantCount);
  if (plants.length === 0)
    return <Picture source={roomPictures[kit.room]} fit="room" className={className} />;

  const maxSizeCm = Math.max(...plants.map((plant) => plant.sizeCm));
  return (
    <View className={clsx('justify-center overflow-hidden bg-fill', className)}>
      <View className="flex-row items-end justify-center">
        {plants.map(({ id, sizeCm, thumbnailUrl }) => {
          const width = maxPlantHeight * (MIN_PLANT_SCALE + ((1 - MIN_PLANT_SCALE) * sizeCm) / maxSizeCm);
          return (
            <View key={id} className="shrink" style={{ width, marginHorizontal: -width * OVERLAP_RATIO }}>
              <Picture source={thumbnailUrl} fit="cutout" className="aspect-square w-full !bg-transparent" />
            </View>
          );
        })}
      </View>
    </View>
  );
}
