export { RuleEditor as default } from '@/rules/RuleEditor';
