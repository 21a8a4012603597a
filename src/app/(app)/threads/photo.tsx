export { PhotoScreen as default } from '@/messages/photo/PhotoScreen';
