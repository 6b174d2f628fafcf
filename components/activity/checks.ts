import { REASON_TEXT } from '@/components/format/reason';
import type { LogEntry, Reason } from '@/engine/model/log-entry';

export interface Check {
  text: string;
  hasPassed: boolean;
}

const RULE_REASONS: Reason[] = [
  'noMatch',
  'group',
  'excludedConversation',
  'outsideSchedule',
  'doNotDisturbOff',
  'alreadyReplied',
];

/** Lists the checks that `entry` passed, in pipeline order, followed by the one that stopped it. */
export function getChecks(entry: LogEntry, appLabel: string, ruleName: string | null): Check[] {
  const { reason } = entry;
  const stages: { text: string; reasons: Reason[] }[] = [
    { text: 'Auto-reply was on', reasons: ['paused'] },
    { text: `${appLabel} was watched`, reasons: ['notWatched', 'storageError'] },
    { text: 'Someone else wrote it', reasons: ['selfMessage'] },
    { text: 'The notification had a Reply button', reasons: ['noQuickReply'] },
    { text: 'The message was new', reasons: ['staleMessage'] },
    { text: `“${ruleName}” matched`, reasons: RULE_REASONS },
    { text: 'The chat wasn’t in a cooldown', reasons: ['cooldown', 'rateLimit'] },
    { text: `The reply was handed to ${appLabel}`, reasons: ['sendError'] },
  ];
  const passedChecks = stages.map(({ text }) => ({ text, hasPassed: true }));
  if (!reason) return passedChecks;

  const failedIndex = stages.findIndex((stage) => stage.reasons.includes(reason));
  const isRuleCondition = RULE_REASONS.includes(reason) && ruleName !== null;
  return [
    ...passedChecks.slice(0, failedIndex),
    ...(isRuleCondition ? [{ text: `The text matched “${ruleName}”`, hasPassed: true }] : []),
    { text: REASON_TEXT[reason].sentence, hasPassed: false },
  ];
}
