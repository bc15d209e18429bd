import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Picture } from '@/components/ui/Picture';
import type { Plant } from '@/types/api';

export function PlantHero({ plant }: { plant: Plant }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="items-center bg-fill pb-10" style={{ paddingTop: insets.top + 8 }}>
      <Picture
        source={plant.imageUrl}
        placeholderUrl={plant.thumbnailUrl}
        fit="cutout"
        label={plant.name}
        className="aspect-square w-2/3"
      />
    </View>
  );
}
