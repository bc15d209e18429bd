import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserStorage } from '../deviceStorage';
import { getMutationId, getRecordKey, type Mutation } from './mutation';

export interface MutationStore {
  /** The latest mutation of each record, by `getMutationId`. */
  state: StoreApi<Record<string, Mutation>>;
  /** Replaces the record's mutation in memory at once, and resolves when it is in device storage. */
  put: (mutation: Mutation) => Promise<void>;
  remove: (mutation: Mutation) => Promise<void>;
  /** False once a later edit of the same record has replaced the mutation. */
  isLatest: (mutation: Mutation) => boolean;
}

const getId = ({ resource, record }: Mutation) => getMutationId(resource, getRecordKey(resource, record));

/** Each mutation has its own storage key, so no value nears Android's 2 MB limit. */
export async function openMutationStore(storage: UserStorage): Promise<MutationStore> {
  const storedMutations = await storage.readAllJson<Mutation>();
  const state = createStore(() =>
    Object.fromEntries(storedMutations.map((mutation) => [getId(mutation), mutation])),
  );

  return {
    state,
    put(mutation) {
      state.setState({ [getId(mutation)]: mutation });
      return storage.setItem(getId(mutation), JSON.stringify(mutation));
    },
    remove(mutation) {
      state.setState(({ [getId(mutation)]: _removed, ...others }) => others, true);
      return storage.removeItem(getId(mutation));
    },
    isLatest: (mutation) => state.getState()[getId(mutation)] === mutation,
  };
}
