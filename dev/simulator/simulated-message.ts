import { type Conversation, getConversationKey } from '@/engine/model/incoming-notification';

export interface SimulatedMessage extends Conversation {
  sender: string;
  text: string;
  isGroup: boolean;
  isOwn: boolean;
  hasNoReplyAction: boolean;
  failsToSend: boolean;
}

/** Returns what the Kotlin listener would copy from a MessagingStyle notification of `message`. */
export function createSnapshot(message: SimulatedMessage, now: number) {
  const { packageName, conversationTitle, sender, text, isGroup, isOwn } = message;
  return {
    packageName,
    key: `0|${getConversationKey(message)}`,
    postedAt: now,
    category: 'msg',
    title: conversationTitle,
    conversationTitle: isGroup ? conversationTitle : null,
    isGroupConversation: isGroup,
    user: { name: 'You', key: 'owner' },
    messages: [{ text, timestamp: now, sender: isOwn ? null : { name: sender, key: 'contact' } }],
    hasRemoteInput: !message.hasNoReplyAction,
  };
}
