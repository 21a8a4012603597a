export { TransferScreen as default } from '@/calls/active/TransferScreen';
