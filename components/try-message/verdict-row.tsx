import { CheckRow } from '@/components/ui/check-row';
import type { ReplyDecision } from '@/engine/decision/decide-reply';
import type { RuleVerdict } from '@/engine/decision/evaluate-rule';
import type { Rule } from '@/engine/model/rule';

const TEXT_BY_VERDICT: Record<Exclude<RuleVerdict, 'match'>, string> = {
  disabled: 'Turned off',
  outOfScope: 'Limited to other apps',
  noMatch: 'The text doesn’t match',
  timeout: 'Its pattern timed out, which counts as no match',
  group: 'Matches, but skips group chats',
  excludedConversation: 'Matches, but leaves this chat out',
  outsideSchedule: 'Matches, but not at this time',
  expired: 'Matches, but its end date has passed',
  doNotDisturbOff: 'Matches, but only answers during Do Not Disturb',
  alreadyReplied: 'Matches, but has already answered this chat once',
};

const UNUSED_VERDICTS: RuleVerdict[] = ['disabled', 'outOfScope', 'noMatch'];

interface VerdictRowProps {
  rule: Rule;
  verdict: RuleVerdict;
  decision: ReplyDecision;
}

export function VerdictRow({ rule, verdict, decision }: VerdictRowProps) {
  const isAnswering = decision.reason === null && decision.rule.id === rule.id;
  const idleState = UNUSED_VERDICTS.includes(verdict) ? 'unused' : 'failed';
  return (
    <CheckRow
      isEmphasized
      state={isAnswering ? 'passed' : idleState}
      text={rule.name}
      detail={verdict === 'match' ? describeMatch(rule, decision) : TEXT_BY_VERDICT[verdict]}
    />
  );
}

function describeMatch(rule: Rule, decision: ReplyDecision): string {
  if (!decision.rule) return 'Matches, but the message is stopped before any rule runs';
  if (decision.rule.id !== rule.id) return `Matches, but “${decision.rule.name}” comes first`;
  return decision.reason
    ? 'Matches, but this chat was answered too recently'
    : 'Answers this message';
}
