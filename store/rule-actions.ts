import { forgetOnceRule } from '@/engine/decision/reply-history';
import { type Rule, type RuleDraft, createRuleDraft } from '@/engine/model/rule';
import { createRule, findCapacityError, moveRule, renumberRules } from '@/engine/rules/rule-list';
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
    persistence.update('cooldowns', (marks) => forgetOnceRule(marks, ruleId));

  return {
    resetReplyOnce,

    /** Changes only the editable fields of the rule `ruleId`. Without one, appends a new rule. */
    saveRule(rawDraft: RuleDraft, ruleId?: string): SaveResult {
      const { rules } = store.getState();
      const otherNames = rules.filter((rule) => rule.id !== ruleId).map((rule) => rule.name);
      const errors = validateRule(rawDraft, otherNames);
      if (Object.keys(errors).length > 0) return { status: 'invalid', errors };

      const draft = createRuleDraft(cleanRuleDraft(rawDraft));
      const now = services.clock.now();
      const id = ruleId ?? services.createId();
      const updater = ruleId
        ? changeRule(ruleId, { ...draft, updatedAt: toIsoString(now) })
        : (current: Rule[]) => renumberRules([...current, createRule(draft, id, now)]);

      const message = findCapacityError(updater(rules));
      if (message) return { status: 'full', message };
      void persistence.update('rules', updater);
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
