export interface IncomingNotification {
  packageName: string;
  key: string;
  conversationTitle: string;
  sender: string;
  text: string;
  isGroup: boolean;
  hasRemoteInput: boolean;
  isSelf: boolean;
  /** Epoch milliseconds. */
  postedAt: number;
  /** The message's own timestamp. Defaults to `postedAt`. */
  sentAt?: number;
  /** Defaults to true. */
  isMessagingStyle?: boolean;
}

export interface Conversation {
  packageName: string;
  conversationTitle: string;
}

export function getSentAt(notification: IncomingNotification): number {
  return notification.sentAt ?? notification.postedAt;
}

export function getConversationKey({ packageName, conversationTitle }: Conversation): string {
  return `${packageName}|${conversationTitle}`;
}

export function parseConversationKey(conversationKey: string): Conversation {
  // A title can contain the separator, but a package name cannot.
  const [packageName = '', ...titleParts] = conversationKey.split('|');
  return { packageName, conversationTitle: titleParts.join('|') };
}
