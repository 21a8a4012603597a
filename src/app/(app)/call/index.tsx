export { ActiveCallScreen as default } from '@/calls/active/ActiveCallScreen';
