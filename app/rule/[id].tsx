export { EditRuleScreen as default } from '@/components/editor/edit-rule-screen';
