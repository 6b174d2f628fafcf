import * as v from 'valibot';

import {
  MAX_COOLDOWN_MIN,
  MAX_EXTRA_TRIGGER_COUNT,
  MAX_NAME_LENGTH,
  MAX_REPLY_LENGTH,
  MAX_TRIGGER_LENGTH,
} from '../limits';
import { normalizeAppearance, normalizeName, normalizeText } from '../matching/normalize';
import {
  type RuleDraft,
  RuleDraftSchema,
  isPlainTextMatch,
  supportsWholeWord,
} from '../model/rule';
import { countCodePoints } from '../text';
import { findPatternProblem } from './pattern-errors';

/** The message to show beside each invalid field. */
export type RuleErrors = Partial<Record<keyof RuleDraft, string>>;

/** Trims `draft` and resets the fields that its match type does not use. */
export function cleanRuleDraft(draft: RuleDraft): RuleDraft {
  const { matchType, conversationFilter, schedule } = draft;
  const isPlainText = isPlainTextMatch(matchType);
  const trigger = matchType === 'regex' ? draft.trigger : draft.trigger.trim();
  return {
    ...draft,
    name: draft.name.trim(),
    trigger: matchType === 'all' ? '' : trigger,
    reply: draft.reply.trim(),
    extraTriggers: isPlainText ? cleanList(draft.extraTriggers) : [],
    wholeWord: supportsWholeWord(matchType) && draft.wholeWord,
    ignoreDiacritics: isPlainText && draft.ignoreDiacritics,
    ignorePunctuation: isPlainText && draft.ignorePunctuation,
    conversationFilter: conversationFilter && {
      ...conversationFilter,
      titles: cleanList(conversationFilter.titles),
    },
    schedule: schedule && { ...schedule, weekdays: [...new Set(schedule.weekdays)].sort() },
  };
}

/** Returns an empty object if `rawDraft` can be saved beside rules named `otherNames`. */
export function validateRule(rawDraft: RuleDraft, otherNames: string[]): RuleErrors {
  const draft = cleanRuleDraft(rawDraft);
  const messages = {
    name: validateName(draft.name, otherNames),
    trigger: validateTrigger(draft.trigger, draft),
    extraTriggers: validateExtraTriggers(draft),
    reply: validateReply(draft.reply),
    conversationFilter: draft.conversationFilter?.titles.length === 0 && 'Add at least one chat.',
    schedule: draft.schedule?.weekdays.length === 0 && 'Choose at least one day.',
    cooldownMin:
      !v.is(RuleDraftSchema.entries.cooldownMin, draft.cooldownMin) &&
      `Enter a whole number from 0 to ${MAX_COOLDOWN_MIN}.`,
  };
  return Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
}

function cleanList(items: string[]): string[] {
  return [...new Set(items.map((item) => item.trim()).filter(Boolean))];
}

function isBlank(text: string): boolean {
  return normalizeAppearance(text).trim() === '';
}

function validateLength(text: string, maxLength: number): string | null {
  return countCodePoints(text) > maxLength ? `Use ${maxLength} characters or fewer.` : null;
}

function validateName(name: string, otherNames: string[]): string | null {
  if (isBlank(name)) return 'Give this rule a name.';
  if (otherNames.map(normalizeName).includes(normalizeName(name))) {
    return 'Another rule already has this name.';
  }
  return validateLength(name, MAX_NAME_LENGTH);
}

function validateReply(reply: string): string | null {
  return isBlank(reply) ? 'Write the reply to send.' : validateLength(reply, MAX_REPLY_LENGTH);
}

function validateTrigger(trigger: string, draft: RuleDraft): string | null {
  if (draft.matchType === 'all') return null;
  if (isBlank(trigger)) return 'Enter the text to look for.';

  const lengthError = validateLength(trigger, MAX_TRIGGER_LENGTH);
  if (lengthError) return lengthError;
  if (draft.matchType === 'regex') return findPatternProblem(trigger)?.message ?? null;
  if (normalizeText(trigger, draft) !== '') return null;
  const ignoredPart = draft.ignorePunctuation ? 'punctuation and emoji' : 'accents';
  return `Nothing is left of “${trigger}” once ${ignoredPart} are ignored.`;
}

function validateExtraTriggers(draft: RuleDraft): string | null {
  if (draft.extraTriggers.length > MAX_EXTRA_TRIGGER_COUNT) {
    return `Use ${MAX_EXTRA_TRIGGER_COUNT} alternatives or fewer.`;
  }
  return (
    draft.extraTriggers.map((trigger) => validateTrigger(trigger, draft)).find(Boolean) ?? null
  );
}
