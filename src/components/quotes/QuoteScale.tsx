import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { calculateScalePercents, type QuoteComparison } from '@/domain/quotes';
import { formatRupeeRange } from '@/utils/formatNumber';

/** The quote as a marker against the contractor range, and the same in words. */
export function QuoteScale({ comparison }: { comparison: QuoteComparison }) {
  const { t } = useTranslation();
  const { lowPercent, highPercent, amountPercent } = calculateScalePercents(comparison);
  const [first, second] = comparison.surfaces.map((surface) => t(`quotes.comparison.surface.${surface}`));
  const surfaceLabels = [first, t('quotes.comparison.twoSurfaces', { first, second })];

  return (
    <View className="gap-1 pt-1">
      <View aria-hidden className="h-4 justify-center">
        <View className="h-1.5 rounded-full bg-ink/10" />
        <View
          className="absolute top-[5px] h-1.5 min-w-1.5 rounded-full bg-success/40"
          style={{ left: `${lowPercent}%`, width: `${highPercent - lowPercent}%` }}
        />
        <View
          className="absolute top-0 -ml-2 h-4 w-4 rounded-full border-[3px] border-card bg-primary"
          style={{ left: `${amountPercent}%` }}
        />
      </View>
      <Text variant="caption" tone="muted">
        {t(`quotes.comparison.${comparison.position}`, {
          range: formatRupeeRange(comparison.lowInr, comparison.highInr),
          surfaces: surfaceLabels[comparison.surfaces.length - 1] ?? t('quotes.comparison.allSurfaces'),
        })}
      </Text>
    </View>
  );
}
