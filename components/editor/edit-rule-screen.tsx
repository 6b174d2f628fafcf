import { useState } from 'react';

import { useLocalSearchParams, useRouter } from 'expo-router';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { IconButton } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { type Rule, createRuleDraft } from '@/engine/model/rule';
import { useGoBack } from '@/hooks/use-go-back';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';
import { useSnackbar } from '@/hooks/use-snackbar';

import { type EditorControls, RuleEditor } from './rule-editor';

export function EditRuleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RuleLoader key={id} ruleId={id} />;
}

function RuleLoader({ ruleId }: { ruleId: string }) {
  // The rule as it was on opening, so that the editor stays drawn while it slides out after Delete.
  const [rule] = useState(useStoreSelector((state) => state.rules.find(({ id }) => id === ruleId)));
  if (!rule)
    return <NotFoundScreen title="This rule is gone" message="It may have been deleted." />;
  return (
    <RuleEditor
      title="Edit rule"
      ruleId={rule.id}
      initialDraft={createRuleDraft(rule)}
      renderActions={(controls) => <RuleActions rule={rule} {...controls} />}
    />
  );
}

function RuleActions({ rule, isDirty, exitUnguarded }: EditorControls & { rule: Rule }) {
  const router = useRouter();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const { deleteRule } = useActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAndExit() {
    void deleteRule(rule.id);
    showSnackbar('Rule deleted');
    exitUnguarded(goBack);
  }

  return (
    <>
      {!isDirty && (
        <IconButton
          icon="library-add"
          label="Duplicate rule"
          onPress={() => router.replace({ pathname: '/rule/new', params: { original: rule.id } })}
        />
      )}
      <IconButton icon="delete-outline" label="Delete rule" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this rule?"
          message={`“${rule.name}” will stop replying. This can’t be undone.`}
          confirmLabel="Delete"
          onConfirm={deleteAndExit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
