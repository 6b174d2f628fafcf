import { isTitleAllowed } from '../decision/evaluate-rule';
import { getNormalizationOptions, getNormalizedTriggers, matchRule } from '../matching/match-rule';
import { createMessageText, getFormIndex } from '../matching/message-text';
import { type Rule, supportsWholeWord } from '../model/rule';

const resultsByRuleList = new WeakMap<Rule[], WeakMap<Rule, Rule | null>>();
const triggersByRule = new WeakMap<Rule, string[]>();

/**
 * Returns the first earlier rule that is certain to be selected for every message that `rule` would
 * answer. It returns null whenever that cannot be proved. `rules` is in `position` order.
 */
export function findShadowingRule(rules: Rule[], rule: Rule): Rule | null {
  const results = resultsByRuleList.get(rules) ?? new WeakMap<Rule, Rule | null>();
  resultsByRuleList.set(rules, results);

  let result = results.get(rule);
  if (result === undefined) {
    result =
      rules.find((other) => other.position < rule.position && isShadowing(other, rule)) ?? null;
    results.set(rule, result);
  }
  return result;
}

function isShadowing(earlier: Rule, later: Rule): boolean {
  return (
    earlier.enabled &&
    later.enabled &&
    coversConditions(earlier, later) &&
    coversText(earlier, later)
  );
}

function coversConditions(earlier: Rule, later: Rule): boolean {
  return (
    !earlier.replyOnce &&
    (!earlier.skipGroups || later.skipGroups) &&
    (!earlier.requiresDoNotDisturb || later.requiresDoNotDisturb) &&
    (!earlier.schedule || JSON.stringify(earlier.schedule) === JSON.stringify(later.schedule)) &&
    coversExpiry(earlier, later) &&
    coversApps(earlier, later) &&
    coversConversations(earlier, later)
  );
}

function coversExpiry(earlier: Rule, later: Rule): boolean {
  if (!earlier.expiresAt) return true;
  return later.expiresAt !== null && Date.parse(later.expiresAt) <= Date.parse(earlier.expiresAt);
}

function coversApps(earlier: Rule, later: Rule): boolean {
  if (earlier.appScope.length === 0) return true;
  return later.appScope.length > 0 && later.appScope.every((app) => earlier.appScope.includes(app));
}

function coversConversations(earlier: Rule, later: Rule): boolean {
  const earlierFilter = earlier.conversationFilter;
  const laterFilter = later.conversationFilter;
  if (!earlierFilter) return true;
  if (laterFilter?.mode === 'allowlist') {
    return laterFilter.titles.every((title) => isTitleAllowed(earlierFilter, title));
  }
  return (
    earlierFilter.mode === 'denylist' &&
    earlierFilter.titles.every((title) => !isTitleAllowed(laterFilter, title))
  );
}

function coversText(earlier: Rule, later: Rule): boolean {
  if (earlier.matchType === 'all') return true;
  if (
    getFormIndex(getNormalizationOptions(earlier)) !== getFormIndex(getNormalizationOptions(later))
  ) {
    return false;
  }
  if (earlier.matchType === 'regex') {
    return later.matchType === 'regex' && earlier.trigger === later.trigger;
  }
  if (earlier.matchType === 'fuzzy' && later.matchType === 'fuzzy') {
    return (
      earlier.threshold <= later.threshold &&
      getTriggers(later).every((trigger) => getTriggers(earlier).includes(trigger))
    );
  }
  return (
    isMatchInherited(earlier, later) &&
    getTriggers(later).every((trigger) => matchesTrigger(earlier, trigger))
  );
}

/** Whether `earlier` matches every message of `later` as soon as it matches the bare trigger. */
function isMatchInherited(earlier: Rule, later: Rule): boolean {
  // A whole-word rule that ignores punctuation also reads the text with its punctuation.
  if (later.wholeWord && later.ignorePunctuation) return false;
  if (later.matchType === 'exact') return true;
  if (!supportsWholeWord(earlier.matchType) || !supportsWholeWord(later.matchType)) return false;
  if (earlier.wholeWord && !later.wholeWord) return false;
  return earlier.matchType === 'contains' || later.matchType === 'startsWith';
}

function matchesTrigger(earlier: Rule, trigger: string): boolean {
  const isCandidate =
    earlier.matchType === 'fuzzy' || getTriggers(earlier).some((own) => trigger.includes(own));
  if (!isCandidate) return false;

  const message = createMessageText(trigger);
  // Normalizing twice can compose an accent that dropped punctuation had separated from its letter.
  if (message.getForm(earlier).value !== trigger) return false;
  // `earlier` is never a regex here, so the clock is never read.
  return matchRule(earlier, message, () => 0) === 'match';
}

function getTriggers(rule: Rule): string[] {
  const triggers = triggersByRule.get(rule) ?? getNormalizedTriggers(rule);
  triggersByRule.set(rule, triggers);
  return triggers;
}
