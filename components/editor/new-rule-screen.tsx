import { useState } from 'react';

import { useLocalSearchParams, useRouter } from 'expo-router';

import { TemplateList } from '@/components/templates/template-list';
import { TEMPLATES } from '@/components/templates/templates';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { MAX_NAME_LENGTH } from '@/engine/limits';
import { type Rule, type RuleDraft, createRuleDraft } from '@/engine/model/rule';
import { createUniqueName, getTakenNames } from '@/engine/rules/rule-list';
import { truncateCodePoints } from '@/engine/text';
import { useAppState } from '@/hooks/use-runtime';
import { useTime } from '@/hooks/use-time';

import { RuleEditor } from './rule-editor';

/** Each parameter is the ID of something to start from, so no message text enters a route. */
type Params = { template?: string; original?: string; entry?: string };

export function NewRuleScreen() {
  const params = useLocalSearchParams<Params>();
  const { now } = useTime();
  const rules = useAppState((state) => state.rules);
  const message = useAppState(
    (state) => state.log.find(({ id }) => id === params.entry)?.preview ?? '',
  );

  const draft = createRuleDraft(getInitialFields(params, rules, message, now));
  const name = draft.name && createUniqueName(draft.name, getTakenNames(rules));
  return (
    <RuleEditor
      key={params.template}
      title="New rule"
      initialDraft={{ ...draft, name }}
      initialSample={message}
      renderActions={({ isDirty }) => !isDirty && <TemplateButton />}
    />
  );
}

function getInitialFields(
  params: Params,
  rules: Rule[],
  message: string,
  now: number,
): Partial<RuleDraft> {
  const template = TEMPLATES.find(({ id }) => id === params.template);
  if (template) return { name: template.name, ...template.createFields(now) };

  // The trigger field holds one line.
  const [trigger = ''] = message.split('\n');
  const name = truncateCodePoints(trigger, MAX_NAME_LENGTH);
  return rules.find(({ id }) => id === params.original) ?? { name, trigger };
}

function TemplateButton() {
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  function applyTemplate(template: string) {
    setIsOpen(false);
    router.setParams({ template });
  }

  return (
    <>
      <Button variant="text" label="Templates" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Start from a template" onClose={() => setIsOpen(false)}>
          <TemplateList onSelect={applyTemplate} />
        </Sheet>
      )}
    </>
  );
}
