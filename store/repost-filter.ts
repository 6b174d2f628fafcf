import { findMark, isEcho, isWithinDay } from '@/engine/decision/reply-history';
import type { CooldownMark } from '@/engine/model/cooldown-mark';
import {
  type IncomingNotification,
  getConversationKey,
  getSentAt,
} from '@/engine/model/incoming-notification';

export type RepostFilter = ReturnType<typeof createRepostFilter>;

/** Own messages, echoes and implausibly dated messages are `other`: they advance no timestamp. */
export type MessageKind = 'repost' | 'incoming' | 'other';

/**
 * Remembers the newest message of each conversation. It lives in memory only, because its keys hold
 * titles from unwatched apps. Across restarts, `CooldownMark.newestSentAt` does the same job.
 */
export function createRepostFilter() {
  const newestSentAtByConversation = new Map<string, number>();
  // An unmarked echo can be reposted after the echo window, when it would pass for a new message.
  const echoSentAtByConversation = new Map<string, number>();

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
    if (notification.isSelf || isFarAhead(sentAt, now)) return 'other';
    if (isEcho(marks, notification, now)) {
      echoSentAtByConversation.set(conversationKey, sentAt);
      return 'other';
    }
    if (echoSentAtByConversation.get(conversationKey) === sentAt) return 'repost';
    newestSentAtByConversation.set(conversationKey, sentAt);
    return 'incoming';
  }

  function prune(now: number) {
    for (const timeByConversation of [newestSentAtByConversation, echoSentAtByConversation]) {
      for (const [conversationKey, time] of timeByConversation) {
        if (!isWithinDay(time, now)) timeByConversation.delete(conversationKey);
      }
    }
  }

  function clear() {
    newestSentAtByConversation.clear();
    echoSentAtByConversation.clear();
  }

  return { register, prune, clear };
}

function isFarAhead(time: number, now: number): boolean {
  return time > now && !isWithinDay(time, now);
}
