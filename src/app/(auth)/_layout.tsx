export { AppStack as default } from '@/shell/AppStack';

export const unstable_settings = { anchor: 'sign-in' };
