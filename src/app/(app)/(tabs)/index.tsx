export { CallsScreen as default } from '@/history/CallsScreen';
