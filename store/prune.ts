import { pruneLog } from '@/engine/activity-log';
import { filterOnceRuleIds, isWithinDay, pruneMarks } from '@/engine/decision/reply-history';

import { areSettingsTrusted } from './app-state';
import type { StoreContext } from './store-context';

/** Removes expired log entries and cooldown marks, and completes an interrupted erasure. */
export async function pruneData(context: StoreContext): Promise<void> {
  const { store, services, persistence, repostFilter } = context;
  const state = store.getState();
  // The default retention may be shorter than the one that the owner chose.
  if (!persistence.isLoaded('settings') || !areSettingsTrusted(state)) return;

  const { settings, rules } = state;
  const areRulesLoaded = persistence.isLoaded('rules');
  const now = services.clock.now();
  const ruleIds = new Set(rules.map((rule) => rule.id));
  const mayRuleExist = (ruleId: string) => !areRulesLoaded || ruleIds.has(ruleId);
  context.lastPrunedAt = now;
  repostFilter.prune(now);
  await Promise.all([
    persistence.update('cooldowns', (marks) =>
      pruneMarks(filterOnceRuleIds(marks, mayRuleExist), now),
    ),
    persistence.update('log', (log) => pruneLog(log, settings, now)),
  ]);
  // A corrupt copy cannot be parsed, so its previews can only be erased together with it.
  if (!settings.storePreview || settings.logRetentionDays === 0) {
    await persistence.removeCorruptCopy('log');
  }
}

export async function pruneDataDaily(context: StoreContext): Promise<void> {
  const { lastPrunedAt, services } = context;
  if (lastPrunedAt === null || !isWithinDay(lastPrunedAt, services.clock.now())) {
    await pruneData(context);
  }
}
