import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/config/theme';

import { ScreenList } from './ScreenList';

interface PagedListProps<Item> extends ComponentProps<typeof ScreenList<Item>> {
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'> & {
    refetch: () => Promise<unknown>;
    fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
  };
}

/** A ScreenList over an infinite query, with pull to refresh and the next page at the end. */
export function PagedList<Item extends { id: string }>({ query, ...props }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const fetchNextPage = () => query.fetchNextPage({ cancelRefetch: false });
  // The button covers a failed page, and an end that was reached during a refetch.
  const footer = query.isFetchingNextPage ? (
    <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} className="h-14" />
  ) : (
    <TextButton label={t('quotes.showMore')} onPress={fetchNextPage} className="mt-3" />
  );
  return (
    <ScreenList
      keyExtractor={(item) => item.id}
      onRefresh={query.refetch}
      onEndReached={query.hasNextPage && !query.isFetchNextPageError ? fetchNextPage : undefined}
      ListFooterComponent={query.hasNextPage ? footer : null}
      {...props}
    />
  );
}
