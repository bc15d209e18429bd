import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Footer } from '@/components/layout/Footer';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { parseDimension } from '@/domain/dimensionEntry';
import { calculateCarbonKg, type EstimateContent } from '@/domain/estimate';
import type { EstimateDraft } from '@/domain/estimateDraft';
import { DIMENSION_NAMES } from '@/domain/roomSize';
import { formatRupeeRange } from '@/utils/formatNumber';
import { formatCarbon, formatContractorRange } from '@/utils/formatQuantity';

interface EstimateFooterProps {
  draft: EstimateDraft;
  content: EstimateContent | null;
  isSaved: boolean;
  onSave: () => void;
  onOpenBreakdown: () => void;
}

/** The total, or the next step towards one. */
function getSummary(t: TFunction, draft: EstimateDraft, content: EstimateContent | null) {
  if (content) {
    return {
      title: formatRupeeRange(content.totalLowInr, content.totalHighInr),
      caption: `${t('estimates.footer.withLabour')} · ${formatCarbon(calculateCarbonKg(content.lines))}`,
    };
  }
  const invalidName = DIMENSION_NAMES.find((name) => {
    const { error } = parseDimension(name, draft.dimensions[name]);
    return error !== null && error !== 'missing';
  });
  if (invalidName) {
    return {
      title: t(`estimates.footer.check.${invalidName}`),
      caption: t('estimates.footer.totalWhenValid'),
    };
  }
  return {
    title: t(draft.size ? 'estimates.footer.addMaterial' : 'estimates.footer.enterSize'),
    caption: t('estimates.footer.totalWhenComplete'),
  };
}

export function EstimateFooter({ draft, content, isSaved, onSave, onOpenBreakdown }: EstimateFooterProps) {
  const { t } = useTranslation();
  const { title, caption } = getSummary(t, draft, content);
  return (
    <Footer
      banner={
        content && <ContractorBanner range={formatContractorRange(content.lines)} onPress={onOpenBreakdown} />
      }
    >
      <View accessible aria-live="polite" className="flex-1">
        <Text variant="title">{title}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </View>
      <Button
        label={t(isSaved ? 'estimates.footer.saved' : 'common.save')}
        disabled={!content || isSaved}
        onPress={onSave}
        className="min-w-[84px]"
      />
    </Footer>
  );
}

function ContractorBanner({ range, onPress }: { range: string; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t('estimates.contractor.label');
  return (
    <Pressable
      role="button"
      aria-label={`${label} ${range}. ${t('estimates.breakdown.title')}`}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 bg-fill px-5 py-1 active:bg-tint"
    >
      <View className="flex-1 flex-row flex-wrap gap-x-1">
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="caption" weight="semibold">
          {range}
        </Text>
      </View>
      <Icon name="chevron-up" size={17} />
    </Pressable>
  );
}
