import { type ReactNode, useRef, useState } from 'react';

import { StackScreen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorText } from '@/components/ui/section-text';
import type { Rule, RuleDraft } from '@/engine/model/rule';
import { findShadowingRule } from '@/engine/rules/shadowing';
import { useGoBack } from '@/hooks/use-go-back';
import { useRuntime } from '@/hooks/use-runtime';
import { useSnackbar } from '@/hooks/use-snackbar';

import { RuleForm, type RuleFormHandle } from './rule-form';
import { useExitGuard } from './use-exit-guard';
import { useRuleForm } from './use-rule-form';

export interface EditorControls {
  isDirty: boolean;
  /** Runs `navigate` without asking about unsaved changes. */
  exitUnguarded: (navigate: () => void) => void;
}

interface RuleEditorProps {
  title: string;
  initialDraft: RuleDraft;
  /** Absent for a new rule. */
  ruleId?: string;
  initialSample?: string;
  renderActions: (controls: EditorControls) => ReactNode;
}

export function RuleEditor(props: RuleEditorProps) {
  const { title, initialDraft, ruleId, initialSample = '', renderActions } = props;
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const { store, actions, services } = useRuntime();
  const { draft, errors, isDirty, changeDraft, revealErrors } = useRuleForm(initialDraft, ruleId);
  const guard = useExitGuard(isDirty);
  const formRef = useRef<RuleFormHandle>(null);
  const [capacityError, setCapacityError] = useState<string | null>(null);

  function saveDraft() {
    if (guard.isExiting) return;
    const result = actions.saveRule(draft, ruleId);
    setCapacityError(result.status === 'full' ? result.message : null);
    if (result.status === 'invalid') {
      revealErrors();
      formRef.current?.showFirstError(result.errors);
    } else if (result.status === 'saved') {
      services.playHaptic('save');
      showSnackbar(describeSave(store.getState().rules, result.ruleId));
      guard.exitUnguarded(goBack);
    }
  }

  const footer = (
    <>
      {capacityError !== null && <ErrorText>{capacityError}</ErrorText>}
      <Button label="Save rule" onPress={saveDraft} />
    </>
  );
  return (
    <StackScreen
      title={title}
      actions={renderActions({ isDirty, exitUnguarded: guard.exitUnguarded })}
      footer={footer}
    >
      <RuleForm
        ref={formRef}
        ruleId={ruleId}
        initialSample={initialSample}
        draft={draft}
        // A new rule that was just saved would clash with its own name while the screen slides out.
        errors={guard.isExiting ? {} : errors}
        onChange={changeDraft}
      />
      {guard.isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you changed in this rule hasn’t been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={guard.confirmDiscard}
          onClose={guard.cancelDiscard}
        />
      )}
    </StackScreen>
  );
}

/** A new rule goes to the end of the list, where its card's warning can be out of view. */
function describeSave(rules: Rule[], ruleId: string): string {
  const rule = rules.find(({ id }) => id === ruleId);
  if (rule && !rule.enabled) return 'Rule saved. It’s switched off.';
  const shadowingRule = rule && findShadowingRule(rules, rule);
  return shadowingRule
    ? `Saved, but “${shadowingRule.name}” answers first. Move this rule above it.`
    : 'Rule saved';
}
