export { NewRuleScreen as default } from '@/components/editor/new-rule-screen';
