import { useRouter } from 'expo-router';

import { describeTriggers } from '@/components/format/rule';
import { TemplateList } from '@/components/templates/template-list';
import { AppText } from '@/components/ui/app-text';
import { Bubble } from '@/components/ui/bubble';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StepList } from '@/components/ui/step-list';
import { useActions, useAppState } from '@/hooks/use-runtime';

import { OnboardingStep } from './onboarding-step';

const TEST_STEPS = [
  'Close the chat app, so that new messages show as notifications.',
  'Send yourself a matching message from another phone or account, or ask a friend to.',
  'Open Activity to see the reply, or the reason there was none.',
];

export function RuleStep() {
  const router = useRouter();
  const { endOnboarding } = useActions();
  const rule = useAppState((state) => state.rules[0]);
  const finish = () => endOnboarding({ isSkipped: false });

  if (!rule) {
    return (
      <OnboardingStep
        stepNumber={3}
        title="Write your first rule"
        description="Start from one of these. You can change every word before saving."
        footer={
          <Button icon="edit" label="Write my own" onPress={() => router.push('/rule/new')} />
        }
      >
        <TemplateList
          onSelect={(template) => router.push({ pathname: '/rule/new', params: { template } })}
        />
        <Button variant="text" label="Finish without a rule" onPress={finish} />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      stepNumber={3}
      title="Your first rule is ready"
      description="Awaynote answers even while it’s closed."
      footer={<Button label="Finish" onPress={finish} />}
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
