export { AppsStep as default } from '@/components/onboarding/apps-step';
