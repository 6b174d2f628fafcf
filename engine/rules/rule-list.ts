import { MAX_NAME_LENGTH, MAX_RULE_COUNT, MAX_STORED_BYTES } from '../limits';
import { normalizeName } from '../matching/normalize';
import type { Rule, RuleDraft } from '../model/rule';
import type { SortMode } from '../model/settings';
import { measureItem } from '../serialized-size';
import { truncateCodePoints } from '../text';
import { toIsoString } from '../time';

/** The values with which a rule is measured, so that no later reply or move passes the limit. */
const WIDEST_VALUES = {
  enabled: false,
  position: MAX_RULE_COUNT,
  lastFiredAt: toIsoString(0),
  fireCount: 999_999_999,
};
const widestByteCountByRule = new WeakMap<Rule, number>();

export function createRule(draft: RuleDraft, id: string, now: number): Rule {
  const time = toIsoString(now);
  return {
    id,
    ...draft,
    position: 0,
    createdAt: time,
    updatedAt: time,
    lastFiredAt: null,
    fireCount: 0,
  };
}

/** Sets each `position` to the rule's 1-based index. A rule that keeps it keeps its identity. */
export function renumberRules(rules: Rule[]): Rule[] {
  return rules.map((rule, index) =>
    rule.position === index + 1 ? rule : { ...rule, position: index + 1 },
  );
}

/** Renames each of `newRules` whose name is taken. */
export function appendRules(rules: Rule[], newRules: Rule[]): Rule[] {
  const takenNames = getTakenNames(rules);
  const renamedRules = newRules.map((rule) => {
    const name = createUniqueName(rule.name, takenNames);
    takenNames.add(normalizeName(name));
    return { ...rule, name };
  });
  return renumberRules([...rules, ...renamedRules]);
}

export function moveRule(rules: Rule[], ruleId: string, targetIndex: number): Rule[] {
  const movedRules = rules.filter((rule) => rule.id === ruleId);
  const otherRules = rules.filter((rule) => rule.id !== ruleId);
  otherRules.splice(Math.max(0, targetIndex), 0, ...movedRules);
  return renumberRules(otherRules);
}

/** Returns the message for the limit that `rules` passes, or null. */
export function findCapacityError(rules: Rule[]): string | null {
  if (rules.length > MAX_RULE_COUNT) {
    return `Awaynote holds up to ${MAX_RULE_COUNT.toLocaleString('en')} rules. Delete some to make room.`;
  }
  if (rules.reduce((byteCount, rule) => byteCount + measureWidest(rule), 1) > MAX_STORED_BYTES) {
    return `Your rules would take more than ${MAX_STORED_BYTES / 1000} KB. Delete some, or shorten their replies.`;
  }
  return null;
}

/** Returns `changedRules`, or `rules` if the change would pass a limit. */
export function keepWithinCapacity(rules: Rule[], changedRules: Rule[]): Rule[] {
  return findCapacityError(changedRules) ? rules : changedRules;
}

/** Returns `name`, or "name (2)" and so on. `takenNames` holds normalized names. */
export function createUniqueName(name: string, takenNames: ReadonlySet<string>): string {
  let candidate = name;
  for (let copyNumber = 2; takenNames.has(normalizeName(candidate)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncateCodePoints(name, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
  }
  return candidate;
}

export function getTakenNames(rules: RuleDraft[]): Set<string> {
  return new Set(rules.map((rule) => normalizeName(rule.name)));
}

/** Orders `rules` for display. Ties keep their `position` order. */
export function sortRules(rules: Rule[], sortMode: SortMode): Rule[] {
  switch (sortMode) {
    case 'manual':
      return rules;
    case 'name': {
      const { compare } = new Intl.Collator(undefined, { numeric: true });
      return [...rules].sort((left, right) => compare(left.name, right.name));
    }
    case 'lastFired':
      return sortNewestFirst(rules, (rule) => rule.lastFiredAt);
    case 'newest':
      return sortNewestFirst(rules, (rule) => rule.createdAt);
  }
}

function sortNewestFirst(rules: Rule[], getTime: (rule: Rule) => string | null): Rule[] {
  const toEpochMs = (rule: Rule) => Date.parse(getTime(rule) ?? '') || 0;
  return [...rules].sort((left, right) => toEpochMs(right) - toEpochMs(left));
}

function measureWidest(rule: Rule): number {
  const byteCount = widestByteCountByRule.get(rule) ?? measureItem({ ...rule, ...WIDEST_VALUES });
  widestByteCountByRule.set(rule, byteCount);
  return byteCount;
}
