import type { Refusal } from '../apiError';
import { SYNCED_RESOURCES, type SyncedRecords, type SyncedResource } from './resources';

/** An edit that the server has not confirmed. Its timestamp is `record.updatedAt`. */
export interface Mutation<R extends SyncedResource = SyncedResource> {
  resource: R;
  method: 'put' | 'delete';
  record: SyncedRecords[R];
  /** Set when the server refused the edit; the mutation is then not sent again. */
  refusal?: Refusal;
}

export function getRecordKey<R extends SyncedResource>(resource: R, record: SyncedRecords[R]): string {
  return SYNCED_RESOURCES[resource].getKey(record);
}

export function getMutationId(resource: SyncedResource, recordKey: string): string {
  return `${resource}/${recordKey}`;
}

export function filterMutations<R extends SyncedResource>(resource: R, mutations: Mutation[]): Mutation<R>[] {
  return mutations.filter((mutation): mutation is Mutation<R> => mutation.resource === resource);
}

/** The records with the mutations applied, newest first. A refused deletion leaves its record visible. */
export function applyMutations<R extends SyncedResource>(
  resource: R,
  records: SyncedRecords[R][],
  mutations: Mutation<R>[],
): SyncedRecords[R][] {
  if (mutations.length === 0) return records;
  const recordsByKey = new Map(records.map((record) => [getRecordKey(resource, record), record]));
  for (const { method, record, refusal } of mutations) {
    if (method === 'delete' && !refusal) recordsByKey.delete(getRecordKey(resource, record));
    else recordsByKey.set(getRecordKey(resource, record), record);
  }
  return [...recordsByKey.values()].sort((first, second) => compareUpdatedAt(second, first));
}

export function compareUpdatedAt(first: { updatedAt: string }, second: { updatedAt: string }): number {
  return Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
}
