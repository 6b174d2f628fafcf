import type { RuleDraft } from '@/engine/model/rule';
import type { RuleErrors } from '@/engine/rules/validate-rule';

/** What every section of the rule editor receives. */
export interface SectionProps {
  draft: RuleDraft;
  errors: RuleErrors;
  onChange: (fields: Partial<RuleDraft>) => void;
}
