import { useQuery } from '@tanstack/react-query';

import { createQuoteCountsQuery } from '@/services/quotes';
import type { QuoteCounts } from '@/types/api';

import { useAccount } from './useAccount';

const ZERO_COUNTS: QuoteCounts = { unreadReplyCount: 0, newRequestCount: 0 };

/** Both counts are 0 until they are known. */
export function useQuoteCounts(): QuoteCounts {
  return useQuery(createQuoteCountsQuery(useAccount().api)).data ?? ZERO_COUNTS;
}
