export { ThreadScreen as default } from '@/messages/thread/ThreadScreen';
