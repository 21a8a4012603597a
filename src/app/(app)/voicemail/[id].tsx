export { VoicemailDetailScreen as default } from '@/voicemail/VoicemailDetailScreen';
