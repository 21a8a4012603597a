export { StatusScreen as default } from '@/presence/StatusScreen';
