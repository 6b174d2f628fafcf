import { MAX_REPLIES_PER_HOUR, MAX_STORED_BYTES } from '../limits';
import { normalizeAppearance } from '../matching/normalize';
import type { CooldownMark, RecentReply } from '../model/cooldown-mark';
import {
  type IncomingNotification,
  getConversationKey,
  getSentAt,
} from '../model/incoming-notification';
import type { Rule } from '../model/rule';
import { evictToFit } from '../serialized-size';
import { truncateCodePoints } from '../text';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '../time';

const SAME_KEY_GUARD_MS = 5 * SECOND_MS;
const ECHO_WINDOW_MS = 2 * MINUTE_MS;

/** An echo is compared by its start, which keeps marks small and survives a shortened echo. */
const ECHO_LENGTH = 120;

export function findMark(marks: CooldownMark[], notification: IncomingNotification) {
  const conversationKey = getConversationKey(notification);
  return marks.find((mark) => mark.conversationKey === conversationKey);
}

/**
 * Whether `time` can still block a reply. The longest cooldown is a day, and a time more than a day
 * ahead was recorded by a clock that has since been corrected.
 */
export function isWithinDay(time: number, now: number): boolean {
  return Math.abs(now - time) <= DAY_MS;
}

/**
 * The echo can carry another title, such as "You", so every conversation is searched. Its `sentAt`
 * identifies an echo that is reposted after the echo window.
 */
export function isEcho(marks: CooldownMark[], notification: IncomingNotification, now: number) {
  const sentAt = getSentAt(notification);
  return findRepliesByKey(marks, notification.key).some(
    ({ at, text }) =>
      (isRecent(at, now, ECHO_WINDOW_MS) || Math.abs(sentAt - at) < ECHO_WINDOW_MS) &&
      text === normalizeReply(notification.text),
  );
}

export function isInCooldown(
  marks: CooldownMark[],
  notification: IncomingNotification,
  rule: Rule,
  now: number,
): boolean {
  const mark = findMark(marks, notification);
  if (mark && isRecent(Date.parse(mark.lastReplyAt), now, rule.cooldownMin * MINUTE_MS)) {
    return true;
  }
  return findRepliesByKey(marks, notification.key).some(({ at }) =>
    isRecent(at, now, SAME_KEY_GUARD_MS),
  );
}

export function isRateLimited(mark: CooldownMark | undefined, now: number): boolean {
  return getRepliesOfLastHour(mark, now).length >= MAX_REPLIES_PER_HOUR;
}

export function createMark(
  previousMark: CooldownMark | undefined,
  notification: IncomingNotification,
  reply: { rule: Rule; text: string },
  now: number,
): CooldownMark {
  const { rule, text } = reply;
  const onceRuleIds = previousMark?.onceRuleIds ?? [];
  return {
    conversationKey: getConversationKey(notification),
    ruleId: rule.id,
    lastReplyAt: toIsoString(now),
    newestSentAt: getSentAt(notification),
    recentReplies: [
      ...getRepliesOfLastHour(previousMark, now),
      { at: now, notificationKey: notification.key, text: normalizeReply(text) },
    ],
    onceRuleIds: rule.replyOnce ? [...onceRuleIds, rule.id] : onceRuleIds,
  };
}

/** Adds `mark` in place of its conversation's previous one. `marks` is ordered oldest first. */
export function putMark(marks: CooldownMark[], mark: CooldownMark): CooldownMark[] {
  const otherMarks = marks.filter((other) => other.conversationKey !== mark.conversationKey);
  return limitMarks([...otherMarks, mark]);
}

export function limitMarks(marks: CooldownMark[]): CooldownMark[] {
  return evictToFit(marks, { maxCount: Infinity, maxBytes: MAX_STORED_BYTES }, () => marks);
}

/** Undoes `putMark` for a reply that was not sent. A `replyOnce` reset since then stays in effect. */
export function revertMark(
  marks: CooldownMark[],
  conversationKey: string,
  previousMark: CooldownMark | undefined,
): CooldownMark[] {
  return marks.flatMap((mark) => {
    if (mark.conversationKey !== conversationKey) return mark;
    return filterOnceRuleIds(previousMark ? [previousMark] : [], (id) =>
      mark.onceRuleIds.includes(id),
    );
  });
}

export function filterOnceRuleIds(
  marks: CooldownMark[],
  shouldKeep: (ruleId: string) => boolean,
): CooldownMark[] {
  return marks.map((mark) =>
    mark.onceRuleIds.every(shouldKeep)
      ? mark
      : { ...mark, onceRuleIds: mark.onceRuleIds.filter(shouldKeep) },
  );
}

/** Removes the marks, and the replies within marks, that can no longer block anything. */
export function pruneMarks(marks: CooldownMark[], now: number): CooldownMark[] {
  return marks.flatMap((mark) => {
    const isActive = [Date.parse(mark.lastReplyAt), mark.newestSentAt].some((time) =>
      isWithinDay(time, now),
    );
    if (isActive) return [mark];
    if (mark.onceRuleIds.length === 0) return [];
    return [mark.recentReplies.length === 0 ? mark : { ...mark, recentReplies: [] }];
  });
}

function isRecent(time: number, now: number, windowMs: number): boolean {
  return now - time < windowMs && isWithinDay(time, now);
}

function getRepliesOfLastHour(mark: CooldownMark | undefined, now: number): RecentReply[] {
  return (mark?.recentReplies ?? []).filter((reply) => isRecent(reply.at, now, HOUR_MS));
}

function findRepliesByKey(marks: CooldownMark[], key: string): RecentReply[] {
  return marks.flatMap((mark) =>
    mark.recentReplies.filter((reply) => reply.notificationKey === key),
  );
}

function normalizeReply(text: string): string {
  return truncateCodePoints(normalizeAppearance(text).trim().replace(/\s+/g, ' '), ECHO_LENGTH);
}
