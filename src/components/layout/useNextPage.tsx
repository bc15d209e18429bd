import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/config/theme';

export interface PagedQuery extends Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'
> {
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
}

/** The list props that load an infinite query's next page at the end of the list. */
export function useNextPage(query: PagedQuery) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return {};
  const fetchNextPage = () => query.fetchNextPage({ cancelRefetch: false });
  return {
    onEndReached: query.isFetchNextPageError ? undefined : fetchNextPage,
    // The button covers a failed page, and an end that was reached during a refetch.
    ListFooterComponent: query.isFetchingNextPage ? (
      <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} className="h-14" />
    ) : (
      <TextButton label={t('common.showMore')} onPress={fetchNextPage} className="mt-3" />
    ),
  };
}
