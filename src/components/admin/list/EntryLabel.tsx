import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { Section } from '@/domain/admin/sections';
import type { EntrySummary } from '@/domain/admin/summaries';

export const SECTION_ICONS: Record<Section, IconName> = {
  materials: 'layers-outline',
  plants: 'leaf-outline',
  vendors: 'storefront-outline',
  styles: 'color-palette-outline',
  templates: 'grid-outline',
  cities: 'location-outline',
};

/** An entry's thumbnail, title and caption, for a `flex-row` parent. */
export function EntryLabel({ section, summary }: { section: Section; summary: EntrySummary }) {
  return (
    <>
      {summary.thumbnailUrl ? (
        <Picture
          source={summary.thumbnailUrl}
          fit={section === 'plants' ? 'cutout' : 'cover'}
          className="h-12 w-12 rounded-picture"
        />
      ) : (
        <View className="h-12 w-12 items-center justify-center rounded-picture bg-tint">
          <Icon name={SECTION_ICONS[section]} size={22} color="primary" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {summary.title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={section === 'styles' ? 1 : 2}>
          {summary.caption}
        </Text>
      </View>
    </>
  );
}
