import { formatCount, joinParts } from '@/components/format/text';
import { Collapsible, ControlRow, type Expansion } from '@/components/ui/collapsible';
import { SwitchRow } from '@/components/ui/list-row';
import { MAX_EXTRA_TRIGGER_COUNT } from '@/engine/limits';
import { supportsWholeWord } from '@/engine/model/rule';
import { cleanRuleDraft } from '@/engine/rules/validate-rule';

import type { SectionProps } from './section-props';
import { TextListField } from './text-list-field';

export function MatchingSection({
  draft,
  errors,
  onChange,
  ...expansion
}: SectionProps & Expansion) {
  const { extraTriggers, wholeWord, ignoreDiacritics, ignorePunctuation } = cleanRuleDraft(draft);
  const summary = joinParts([
    extraTriggers.length > 0 && formatCount(extraTriggers.length, 'alternative'),
    wholeWord && 'Whole words',
    ignoreDiacritics && 'Ignores accents',
    ignorePunctuation && 'Ignores punctuation',
  ]);

  return (
    <Collapsible
      {...expansion}
      icon="spellcheck"
      title="Matching"
      summary={summary || 'One trigger, as typed'}
    >
      <ControlRow>
        <TextListField
          itemLabel="Alternative"
          addLabel="Add another trigger"
          values={draft.extraTriggers}
          onChange={(values) => onChange({ extraTriggers: values })}
          maxCount={MAX_EXTRA_TRIGGER_COUNT}
          error={errors.extraTriggers}
        />
      </ControlRow>
      {supportsWholeWord(draft.matchType) && (
        <SwitchRow
          title="Whole words"
          subtitle="“hi” doesn’t match “this”"
          value={wholeWord}
          onChange={(value) => onChange({ wholeWord: value })}
        />
      )}
      <SwitchRow
        title="Ignore accents"
        subtitle="“cuánto” matches “cuanto”"
        value={ignoreDiacritics}
        onChange={(value) => onChange({ ignoreDiacritics: value })}
      />
      <SwitchRow
        title="Ignore punctuation and emoji"
        subtitle="“hola” matches “¡Hola!”"
        value={ignorePunctuation}
        onChange={(value) => onChange({ ignorePunctuation: value })}
      />
    </Collapsible>
  );
}
