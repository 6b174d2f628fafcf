import * as v from 'valibot';

import { MAX_COOLDOWN_MIN, MAX_THRESHOLD, MIN_THRESHOLD } from '../limits';
import { IsoTimeSchema, createIntegerSchema } from './fields';

export const MATCH_TYPES = ['exact', 'contains', 'startsWith', 'regex', 'fuzzy', 'all'] as const;

const TimeOfDaySchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

const ScheduleSchema = v.object({
  mode: v.picklist(['inside', 'outside']),
  /** Monday is 1 and Sunday is 7. */
  weekdays: v.array(createIntegerSchema(1, 7)),
  startTime: TimeOfDaySchema,
  endTime: TimeOfDaySchema,
});

const ConversationFilterSchema = v.object({
  mode: v.picklist(['allowlist', 'denylist']),
  titles: v.array(v.string()),
});

/** The fields that the owner edits, with the editor's defaults. */
export const RuleDraftSchema = v.object({
  name: v.string(),
  matchType: v.picklist(MATCH_TYPES),
  trigger: v.optional(v.string(), ''),
  reply: v.string(),
  caseSensitive: v.optional(v.boolean(), false),
  threshold: v.optional(createIntegerSchema(MIN_THRESHOLD, MAX_THRESHOLD), 80),
  appScope: v.optional(v.array(v.string()), []),
  skipGroups: v.optional(v.boolean(), true),
  cooldownMin: v.optional(createIntegerSchema(0, MAX_COOLDOWN_MIN), 10),
  enabled: v.optional(v.boolean(), true),
  extraTriggers: v.optional(v.array(v.string()), []),
  wholeWord: v.optional(v.boolean(), false),
  ignoreDiacritics: v.optional(v.boolean(), false),
  ignorePunctuation: v.optional(v.boolean(), false),
  conversationFilter: v.optional(v.nullable(ConversationFilterSchema), null),
  schedule: v.optional(v.nullable(ScheduleSchema), null),
  expiresAt: v.optional(v.nullable(IsoTimeSchema), null),
  requiresDoNotDisturb: v.optional(v.boolean(), false),
  replyOnce: v.optional(v.boolean(), false),
});

export const RuleSchema = v.object({
  id: v.string(),
  ...RuleDraftSchema.entries,
  position: v.pipe(v.number(), v.integer()),
  createdAt: IsoTimeSchema,
  updatedAt: IsoTimeSchema,
  lastFiredAt: v.optional(v.nullable(IsoTimeSchema), null),
  fireCount: v.optional(createIntegerSchema(0, Number.MAX_SAFE_INTEGER), 0),
});

export type MatchType = (typeof MATCH_TYPES)[number];
export type Schedule = v.InferOutput<typeof ScheduleSchema>;
export type ConversationFilter = v.InferOutput<typeof ConversationFilterSchema>;
export type RuleDraft = v.InferOutput<typeof RuleDraftSchema>;
export type Rule = v.InferOutput<typeof RuleSchema>;

/** Completes `fields` with the editor's defaults. Given a `Rule`, returns its editable fields. */
export function createRuleDraft(fields: Partial<RuleDraft> = {}): RuleDraft {
  return v.parse(RuleDraftSchema, { name: '', matchType: 'contains', reply: '', ...fields });
}

/** Whether `matchType` compares plain text, and so takes extra triggers and the folding options. */
export function isPlainTextMatch(matchType: MatchType): boolean {
  return matchType !== 'regex' && matchType !== 'all';
}

export function supportsWholeWord(matchType: MatchType): boolean {
  return matchType === 'contains' || matchType === 'startsWith';
}
