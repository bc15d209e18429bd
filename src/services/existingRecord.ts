import { ApiError } from './apiError';

/** A query keeps its data when a refetch fails. This drops it once the server says that the record is gone. */
export function getExistingRecord<Item>(query: {
  data: Item | undefined;
  error: Error | null;
}): Item | undefined {
  return query.error instanceof ApiError && query.error.status === 404 ? undefined : query.data;
}
