import { MAX_NAME_LENGTH } from '../limits';
import { normalizeName } from '../matching/normalize';
import { type Rule, type RuleDraft, createRuleDraft } from '../model/rule';
import { createUniqueName, getTakenNames } from '../rules/rule-list';
import { cleanRuleDraft } from '../rules/validate-rule';
import { truncateCodePoints } from '../text';
import type { InvalidRule, RulesFile } from './rules-file';

const COPY_SUFFIX = / \(\d+\)$/;

export interface ImportPlan {
  /** The rules to append, under the names that they will have. */
  additions: { draft: RuleDraft; originalName: string }[];
  duplicateCount: number;
  invalidRules: InvalidRule[];
}

export function planImport(file: RulesFile, existingRules: Rule[]): ImportPlan {
  const takenNames = getTakenNames(existingRules);
  const fingerprints = new Set(existingRules.map((rule) => getFingerprint(rule, rule.name)));
  // An earlier import of the same file may have renamed a rule to "Name (2)".
  const copyFingerprints = new Set(
    existingRules
      .filter((rule) => COPY_SUFFIX.test(rule.name))
      .map((rule) => getFingerprint(rule, getNamePrefix(rule.name.replace(COPY_SUFFIX, '')))),
  );

  const additions: ImportPlan['additions'] = [];
  for (const draft of file.drafts) {
    const fingerprint = getFingerprint(draft, draft.name);
    const hasRenamedCopy =
      copyFingerprints.size > 0 &&
      copyFingerprints.has(getFingerprint(draft, getNamePrefix(draft.name)));
    if (fingerprints.has(fingerprint) || hasRenamedCopy) continue;
    fingerprints.add(fingerprint);

    const name = createUniqueName(draft.name, takenNames);
    takenNames.add(normalizeName(name));
    additions.push({ draft: { ...draft, name }, originalName: draft.name });
  }
  const duplicateCount = file.drafts.length - additions.length;
  return { additions, duplicateCount, invalidRules: file.invalidRules };
}

/** Returns the part of `name` that survives renaming, which shortens a long name for its suffix. */
function getNamePrefix(name: string): string {
  return truncateCodePoints(name, MAX_NAME_LENGTH - ' (1000)'.length);
}

/** Ignores `enabled`, so that an import cannot bring back a rule that the owner switched off. */
function getFingerprint(rule: RuleDraft, name: string): string {
  const draft = cleanRuleDraft(createRuleDraft(rule));
  return JSON.stringify({ ...draft, name: normalizeName(name), enabled: true });
}
