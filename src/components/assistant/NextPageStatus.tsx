import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { colors } from '@/config/theme';

export type PagedQuery = Pick<
  UseInfiniteQueryResult,
  'hasNextPage' | 'isFetching' | 'isFetchNextPageError' | 'fetchNextPage'
>;

/** For a list's `onEndReached`. After a failure only the button of NextPageStatus tries again. */
export function requestNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
}

export function NextPageStatus({ query }: { query: PagedQuery }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <View className="min-h-14 justify-center">
      {query.isFetching ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      ) : (
        <TextButton label={t('assistant.loadOlder')} onPress={() => void query.fetchNextPage()} />
      )}
    </View>
  );
}
