import { useState } from 'react';

import { useLocalSearchParams, useRouter } from 'expo-router';

import { AppAvatar } from '@/components/apps/app-avatar';
import { TemplateList } from '@/components/templates/template-list';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

import { RuleEditor } from './rule-editor';
import { type NewRuleParams, useInitialDraft } from './use-initial-draft';

export function NewRuleScreen() {
  const router = useRouter();
  const params = useLocalSearchParams<NewRuleParams>();
  const { draft, sample, appChoice } = useInitialDraft(params);
  return (
    <>
      <RuleEditor
        key={`${params.template}|${params.app}`}
        title="New rule"
        initialDraft={draft}
        initialSample={sample}
        renderActions={({ isDirty }) => !isDirty && <TemplateButton />}
      />
      {appChoice && (
        <Sheet title={appChoice.question} onClose={() => router.setParams({ template: undefined })}>
          <RowGroup>
            {appChoice.apps.map(({ packageName, label }) => (
              <ListRow
                key={packageName}
                leading={<AppAvatar packageName={packageName} />}
                title={label}
                trailingIcon="chevron-right"
                onPress={() => router.setParams({ app: packageName })}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

function TemplateButton() {
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  function applyTemplate(template: string) {
    setIsOpen(false);
    router.setParams({ template, app: undefined });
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
