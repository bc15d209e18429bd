import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface CareTile {
  icon: IconName;
  label: string;
  value: string;
}

/** A row of facts. A tile that does not fit moves to the next row, so no value is clipped. */
export function CareTiles({ tiles }: { tiles: CareTile[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ icon, label, value }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          className="min-w-[27%] grow gap-0.5 p-3"
        >
          <Icon name={icon} color="primary" />
          <Text variant="caption" tone="muted" className="pt-1">
            {label}
          </Text>
          <Text variant="label">{value}</Text>
        </Card>
      ))}
    </View>
  );
}
