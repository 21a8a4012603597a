export { NewSmsScreen as default } from '@/messages/new/NewSmsScreen';
