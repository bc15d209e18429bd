import { clsx } from 'clsx';
import { type Dispatch, memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import {
  calculateCarbonKg,
  calculateEstimate,
  type EstimateContent,
  type LineSnapshot,
} from '@/domain/estimate';
import { areLinesEqual, type DraftAction, refreshLines } from '@/domain/estimateDraft';
import type { RoomSize } from '@/domain/roomSize';
import { useMaterials, useMaterialsById } from '@/hooks/useCatalog';
import { showToast } from '@/services/toast';
import type { RoomType } from '@/types/api';
import { formatRupeeRange } from '@/utils/formatNumber';
import { formatCarbon, formatContractorRange } from '@/utils/formatQuantity';

interface RefreshPricesProps {
  lines: readonly LineSnapshot[];
  roomType: RoomType;
  size: RoomSize;
  dispatch: Dispatch<DraftAction>;
}

/** Offers the catalog's current prices for a saved estimate, and shows both totals before applying them. */
export const RefreshPrices = memo(function RefreshPrices({
  lines,
  roomType,
  size,
  dispatch,
}: RefreshPricesProps) {
  const { t } = useTranslation();
  const { refetch, isFetching, isError } = useMaterials();
  const [isOpen, setIsOpen] = useState(false);
  const refreshedLines = refreshLines(lines, useMaterialsById());
  const isOutdated = !areLinesEqual(lines, refreshedLines);
  const closeSheet = () => setIsOpen(false);

  function openSheet(): void {
    void refetch();
    setIsOpen(true);
  }

  function applyPrices(): void {
    closeSheet();
    dispatch({ type: 'setLines', lines: refreshedLines });
    showToast(t('estimates.prices.applied'));
  }

  function getStatusMessage(): string {
    if (isFetching) return t('estimates.prices.checking');
    if (isError) return t('estimates.prices.cached');
    return t(isOutdated ? 'estimates.prices.changed' : 'estimates.prices.upToDate');
  }

  return (
    <>
      <View
        className={clsx(
          'flex-row items-center gap-3 rounded-field px-3.5 py-1',
          isOutdated ? 'bg-amber-fill' : 'bg-fill',
        )}
      >
        <Text variant="caption" tone={isOutdated ? 'amber-ink' : 'secondary'} className="flex-1">
          {t(isOutdated ? 'estimates.prices.changed' : 'estimates.prices.kept')}
        </Text>
        <TextButton label={t('estimates.prices.refresh')} onPress={openSheet} className="max-w-[50%]" />
      </View>
      {isOpen && (
        <Sheet
          title={t('estimates.prices.refresh')}
          subtitle={getStatusMessage()}
          footer={
            <>
              {isOutdated && <Button label={t('estimates.prices.apply')} onPress={applyPrices} />}
              <Button variant="secondary" label={t('estimates.prices.keep')} onPress={closeSheet} />
            </>
          }
          onClose={closeSheet}
        >
          <ListGroup>
            <TotalRow
              label={t('estimates.prices.before')}
              content={calculateEstimate(roomType, size, lines)}
            />
            {isOutdated && (
              <TotalRow
                label={t('estimates.prices.after')}
                content={calculateEstimate(roomType, size, refreshedLines)}
              />
            )}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
});

function TotalRow({ label, content }: { label: string; content: EstimateContent }) {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-0.5 p-3.5">
      <Text variant="caption" weight="medium" tone="secondary">
        {label}
      </Text>
      <Text variant="title">{formatRupeeRange(content.totalLowInr, content.totalHighInr)}</Text>
      <Text variant="caption" tone="muted">
        {t('estimates.contractor.short', { range: formatContractorRange(content.lines) })} ·{' '}
        {formatCarbon(calculateCarbonKg(content.lines))}
      </Text>
    </View>
  );
}
