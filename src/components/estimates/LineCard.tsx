import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { gradients } from '@/config/theme';
import {
  type Alternative,
  type AlternativeContext,
  compareAlternatives,
  findAlternativeMaterials,
} from '@/domain/alternatives';
import { calculateLine, type LineSnapshot } from '@/domain/estimate';
import { indexById } from '@/domain/indexById';
import type { RoomSize } from '@/domain/roomSize';
import { formatRupeeRange } from '@/utils/formatNumber';
import { formatCarbon, formatQuantity, formatUnitRate } from '@/utils/formatQuantity';

import { getMaterialWarnings } from './materialWarnings';

interface LineCardProps {
  line: LineSnapshot;
  size: RoomSize | null;
  context: AlternativeContext;
  onChangeMaterial: () => void;
  onOpenMenu: () => void;
  onOpenAlternatives: (alternatives: Alternative[]) => void;
}

function formatLineFigures(snapshot: LineSnapshot, size: RoomSize | null): string {
  if (!size) return formatUnitRate(snapshot);
  const line = calculateLine(snapshot, size);
  return `${formatQuantity(line.unitsNeeded, line.unit)} · ${formatRupeeRange(line.lowInr, line.highInr)}`;
}

export function LineCard({
  line,
  size,
  context,
  onChangeMaterial,
  onOpenMenu,
  onOpenAlternatives,
}: LineCardProps) {
  const { t } = useTranslation();
  const material = indexById(context.materials).get(line.materialId);
  const warnings = material ? getMaterialWarnings(t, material, context.roomType, context.climateZone) : [];
  const alternativeMaterials = useMemo(() => findAlternativeMaterials(line, context), [line, context]);
  const alternatives = size ? compareAlternatives(line, alternativeMaterials, size) : [];
  const [bestAlternative] = alternatives;

  return (
    <Card className="overflow-hidden">
      <Pressable
        role="button"
        accessibilityHint={t('estimates.lines.change')}
        onPress={onChangeMaterial}
        className="flex-row items-center gap-3 p-3 active:bg-fill"
      >
        <LineThumbnail source={material?.thumbnailUrl} />
        <View className="flex-1">
          <Text variant="overline" tone="muted">
            {t(`enums.surface.${line.surface}`)}
          </Text>
          <Text variant="label" className="pr-7">
            {line.materialName}
          </Text>
          <Text variant="caption" tone="muted">
            {formatLineFigures(line, size)}
          </Text>
          {warnings.length > 0 && (
            <View className="mt-1 flex-row flex-wrap gap-1.5">
              {warnings.map((warning) => (
                <Badge key={warning} tone="amber" label={warning} />
              ))}
            </View>
          )}
        </View>
      </Pressable>
      <View className="absolute right-1 top-1">
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          color="muted"
          label={t('estimates.lines.options', { name: line.materialName })}
          onPress={onOpenMenu}
        />
      </View>
      {bestAlternative && (
        <SwapPrompt
          savedCarbonKg={bestAlternative.savedCarbonKg}
          onPress={() => onOpenAlternatives(alternatives)}
        />
      )}
    </Card>
  );
}

// Memoized, because a dimension edit re-renders every card and an image is its costliest part.
const LineThumbnail = memo(function LineThumbnail({ source }: { source: string | null | undefined }) {
  return <Picture source={source} className="h-[52px] w-[52px] rounded-picture" />;
});

function SwapPrompt({ savedCarbonKg, onPress }: { savedCarbonKg: number; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t('estimates.alternatives.prompt', { carbon: formatCarbon(savedCarbonKg) });
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className="px-3 pb-3 active:opacity-70">
      <LinearGradient
        colors={gradients.green}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        className="min-h-9 flex-row items-center gap-2 overflow-hidden rounded-picture px-3 py-1"
      >
        <Icon name="leaf" size={14} color="green-ink" />
        <Text variant="caption" weight="semibold" tone="green-ink" className="flex-1">
          {label}
        </Text>
        <Icon name="chevron-forward" size={16} color="green-ink" />
      </LinearGradient>
    </Pressable>
  );
}
