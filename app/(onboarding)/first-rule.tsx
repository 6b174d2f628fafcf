export { RuleStep as default } from '@/components/onboarding/rule-step';
