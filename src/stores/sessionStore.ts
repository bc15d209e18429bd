import { create } from 'zustand';

import type { Account } from '@/services/account';

interface SessionState {
  /** Null while signed out. Only services/session.ts sets it. */
  account: Account | null;
}

export const useSessionStore = create<SessionState>(() => ({ account: null }));
