import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PictureTile } from '@/components/ui/PictureTile';

interface IconTileProps {
  title: string;
  caption: string;
  icon: IconName;
  texture: number;
  newCount?: number;
  onPress: () => void;
}

export function IconTile({ icon, texture, newCount = 0, ...props }: IconTileProps) {
  return (
    <PictureTile
      {...props}
      source={texture}
      className="flex-1"
      pictureClassName="h-[84px] items-center justify-center"
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-card">
        <Icon name={icon} size={22} color="primary" />
        <CountBadge count={newCount} className="absolute -right-1 -top-1" />
      </View>
    </PictureTile>
  );
}
