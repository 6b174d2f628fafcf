import { type DecisionState, decideReply, evaluateAllRules } from '@/engine/decision/decide-reply';
import type { IncomingNotification } from '@/engine/model/incoming-notification';
import type { ElapsedTimeReader } from '@/engine/time';

/** Everything about a sample message except its text. */
export interface SampleContext {
  packageName: string;
  conversationTitle: string;
  isGroup: boolean;
  isDoNotDisturbOn: boolean;
  /** Epoch milliseconds, or null for the current time. */
  time: number | null;
}

export type Trial = ReturnType<typeof runTrial>;

/** Runs the production decision on a sample. It is pure, so nothing is sent or stored. */
export function runTrial(
  text: string,
  context: SampleContext & { time: number },
  state: DecisionState,
  getElapsedMs: ElapsedTimeReader,
) {
  const { packageName, conversationTitle, isGroup, isDoNotDisturbOn, time } = context;
  const notification: IncomingNotification = {
    packageName,
    key: 'sample',
    conversationTitle,
    sender: conversationTitle,
    text,
    isGroup,
    hasRemoteInput: true,
    isSelf: false,
    postedAt: time,
  };
  const environment = { now: time, isDoNotDisturbOn, getElapsedMs };
  // At an earlier `time`, the later replies had not been sent.
  const cooldowns = state.cooldowns.filter((mark) => Date.parse(mark.lastReplyAt) <= time);
  const stateAtTime = { ...state, cooldowns };
  return {
    text,
    decision: decideReply(notification, stateAtTime, environment),
    verdicts: evaluateAllRules(notification, stateAtTime, environment),
  };
}
