import { startOfDay } from 'date-fns/startOfDay';

import { isExpired } from '@/engine/decision/schedule';
import type { Rule } from '@/engine/model/rule';
import { toIsoString } from '@/engine/time';
import type { AppState } from '@/store/app-state';

import { selectIsAppMissing } from './use-app-info';
import { useStoreSelector } from './use-runtime';
import { useTime } from './use-time';

/** The first unmet condition that blocks every reply. */
export type Blocker =
  'noAccess' | 'disconnected' | 'storage' | 'noApps' | 'noRules' | 'rulesEnded' | 'noRuleInScope';

export function useBlocker(): Blocker | null {
  const { now } = useTime();
  return useStoreSelector((state) => findBlocker(state, now));
}

export function useWatchedAppCount(): number {
  return useStoreSelector((state) => getWatchedPackageNames(state).length);
}

/** Null if the log is empty: it may be off or cleared, so the count is unknown. */
export function useTodayReplyCount(): number | null {
  const midnight = toIsoString(startOfDay(useTime().now).getTime());
  return useStoreSelector(({ log }) =>
    log.length === 0
      ? null
      : log.filter((entry) => entry.outcome === 'replied' && entry.at >= midnight).length,
  );
}

function findBlocker(state: AppState, now: number): Blocker | null {
  if (!state.isAccessGranted) return 'noAccess';
  if (!state.isConnected) return 'disconnected';
  if (state.unreadableKeys.some((key) => key !== 'log')) return 'storage';

  const packageNames = getWatchedPackageNames(state);
  if (packageNames.length === 0) return 'noApps';

  const isActive = (rule: Rule) => rule.enabled && !isExpired(rule.expiresAt, now);
  const isInScope = ({ appScope }: Rule) =>
    appScope.length === 0 || appScope.some((name) => packageNames.includes(name));
  if (!state.rules.some((rule) => rule.enabled)) return 'noRules';
  if (!state.rules.some(isActive)) return 'rulesEnded';
  return state.rules.some((rule) => isActive(rule) && isInScope(rule)) ? null : 'noRuleInScope';
}

function getWatchedPackageNames(state: AppState): string[] {
  return state.watchedApps
    .filter((app) => app.watched && !selectIsAppMissing(state, app.packageName))
    .map((app) => app.packageName);
}
