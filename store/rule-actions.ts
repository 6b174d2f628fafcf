import { filterOnceRuleIds } from '@/engine/decision/reply-history';
import { type Rule, type RuleDraft, createRuleDraft } from '@/engine/model/rule';
import {
  appendRules,
  createRule,
  findCapacityError,
  keepWithinCapacity,
  moveRule,
  renumberRules,
} from '@/engine/rules/rule-list';
import { type RuleErrors, cleanRuleDraft, validateRule } from '@/engine/rules/validate-rule';
import { toIsoString } from '@/engine/time';

import type { StoreContext } from './store-context';

export type SaveResult =
  | { status: 'saved'; ruleId: string }
  | { status: 'invalid'; errors: RuleErrors }
  | { status: 'full'; message: string };

export function createRuleActions({ store, services, persistence }: StoreContext) {
  const changeRule = (ruleId: string, fields: Partial<Rule>) => (rules: Rule[]) =>
    rules.map((rule) => (rule.id === ruleId ? { ...rule, ...fields } : rule));

  const resetReplyOnce = (ruleId: string) =>
    persistence.update('cooldowns', (marks) => filterOnceRuleIds(marks, (id) => id !== ruleId));

  return {
    resetReplyOnce,

    /** Changes only the editable fields of the rule `ruleId`. If there is none, appends a rule. */
    saveRule(rawDraft: RuleDraft, ruleId?: string): SaveResult {
      const { rules } = store.getState();
      const otherNames = rules.filter((rule) => rule.id !== ruleId).map((rule) => rule.name);
      const errors = validateRule(rawDraft, otherNames);
      if (Object.keys(errors).length > 0) return { status: 'invalid', errors };

      const draft = createRuleDraft(cleanRuleDraft(rawDraft));
      const now = services.clock.now();
      const id = ruleId ?? services.createId();
      const updater = rules.some((rule) => rule.id === id)
        ? changeRule(id, { ...draft, updatedAt: toIsoString(now) })
        : (current: Rule[]) => appendRules(current, [createRule(draft, id, now)]);

      const message = findCapacityError(updater(rules));
      if (message) return { status: 'full', message };
      // If `rules` is unreadable, the change is applied again to a list of unknown size.
      void persistence.update('rules', (current) => keepWithinCapacity(current, updater(current)));
      return { status: 'saved', ruleId: id };
    },

    setRuleEnabled(ruleId: string, enabled: boolean) {
      const updatedAt = toIsoString(services.clock.now());
      return persistence.update('rules', changeRule(ruleId, { enabled, updatedAt }));
    },

    moveRule(ruleId: string, targetIndex: number) {
      return persistence.update('rules', (rules) => moveRule(rules, ruleId, targetIndex));
    },

    async deleteRule(ruleId: string) {
      await persistence.update('rules', (rules) =>
        renumberRules(rules.filter((rule) => rule.id !== ruleId)),
      );
      await resetReplyOnce(ruleId);
    },
  };
}
