export { DialerScreen as default } from '@/calls/dialer/DialerScreen';
