import { pruneLog } from '@/engine/activity-log';
import { isWithinDay, pruneMarks } from '@/engine/decision/reply-history';

import { areSettingsTrusted } from './app-state';
import type { StoreContext } from './store-context';

/** Removes expired log entries and cooldown marks. `settings` must have been read. */
export async function pruneData(context: StoreContext): Promise<void> {
  const { store, services, persistence, repostFilter } = context;
  // The default retention may be shorter than the one that the owner chose.
  if (!areSettingsTrusted(store.getState())) return;

  const now = services.clock.now();
  context.lastPrunedAt = now;
  repostFilter.prune(now);
  await Promise.all([
    persistence.update('cooldowns', (marks) => pruneMarks(marks, now)),
    persistence.update('log', (log) => pruneLog(log, store.getState().settings, now)),
  ]);
}

export async function pruneDataDaily(context: StoreContext): Promise<void> {
  const { lastPrunedAt, services } = context;
  if (lastPrunedAt === null || !isWithinDay(lastPrunedAt, services.clock.now())) {
    await pruneData(context);
  }
}
