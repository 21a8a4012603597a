export { NewMeetingScreen as default } from '@/messages/new/NewMeetingScreen';
