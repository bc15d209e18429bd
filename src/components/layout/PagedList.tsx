import type { ComponentProps } from 'react';

import { ScreenList } from './ScreenList';
import { type PagedQuery, useNextPage } from './useNextPage';

interface PagedListProps<Item> extends ComponentProps<typeof ScreenList<Item>> {
  query: PagedQuery & { refetch: () => Promise<unknown> };
}

/** A ScreenList over an infinite query, with pull to refresh and the next page at the end. */
export function PagedList<Item extends { id: string }>({ query, ...props }: PagedListProps<Item>) {
  const nextPageProps = useNextPage(query);
  return (
    <ScreenList keyExtractor={(item) => item.id} onRefresh={query.refetch} {...nextPageProps} {...props} />
  );
}
