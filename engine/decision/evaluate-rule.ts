import { matchRule } from '../matching/match-rule';
import type { MessageText } from '../matching/message-text';
import { normalizeName } from '../matching/normalize';
import type { CooldownMark } from '../model/cooldown-mark';
import type { IncomingNotification } from '../model/incoming-notification';
import type { ConversationFilter, Rule } from '../model/rule';
import type { ElapsedTimeReader } from '../time';
import { isExpired, isScheduleActive } from './schedule';

/** The state of the phone when a message is handled. */
export interface Environment {
  /** Epoch milliseconds. */
  now: number;
  isDoNotDisturbOn: boolean;
  getElapsedMs: ElapsedTimeReader;
}

export interface RuleInput {
  notification: IncomingNotification;
  message: MessageText;
  mark: CooldownMark | undefined;
  environment: Environment;
}

/** A condition that fails for a rule whose text matches. */
export type FailedCondition =
  | 'group'
  | 'excludedConversation'
  | 'outsideSchedule'
  | 'expired'
  | 'doNotDisturbOff'
  | 'alreadyReplied';

export type RuleVerdict =
  'match' | 'disabled' | 'outOfScope' | 'noMatch' | 'timeout' | FailedCondition;

export function evaluateRule(rule: Rule, input: RuleInput): RuleVerdict {
  if (!rule.enabled) return 'disabled';
  if (rule.appScope.length > 0 && !rule.appScope.includes(input.notification.packageName)) {
    return 'outOfScope';
  }
  const status = matchRule(rule, input.message, input.environment.getElapsedMs);
  return status === 'match' ? (findFailedCondition(rule, input) ?? 'match') : status;
}

export function isTitleAllowed(filter: ConversationFilter | null, title: string): boolean {
  if (!filter) return true;
  const isListed = filter.titles.map(normalizeName).includes(normalizeName(title));
  return isListed === (filter.mode === 'allowlist');
}

function findFailedCondition(rule: Rule, input: RuleInput): FailedCondition | null {
  const { notification, mark, environment } = input;
  if (rule.skipGroups && notification.isGroup) return 'group';
  if (!isTitleAllowed(rule.conversationFilter, notification.conversationTitle)) {
    return 'excludedConversation';
  }
  if (rule.schedule && !isScheduleActive(rule.schedule, environment.now)) return 'outsideSchedule';
  if (isExpired(rule.expiresAt, environment.now)) return 'expired';
  if (rule.requiresDoNotDisturb && !environment.isDoNotDisturbOn) return 'doNotDisturbOff';
  if (rule.replyOnce && mark?.onceRuleIds.includes(rule.id)) return 'alreadyReplied';
  return null;
}
