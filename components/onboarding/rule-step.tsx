import { useRouter } from 'expo-router';

import { BLOCKER_TEXT } from '@/components/format/blocker';
import { describeTriggers } from '@/components/format/rule';
import { TemplateList } from '@/components/templates/template-list';
import { AppText } from '@/components/ui/app-text';
import { Bubble } from '@/components/ui/bubble';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StepList } from '@/components/ui/step-list';
import { useBlocker } from '@/hooks/use-reply-status';
import { useActions, useStoreSelector } from '@/hooks/use-runtime';

import { OnboardingStep } from './onboarding-step';

const TEST_STEPS = [
  'Close the chat app, so that new messages show as notifications.',
  'Send yourself a matching message from another phone or account, or ask a friend to.',
  'Open Activity to see the reply, or the reason there was none.',
];

export function RuleStep() {
  const router = useRouter();
  const { endOnboarding } = useActions();
  const blocker = useBlocker();
  const rule = useStoreSelector((state) => state.rules[0]);
  const finishOnboarding = () => endOnboarding({ isSkipped: false });

  if (!rule) {
    return (
      <OnboardingStep
        stepNumber={3}
        title="Write your first rule"
        description="Start from one of these. You can change every word before saving."
        footer={
          <Button icon="edit" label="Write my own" onPress={() => router.navigate('/rule/new')} />
        }
      >
        <TemplateList
          onSelect={(template) => router.navigate({ pathname: '/rule/new', params: { template } })}
        />
        <Button variant="text" label="Finish without a rule" onPress={finishOnboarding} />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      stepNumber={3}
      title="Your first rule is ready"
      description={
        blocker
          ? `It can’t reply yet. ${BLOCKER_TEXT[blocker]}.`
          : 'Awaynote answers even while it’s closed.'
      }
      footer={<Button label="Finish" onPress={finishOnboarding} />}
    >
      <Card>
        <AppText variant="heading">{rule.name}</AppText>
        <Bubble kind="incoming" text={describeTriggers(rule)} maxLineCount={2} />
        <Bubble kind="reply" text={rule.reply} maxLineCount={4} />
      </Card>
      <Card>
        <AppText role="heading" variant="heading">
          Test it with a real message
        </AppText>
        <StepList steps={TEST_STEPS} />
      </Card>
    </OnboardingStep>
  );
}
