import type { Services } from '@/services/types';

import type { StateStore } from './app-state';
import type { Persistence } from './persistence';
import type { RepostFilter } from './repost-filter';

/** What the actions and the notification handler of one process share. */
export interface StoreContext {
  store: StateStore;
  services: Services;
  persistence: Persistence;
  repostFilter: RepostFilter;
  /** Counts uses of "Delete all data", so that work in progress can tell that it is obsolete. */
  deletionCount: number;
  /** Epoch milliseconds, or null before this process has pruned. */
  lastPrunedAt: number | null;
}
