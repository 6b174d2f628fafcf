import type { IconName } from '@/components/ui/icon';
import { MAX_REPLIES_PER_HOUR } from '@/engine/limits';
import type { Reason } from '@/engine/model/log-entry';

interface ReasonText {
  /** For an Activity row. */
  label: string;
  /** For the check that stopped the reply. */
  sentence: string;
  advice?: string;
  icon: IconName;
}

export const REASON_TEXT: Record<Reason, ReasonText> = {
  paused: { label: 'Paused', sentence: 'Auto-reply was paused', icon: 'pause' },
  notWatched: {
    label: 'App not watched',
    sentence: 'This app wasn’t watched',
    icon: 'visibility-off',
  },
  selfMessage: {
    label: 'Your own message',
    sentence: 'This was your own message or reply',
    advice: 'Awaynote never answers you or itself. To test a rule, write from another account.',
    icon: 'person',
  },
  noQuickReply: {
    label: 'No Reply button',
    sentence: 'The notification had no Reply button',
    advice:
      'Awaynote answers through that button. Some apps leave it out when their message previews are hidden, or until you accept a new chat.',
    icon: 'speaker-notes-off',
  },
  staleMessage: {
    label: 'Old message',
    sentence: 'The message wasn’t from the last 10 minutes',
    advice:
      'Apps show old messages again after a restart or a spell offline. If this one was new, check the phone’s clock.',
    icon: 'hourglass-bottom',
  },
  excludedConversation: {
    label: 'Chat left out',
    sentence: 'This chat is left out',
    icon: 'block',
  },
  noMatch: {
    label: 'No rule matched',
    sentence: 'No rule matched this message',
    icon: 'search-off',
  },
  group: { label: 'Group chat', sentence: 'The rule skips group chats', icon: 'groups' },
  outsideSchedule: {
    label: 'Not the rule’s time',
    sentence: 'It came outside the rule’s times or dates',
    icon: 'event-busy',
  },
  doNotDisturbOff: {
    label: 'Do Not Disturb off',
    sentence: 'The rule needs Do Not Disturb, which was off',
    icon: 'do-not-disturb-off',
  },
  alreadyReplied: {
    label: 'Already answered',
    sentence: 'The rule answers once, and already had',
    icon: 'done-all',
  },
  cooldown: {
    label: 'In cooldown',
    sentence: 'This chat was still in the rule’s cooldown',
    icon: 'schedule',
  },
  rateLimit: {
    label: 'Hourly limit',
    sentence: `This chat had ${MAX_REPLIES_PER_HOUR} replies in the last hour`,
    advice:
      'The limit stops two auto-repliers from answering each other forever. It lifts by itself.',
    icon: 'speed',
  },
  storageError: {
    label: 'Storage problem',
    sentence: 'Awaynote couldn’t open its saved data',
    advice:
      'It stays silent rather than risk a wrong or second reply. If the Rules tab shows a notice, follow it.',
    icon: 'error-outline',
  },
  sendError: {
    label: 'Send error',
    sentence: 'The app didn’t accept the reply',
    advice:
      'The notification may have been opened or replaced first. Awaynote never retries, so answer this one yourself.',
    icon: 'error-outline',
  },
};
