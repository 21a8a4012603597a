export { InvitationScreen as default } from '@/auth/InvitationScreen';
