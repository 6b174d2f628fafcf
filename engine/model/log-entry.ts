import * as v from 'valibot';

import { IsoTimeSchema } from './fields';

export const OUTCOMES = ['replied', 'skipped', 'failed'] as const;

const REASONS = [
  'paused',
  'notWatched',
  'selfMessage',
  'noQuickReply',
  'staleMessage',
  'excludedConversation',
  'noMatch',
  'group',
  'outsideSchedule',
  'doNotDisturbOff',
  'alreadyReplied',
  'cooldown',
  'rateLimit',
  'storageError',
  'sendError',
] as const;

export const LogEntrySchema = v.object({
  id: v.string(),
  at: IsoTimeSchema,
  packageName: v.string(),
  conversationKey: v.string(),
  /** Empty for an entry of an unwatched app. */
  title: v.string(),
  preview: v.nullable(v.string()),
  outcome: v.picklist(OUTCOMES),
  reason: v.nullable(v.picklist(REASONS)),
  ruleId: v.nullable(v.string()),
  /** The start of the reply that was sent. It is stored and erased together with `preview`. */
  replyPreview: v.optional(v.string()),
  timedOutRuleIds: v.optional(v.array(v.string())),
});

export type Outcome = (typeof OUTCOMES)[number];
export type Reason = (typeof REASONS)[number];
export type LogEntry = v.InferOutput<typeof LogEntrySchema>;
