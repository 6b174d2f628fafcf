import { createMessageText } from '../matching/message-text';
import { normalizeName } from '../matching/normalize';
import type { CooldownMark } from '../model/cooldown-mark';
import {
  type IncomingNotification,
  getConversationKey,
  getSentAt,
} from '../model/incoming-notification';
import type { Reason } from '../model/log-entry';
import type { Rule } from '../model/rule';
import type { Settings } from '../model/settings';
import { type WatchedApp, findApp, isAppWatched } from '../model/watched-app';
import { MINUTE_MS } from '../time';
import { type Environment, type RuleInput, type RuleVerdict, evaluateRule } from './evaluate-rule';
import { expandPlaceholders } from './placeholders';
import { findMark, isEcho, isInCooldown, isRateLimited, isWithinDay } from './reply-history';

const MAX_MESSAGE_AGE_MS = 10 * MINUTE_MS;

export interface DecisionState {
  settings: Settings;
  /** In `position` order. */
  rules: Rule[];
  watchedApps: WatchedApp[];
  cooldowns: CooldownMark[];
}

/** A null `reason` means that `rule` replies with `text`. */
export type ReplyDecision =
  | { reason: null; rule: Rule; text: string; timedOutRuleIds: string[] }
  | { reason: Reason; rule: Rule | null; timedOutRuleIds: string[] };

type Selection = { timedOutRuleIds: string[] } & (
  { reason: null; rule: Rule } | { reason: Reason; rule: Rule | null }
);

/** Runs the checks in order, and returns the reply or the first check that failed. */
export function decideReply(
  notification: IncomingNotification,
  state: DecisionState,
  environment: Environment,
): ReplyDecision {
  const { now } = environment;
  const reason = findFailedPrecondition(notification, state, now);
  if (reason) return { reason, rule: null, timedOutRuleIds: [] };

  const input = createRuleInput(notification, state, environment);
  const selection = selectRule(state.rules, input);
  if (selection.reason) return selection;

  if (isInCooldown(state.cooldowns, notification, selection.rule, now)) {
    return { ...selection, reason: 'cooldown' };
  }
  if (isRateLimited(input.mark, now)) return { ...selection, reason: 'rateLimit' };

  const appLabel = findApp(state.watchedApps, notification.packageName)?.label ?? '';
  const sender = notification.sender || notification.conversationTitle;
  return { ...selection, text: expandPlaceholders(selection.rule.reply, sender, appLabel) };
}

/** Evaluates every rule, including those after the one that `decideReply` selects. */
export function evaluateAllRules(
  notification: IncomingNotification,
  state: DecisionState,
  environment: Environment,
): { rule: Rule; verdict: RuleVerdict }[] {
  const input = createRuleInput(notification, state, environment);
  return state.rules.map((rule) => ({ rule, verdict: evaluateRule(rule, input) }));
}

export function isConversationExcluded(settings: Settings, conversationKey: string): boolean {
  return settings.excludedConversations.map(normalizeName).includes(normalizeName(conversationKey));
}

function findFailedPrecondition(
  notification: IncomingNotification,
  { settings, watchedApps, cooldowns }: DecisionState,
  now: number,
): Reason | null {
  if (!settings.masterOn) return 'paused';
  if (!isAppWatched(watchedApps, notification.packageName)) return 'notWatched';
  if (notification.isSelf || isEcho(cooldowns, notification, now)) return 'selfMessage';
  if (!notification.hasRemoteInput) return 'noQuickReply';
  if (isStale(notification)) return 'staleMessage';
  if (isConversationExcluded(settings, getConversationKey(notification))) {
    return 'excludedConversation';
  }
  return null;
}

/** A message dated over a day ahead also counts: its reposts could not be recognized. */
function isStale(notification: IncomingNotification): boolean {
  const sentAt = getSentAt(notification);
  const { postedAt } = notification;
  return postedAt - sentAt > MAX_MESSAGE_AGE_MS || !isWithinDay(sentAt, postedAt);
}

function createRuleInput(
  notification: IncomingNotification,
  { cooldowns }: DecisionState,
  environment: Environment,
): RuleInput {
  const message = createMessageText(notification.text);
  return { notification, message, mark: findMark(cooldowns, notification), environment };
}

function selectRule(rules: Rule[], input: RuleInput): Selection {
  const timedOutRuleIds: string[] = [];
  let firstFailure: Selection | undefined;

  for (const rule of rules) {
    const verdict = evaluateRule(rule, input);
    if (verdict === 'noMatch' || verdict === 'disabled' || verdict === 'outOfScope') continue;
    if (verdict === 'match') return { reason: null, rule, timedOutRuleIds };
    if (verdict === 'timeout') {
      timedOutRuleIds.push(rule.id);
    } else {
      const reason = verdict === 'expired' ? 'outsideSchedule' : verdict;
      firstFailure ??= { reason, rule, timedOutRuleIds };
    }
  }
  return firstFailure ?? { reason: 'noMatch', rule: null, timedOutRuleIds };
}
