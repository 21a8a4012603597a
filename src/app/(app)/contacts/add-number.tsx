export { AddNumberScreen as default } from '@/contacts/AddNumberScreen';
