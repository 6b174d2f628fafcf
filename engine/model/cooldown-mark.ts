import * as v from 'valibot';

import { IsoTimeSchema } from './fields';

const RecentReplySchema = v.object({
  /** Epoch milliseconds. */
  at: v.number(),
  notificationKey: v.string(),
  /** The normalized start of the reply, which identifies its echo. */
  text: v.string(),
});

export const CooldownMarkSchema = v.object({
  conversationKey: v.string(),
  ruleId: v.string(),
  lastReplyAt: IsoTimeSchema,
  /** The `sentAt` of the newest incoming message, which identifies reposts after a restart. */
  newestSentAt: v.optional(v.number(), 0),
  /** The replies of the last hour, oldest first. */
  recentReplies: v.optional(v.array(RecentReplySchema), []),
  /** The `replyOnce` rules that have answered this conversation. */
  onceRuleIds: v.optional(v.array(v.string()), []),
});

export type RecentReply = v.InferOutput<typeof RecentReplySchema>;
export type CooldownMark = v.InferOutput<typeof CooldownMarkSchema>;
