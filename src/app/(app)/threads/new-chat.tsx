export { NewChatScreen as default } from '@/messages/new/NewChatScreen';
