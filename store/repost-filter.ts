import { findMark, isEcho, isWithinDay } from '@/engine/decision/reply-history';
import type { CooldownMark } from '@/engine/model/cooldown-mark';
import {
  type IncomingNotification,
  getConversationKey,
  getSentAt,
} from '@/engine/model/incoming-notification';

export type RepostFilter = ReturnType<typeof createRepostFilter>;

/** Own messages, echoes and implausibly dated messages are `other`: they advance no timestamp. */
type MessageKind = 'repost' | 'incoming' | 'other';

/**
 * Remembers the newest message of each conversation. It lives in memory only, because its keys hold
 * titles from unwatched apps. Across restarts, `CooldownMark.newestSentAt` does the same job.
 */
export function createRepostFilter() {
  const newestSentAtByConversation = new Map<string, number>();

  /** Classifies `notification` and remembers it, so a second call for it returns `repost`. */
  function register(
    notification: IncomingNotification,
    marks: CooldownMark[],
    now: number,
  ): MessageKind {
    const conversationKey = getConversationKey(notification);
    const sentAt = getSentAt(notification);
    const seenTimes = [
      newestSentAtByConversation.get(conversationKey),
      findMark(marks, notification)?.newestSentAt,
    ];
    if (seenTimes.some((time) => time !== undefined && sentAt <= time && !isFarAhead(time, now))) {
      return 'repost';
    }
    if (notification.isSelf || isFarAhead(sentAt, now) || isEcho(marks, notification, now)) {
      return 'other';
    }
    newestSentAtByConversation.set(conversationKey, sentAt);
    return 'incoming';
  }

  function prune(now: number) {
    for (const [conversationKey, sentAt] of newestSentAtByConversation) {
      if (!isWithinDay(sentAt, now)) newestSentAtByConversation.delete(conversationKey);
    }
  }

  return { register, prune, clear: () => newestSentAtByConversation.clear() };
}

function isFarAhead(time: number, now: number): boolean {
  return time > now && !isWithinDay(time, now);
}
