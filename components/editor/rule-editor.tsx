import { type ReactNode, useRef, useState } from 'react';

import { StackScreen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ErrorText } from '@/components/ui/section-text';
import type { RuleDraft } from '@/engine/model/rule';
import { useGoBack } from '@/hooks/use-go-back';
import { useActions, useServices } from '@/hooks/use-runtime';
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
  const { saveRule } = useActions();
  const { playHaptic } = useServices();
  const { draft, errors, isDirty, changeDraft, revealErrors } = useRuleForm(initialDraft, ruleId);
  const guard = useExitGuard(isDirty);
  const formRef = useRef<RuleFormHandle>(null);
  const [capacityError, setCapacityError] = useState<string | null>(null);

  function save() {
    if (guard.isExiting) return;
    const result = saveRule(draft, ruleId);
    setCapacityError(result.status === 'full' ? result.message : null);
    if (result.status === 'invalid') {
      revealErrors();
      formRef.current?.showFirstError(result.errors);
    } else if (result.status === 'saved') {
      playHaptic('save');
      showSnackbar('Rule saved');
      guard.exitUnguarded(goBack);
    }
  }

  const footer = (
    <>
      {capacityError !== null && <ErrorText>{capacityError}</ErrorText>}
      <Button label="Save rule" onPress={save} />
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
