export { QueuesScreen as default } from '@/queues/QueuesScreen';
