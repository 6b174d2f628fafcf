import { REGEX_TIMEOUT_MS } from '../limits';
import { type RuleDraft, isPlainTextMatch, supportsWholeWord } from '../model/rule';
import type { ElapsedTimeReader } from '../time';
import { createFuzzyMatcher } from './fuzzy';
import type { MessageText, NormalizedText } from './message-text';
import { type NormalizationOptions, normalizeAppearance, normalizeText } from './normalize';
import { PatternError, parsePattern } from './regex/parse-pattern';
import { createRegexMatcher } from './regex/regex-matcher';
import type { MatchStatus } from './regex/run-program';
import { isWholeWord } from './word-boundary';

type Matcher = (message: MessageText, getElapsedMs: ElapsedTimeReader) => MatchStatus;
type TextTest = (text: NormalizedText) => boolean;

// Rules are immutable, so an edited rule is a new key.
const matcherByRule = new WeakMap<RuleDraft, Matcher>();

/** Tests only the text of a message. `evaluateRule` adds the rule's conditions. */
export function matchRule(
  rule: RuleDraft,
  message: MessageText,
  getElapsedMs: ElapsedTimeReader,
): MatchStatus {
  if (rule.matchType === 'all') return 'match';
  if (message.isTooLong) return 'noMatch';

  let matcher = matcherByRule.get(rule);
  if (!matcher) {
    matcher = rule.matchType === 'regex' ? compileRegexRule(rule) : compilePlainTextRule(rule);
    matcherByRule.set(rule, matcher);
  }
  return matcher(message, getElapsedMs);
}

/** Returns the best score among the triggers of a fuzzy `rule`, or null for any other rule. */
export function getSimilarity(rule: RuleDraft, message: MessageText): number | null {
  if (rule.matchType !== 'fuzzy' || message.isTooLong) return null;
  const text = message.getForm(rule);
  const scores = getNormalizedTriggers(rule).map((trigger) =>
    createFuzzyMatcher(trigger, rule.threshold).getScore(text),
  );
  return Math.max(0, ...scores);
}

/** Omits a trigger that normalizes to nothing, because it would match every message. */
export function getNormalizedTriggers(rule: RuleDraft): string[] {
  return [rule.trigger, ...rule.extraTriggers]
    .map((trigger) => normalizeText(trigger, rule))
    .filter(Boolean);
}

export function getNormalizationOptions(rule: RuleDraft): NormalizationOptions {
  const isPlainText = isPlainTextMatch(rule.matchType);
  return {
    caseSensitive: rule.caseSensitive,
    ignoreDiacritics: isPlainText && rule.ignoreDiacritics,
    ignorePunctuation: isPlainText && rule.ignorePunctuation,
  };
}

function compileRegexRule(rule: RuleDraft): Matcher {
  const source = normalizeAppearance(rule.trigger);
  const pattern = parsePattern(source);
  if (source === '' || pattern instanceof PatternError) return () => 'noMatch';

  const options = getNormalizationOptions(rule);
  const matchRegex = createRegexMatcher(pattern, !rule.caseSensitive);
  return (message, getElapsedMs) => {
    // Normalizing a long message counts against the deadline too.
    const deadline = getElapsedMs() + REGEX_TIMEOUT_MS;
    return matchRegex(message.getForm(options), () => getElapsedMs() >= deadline);
  };
}

function compilePlainTextRule(rule: RuleDraft): Matcher {
  const tests = getNormalizedTriggers(rule).map((trigger) => createTextTest(rule, trigger));
  // Dropping the comma of "hola,precio" joins two words, so they are also sought before it is dropped.
  const matchWithPunctuation =
    rule.ignorePunctuation && rule.wholeWord && supportsWholeWord(rule.matchType)
      ? compilePlainTextRule({ ...rule, ignorePunctuation: false })
      : null;

  return (message, getElapsedMs) => {
    const text = message.getForm(rule);
    if (tests.some((test) => test(text))) return 'match';
    return matchWithPunctuation?.(message, getElapsedMs) ?? 'noMatch';
  };
}

function createTextTest({ matchType, wholeWord, threshold }: RuleDraft, trigger: string): TextTest {
  if (matchType === 'fuzzy') return createFuzzyMatcher(trigger, threshold).isMatch;
  if (matchType === 'exact') return ({ value }) => value === trigger;
  if (matchType === 'startsWith') {
    return ({ value }) =>
      value.startsWith(trigger) && (!wholeWord || isWholeWord(value, 0, trigger.length));
  }
  return ({ value }) => (wholeWord ? containsWholeWord(value, trigger) : value.includes(trigger));
}

function containsWholeWord(text: string, word: string): boolean {
  for (let index = text.indexOf(word); index !== -1; index = text.indexOf(word, index + 1)) {
    if (isWholeWord(text, index, index + word.length)) return true;
  }
  return false;
}
