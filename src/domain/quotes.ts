import type { QuoteRequest, QuoteState, QuoteStatus, Surface, Timeline } from '@/types/api';

import { SURFACES } from './enums';
import { calculateContractorRange } from './estimate';
import { filterVendorLines } from './vendors';

export const TIMELINES: readonly Timeline[] = ['within_1_month', '1_to_3_months', 'later'];
export const OPEN_STATUSES: readonly QuoteStatus[] = ['sent', 'viewed'];

/** An open request can be withdrawn, quoted or declined, and blocks another request to the same vendor. */
export function isOpenRequest({ status }: Pick<QuoteState, 'status'>): boolean {
  return OPEN_STATUSES.includes(status);
}

export interface QuoteComparison {
  amountInr: number;
  lowInr: number;
  highInr: number;
  position: 'below' | 'within' | 'above';
  /** The surfaces of the compared lines, in display order. */
  surfaces: Surface[];
}

/** The quote against the contractor range of the estimate's lines in the vendor's categories, if there are any. */
export function compareQuote({
  replyAmountInr: amountInr,
  vendor,
  estimateSnapshot,
}: Pick<QuoteRequest, 'replyAmountInr' | 'vendor' | 'estimateSnapshot'>): QuoteComparison | null {
  const lines = filterVendorLines(vendor, estimateSnapshot?.lines ?? []);
  if (amountInr === null || lines.length === 0) return null;

  const { lowInr, highInr } = calculateContractorRange(lines);
  const outsidePosition = amountInr < lowInr ? 'below' : 'above';
  return {
    amountInr,
    lowInr,
    highInr,
    position: amountInr >= lowInr && amountInr <= highInr ? 'within' : outsidePosition,
    surfaces: SURFACES.filter((surface) => lines.some((line) => line.surface === surface)),
  };
}

const SCALE_MARGIN_PERCENT = 16;

/** The range's ends and the amount as percentages of a linear scale that contains all three, with equal margins. */
export function calculateScalePercents({ amountInr, lowInr, highInr }: QuoteComparison) {
  const minInr = Math.min(amountInr, lowInr);
  const spanInr = Math.max(amountInr, highInr) - minInr;
  const convertToPercent = (valueInr: number) =>
    SCALE_MARGIN_PERCENT +
    (spanInr === 0 ? 0.5 : (valueInr - minInr) / spanInr) * (100 - 2 * SCALE_MARGIN_PERCENT);
  return {
    lowPercent: convertToPercent(lowInr),
    highPercent: convertToPercent(highInr),
    amountPercent: convertToPercent(amountInr),
  };
}
