export { CallDetailScreen as default } from '@/history/CallDetailScreen';
