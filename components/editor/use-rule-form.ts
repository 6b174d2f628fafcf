import { useState } from 'react';

import type { RuleDraft } from '@/engine/model/rule';
import { type RuleErrors, validateRule } from '@/engine/rules/validate-rule';
import { useStoreSelector } from '@/hooks/use-runtime';

const TYPED_FIELDS = ['name', 'trigger', 'reply'] as const;

export function useRuleForm(initialDraft: RuleDraft, ruleId: string | undefined) {
  const rules = useStoreSelector((state) => state.rules);
  const [baseDraft] = useState(initialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [isSaveAttempted, setIsSaveAttempted] = useState(false);

  const otherNames = rules.filter((rule) => rule.id !== ruleId).map((rule) => rule.name);
  const allErrors = validateRule(draft, otherNames);

  return {
    draft,
    errors: isSaveAttempted ? allErrors : getErrorsWhileTyping(allErrors, draft),
    isDirty: JSON.stringify(draft) !== JSON.stringify(baseDraft),
    changeDraft: (fields: Partial<RuleDraft>) => setDraft((current) => ({ ...current, ...fields })),
    revealErrors: () => setIsSaveAttempted(true),
  };
}

/** Before the first Save, a field that is still empty is not yet a mistake. */
function getErrorsWhileTyping(errors: RuleErrors, draft: RuleDraft): RuleErrors {
  const typedFields = TYPED_FIELDS.filter((field) => draft[field].trim() !== '');
  return {
    ...Object.fromEntries(typedFields.map((field) => [field, errors[field]])),
    extraTriggers: errors.extraTriggers,
  };
}
