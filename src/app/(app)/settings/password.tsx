export { PasswordScreen as default } from '@/settings/PasswordScreen';
