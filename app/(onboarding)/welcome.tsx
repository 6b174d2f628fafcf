export { AccessStep as default } from '@/components/onboarding/access-step';
