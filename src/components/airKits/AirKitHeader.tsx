import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Text } from '@/components/ui/Text';
import type { AirKit } from '@/types/api';

import { AirKitPicture } from './AirKitPicture';
import { describeAirKit } from './describeAirKit';

export function AirKitHeader({ kit }: { kit: AirKit }) {
  const { t } = useTranslation();
  return (
    <View>
      <Text role="heading" variant="display">
        {kit.name}
      </Text>
      <Text variant="caption" tone="muted" className="pb-3 pt-0.5">
        {describeAirKit(t, kit)}
      </Text>
      <View>
        <AirKitPicture kit={kit} layout="banner" />
        {/* Outside the layout flow: a badge that moved the steppers would make the next tap miss. */}
        <View className="absolute left-2 top-2 flex-row">
          <SyncBadge resource="airkits" recordKey={kit.id} />
        </View>
      </View>
    </View>
  );
}
