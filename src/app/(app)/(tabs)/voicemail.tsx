export { VoicemailScreen as default } from '@/voicemail/VoicemailScreen';
