import type { Blocker } from '@/hooks/use-reply-status';

export const BLOCKER_TEXT: Record<Blocker, string> = {
  noAccess: 'Needs notification access',
  disconnected: 'Waiting for Android to reconnect',
  storage: 'Some saved data can’t be opened',
  noApps: 'Choose an app to watch',
  noRules: 'Add or turn on a rule to start',
  rulesEnded: 'Your rules are past their end date',
  noRuleInScope: 'No rule covers the apps you watch',
};
