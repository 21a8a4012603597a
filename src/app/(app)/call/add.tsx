export { AddParticipantScreen as default } from '@/calls/active/AddParticipantScreen';
