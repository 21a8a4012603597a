export { MfaScreen as default } from '@/auth/MfaScreen';
