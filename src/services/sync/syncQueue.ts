import type { ApiClient, CachedList } from '../apiClient';
import { ApiError, type Refusal } from '../apiError';
import type { QueryCache } from '../queryCache';
import type { SyncClock } from './clock';
import { applyMutations, compareUpdatedAt, filterMutations, getRecordKey, type Mutation } from './mutation';
import type { MutationStore } from './mutationStore';
import { SYNCED_RESOURCES, type SyncedRecords, type SyncedResource } from './resources';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export type UnsavedRecord<R extends SyncedResource> = Omit<SyncedRecords[R], 'updatedAt'>;

interface SyncQueueDependencies {
  api: ApiClient;
  cache: QueryCache;
  mutations: MutationStore;
  clock: SyncClock;
  closeSignal: AbortSignal;
  /** Called when the server refuses an edit, or holds a newer one (`stale_write`). */
  onRefusal: (refusal: Refusal) => void;
}

const getListKey = (resource: SyncedResource) => [`/${resource}`];

/** Records edits on the device and sends them to the server, oldest first and one at a time. */
export class SyncQueue {
  private runningFlush: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private readonly resourcesToRefetch = new Set<SyncedResource>();

  constructor(private readonly dependencies: SyncQueueDependencies) {
    dependencies.closeSignal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  /** The server's last known records with the unsent edits applied. */
  getRecords<R extends SyncedResource>(resource: R): SyncedRecords[R][] {
    const mutations = filterMutations(resource, Object.values(this.dependencies.mutations.state.getState()));
    return applyMutations(resource, this.getCachedRecords(resource) ?? [], mutations);
  }

  /** Resolves when the edit is in device storage; sending continues in the background. */
  saveRecord<R extends SyncedResource>(resource: R, record: UnsavedRecord<R>): Promise<void> {
    return this.enqueue(resource, 'put', record);
  }

  deleteRecord<R extends SyncedResource>(resource: R, record: UnsavedRecord<R>): Promise<void> {
    return this.enqueue(resource, 'delete', record);
  }

  /** Resolves when nothing is left to send, or when a transient failure has scheduled a retry. */
  flush(): Promise<void> {
    this.retryDelayMs = MIN_RETRY_DELAY_MS;
    return this.startFlush();
  }

  private startFlush(): Promise<void> {
    clearTimeout(this.retryTimer);
    // The `then` defers the loop until `runningFlush` is assigned, since the loop resets it.
    this.runningFlush ??= Promise.resolve().then(() => this.sendQueuedMutations());
    return this.runningFlush;
  }

  private async enqueue<R extends SyncedResource>(
    resource: R,
    method: Mutation['method'],
    fields: UnsavedRecord<R>,
  ) {
    try {
      await this.putWithNewTimestamp({ resource, method, record: fields as SyncedRecords[R] });
    } finally {
      void this.flush();
    }
  }

  private putWithNewTimestamp<R extends SyncedResource>({ resource, method, record }: Mutation<R>) {
    const { clock, mutations } = this.dependencies;
    const knownRecord = this.getCachedRecords(resource)?.find(
      (other) => getRecordKey(resource, other) === getRecordKey(resource, record),
    );
    const updatedAt = clock.createTimestamp(knownRecord?.updatedAt);
    return mutations.put({ resource, method, record: { ...record, updatedAt } });
  }

  /** An edit made after the clock was set forward while offline would win over every later edit. */
  private async correctFutureTimestamps(): Promise<void> {
    const { api, clock } = this.dependencies;
    const listMutationsAhead = () =>
      this.listPendingMutations().filter(({ record }) => clock.isAheadOfServer(record.updatedAt));
    if (listMutationsAhead().length === 0) return;
    // Only a new Date header tells a changed clock from elapsed time.
    await api.sendRequest('get', '/me');
    await Promise.all(listMutationsAhead().map((mutation) => this.putWithNewTimestamp(mutation)));
  }

  private async sendQueuedMutations(): Promise<void> {
    const { cache, closeSignal } = this.dependencies;
    try {
      await this.correctFutureTimestamps();
      for (let [mutation] = this.listPendingMutations(); mutation; [mutation] = this.listPendingMutations()) {
        await this.sendMutation(mutation);
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } catch {
      if (!closeSignal.aborted) this.retryTimer = setTimeout(() => void this.startFlush(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
    this.runningFlush = null;

    for (const resource of this.resourcesToRefetch) {
      void cache.queryClient.invalidateQueries({ queryKey: getListKey(resource), refetchType: 'all' });
    }
    this.resourcesToRefetch.clear();
  }

  /** Oldest first, without refused mutations. Empty once the account is closed. */
  private listPendingMutations(): Mutation[] {
    const { mutations, closeSignal } = this.dependencies;
    if (closeSignal.aborted) return [];
    return Object.values(mutations.state.getState())
      .filter((mutation) => !mutation.refusal)
      .sort((first, second) => compareUpdatedAt(first.record, second.record));
  }

  private async sendMutation<R extends SyncedResource>(mutation: Mutation<R>): Promise<void> {
    const { api, mutations } = this.dependencies;
    try {
      const returnedRecord = await SYNCED_RESOURCES[mutation.resource][mutation.method](api, mutation.record);
      await this.storeConfirmation({ ...mutation, record: returnedRecord || mutation.record });
      if (mutations.isLatest(mutation)) await mutations.remove(mutation);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient || error.status === 401) throw error;
      await this.handleRefusal(mutation, { code: error.code, message: error.message });
    }
  }

  private async storeConfirmation<R extends SyncedResource>(mutation: Mutation<R>): Promise<void> {
    const { queryClient, persistQuery } = this.dependencies.cache;
    const { resource } = mutation;
    const queryKey = getListKey(resource);
    if (queryClient.isFetching({ queryKey }) > 0 || !this.getCachedRecords(resource)) {
      this.resourcesToRefetch.add(resource);
    }
    // A running fetch may have read the list before this write, and would undo it.
    await queryClient.cancelQueries({ queryKey });
    const items = applyMutations(resource, this.getCachedRecords(resource) ?? [], [mutation]);
    queryClient.setQueryData(queryKey, { etag: null, items });
    await persistQuery(queryKey);
  }

  private async handleRefusal(mutation: Mutation, refusal: Refusal): Promise<void> {
    const { mutations, closeSignal, onRefusal } = this.dependencies;
    if (closeSignal.aborted || !mutations.isLatest(mutation)) return;
    if (refusal.code === 'stale_write') {
      this.resourcesToRefetch.add(mutation.resource);
      await mutations.remove(mutation);
    } else {
      await mutations.put({ ...mutation, refusal });
    }
    onRefusal(refusal);
  }

  private getCachedRecords<R extends SyncedResource>(resource: R): SyncedRecords[R][] | undefined {
    return this.dependencies.cache.queryClient.getQueryData<CachedList<SyncedRecords[R]>>(
      getListKey(resource),
    )?.items;
  }
}
