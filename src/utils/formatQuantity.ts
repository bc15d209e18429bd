import { t } from 'i18next';

import { calculateContractorRange, calculateUnitsToBuy } from '@/domain/estimate';
import type { EstimateLine, MaterialUnit } from '@/types/api';

import { formatNumber, formatPriceRange, formatRupeeRange } from './formatNumber';

/** `142.1 sqft`, `10.6 litres`, `1 piece`. */
export function formatQuantity(unitCount: number, unit: MaterialUnit): string {
  const quantity = formatNumber(unitCount, 1);
  return t(`estimates.quantity.${unit}`, { count: Number(unitCount.toFixed(1)), quantity });
}

/** As formatQuantity, with litres and pieces rounded up: `11 litres`. */
export function formatQuantityToBuy(line: Pick<EstimateLine, 'unit' | 'unitsNeeded'>): string {
  return formatQuantity(calculateUnitsToBuy(line), line.unit);
}

/** `₹60–150 per sqft`. */
export function formatUnitRate(item: Pick<EstimateLine, 'unit' | 'priceMinInr' | 'priceMaxInr'>): string {
  return t('estimates.unitRate', {
    price: formatPriceRange(item.priceMinInr, item.priceMaxInr),
    unit: t(`enums.unit.${item.unit}`),
  });
}

/** `1,224 kg CO₂e`, with no-break spaces. */
export function formatCarbon(carbonKg: number): string {
  return `${formatNumber(carbonKg)}\u00A0kg\u00A0CO₂e`;
}

export function formatContractorRange(lines: readonly EstimateLine[]): string {
  const { lowInr, highInr } = calculateContractorRange(lines);
  return formatRupeeRange(lowInr, highInr);
}
