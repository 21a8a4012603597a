export { EditRuleScreen as default } from '@/rules/EditRuleScreen';
