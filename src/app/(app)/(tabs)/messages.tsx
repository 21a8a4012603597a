export { MessagesScreen as default } from '@/messages/list/MessagesScreen';
