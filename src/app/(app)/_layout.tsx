export { CrashScreen as ErrorBoundary } from '@/shell/CrashScreen';
export { SignedInLayout as default } from '@/shell/SignedInLayout';

// A screen that a link or a notification opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
